import { getBillingYear, getSupplyPeriod } from '../time/billingYear.js';
import { countDays } from '../time/calendar.js';
import { hasUnsettledSupply } from './readingRules.js';

const OPENING_TOLERANCE_DAY_COUNT = 14;
const MAX_READING_AGE_DAY_COUNT = 30;

// Metering operators deliver on the next working day.
const MAX_INTERVAL_DELAY_DAY_COUNT = 4;

/** Whether one of the readings is dated within 14 days of contract.startDate. */
export function hasOpeningReading(contract, readings) {
  return readings.some(
    ({ readAt }) =>
      Math.abs(countDays(contract.startDate, readAt)) <=
      OPENING_TOLERANCE_DAY_COUNT,
  );
}

/** Whether a smart meter delivers, given the date of its latest interval or null. */
function areIntervalsArriving(lastIntervalDate, today) {
  return (
    lastIntervalDate !== null &&
    countDays(lastIntervalDate, today) <= MAX_INTERVAL_DELAY_DAY_COUNT
  );
}

/**
 * Why the customer should enter a reading now, or null. `date` is the day of
 * the 'opening' or 'closing' reading, or the day of the 'outdated' one.
 */
export function getReadingRequest({
  contract,
  readings,
  lastIntervalDate,
  today,
}) {
  if (
    !hasUnsettledSupply(contract) ||
    areIntervalsArriving(lastIntervalDate, today)
  ) {
    return null;
  }
  const { startDate, settledUntil } = contract;
  const hasOpeningValue =
    settledUntil !== null ||
    lastIntervalDate !== null ||
    hasOpeningReading(contract, readings);
  if (today >= startDate && !hasOpeningValue) {
    return { reason: 'opening', date: startDate };
  }
  const lastReadAt = readings.at(-1)?.readAt ?? lastIntervalDate;
  if (lastReadAt === null) {
    return null;
  }
  const closingDate = getBillingYear(contract, settledUntil ?? startDate).end;
  if (today >= closingDate && lastReadAt < closingDate) {
    return { reason: 'closing', date: closingDate };
  }
  const isSupplyOver = today >= getSupplyPeriod(contract).end;
  if (
    !isSupplyOver &&
    countDays(lastReadAt, today) > MAX_READING_AGE_DAY_COUNT
  ) {
    return { reason: 'outdated', date: lastReadAt };
  }
  return null;
}
