import { addDays, addMonths, getNextMonthStart } from '../time/calendar.js';

export const METER_TYPES = ['standard', 'smart'];
export const TARIFFS = ['fixed', 'dynamic'];

/** The longest name, street, city or supplier name. */
export const MAX_DETAIL_LENGTH = 100;

const YEARLY_KWH_LIMITS = { minimum: 1, maximum: 100_000 };
const SWITCH_LEAD_DAY_COUNT = 14;

// BGB §309 no. 9: the previous contract binds for at most two years.
const MAX_LEAD_MONTH_COUNT = 24;

/** A postcode without spaces. */
export function normalizePostcode(text) {
  return text.replace(/\s/g, '');
}

/** A violation unless text has five digits. */
export function validatePostcode(text) {
  return /^\d{5}$/.test(normalizePostcode(text))
    ? null
    : { code: 'POSTCODE_INVALID', field: 'postcode' };
}

/** A violation unless yearlyKwh is between 1 and 100,000. */
export function validateYearlyKwh(yearlyKwh) {
  const { minimum, maximum } = YEARLY_KWH_LIMITS;
  if (yearlyKwh >= minimum && yearlyKwh <= maximum) {
    return null;
  }
  return {
    code: 'YEARLY_KWH_OUT_OF_RANGE',
    field: 'yearlyKwh',
    values: YEARLY_KWH_LIMITS,
  };
}

/** A violation unless the meter type can be billed on the tariff. */
export function validateTariff(tariff, meterType) {
  return tariff === 'dynamic' && meterType !== 'smart'
    ? { code: 'DYNAMIC_TARIFF_NEEDS_SMART_METER', field: 'tariff' }
    : null;
}

/** The first violation in a request for a quote. */
export function validateQuoteRequest({
  postcode,
  yearlyKwh,
  meterType,
  tariff,
}) {
  return (
    validatePostcode(postcode) ??
    validateYearlyKwh(yearlyKwh) ??
    validateTariff(tariff, meterType)
  );
}

/** A violation if the prices that the customer was shown are no longer the quote's. */
export function validateQuotedPrices(quotedPrices, quote) {
  return Object.entries(quotedPrices).every(
    ([key, price]) => price === quote[key],
  )
    ? null
    : { code: 'PRICES_CHANGED', field: 'tariff' };
}

/** A violation if text is blank. */
export function validateRequiredText(text) {
  return text.trim() === '' ? { code: 'VALUE_REQUIRED' } : null;
}

/** A violation unless the customer has given a consent that the order needs. */
export function validateOrderConsent(isGiven) {
  return isGiven ? null : { code: 'ORDER_CONSENT_MISSING' };
}

/** A meter number in upper case and without spaces. */
export function normalizeMeterNumber(text) {
  return text.replace(/\s/g, '').toUpperCase();
}

/** A violation unless text can be a meter number. */
export function validateMeterNumber(text) {
  return /^[A-Z\d][A-Z\d-]{0,39}$/.test(normalizeMeterNumber(text))
    ? null
    : { code: 'METER_NUMBER_INVALID', field: 'meterNumber' };
}

/** The first and the last day on which supply that is ordered today can start. */
export function getStartDateLimits(today) {
  return {
    earliestDate: addDays(today, SWITCH_LEAD_DAY_COUNT),
    latestDate: addMonths(today, MAX_LEAD_MONTH_COUNT),
  };
}

/** The first possible 1st of a month, on which most previous contracts can end. */
export function getSuggestedStartDate(today) {
  return getNextMonthStart(addDays(getStartDateLimits(today).earliestDate, -1));
}

/** A violation unless startDate is within getStartDateLimits. */
export function validateStartDate(startDate, today) {
  const { earliestDate, latestDate } = getStartDateLimits(today);
  const field = 'startDate';
  if (startDate < earliestDate) {
    return {
      code: 'START_DATE_TOO_EARLY',
      field,
      values: { date: earliestDate },
    };
  }
  if (startDate > latestDate) {
    return { code: 'START_DATE_TOO_LATE', field, values: { date: latestDate } };
  }
  return null;
}
