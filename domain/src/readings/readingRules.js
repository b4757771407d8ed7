import { toWh } from '../money/money.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { countDays } from '../time/calendar.js';

// A list of readings is sorted by readAt, then meterIndex. meterIndex is 0 for
// the contract's first meter and one more after each exchange.

const MAX_VALUE_KWH = 99_999_999;
const MAX_PLAUSIBLE_YEARLY_WH = 50_000_000;

/** The meterIndex of the meter that was installed on date. */
export function getMeterIndex(readings, date) {
  return readings.findLast(reading => reading.readAt <= date)?.meterIndex ?? 0;
}

/** A violation unless valueKwh is a register value with up to three decimals. */
export function validateReadingValue(valueKwh) {
  const isValid =
    valueKwh !== null &&
    valueKwh >= 0 &&
    valueKwh <= MAX_VALUE_KWH &&
    toWh(valueKwh) / 1000 === valueKwh;
  return isValid ? null : { code: 'READING_VALUE_INVALID', field: 'valueKwh' };
}

function validateReadingDate(readAt, { today, settledUntil }) {
  if (readAt > today) {
    return { code: 'READING_IN_FUTURE', field: 'readAt' };
  }
  if (settledUntil && readAt < settledUntil) {
    return {
      code: 'READING_IN_SETTLED_PERIOD',
      field: 'readAt',
      values: { date: settledUntil },
    };
  }
  return null;
}

function describeConflict(code, { valueKwh, readAt }) {
  return { code, field: 'valueKwh', values: { valueKwh, readAt } };
}

function validateOrder({ valueKwh, readAt }, previousReading, nextReading) {
  if (
    previousReading?.readAt === readAt &&
    previousReading.origin === 'meter_exchange'
  ) {
    return { code: 'READING_ON_EXCHANGE_DATE', field: 'readAt' };
  }
  if (previousReading && valueKwh < previousReading.valueKwh) {
    return describeConflict('READING_BELOW_PREVIOUS', previousReading);
  }
  if (nextReading && valueKwh > nextReading.valueKwh) {
    return describeConflict('READING_ABOVE_LATER', nextReading);
  }
  return null;
}

function validatePlausibility(
  { valueKwh, readAt, confirmed },
  previousReading,
) {
  if (!previousReading || confirmed) {
    return null;
  }
  const increaseWh = toWh(valueKwh) - toWh(previousReading.valueKwh);
  const dayCount = Math.max(1, countDays(previousReading.readAt, readAt));
  if (increaseWh * 365 <= MAX_PLAUSIBLE_YEARLY_WH * dayCount) {
    return null;
  }
  return {
    code: 'READING_NEEDS_CONFIRMATION',
    field: 'valueKwh',
    values: { increaseKwh: increaseWh / 1000, readAt: previousReading.readAt },
  };
}

/**
 * The first violation of a new reading `{ valueKwh, readAt, confirmed? }`.
 * An exchange stores a reading of both meters on its date, so the readings
 * before and after any date are of the same meter.
 */
export function validateReading(reading, { readings, today, settledUntil }) {
  const previousReading = readings.findLast(
    ({ readAt }) => readAt <= reading.readAt,
  );
  const nextReading = readings.find(({ readAt }) => readAt > reading.readAt);
  return (
    validateReadingValue(reading.valueKwh) ??
    validateReadingDate(reading.readAt, { today, settledUntil }) ??
    validateOrder(reading, previousReading, nextReading) ??
    validatePlausibility(reading, previousReading)
  );
}

/** Whether supplied days are left to bill; readings are accepted until then. */
export function hasUnsettledSupply(contract) {
  const { start, end } = getSupplyPeriod(contract);
  return (contract.settledUntil ?? start) < end;
}

/** Whether the customer may delete a reading: their own, until it is settled. */
export function isReadingDeletable(reading, { settledUntil, settledAt }) {
  const isSettled =
    settledUntil !== null &&
    reading.readAt <= settledUntil &&
    reading.createdAt <= settledAt;
  return reading.origin === 'customer' && !isSettled;
}
