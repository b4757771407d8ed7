import { berlinZone } from './berlinMoment.js';
import { addDays, HOUR_MS, MINUTE_MS, toUtcDate } from './calendar.js';

// An instant is a Date, an ISO 8601 string or milliseconds since the epoch.

/** The length of one smart-meter interval. */
export const INTERVAL_MS = 15 * MINUTE_MS;

/** The date in Berlin at an instant. */
export function toBerlinDate(instant) {
  const utcMs = new Date(instant).getTime();
  const wallClockMs = utcMs - berlinZone.utcOffset(utcMs) * MINUTE_MS;
  return toUtcDate(wallClockMs);
}

/**
 * The instant at which Berlin's clocks show time ('HH:mm') on date.
 * A skipped time moves one hour forward; a repeated one is its first occurrence.
 */
export function toBerlinInstant(date, time) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClockMs + berlinZone.parse(wallClockMs) * MINUTE_MS);
}

/** Midnight in Berlin at the start of date. */
export function getDayStart(date) {
  return toBerlinInstant(date, '00:00');
}

/** Midnight in Berlin at the exclusive end of date. */
export function getDayEnd(date) {
  return getDayStart(addDays(date, 1));
}

/** The length of a Berlin day: 23, 24 or 25. */
export function countHours(date) {
  return (getDayEnd(date) - getDayStart(date)) / HOUR_MS;
}

/** The quarter hours of a Berlin day: 92, 96 or 100. */
export function countIntervals(date) {
  return (getDayEnd(date) - getDayStart(date)) / INTERVAL_MS;
}

/** The quarter hours of a period of Berlin days. */
export function countPeriodIntervals({ start, end }) {
  return (getDayStart(end) - getDayStart(start)) / INTERVAL_MS;
}

/** The start of the hour that contains an instant. */
export function getHourStart(instant) {
  return new Date(Math.floor(new Date(instant) / HOUR_MS) * HOUR_MS);
}

/** The instant durationMs later, or earlier for a negative durationMs. */
export function addMilliseconds(instant, durationMs) {
  return new Date(new Date(instant).getTime() + durationMs);
}
