import { countIntervals } from '../time/berlinTime.js';
import { addDays, intersectPeriods, listDates } from '../time/calendar.js';
import { projectEnergyWh } from '../usage/projection.js';
import { getRegisterWh, isRegisterEstimated } from '../usage/register.js';

// All of a period's energy becomes consumption days, whatever its source, so
// that a dynamic contract pays each hour's price for all of it.

/** Splits totalWh into partCount whole numbers that differ by at most 1. */
function distributeWh(totalWh, partCount) {
  return Array.from(
    { length: partCount },
    (_, index) =>
      Math.round((totalWh * (index + 1)) / partCount) -
      Math.round((totalWh * index) / partCount),
  );
}

function createEvenDay(date, energyWh) {
  return { date, valuesWh: distributeWh(energyWh, countIntervals(date)) };
}

function listReadingDays(model, readingDays) {
  return listDates(readingDays).map(date =>
    createEvenDay(
      date,
      getRegisterWh(model, addDays(date, 1)) - getRegisterWh(model, date),
    ),
  );
}

// The register at period.start minus the closing value that the previous settlement billed.
function getCorrectionWh(model, period) {
  const { settledRegisterWh } = model.contract;
  return settledRegisterWh !== null && period.start <= model.readingPeriod.end
    ? getRegisterWh(model, period.start) - settledRegisterWh
    : 0;
}

function listCorrectionDays(correctionWh, period) {
  const dates = correctionWh === 0 ? [] : listDates(period);
  return distributeWh(correctionWh, dates.length).map((energyWh, index) =>
    createEvenDay(dates[index], energyWh),
  );
}

function fillMissingIntervals(projection, dates, consumptionDays) {
  const daysByDate = new Map(consumptionDays.map(day => [day.date, day]));
  const days = dates.map(
    date =>
      daysByDate.get(date) ?? {
        date,
        valuesWh: new Array(countIntervals(date)).fill(null),
      },
  );
  const missingIntervalCount = days.flatMap(({ valuesWh }) =>
    valuesWh.filter(valueWh => valueWh === null),
  ).length;
  const filledWh = projectEnergyWh(projection, missingIntervalCount);
  const fillValuesWh = distributeWh(filledWh, missingIntervalCount);
  return {
    missingIntervalCount,
    filledWh,
    intervalDays: days.map(({ date, valuesWh }) => ({
      date,
      valuesWh: valuesWh.map(valueWh => valueWh ?? fillValuesWh.pop()),
    })),
  };
}

/** The Wh of consumption days that lack no interval. */
export function sumEnergyWh(days) {
  return days
    .flatMap(({ valuesWh }) => valuesWh)
    .reduce((sum, valueWh) => sum + valueWh, 0);
}

/**
 * The energy that a settlement of period bills, given the period's delivered
 * consumptionDays. `days` holds all of it, and may hold a date twice;
 * `intervalDays` is the part that a smart meter accounts for.
 */
export function measureSettlementEnergy(model, period, consumptionDays) {
  const readingPeriod = intersectPeriods(period, model.readingPeriod);
  const intervalPeriod = intersectPeriods(period, model.intervalPeriod);
  const correctionWh = getCorrectionWh(model, period);
  const intervals = fillMissingIntervals(
    model.projection,
    intervalPeriod ? listDates(intervalPeriod) : [],
    consumptionDays,
  );
  const isClosingReadingMissing =
    readingPeriod !== null && isRegisterEstimated(model, readingPeriod.end);
  return {
    ...intervals,
    correctionWh,
    isComplete:
      !isClosingReadingMissing && intervals.missingIntervalCount === 0,
    days: [
      ...(readingPeriod ? listReadingDays(model, readingPeriod) : []),
      ...intervals.intervalDays,
      ...listCorrectionDays(correctionWh, readingPeriod ?? period),
    ],
  };
}
