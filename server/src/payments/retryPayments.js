import { DAY_MS, getNextBankingDay, toBerlinDate } from '@arnika/domain';
import { lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { chargeCard } from './cards.js';
import { describePayment } from './customerPayments.js';
import { findDefaultPaymentMethod } from './paymentMethods.js';
import { findInvoiceById, findPayment, insertPayment } from './queries.js';

const MAX_DAILY_RETRY_COUNT = 30;

/**
 * Starts another payment of an unpaid invoice, with the pre-notification that a
 * direct debit needs. The caller holds the customer's lock, and calls
 * completeRetry after the commit.
 */
export async function startRetry(db, invoice, paymentMethod, today) {
  const { type, last4, mandateReference } = paymentMethod;
  if (type === 'sepa') {
    await enqueueCustomerEmail(db, invoice.customerId, {
      template: 'payments.preNotificationEmail',
      values: {
        invoiceNumber: invoice.number,
        amountEur: invoice.totalEur,
        collectionDate: getNextBankingDay(today),
        last4,
        mandateReference,
      },
    });
  }
  const { id } = await insertPayment(db, {
    invoiceId: invoice.id,
    method: type,
    paymentMethodId: paymentMethod.id,
    date: today,
  });
  return findPayment(db, id);
}

/** Charges a card payment within the request, and returns the updated payment. */
export async function completeRetry(context, payment) {
  if (payment.method !== 'card') {
    return describePayment(payment);
  }
  try {
    await chargeCard(context, { paymentId: payment.id });
  } catch (error) {
    // The payment stays pending, and enqueuePendingCharges picks it up.
    context.logger.warn(error, `Charge of payment ${payment.id} has no result`);
  }
  return describePayment(await findPayment(context.pool, payment.id));
}

/** "Pay now": retries one overdue invoice with the current payment method. */
export async function payOverdueInvoice(context, { customerId, invoiceId }) {
  await enforceRateLimit(context, {
    key: `paymentRetry:${customerId}`,
    maxCount: MAX_DAILY_RETRY_COUNT,
    windowMs: DAY_MS,
  });
  const today = toBerlinDate(context.clock.now());
  const payment = await runTransaction(context.pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    const invoice = await findInvoiceById(db, invoiceId);
    if (invoice?.customerId !== customerId) {
      throw new NotFoundError();
    }
    if (invoice.status !== 'overdue') {
      throw new ConflictError({ code: 'INVOICE_NOT_OVERDUE' });
    }
    const paymentMethod = await findDefaultPaymentMethod(db, customerId);
    return startRetry(db, invoice, paymentMethod, today);
  });
  return completeRetry(context, payment);
}
