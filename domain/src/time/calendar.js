// A date is a 'YYYY-MM-DD' string without a time zone, so dates compare with
// < and >. A period is { start, end } with an exclusive end.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The date in UTC at utcMs. toISOString takes over three times as long. */
export function toUtcDate(utcMs) {
  const instant = new Date(utcMs);
  const month = String(instant.getUTCMonth() + 1).padStart(2, '0');
  const day = String(instant.getUTCDate()).padStart(2, '0');
  return `${instant.getUTCFullYear()}-${month}-${day}`;
}

function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

/** The date dayCount days later, or earlier for a negative dayCount. */
export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The same day monthCount months later, or that month's last day if shorter. */
export function addMonths(date, monthCount) {
  const { year, month, day } = splitDate(date);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return toUtcDate(Math.min(sameDayMs, lastDayMs));
}

/** Days from start to the exclusive end; negative if end is before start. */
export function countDays(start, end) {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** The 1st of the date's month. */
export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** The 1st of the month after the date's. */
export function getNextMonthStart(date) {
  return addMonths(getMonthStart(date), 1);
}

/** The last day of the date's month. */
export function getLastDayOfMonth(date) {
  return addDays(getNextMonthStart(date), -1);
}

/** The length of the date's month: 28 to 31. */
export function countDaysInMonth(date) {
  const { year, month } = splitDate(date);
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** The earlier of two dates. */
export function getEarlierDate(first, second) {
  return first < second ? first : second;
}

/** The later of two dates. */
export function getLaterDate(first, second) {
  return first > second ? first : second;
}

/** Every date of a period, in order. */
export function listDates({ start, end }) {
  return Array.from({ length: countDays(start, end) }, (_, index) =>
    addDays(start, index),
  );
}

/** Cuts a period at each 1st of a month. */
export function splitByMonth({ start, end }) {
  const periods = [];
  let periodStart = start;
  while (periodStart < end) {
    const periodEnd = getEarlierDate(getNextMonthStart(periodStart), end);
    periods.push({ start: periodStart, end: periodEnd });
    periodStart = periodEnd;
  }
  return periods;
}

/** The days that two periods share, or null if they share none. */
export function intersectPeriods(first, second) {
  const start = getLaterDate(first.start, second.start);
  const end = getEarlierDate(first.end, second.end);
  return start < end ? { start, end } : null;
}

/** The calendar 'day', 'month' or 'year' that contains the date. */
export function getCalendarPeriod(range, date) {
  if (range === 'day') {
    return { start: date, end: addDays(date, 1) };
  }
  if (range === 'month') {
    return { start: getMonthStart(date), end: getNextMonthStart(date) };
  }
  const start = `${date.slice(0, 4)}-01-01`;
  return { start, end: addMonths(start, 12) };
}
