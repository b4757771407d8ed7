import { FAILURE_CODE, toBerlinDate } from '@arnika/domain';
import { lockCustomer } from '../customers/queries.js';
import { queryRow, runTransaction } from '../database/query.js';
import { OperatorError } from '../errors.js';
import { lockPendingRefund } from '../refunds/queries.js';
import { markPaymentsFailed, markPaymentsSucceeded } from './paymentResults.js';
import { findInvoiceByNumber, insertPayment } from './queries.js';

async function requireInvoice(db, invoiceNumber) {
  const invoice = await findInvoiceByNumber(
    db,
    invoiceNumber.trim().toUpperCase(),
  );
  if (!invoice) {
    throw new OperatorError(`No invoice has the number "${invoiceNumber}"`);
  }
  return invoice;
}

/**
 * Records a transfer of an invoice's total that was made by hand: from the
 * customer, or in place of an unexported refund. Returns the invoice.
 */
export function recordTransfer({ pool, clock }, invoiceNumber) {
  return runTransaction(pool, async db => {
    const invoice = await requireInvoice(db, invoiceNumber);
    if (invoice.status === 'paid') {
      throw new OperatorError(`Invoice ${invoice.number} is already paid`);
    }
    await lockCustomer(db, invoice.customerId);
    const payment =
      (await lockPendingRefund(db, invoice.id)) ??
      (await insertPayment(db, {
        invoiceId: invoice.id,
        method: 'transfer',
        date: toBerlinDate(clock.now()),
      }));
    if (!payment) {
      throw new OperatorError(
        `Invoice ${invoice.number} has a payment under way, so the transfer pays it twice`,
      );
    }
    await markPaymentsSucceeded(db, [payment.id]);
    return invoice;
  });
}

/** Records a failure that no statement reports, such as a chargeback. Returns the invoice. */
export function recordFailure({ pool, clock }, invoiceNumber) {
  return runTransaction(pool, async db => {
    const invoice = await requireInvoice(db, invoiceNumber);
    const payment = await queryRow(
      db,
      `select id from payments
       where invoice_id = $1 and status <> 'failed'
         and (status = 'succeeded' or batch_id is not null)`,
      [invoice.id],
    );
    if (!payment) {
      throw new OperatorError(
        `Invoice ${invoice.number} has no exported or succeeded payment`,
      );
    }
    const failure = {
      paymentId: payment.id,
      failureCode: FAILURE_CODE.markedByOperator,
    };
    await markPaymentsFailed(db, [failure], toBerlinDate(clock.now()));
    return invoice;
  });
}
