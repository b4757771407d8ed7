import { executeStatement, queryRow } from '../database/query.js';

export function findRefundWithoutAccount(db, invoiceId) {
  return queryRow(
    db,
    `select id from payments
     where invoice_id = $1 and status = 'pending' and payment_method_id is null`,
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
