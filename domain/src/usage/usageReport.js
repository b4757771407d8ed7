import { getMonthDepositEur } from '../deposit/depositHistory.js';
import { roundToCent, sumEur } from '../money/money.js';
import { countPeriodIntervals, getDayStart } from '../time/berlinTime.js';
import {
  countDaysInMonth,
  getCalendarPeriod,
  getEarlierDate,
  intersectPeriods,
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

// Today's intervals are still on their way, so they do not count as missing.
function countMissingIntervals({ model, intervalTotalsByDate }, period) {
  const pastPeriod = {
    ...period,
    end: getEarlierDate(period.end, model.today),
  };
  const days = intersectPeriods(pastPeriod, model.intervalPeriod);
  if (!days) {
    return 0;
  }
  return (
    countPeriodIntervals(days) -
    sumIntervalTotals(intervalTotalsByDate, days).intervalCount
  );
}

function measurePeriod(input, period) {
  const intervalTotals = sumIntervalTotals(input.intervalTotalsByDate, period);
  return {
    ...measureUsage(input.model, period, intervalTotals),
    missingIntervalCount: countMissingIntervals(input, period),
  };
}

function splitYear(input, year) {
  const { model, deposits } = input;
  const buckets = splitByMonth(year).map(month => ({
    start: getDayStart(month.start),
    ...measurePeriod(input, month),
    depositEur: getMonthDepositEur(model.contract, deposits, month.start),
  }));
  const startedMonths = buckets.filter(bucket => bucket.start <= model.now);
  const depositEur = sumEur(
    startedMonths.map(bucket => bucket.depositEur ?? 0),
  );
  return { resolution: 'month', buckets, depositEur };
}

function splitMonth(input, month) {
  const { model, deposits } = input;
  const dailyDepositEur = getDailyDepositEur(
    model.contract,
    deposits,
    month.start,
  );
  return {
    resolution: 'day',
    buckets: listDates(month).map(date => ({
      start: getDayStart(date),
      ...measurePeriod(input, getCalendarPeriod('day', date)),
      depositEur: dailyDepositEur,
    })),
    depositEur: getMonthDepositEur(model.contract, deposits, month.start),
  };
}

function splitDay(input, day) {
  const { model, deposits, date, consumptionDay } = input;
  const hasIntervals =
    model.contract.meterType === 'smart' && date >= model.intervalPeriod.start;
  const buckets = hasIntervals
    ? listIntervalBuckets(model, date, consumptionDay)
    : listHourBuckets(model, date, measurePeriod(input, day));
  const depositEur = getDailyDepositEur(model.contract, deposits, date);
  return {
    resolution: hasIntervals ? 'interval' : 'hour',
    buckets: buckets.map(bucket => ({
      ...bucket,
      depositEur: depositEur && depositEur / buckets.length,
    })),
    depositEur,
  };
}

/**
 * The usage of the calendar day, month or year around date, with its buckets.
 * @param {object} request
 * @param {import('./usageModel.js').UsageModel} request.model
 * @param {'day'|'month'|'year'} request.range
 * @param {string} request.date
 * @param {object[]} request.deposits The deposit history.
 * @param {object[]} request.intervalTotalsByDate IntervalTotals with a `date`,
 *   per day or, for a year, per month, with a new entry from today on.
 * @param {{ valuesWh: Array, pricesMilliCt: Array }} [request.consumptionDay]
 *   For a smart meter's day.
 */
export function createUsageReport(request) {
  const { range, date } = request;
  const input = {
    ...request,
    model: includeReadingsBeforeSupply(request.model),
  };
  const period = getCalendarPeriod(range, date);
  const { kwh, ...totals } = measurePeriod(input, period);
  const splitPeriod = { day: splitDay, month: splitMonth, year: splitYear }[
    range
  ];
  return {
    range,
    start: period.start,
    totalKwh: kwh,
    ...totals,
    ...splitPeriod(input, period),
  };
}
