import {
  addDays,
  getDayStart,
  getMonthStart,
  INTERVAL_MS,
  INTERVALS_PER_YEAR,
  listBerlinHours,
  listDates,
  toBerlinDate,
  toWh,
} from '@arnika/domain';
import { queryRows } from '../../server/src/database/query.js';
import { saveIntervals } from '../../server/src/metering/saveIntervals.js';
import { getNoise, getPeakShare, getWinterShare, isWeekend } from './curves.js';

const FIRST_REGISTER_WH = 4_200_000;

/** A day's Wh per quarter hour, for a household that charges a car on some nights. */
function createFakeConsumption({ meterNumber, yearlyKwh }, date) {
  const meanWh =
    (toWh(yearlyKwh) / INTERVALS_PER_YEAR) * (0.8 + 0.4 * getWinterShare(date));
  const isChargingNight = getNoise(`car ${meterNumber} ${date}`) < 0.4;
  return listBerlinHours(date).flatMap(({ startMs, hour: hourText }) =>
    [0, 0.25, 0.5, 0.75].map(fraction => {
      const hour = Number(hourText) + fraction;
      const householdLoad =
        0.36 +
        0.7 * getPeakShare(hour, 7.2, 1.1) +
        (isWeekend(date) ? 1.3 : 0.5) * getPeakShare(hour, 13, 2) +
        1.15 * getPeakShare(hour, 19.5, 2.2);
      const variation =
        0.65 + 0.7 * getNoise(`load ${meterNumber} ${startMs} ${fraction}`);
      const carLoad = isChargingNight && hour >= 2 && hour < 4.5 ? 6.5 : 0;
      return Math.round(meanWh * (householdLoad * variation + carLoad));
    }),
  );
}

/** Each smart meter with the days still to deliver, from its last stored day on. */
function listDueMeters(db, today) {
  return queryRows(
    db,
    `select assignment.meter_number, yearly_kwh, start, least(upper(period), $1) as end,
       (select coalesce(sum(energy_wh), 0) from consumption_days
        where contract_id = contracts.id and date >= lower(period) and date < start) as delivered_wh
     from meter_assignments as assignment
     join contracts on contracts.id = assignment.contract_id,
       lateral (
         select greatest(max(date), lower(period)) as start
         from consumption_days where contract_id = contracts.id
       ) as stored
     where meter_type = 'smart' and start < least(upper(period), $1) and not isempty(period)`,
    [addDays(today, 1)],
  );
}

function listDueItems(meter, now) {
  let registerWh = FIRST_REGISTER_WH + meter.deliveredWh;
  return listDates(meter).map(date => {
    const start = getDayStart(date);
    const elapsedCount = Math.floor((now - start) / INTERVAL_MS);
    const valuesWh = createFakeConsumption(meter, date).slice(0, elapsedCount);
    const registerKwh = date === getMonthStart(date) ? registerWh / 1000 : null;
    registerWh += valuesWh.reduce((sum, valueWh) => sum + valueWh, 0);
    return { meterNumber: meter.meterNumber, start, valuesWh, registerKwh };
  });
}

/** Delivers every completed quarter hour, with the register value on each 1st. */
export async function runMeterFeed(context) {
  const now = context.clock.now();
  for (const meter of await listDueMeters(context.pool, toBerlinDate(now))) {
    await saveIntervals(context, listDueItems(meter, now));
  }
}
