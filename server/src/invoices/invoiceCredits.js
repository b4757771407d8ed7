import { sumEur } from '@arnika/domain';
import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** Gives a customer credit that reduces their next invoices. */
export function addInvoiceCredit(db, { customerId, amountEur, reason }, now) {
  return executeStatement(
    db,
    `insert into invoice_credits (customer_id, amount_eur, remaining_eur, reason, created_at)
     values ($1, $2, $2, $3, $4)`,
    [customerId, amountEur, reason, now],
  );
}

/** The customer's credit that no invoice has used yet. */
export async function getInvoiceCreditEur(db, customerId) {
  const { creditEur } = await queryRow(
    db,
    'select coalesce(sum(remaining_eur), 0) as credit_eur from invoice_credits where customer_id = $1',
    [customerId],
  );
  return creditEur;
}

/** Returns the customer's unused credits, oldest first, and locks them. */
export function lockInvoiceCredits(db, customerId) {
  return queryRows(
    db,
    `select id, remaining_eur from invoice_credits
     where customer_id = $1 and remaining_eur > 0
     order by id
     for update`,
    [customerId],
  );
}

/** Takes amountEur from the result of lockInvoiceCredits. */
export async function consumeInvoiceCredits(db, credits, amountEur) {
  let outstandingEur = amountEur;
  for (const { id, remainingEur } of credits) {
    const consumedEur = Math.min(remainingEur, outstandingEur);
    await executeStatement(
      db,
      'update invoice_credits set remaining_eur = remaining_eur - $2 where id = $1',
      [id, consumedEur],
    );
    outstandingEur = sumEur([outstandingEur, -consumedEur]);
  }
}

export function listInvoiceCredits(db, customerId) {
  return queryRows(
    db,
    `select amount_eur, remaining_eur, reason, created_at from invoice_credits
     where customer_id = $1
     order by id`,
    [customerId],
  );
}
