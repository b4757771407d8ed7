import {
  addDays,
  listBerlinHours,
  listDates,
  toBerlinDate,
  toBerlinInstant,
} from '@arnika/domain';
import { savePrices } from '../../server/src/prices/savePrices.js';
import { readDevState, writeDevState } from '../backend/devState.js';
import { getNoise, getPeakShare, getWinterShare, isWeekend } from './curves.js';

const PUBLICATION_TIME = '13:00';

/**
 * A day's hourly prices. Sun and wind push them down, below zero on some
 * middays and stormy nights; a calm day's evening peaks above the caps.
 */
export function createFakePrices(date) {
  const winterShare = getWinterShare(date);
  const windFactor = getNoise(`wind ${date}`);
  const solarFactor =
    (0.45 + 0.55 * getNoise(`sun ${date}`)) * (1 - 0.88 * winterShare);
  const demand = isWeekend(date) ? 0.55 : 1;
  const baseEurMwh = 65 + 35 * demand - 95 * windFactor ** 3;
  const peakEurMwh = demand * (45 + 230 * (1 - windFactor) ** 2.5);

  return listBerlinHours(date).map(({ startMs, hour: hourText }) => {
    const hour = Number(hourText);
    const priceEurMwh =
      baseEurMwh +
      peakEurMwh * 0.6 * getPeakShare(hour, 7.5, 1.8) +
      peakEurMwh * getPeakShare(hour, 20 - 2.4 * winterShare, 2.2) -
      165 * solarFactor * getPeakShare(hour, 13, 3.2) -
      24 * getPeakShare(hour, 3, 2.5) +
      8 * getNoise(`price ${startMs}`);
    return {
      start: new Date(startMs),
      wholesaleEurMwh: Number(priceEurMwh.toFixed(2)),
      co2gPerKwh: Math.round(360 + 250 * Math.tanh((priceEurMwh - 90) / 110)),
    };
  });
}

/** Publishes every day that is due: up to today and, from 13:00, tomorrow. */
export async function runPriceFeed(context) {
  const now = context.clock.now();
  const today = toBerlinDate(now);
  const start = (await readDevState(context.pool, 'priceFeedEnd')) ?? today;
  const end = addDays(
    today,
    now >= toBerlinInstant(today, PUBLICATION_TIME) ? 2 : 1,
  );
  if (start < end) {
    await savePrices(
      context,
      listDates({ start, end }).flatMap(createFakePrices),
    );
    await writeDevState(context.pool, 'priceFeedEnd', end);
  }
}
