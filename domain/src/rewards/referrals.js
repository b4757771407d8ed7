import { hasSupplyBegun } from '../contracts/termination.js';
import { toBerlinDate } from '../time/berlinTime.js';
import { addDays } from '../time/calendar.js';

/** The value of each reward that a referrer can choose. */
export const REWARD_AMOUNTS_EUR = { invoice: 35, store: 50 };

/** The days of supply after which a referral is successful. */
export const REFERRAL_SUPPLY_DAY_COUNT = 30;

/** A referral code in upper case and without spaces. */
export function normalizeReferralCode(text) {
  return text.replace(/\s/g, '').toUpperCase();
}

/** The first day on which the referral of a contract can be successful. */
export function getReferralSuccessDate({ startDate }) {
  return addDays(startDate, REFERRAL_SUPPLY_DAY_COUNT);
}

/**
 * 'signed_up', 'successful' or 'cancelled'. It goes by the referred contract's
 * dates, so the result does not depend on when a job last ran.
 */
export function getReferralStatus(contract, today) {
  const isSuccessfulOn = date =>
    hasSupplyBegun(contract, date) && date >= getReferralSuccessDate(contract);
  if (contract.terminatedAt) {
    const terminationDate = toBerlinDate(contract.terminatedAt);
    return isSuccessfulOn(terminationDate) ? 'successful' : 'cancelled';
  }
  return isSuccessfulOn(today) ? 'successful' : 'signed_up';
}
