// This build has no zone data. All zones would add 730 KB to the phone bundle.
import moment from 'moment-timezone/moment-timezone.js';
import 'moment/locale/de.js';
import { BERLIN_ZONE_DATA } from './berlinZoneData.js';

const TIME_ZONE = 'Europe/Berlin';

moment.tz.add(BERLIN_ZONE_DATA);

export const berlinZone = moment.tz.zone(TIME_ZONE);

/** A moment in Berlin time. A date gives its midnight. */
export function createBerlinMoment(dateOrInstant) {
  return moment.tz(dateOrInstant, TIME_ZONE);
}
