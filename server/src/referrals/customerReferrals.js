import {
  getReferralStatus,
  getReferralSuccessDate,
  toBerlinDate,
} from '@arnika/domain';
import { findCustomer } from '../customers/queries.js';
import { createPage, PAGE_QUERY_LIMIT } from '../http/paging.js';
import { listReferrals } from './queries.js';

/** What a referrer may know of a referral, with today's status even if the job has yet to store it. */
export function describeReferral(referral, today) {
  const { id, reward, createdAt } = referral;
  const status =
    referral.status === 'signed_up'
      ? getReferralStatus(referral, today)
      : referral.status;
  const hasSuccessDate =
    status !== 'cancelled' && referral.confirmedAt !== null;
  const successDate = hasSuccessDate ? getReferralSuccessDate(referral) : null;
  return { id, status, reward, createdAt, successDate };
}

export async function getReferralPage(
  { config, pool, clock },
  { customerId, cursor },
) {
  const today = toBerlinDate(clock.now());
  const [{ referralCode }, referrals] = await Promise.all([
    findCustomer(pool, customerId),
    listReferrals(pool, { customerId, cursor, maxCount: PAGE_QUERY_LIMIT }),
  ]);
  const { items, nextCursor } = createPage(
    referrals,
    referral => referral.sequenceNumber,
  );
  return {
    referralCode,
    referralUrl: `${config.publicUrl}/invite/${referralCode}`,
    items: items.map(referral => describeReferral(referral, today)),
    nextCursor,
  };
}
