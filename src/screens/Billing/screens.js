import InvoiceScreen from './InvoiceScreen';

export default [{ name: 'Invoice', component: InvoiceScreen }];
