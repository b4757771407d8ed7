import { toWh } from '../money/money.js';
import { addDays, countDays } from '../time/calendar.js';

export const INTERVALS_PER_DAY = 96;
export const PROJECTION_DAY_COUNT = 365;
export const INTERVALS_PER_YEAR = PROJECTION_DAY_COUNT * INTERVALS_PER_DAY;

// Seven days, one of which may have 23 hours.
const MIN_INTERVAL_COUNT = 7 * INTERVALS_PER_DAY - 4;

/**
 * The expected rate of consumption, kept as a ratio so that it stays exact.
 * @typedef {object} Projection
 * @property {'quote'|'readings'|'intervals'} basis
 * @property {number} energyWh
 * @property {number} intervalCount The quarter hours in which energyWh is used.
 */

/** The Projection of a quote's yearly consumption. */
export function projectFromQuote(yearlyKwh) {
  return {
    basis: 'quote',
    energyWh: toWh(yearlyKwh),
    intervalCount: INTERVALS_PER_YEAR,
  };
}

function projectFromIntervals({ energyWh, intervalCount }) {
  return intervalCount >= MIN_INTERVAL_COUNT
    ? { basis: 'intervals', energyWh, intervalCount }
    : null;
}

function projectFromRegister(registerPoints) {
  if (registerPoints.length < 2) {
    return null;
  }
  const lastPoint = registerPoints.at(-1);
  const yearEarlier = addDays(lastPoint.date, -PROJECTION_DAY_COUNT);
  const firstPoint =
    registerPoints.findLast(({ date }) => date <= yearEarlier) ??
    registerPoints[0];
  return {
    basis: 'readings',
    energyWh: lastPoint.registerWh - firstPoint.registerWh,
    intervalCount:
      countDays(firstPoint.date, lastPoint.date) * INTERVALS_PER_DAY,
  };
}

/**
 * The Projection from the best source: the totals of the last 365 days'
 * intervals, else the readings, else the quote.
 */
export function projectConsumption({
  recentIntervals,
  registerPoints,
  yearlyKwh,
}) {
  return (
    projectFromIntervals(recentIntervals) ??
    projectFromRegister(registerPoints) ??
    projectFromQuote(yearlyKwh)
  );
}

/** The whole Wh that a Projection expects in intervalCount quarter hours. */
export function projectEnergyWh(projection, intervalCount) {
  return Math.round(
    (projection.energyWh * intervalCount) / projection.intervalCount,
  );
}
