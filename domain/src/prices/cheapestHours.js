import { toMilliCt } from '../money/money.js';
import { addMilliseconds, getHourStart } from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';

// hourlyPrices are `{ start, priceCt }` in order of time, as in GET /prices.

const CHEAPEST_HOUR_COUNT = 3;

function getStartMs({ start }) {
  return new Date(start).getTime();
}

/** The hour of hourlyPrices that contains instant, or null. */
export function findHourlyPrice(hourlyPrices, instant) {
  const hourStartMs = getHourStart(instant).getTime();
  return hourlyPrices.find(hour => getStartMs(hour) === hourStartMs) ?? null;
}

/** The mean priceCt of hourlyPrices. */
export function calculateMeanPriceCt(hourlyPrices) {
  const totalMilliCt = hourlyPrices.reduce(
    (sum, { priceCt }) => sum + toMilliCt(priceCt),
    0,
  );
  return totalMilliCt / hourlyPrices.length / 1000;
}

/** The three cheapest hours, the earlier one on a tie. An hour at the highest price is never one. */
export function listCheapestHours(hourlyPrices) {
  const highestPriceCt = Math.max(...hourlyPrices.map(hour => hour.priceCt));
  return hourlyPrices
    .filter(hour => hour.priceCt < highestPriceCt)
    .sort(
      (first, second) =>
        first.priceCt - second.priceCt ||
        getStartMs(first) - getStartMs(second),
    )
    .slice(0, CHEAPEST_HOUR_COUNT);
}

/**
 * The cheapest run of hourCount whole hours that starts at or after now, as
 * `{ start, end, meanPriceCt }`. The earliest wins a tie. Null if none is known.
 */
export function findCheapestWindow(hourlyPrices, hourCount, now) {
  const comingHours = hourlyPrices.filter(
    hour => getStartMs(hour) >= new Date(now).getTime(),
  );
  let cheapestWindow = null;
  for (let index = 0; index + hourCount <= comingHours.length; index++) {
    const hours = comingHours.slice(index, index + hourCount);
    const start = new Date(hours[0].start);
    const end = addMilliseconds(hours[hourCount - 1].start, HOUR_MS);
    const meanPriceCt = calculateMeanPriceCt(hours);
    const isGapless = end - start === hourCount * HOUR_MS;
    if (
      isGapless &&
      (cheapestWindow === null || meanPriceCt < cheapestWindow.meanPriceCt)
    ) {
      cheapestWindow = { start, end, meanPriceCt };
    }
  }
  return cheapestWindow;
}
