import { sendSupplierNotice } from './supplierNotice.js';

export default [{ name: 'sendSupplierNotice', run: sendSupplierNotice }];
