import { draftStoreInvoice, toBerlinDate } from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { issueInvoice } from './issueInvoice.js';

/**
 * Invoices `{ orderNumber, lines: [{ description, quantity, unitPriceEur }],
 * voucherEur }` to the address of the customer's newest contract, and returns
 * the invoice. voucherEur is the part of a voucher that the order uses.
 */
export async function issueStoreInvoice(db, { customerId, ...order }, now) {
  const contract = await requireCurrentContract(db, customerId, now);
  const draft = draftStoreInvoice(order, toBerlinDate(now));
  return issueInvoice(db, contract, draft, now);
}
