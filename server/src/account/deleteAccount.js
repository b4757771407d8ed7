import { revokeSessions } from '../auth/sessions.js';
import { deleteChatData } from '../chat/customerData.js';
import { deleteConsumptionData } from '../consumption/customerData.js';
import {
  lockLoggedInCustomer,
  markCustomerDeleted,
} from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { deleteDevicesData } from '../devices/customerData.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError } from '../errors.js';
import { disableReadingReminder } from '../meters/readingReminders.js';
import { deletePaymentData } from '../payments/customerData.js';
import { deleteRewardData } from '../rewards/customerData.js';
import { getDeletionStatus } from './getDeletionStatus.js';
import { deleteReadingsAndPhotos } from './queries.js';

/**
 * Deletes a customer's data and frees their e-mail address. Contracts, invoices
 * and payments are retained (HGB §257, UStG §14b).
 */
export function deleteAccount({ pool, clock }, customerId) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    const { blocker } = await getDeletionStatus(db, customerId, now);
    if (blocker) {
      throw new ConflictError({ code: blocker });
    }

    await enqueueCustomerEmail(db, customerId, {
      template: 'account.deletedEmail',
      values: { deletedAt: now },
    });
    await deleteChatData(db, customerId);
    await deleteConsumptionData(db, customerId);
    await deleteDevicesData(db, customerId);
    await deletePaymentData(db, customerId);
    await deleteRewardData(db, customerId);
    await deleteReadingsAndPhotos(db, customerId);
    await disableReadingReminder(db, customerId);
    await revokeSessions(db, { customerId });
    await markCustomerDeleted(db, customerId, now);
  });
}
