import { DAY_MS, toBerlinDate } from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { redirectPendingRefunds } from '../refunds/queries.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { savePaymentMethod, verifyPaymentDetails } from './paymentMethods.js';
import { deleteUnexportedDebits, listOverdueInvoices } from './queries.js';
import { completeRetry, startRetry } from './retryPayments.js';

const MAX_DAILY_CHANGE_COUNT = 30;

function enqueueConfirmation(db, paymentMethod) {
  const { customerId, type, last4, accountHolder } = paymentMethod;
  const { mandateReference, mandateSignedOn } = paymentMethod;
  return enqueueCustomerEmail(db, customerId, {
    template: `payments.methodChangedEmail.${type}`,
    values: { last4, accountHolder, mandateReference, mandateSignedOn },
  });
}

// An exported debit stays on the old mandate, or it would be collected twice.
async function reassignPayments(db, paymentMethod, today) {
  const { id, customerId, type } = paymentMethod;
  if (type === 'sepa') {
    await redirectPendingRefunds(db, customerId, id);
  }
  const invoices = [
    ...(await listOverdueInvoices(db, customerId)),
    ...(await deleteUnexportedDebits(db, customerId)),
  ];
  const payments = [];
  for (const invoice of invoices) {
    payments.push(await startRetry(db, invoice, paymentMethod, today));
  }
  return payments;
}

/** Replaces the payment method, and returns it with the `payments` that it started. */
export async function changePaymentMethod(context, { customerId, details }) {
  const now = context.clock.now();
  await requireCurrentContract(context.pool, customerId, now);
  const verifiedMethod = await verifyPaymentDetails(
    context,
    customerId,
    details,
  );
  await enforceRateLimit(context, {
    key: `paymentMethod:${customerId}`,
    maxCount: MAX_DAILY_CHANGE_COUNT,
    windowMs: DAY_MS,
  });
  const { paymentMethod, retries } = await runTransaction(
    context.pool,
    async db => {
      await lockLoggedInCustomer(db, customerId);
      const savedMethod = await savePaymentMethod(
        db,
        customerId,
        verifiedMethod,
        now,
      );
      await enqueueConfirmation(db, savedMethod);
      return {
        paymentMethod: savedMethod,
        retries: await reassignPayments(db, savedMethod, toBerlinDate(now)),
      };
    },
  );
  const payments = [];
  for (const retry of retries) {
    payments.push(await completeRetry(context, retry));
  }
  return { ...paymentMethod, payments };
}
