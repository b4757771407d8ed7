import { addDays, addMonths } from '../time/calendar.js';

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

/** The first violation in a request for a quote. */
export function validateQuoteRequest({
  postcode,
  yearlyKwh,
  meterType,
  tariff,
}) {
  if (tariff === 'dynamic' && meterType !== 'smart') {
    return { code: 'DYNAMIC_TARIFF_NEEDS_SMART_METER', field: 'tariff' };
  }
  return validatePostcode(postcode) ?? validateYearlyKwh(yearlyKwh);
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
