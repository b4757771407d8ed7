import { toBerlinDate } from '../time/berlinTime.js';
import { addDays, DAY_MS } from '../time/calendar.js';
import { getScheduledInstant } from './scheduledInstant.js';

export const TARGET_PCT_LIMITS = { minimum: 50, maximum: 100 };
export const MAX_READY_BY_LEAD_DAY_COUNT = 7;

/** The first violation in the settings of a charge plan. */
export function validateChargeSettings({ readyBy, targetPct }, now) {
  const { minimum, maximum } = TARGET_PCT_LIMITS;
  if (
    !Number.isInteger(targetPct) ||
    targetPct < minimum ||
    targetPct > maximum
  ) {
    return {
      code: 'TARGET_CHARGE_INVALID',
      field: 'targetPct',
      values: TARGET_PCT_LIMITS,
    };
  }
  if (readyBy <= now) {
    return { code: 'READY_BY_IN_PAST', field: 'readyBy' };
  }
  if (readyBy - now > MAX_READY_BY_LEAD_DAY_COUNT * DAY_MS) {
    return {
      code: 'READY_BY_TOO_LATE',
      field: 'readyBy',
      values: { maximum: MAX_READY_BY_LEAD_DAY_COUNT },
    };
  }
  return null;
}

/** The first instant after now at which Berlin's clocks reach readyTime ('HH:mm'). */
export function getNextReadyBy(readyTime, now) {
  const today = toBerlinDate(now);
  const readyBy = getScheduledInstant(today, readyTime);
  return readyBy > now
    ? readyBy
    : getScheduledInstant(addDays(today, 1), readyTime);
}
