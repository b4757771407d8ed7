import { toBerlinDate } from '@arnika/domain';
import { ValidationError } from '../errors.js';
import { hashWithKey } from '../security/secrets.js';
import {
  findReferrer,
  insertReferral,
  lockEarlierReferrals,
} from './queries.js';
import { resolveReferrals } from './resolveReferrals.js';
import { referralCodeSchema } from './schemas.js';

const field = 'referralCode';

/**
 * Records, in the sign-up's transaction, that referralCode led to contract.
 * Does nothing without a code, and throws a 422 for one that cannot be used.
 */
export async function recordReferral(
  db,
  config,
  { referralCode, customer, contract },
  now,
) {
  if (!referralCode?.trim()) {
    return;
  }
  const { data: code } = referralCodeSchema.safeParse(referralCode);
  const referrer = code && (await findReferrer(db, code));
  if (!referrer) {
    throw new ValidationError({ code: 'REFERRAL_CODE_UNKNOWN', field });
  }
  if (referrer.id === customer.id) {
    throw new ValidationError({ code: 'REFERRAL_CODE_OWN', field });
  }

  // An earlier contract may have been cancelled since the job last ran.
  const emailHash = hashWithKey(config, 'referred-email', customer.email);
  const earlierReferrals = await lockEarlierReferrals(db, {
    customerId: customer.id,
    emailHash,
  });
  await resolveReferrals(db, earlierReferrals, toBerlinDate(now));

  const referral = await insertReferral(
    db,
    { referrerId: referrer.id, emailHash, contract },
    now,
  );
  if (!referral) {
    throw new ValidationError({ code: 'ALREADY_REFERRED', field });
  }
}
