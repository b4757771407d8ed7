import {
  calculateEnergyCostMicroCt,
  MICRO_CT_PER_EUR,
} from '../money/money.js';
import {
  addMilliseconds,
  countHours,
  countIntervals,
  getDayStart,
  INTERVAL_MS,
} from '../time/berlinTime.js';
import { countDaysInMonth, HOUR_MS } from '../time/calendar.js';
import { countElapsedHours, getRegisterWhAtHour } from './measureUsage.js';

const INTERVALS_PER_HOUR = 4;

// These buckets often cost less than a cent, so their cost is not rounded to it.
function createBuckets({ contract, date, lengthMs, isEstimated, values }) {
  const dayStart = getDayStart(date);
  const isSupplied = date >= contract.startDate;
  const monthlyFeeMicroCt = isSupplied
    ? contract.baseFeeEur * MICRO_CT_PER_EUR
    : 0;
  const baseFeeMicroCt = Math.round(
    monthlyFeeMicroCt / countDaysInMonth(date) / values.length,
  );
  return values.map(({ energyWh, priceCt }, index) => {
    const isCostKnown = energyWh !== null && priceCt !== null;
    const costMicroCt = calculateEnergyCostMicroCt(energyWh, priceCt);
    return {
      start: addMilliseconds(dayStart, index * lengthMs),
      kwh: energyWh === null ? null : energyWh / 1000,
      priceCt,
      energyCostEur: isCostKnown ? costMicroCt / MICRO_CT_PER_EUR : null,
      costEur: isCostKnown
        ? (costMicroCt + baseFeeMicroCt) / MICRO_CT_PER_EUR
        : null,
      isEstimated,
    };
  });
}

/** One bucket per hour of a day that readings account for; dayUsage is from measureUsage. */
export function listHourBuckets(model, date, dayUsage) {
  const { contract, today } = model;
  const hourCount = countHours(date);
  const elapsedHourCount =
    date === today ? countElapsedHours(model) : hourCount;
  const values = Array.from({ length: hourCount }, (_, hour) => ({
    energyWh:
      dayUsage.kwh !== null && hour < elapsedHourCount
        ? getRegisterWhAtHour(model, date, hour + 1) -
          getRegisterWhAtHour(model, date, hour)
        : null,
    priceCt: contract.workPriceCt,
  }));
  const { isEstimated } = dayUsage;
  return createBuckets({
    contract,
    date,
    lengthMs: HOUR_MS,
    isEstimated,
    values,
  });
}

/** One bucket per quarter hour. consumptionDay is undefined if nothing was delivered. */
export function listIntervalBuckets({ contract }, date, consumptionDay) {
  const values = Array.from({ length: countIntervals(date) }, (_, index) => {
    const hour = Math.floor(index / INTERVALS_PER_HOUR);
    const priceMilliCt = consumptionDay?.pricesMilliCt[hour] ?? null;
    return {
      energyWh: consumptionDay?.valuesWh[index] ?? null,
      priceCt: priceMilliCt === null ? null : priceMilliCt / 1000,
    };
  });
  return createBuckets({
    contract,
    date,
    lengthMs: INTERVAL_MS,
    isEstimated: false,
    values,
  });
}
