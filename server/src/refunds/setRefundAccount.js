import { DAY_MS, validateIban } from '@arnika/domain';
import { lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError, throwIfInvalid } from '../errors.js';
import {
  encryptAccount,
  insertPaymentMethod,
} from '../payments/paymentMethods.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { redirectPendingRefunds } from './queries.js';

const MAX_DAILY_CHANGE_COUNT = 10;

/** Names the account for the customer's pending refunds. It gives no mandate. */
export async function setRefundAccount(context, { customerId, ...details }) {
  throwIfInvalid(validateIban(details.iban));
  await enforceRateLimit(context, {
    key: `refundAccount:${customerId}`,
    maxCount: MAX_DAILY_CHANGE_COUNT,
    windowMs: DAY_MS,
  });
  return runTransaction(context.pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    const { id, last4, accountHolder } = await insertPaymentMethod(
      db,
      {
        ...encryptAccount(context.config, details),
        customerId,
        type: 'transfer',
        isDefault: false,
      },
      context.clock.now(),
    );
    if ((await redirectPendingRefunds(db, customerId, id)) === 0) {
      throw new ConflictError({ code: 'NO_PENDING_REFUND' });
    }
    await enqueueCustomerEmail(db, customerId, {
      template: 'payments.refundAccountSavedEmail',
      values: { last4, accountHolder },
    });
    return { last4, accountHolder };
  });
}
