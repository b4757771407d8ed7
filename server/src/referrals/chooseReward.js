import { REWARD_AMOUNTS_EUR, toBerlinDate } from '@arnika/domain';
import { lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { addInvoiceCredit } from '../invoices/invoiceCredits.js';
import { addWalletEntry } from '../wallet/queries.js';
import { describeReferral } from './customerReferrals.js';
import { lockReferral, updateReferral } from './queries.js';

/** Credits a successful referral's reward, once, and returns the referral. */
export function chooseReward(
  { pool, clock },
  { customerId, referralId, reward },
) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    const storedReferral = await lockReferral(db, { customerId, referralId });
    if (!storedReferral) {
      throw new NotFoundError();
    }
    const referral = describeReferral(storedReferral, toBerlinDate(now));
    if (referral.status !== 'successful') {
      throw new ConflictError({ code: 'REFERRAL_NOT_SUCCESSFUL' });
    }
    if (referral.reward) {
      throw new ConflictError({ code: 'REWARD_ALREADY_CHOSEN' });
    }

    const credit = {
      customerId,
      amountEur: REWARD_AMOUNTS_EUR[reward],
      reason: 'referral',
    };
    if (reward === 'invoice') {
      await addInvoiceCredit(db, credit, now);
    } else {
      await addWalletEntry(db, { ...credit, referralId }, now);
    }
    const rewardedReferral = { ...referral, reward };
    await updateReferral(db, rewardedReferral);
    return rewardedReferral;
  });
}
