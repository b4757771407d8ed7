import { calculateEnergyCostMicroCt, toWh } from '../money/money.js';
import {
  getDayEnd,
  getDayStart,
  INTERVAL_MS,
  toBerlinDate,
} from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';
import { listDayPricesCt } from './customerPrices.js';

// A consumption day is `{ date, valuesWh }`, with one value for each quarter
// hour of the Berlin day. A value that has not been delivered is null.

export const INTERVALS_PER_HOUR = HOUR_MS / INTERVAL_MS;

/** Splits consecutive quarter hours from the instant start into consumption days. */
export function splitIntoConsumptionDays({ start, valuesWh }) {
  const startMs = new Date(start).getTime();
  const days = [];
  let endIndex = 0;
  while (endIndex < valuesWh.length) {
    const date = toBerlinDate(startMs + endIndex * INTERVAL_MS);
    const startIndex = (getDayStart(date) - startMs) / INTERVAL_MS;
    endIndex = (getDayEnd(date) - startMs) / INTERVAL_MS;
    const dayValuesWh = [];
    for (let index = startIndex; index < endIndex; index++) {
      dayValuesWh.push(index < 0 ? null : (valuesWh[index] ?? null));
    }
    days.push({ date, valuesWh: dayValuesWh });
  }
  return days;
}

/**
 * The totals of a consumption day's delivered intervals, and the price of each
 * hour. costMicroCt is null if a delivered interval has no price.
 * @param {{ contract: object, priceCaps: object[] }} terms
 * @param {{ date: string, valuesWh: Array<number|null> }} day
 * @param {object[]} hourlyPrices The published hours of that day.
 */
export function priceConsumptionDay(terms, { date, valuesWh }, hourlyPrices) {
  const pricesCt = listDayPricesCt(terms, date, hourlyPrices);
  let energyWh = 0;
  let intervalCount = 0;
  let costMicroCt = 0;
  let isPriced = true;
  valuesWh.forEach((valueWh, index) => {
    if (valueWh !== null) {
      const priceCt = pricesCt[Math.floor(index / INTERVALS_PER_HOUR)];
      energyWh += valueWh;
      intervalCount += 1;
      costMicroCt += calculateEnergyCostMicroCt(valueWh, priceCt);
      isPriced &&= priceCt !== null;
    }
  });
  return {
    energyWh,
    intervalCount,
    costMicroCt: isPriced ? costMicroCt : null,
    pricesCt,
  };
}

/**
 * The register at 00:00 of a consumption day, when a reading counts, given
 * registerKwh at the instant start within that day. It isExact unless an
 * interval before start is missing.
 */
export function getDayStartRegister(
  { date, valuesWh },
  { start, registerKwh },
) {
  const earlierValuesWh = valuesWh.slice(
    0,
    (new Date(start) - getDayStart(date)) / INTERVAL_MS,
  );
  const earlierWh = earlierValuesWh.reduce(
    (sum, valueWh) => sum + (valueWh ?? 0),
    0,
  );
  return {
    valueKwh: (toWh(registerKwh) - earlierWh) / 1000,
    isExact: !earlierValuesWh.includes(null),
  };
}
