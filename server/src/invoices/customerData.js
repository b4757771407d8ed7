import { listInvoiceCredits } from './invoiceCredits.js';
import { listInvoices } from './queries.js';

// Nothing here is deleted with an account: UStG §14b has invoices retained.

export async function exportInvoiceData(db, customerId) {
  const invoices = await listInvoices(db, customerId);
  return {
    invoices: invoices.map(({ content, ...invoice }) => ({
      ...invoice,
      ...content,
    })),
    invoiceCredits: await listInvoiceCredits(db, customerId),
  };
}
