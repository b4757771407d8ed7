import { berlinZone } from '../time/berlinMoment.js';
import { countHours, getDayStart } from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';

const SUMMER_AND_WINTER_OFFSET_HOURS = [2, 1];

function getOffsetHours(instantMs) {
  return -berlinZone.utcOffset(instantMs) / 60;
}

/**
 * Every instant, in ms, at which Berlin's clocks show time ('HH:mm') on date:
 * none in the skipped hour of March, and two in the repeated hour of October.
 */
export function listBerlinInstants(date, time) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return SUMMER_AND_WINTER_OFFSET_HOURS.filter(
    offsetHours =>
      getOffsetHours(wallClockMs - offsetHours * HOUR_MS) === offsetHours,
  ).map(offsetHours => wallClockMs - offsetHours * HOUR_MS);
}

/** The 23, 24 or 25 hours of date, like `{ startMs, hour: '02', offset: '+01:00' }`. */
export function listBerlinHours(date) {
  const dayStartMs = getDayStart(date).getTime();
  return Array.from({ length: countHours(date) }, (_, index) => {
    const startMs = dayStartMs + index * HOUR_MS;
    const offsetHours = getOffsetHours(startMs);
    const hour = (startMs / HOUR_MS + offsetHours) % 24;
    return {
      startMs,
      hour: String(hour).padStart(2, '0'),
      offset: `+0${offsetHours}:00`,
    };
  });
}
