import { deliverInvoice } from './deliverInvoice.js';

export default [{ name: 'deliverInvoice', run: deliverInvoice }];
