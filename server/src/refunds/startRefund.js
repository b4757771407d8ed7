import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { insertPayment } from '../payments/queries.js';

/** Starts the refund of a negative invoice. Without an accountId, it asks for an IBAN. */
export async function startRefund(
  db,
  { invoiceId, accountId, isRetry },
  today,
) {
  const refund = await insertPayment(db, {
    invoiceId,
    method: 'transfer',
    paymentMethodId: accountId,
    date: today,
  });
  if (refund && !accountId) {
    await enqueueCustomerEmail(db, refund.customerId, {
      template: isRetry
        ? 'payments.refundReturnedEmail'
        : 'payments.refundAccountEmail',
      values: { amountEur: -refund.amountEur },
    });
  }
}
