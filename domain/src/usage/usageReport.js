import { getMonthDepositEur } from '../deposit/depositHistory.js';
import { roundToCent } from '../money/money.js';
import { getDayStart } from '../time/berlinTime.js';
import {
  countDaysInMonth,
  getCalendarPeriod,
  listDates,
  splitByMonth,
} from '../time/calendar.js';
import { listHourBuckets, listIntervalBuckets } from './dayBuckets.js';
import { measureUsage } from './measureUsage.js';
import { sumIntervalTotals } from './usageModel.js';

// While the switch is pending, a report shows what the readings so far would cost.
function includeReadingsBeforeSupply(model) {
  const { contract, registerPoints, today } = model;
  if (today >= contract.startDate || registerPoints.length < 2) {
    return model;
  }
  return {
    ...model,
    readingPeriod: { ...model.readingPeriod, start: registerPoints[0].date },
  };
}

function getDailyDepositEur(contract, deposits, date) {
  const depositEur = getMonthDepositEur(contract, deposits, date);
  return depositEur === null
    ? null
    : roundToCent(depositEur / countDaysInMonth(date));
}

function measurePeriod({ model, intervalTotalsByDate }, period) {
  return measureUsage(
    model,
    period,
    sumIntervalTotals(intervalTotalsByDate, period),
  );
}

function listDayBuckets(input, month) {
  return listDates(month).map(date => ({
    start: getDayStart(date),
    ...measurePeriod(input, getCalendarPeriod('day', date)),
    depositEur: getDailyDepositEur(input.model.contract, input.deposits, date),
  }));
}

function listMonthBuckets(input, year) {
  return splitByMonth(year).map(month => ({
    start: getDayStart(month.start),
    ...measurePeriod(input, month),
    depositEur: getMonthDepositEur(
      input.model.contract,
      input.deposits,
      month.start,
    ),
  }));
}

function splitIntoBuckets(input, period, usage) {
  const { model, range, date, dayIntervals } = input;
  if (range === 'year') {
    return { resolution: 'month', buckets: listMonthBuckets(input, period) };
  }
  if (range === 'month') {
    return { resolution: 'day', buckets: listDayBuckets(input, period) };
  }
  if (
    model.contract.meterType === 'smart' &&
    date >= model.intervalPeriod.start
  ) {
    return {
      resolution: 'interval',
      buckets: listIntervalBuckets(model, date, dayIntervals),
    };
  }
  return { resolution: 'hour', buckets: listHourBuckets(model, date, usage) };
}

/**
 * The usage of the calendar day, month or year around date, with its buckets.
 * @param {object} request
 * @param {import('./usageModel.js').UsageModel} request.model
 * @param {'day'|'month'|'year'} request.range
 * @param {string} request.date
 * @param {object[]} request.deposits The deposit history.
 * @param {object[]} request.intervalTotalsByDate IntervalTotals with a `date`,
 *   per day or, for a year, per month.
 * @param {{ valuesWh: Array, hourlyPricesCt: Array }} [request.dayIntervals]
 *   For a smart meter's day.
 */
export function createUsageReport(request) {
  const input = {
    ...request,
    model: includeReadingsBeforeSupply(request.model),
  };
  const { model, range, date, deposits } = input;
  const period = getCalendarPeriod(range, date);
  const usage = measurePeriod(input, period);
  const { kwh, ...totals } = usage;
  const { resolution, buckets } = splitIntoBuckets(input, period, usage);
  const depositEurByRange = {
    day: getDailyDepositEur(model.contract, deposits, date),
    month: getMonthDepositEur(model.contract, deposits, date),
    year: buckets
      .filter(bucket => bucket.start <= model.now)
      .reduce((sum, bucket) => sum + (bucket.depositEur ?? 0), 0),
  };
  return {
    range,
    start: period.start,
    totalKwh: kwh,
    ...totals,
    depositEur: depositEurByRange[range],
    resolution,
    buckets,
  };
}
