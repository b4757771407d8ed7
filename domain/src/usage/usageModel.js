import { toBerlinDate } from '../time/berlinTime.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { getEarlierDate } from '../time/calendar.js';
import { projectConsumption } from './projection.js';
import { listRegisterPoints } from './register.js';

/**
 * The sums over a period's delivered smart-meter intervals.
 * @typedef {object} IntervalTotals
 * @property {number} intervalCount
 * @property {number} energyWh
 * @property {number} unpricedWh The part of energyWh on days that lack a price.
 * @property {number} costMicroCt The cost of the other days.
 */

/** @type {IntervalTotals} */
export const NO_INTERVALS = {
  intervalCount: 0,
  energyWh: 0,
  unpricedWh: 0,
  costMicroCt: 0,
};

/**
 * What is known about a contract's consumption at one instant.
 * @typedef {object} UsageModel
 * @property {object} contract
 * @property {Date} now
 * @property {string} today
 * @property {object[]} readings
 * @property {object[]} registerPoints
 * @property {import('./projection.js').Projection} projection
 * @property {object} readingPeriod The supplied days that readings account for.
 * @property {object} intervalPeriod The remaining ones, which intervals account for.
 * @property {string|null} lastIntervalDate
 */

// A smart meter's readings stand in until its first interval is delivered.
function getIntervalPeriodStart({
  contract,
  registerPoints,
  firstIntervalDate,
}) {
  const { start, end } = getSupplyPeriod(contract);
  if (contract.meterType === 'standard') {
    return end;
  }
  const deliveryStart = getEarlierDate(firstIntervalDate ?? end, end);
  const hasEarlierReadings =
    registerPoints.length >= 2 && registerPoints[0].date < deliveryStart;
  return hasEarlierReadings ? deliveryStart : start;
}

/**
 * Builds the UsageModel. recentIntervals holds the IntervalTotals of the last
 * 365 days.
 */
export function createUsageModel({
  contract,
  readings,
  now,
  firstIntervalDate = null,
  lastIntervalDate = null,
  recentIntervals = NO_INTERVALS,
}) {
  const registerPoints = listRegisterPoints(readings);
  const { start, end } = getSupplyPeriod(contract);
  const intervalStart = getIntervalPeriodStart({
    contract,
    registerPoints,
    firstIntervalDate,
  });
  return {
    contract,
    now,
    today: toBerlinDate(now),
    readings,
    registerPoints,
    projection: projectConsumption({
      recentIntervals,
      registerPoints,
      yearlyKwh: contract.yearlyKwh,
    }),
    readingPeriod: { start, end: intervalStart },
    intervalPeriod: { start: intervalStart, end },
    lastIntervalDate,
  };
}

/** The IntervalTotals of those entries of totalsByDate whose date is in period. */
export function sumIntervalTotals(totalsByDate, { start, end }) {
  const sum = { ...NO_INTERVALS };
  for (const totals of totalsByDate) {
    if (totals.date >= start && totals.date < end) {
      sum.intervalCount += totals.intervalCount;
      sum.energyWh += totals.energyWh;
      sum.unpricedWh += totals.unpricedWh;
      sum.costMicroCt += totals.costMicroCt;
    }
  }
  return sum;
}
