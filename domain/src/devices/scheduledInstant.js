import { countHours, toBerlinInstant } from '../time/berlinTime.js';

/**
 * When something that is set to time ('HH:mm') happens on date: at 03:00 if
 * daylight saving skips that time, and at its first occurrence if it repeats.
 */
export function getScheduledInstant(date, time) {
  const isSkipped = time.startsWith('02:') && countHours(date) === 23;
  return toBerlinInstant(date, isSkipped ? '03:00' : time);
}
