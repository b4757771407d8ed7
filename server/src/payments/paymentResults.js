import { getFailureCause } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { enqueueJobs } from '../jobs/queue.js';
import { startRefund } from '../refunds/startRefund.js';
import { findPayment } from './queries.js';

// A payment goes from pending to succeeded, and from either to failed, which is
// final. So results can be recorded repeatedly and in any order.

/** Settles pending payments and their invoices. Returns how many changed. */
export function markPaymentsSucceeded(db, paymentIds) {
  return executeStatement(
    db,
    `with succeeded as (
       update payments set status = 'succeeded'
       where id = any($1) and status = 'pending'
       returning invoice_id
     )
     update invoices set status = 'paid' from succeeded where id = invoice_id`,
    [paymentIds],
  );
}

/**
 * Records failures, which are `{ paymentId, failureCode }`, and returns how many
 * were new. A failed collection makes its invoice overdue; a returned refund is
 * owed again and waits for another IBAN.
 */
export async function markPaymentsFailed(db, failures, today) {
  const payments = await queryRows(
    db,
    `with failed as (
       update payments set status = 'failed', failure_code = failure.code
       from unnest($1::uuid[], $2::text[]) as failure (payment_id, code)
       where id = payment_id and status <> 'failed'
       returning id, invoice_id, amount_eur
     )
     update invoices set status = case when amount_eur > 0 then 'overdue' else 'open' end
     from failed where invoices.id = invoice_id
     returning failed.*`,
    [
      failures.map(({ paymentId }) => paymentId),
      failures.map(({ failureCode }) => failureCode),
    ],
  );
  const collections = payments.filter(({ amountEur }) => amountEur > 0);
  await enqueueJobs(
    db,
    'notifyFailedPayment',
    collections.map(({ id }) => ({ payload: { paymentId: id } })),
  );
  const refunds = payments.filter(({ amountEur }) => amountEur < 0);
  for (const { invoiceId } of refunds) {
    await startRefund(db, { invoiceId, accountId: null, isRetry: true }, today);
  }
  return payments.length;
}

export async function notifyFailedPayment({ pool }, { paymentId }) {
  const { customerId, invoiceNumber, amountEur, failureCode } =
    await findPayment(pool, paymentId);
  await enqueueCustomerEmail(pool, customerId, {
    template: 'payments.failedEmail',
    values: { invoiceNumber, amountEur },
    noteKeys: [`payments.failureNote.${getFailureCause(failureCode)}`],
  });
}
