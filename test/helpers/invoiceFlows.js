import { addInvoiceCredit } from '../../server/src/invoices/invoiceCredits.js';
import { requireSuccess } from './apiClient.js';

// server is from startTestServer.

/** Moves to 10:00 UTC of date and logs the customer in again, since an idle session expires. */
export async function advanceToDate(server, customer, date) {
  await server.setClock(`${date}T10:00:00Z`);
  Object.assign(customer, await server.logIn({ email: customer.email }));
}

/** The first page of a customer's invoices, oldest first. */
export async function listInvoices(customer) {
  const { items } = await requireSuccess(customer.get('/invoices'));
  return items.reverse();
}

/** The details of a customer's newest invoice of a kind, or null. */
export async function findInvoice(customer, kind) {
  const invoices = await listInvoices(customer);
  const invoice = invoices.findLast(candidate => candidate.kind === kind);
  return invoice
    ? requireSuccess(customer.get(`/invoices/${invoice.id}`))
    : null;
}

export function cancelContract(customer) {
  return requireSuccess(
    customer.post(`/contracts/${customer.contract.id}/cancellation`, {}),
  );
}

/** Gives a customer the 35 € of a referral. */
export function grantCredit({ context }, customer) {
  return addInvoiceCredit(
    context.pool,
    { customerId: customer.id, amountEur: 35, reason: 'referral' },
    context.clock.now(),
  );
}
