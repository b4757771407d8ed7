import {
  addDays,
  getReferralStatus,
  REFERRAL_SUPPLY_DAY_COUNT,
  REWARD_AMOUNTS_EUR,
  toBerlinDate,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { enqueueJob } from '../jobs/queue.js';
import { lockDueReferrals, updateReferral } from './queries.js';

const BATCH_SIZE = 100;

/** Stores the status of locked signed_up referrals, and tells the referrer of each success. */
export async function resolveReferrals(db, referrals, today) {
  for (const referral of referrals) {
    const status = getReferralStatus(referral, today);
    await updateReferral(db, { ...referral, status });
    if (status === 'successful') {
      await enqueueCustomerEmail(db, referral.referrerId, {
        template: 'referrals.successEmail',
        values: {
          createdAt: referral.createdAt,
          dayCount: REFERRAL_SUPPLY_DAY_COUNT,
          rewardsEur: REWARD_AMOUNTS_EUR,
        },
      });
    }
  }
}

/** Resolves one batch of due referrals, and queues itself while more may be due. */
export function resolveDueReferrals({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const latestStartDate = addDays(today, -REFERRAL_SUPPLY_DAY_COUNT);
  return runTransaction(pool, async db => {
    const referrals = await lockDueReferrals(db, latestStartDate, BATCH_SIZE);
    await resolveReferrals(db, referrals, today);
    if (referrals.length === BATCH_SIZE) {
      await enqueueJob(db, 'resolveDueReferrals', {});
    }
  });
}
