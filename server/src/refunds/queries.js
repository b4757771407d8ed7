import { executeStatement, queryRow } from '../database/query.js';

/**
 * For a query with a `payments` row: whether it is a refund to a customer who has
 * an unpaid invoice whose collection failed. A settlement deducts unpaid deposits
 * too, so such a refund could pay out money that was never received.
 */
export const IS_WITHHELD_REFUND_SQL = `(payments.amount_eur < 0 and exists (
  select from payments as failed
  join invoices as unpaid on unpaid.id = failed.invoice_id
  where failed.customer_id = payments.customer_id and failed.status = 'failed'
    and unpaid.total_eur > 0 and unpaid.status <> 'paid'
))`;

/** Returns an invoice's unexported refund, or null. The lock keeps it out of an export. */
export function lockPendingRefund(db, invoiceId) {
  return queryRow(
    db,
    `select id from payments
     where invoice_id = $1 and status = 'pending' and amount_eur < 0
     for update`,
    [invoiceId],
  );
}

export async function sumRefundsWithoutAccountEur(db, customerId) {
  const { totalEur } = await queryRow(
    db,
    `select coalesce(-sum(amount_eur), 0) as total_eur from payments
     where customer_id = $1 and status = 'pending' and payment_method_id is null`,
    [customerId],
  );
  return totalEur;
}

/**
 * Points a customer's unexported refunds to an account, and returns their count.
 * A locked refund is being exported, and stays.
 */
export function redirectPendingRefunds(db, customerId, accountId) {
  return executeStatement(
    db,
    `update payments set payment_method_id = $2 where id in (
       select id from payments
       where customer_id = $1 and status = 'pending' and amount_eur < 0
       for update skip locked
     )`,
    [customerId, accountId],
  );
}
