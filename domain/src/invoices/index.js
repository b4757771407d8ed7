export * from './depositInvoice.js';
export * from './invoiceLines.js';
export * from './invoiceTerms.js';
export * from './settlement.js';
export * from './storeInvoice.js';
