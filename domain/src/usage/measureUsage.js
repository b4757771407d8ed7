import {
  calculateBaseFeeEur,
  calculateEnergyCostMicroCt,
  roundMicroCtToEur,
  sumEur,
} from '../money/money.js';
import { countHours, getDayStart } from '../time/berlinTime.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { addDays, HOUR_MS, intersectPeriods } from '../time/calendar.js';
import { getRegisterWh, isRegisterEstimated } from './register.js';

/** The full hours of the model's today that have passed. */
export function countElapsedHours({ now, today }) {
  return Math.floor((now - getDayStart(today)) / HOUR_MS);
}

/** The register after hourCount hours of date, with the day's energy spread evenly. */
export function getRegisterWhAtHour(model, date, hourCount) {
  const startWh = getRegisterWh(model, date);
  const dayWh = getRegisterWh(model, addDays(date, 1)) - startWh;
  return startWh + Math.round((dayWh * hourCount) / countHours(date));
}

function measureReadingPeriod(model, period) {
  const days = intersectPeriods(period, model.readingPeriod);
  if (!days || days.start > model.today) {
    return null;
  }
  const endWh =
    days.end > model.today
      ? getRegisterWhAtHour(model, model.today, countElapsedHours(model))
      : getRegisterWh(model, days.end);
  return {
    energyWh: endWh - getRegisterWh(model, days.start),
    isEstimated:
      isRegisterEstimated(model, days.start) ||
      isRegisterEstimated(model, days.end),
  };
}

function calculateElapsedBaseFeeEur({ contract, today }, period) {
  const suppliedDays = intersectPeriods(period, getSupplyPeriod(contract));
  const elapsedDays =
    suppliedDays &&
    intersectPeriods(suppliedDays, {
      start: period.start,
      end: addDays(today, 1),
    });
  return elapsedDays
    ? calculateBaseFeeEur(contract.baseFeeEur, elapsedDays)
    : 0;
}

/** The Wh consumed so far since the start of supply, given the delivered Wh. */
export function measureTotalEnergyWh(model, deliveredWh) {
  if (model.contract.status === 'pending_switch') {
    return 0;
  }
  const readingUsage = measureReadingPeriod(model, model.readingPeriod);
  return (readingUsage?.energyWh ?? 0) + deliveredWh;
}

/**
 * The usage of period up to now, given the period's IntervalTotals. costEur
 * adds the base fee to energyCostEur. A figure that is unknown is null.
 */
export function measureUsage(model, period, intervalTotals) {
  const readingUsage = measureReadingPeriod(model, period);
  const isEnergyKnown =
    readingUsage !== null || intervalTotals.intervalCount > 0;
  const isCostKnown = isEnergyKnown && intervalTotals.unpricedWh === 0;
  const readingWh = readingUsage?.energyWh ?? 0;
  const energyCostEur = roundMicroCtToEur(
    calculateEnergyCostMicroCt(readingWh, model.contract.workPriceCt) +
      intervalTotals.costMicroCt,
  );
  const costEur = sumEur([
    energyCostEur,
    calculateElapsedBaseFeeEur(model, period),
  ]);
  return {
    kwh: isEnergyKnown ? (readingWh + intervalTotals.energyWh) / 1000 : null,
    energyCostEur: isCostKnown ? energyCostEur : null,
    costEur: isCostKnown ? costEur : null,
    isEstimated: readingUsage?.isEstimated ?? false,
  };
}
