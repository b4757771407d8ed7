import { toWh } from '../money/money.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import { addDays, getEarlierDate, splitByMonth } from '../time/calendar.js';
import { calculateCo2SavedKg } from '../usage/co2.js';
import { measureTotalEnergyWh, measureUsage } from '../usage/measureUsage.js';
import { sumIntervalTotals } from '../usage/usageModel.js';

/** Referred customers' CO₂ reveals their consumption, so it is this coarse. */
export const REFERRED_CO2_STEP_KG = 50;

const IMPACT_MONTH_COUNT = 12;

/** The CO₂ saved by referred customers who used energyWh between them. */
export function calculateReferredCo2SavedKg(energyWh) {
  const stepCount = calculateCo2SavedKg(energyWh) / REFERRED_CO2_STEP_KG;
  return Math.round(stepCount) * REFERRED_CO2_STEP_KG;
}

function sumEnergyWh(entries) {
  return entries.reduce((sum, entry) => sum + entry.energyWh, 0);
}

function listImpactMonths(contract, today) {
  const { start, end } = getSupplyPeriod(contract);
  const suppliedDays = { start, end: getEarlierDate(end, addDays(today, 1)) };
  return splitByMonth(suppliedDays).slice(-IMPACT_MONTH_COUNT);
}

/**
 * The CO₂ that a contract has saved, and its growth over the latest twelve
 * months of supply. monthlyTotals holds each month's IntervalTotals.
 */
export function createImpactReport(model, monthlyTotals) {
  const totalWh = measureTotalEnergyWh(model, sumEnergyWh(monthlyTotals));
  const usages = listImpactMonths(model.contract, model.today).map(period => {
    const intervalTotals = sumIntervalTotals(monthlyTotals, period);
    const { kwh, isEstimated } = measureUsage(model, period, intervalTotals);
    return { start: period.start, kwh, energyWh: toWh(kwh ?? 0), isEstimated };
  });

  let cumulativeWh = totalWh - sumEnergyWh(usages);
  const months = [];
  for (const { start, kwh, energyWh, isEstimated } of usages) {
    cumulativeWh += energyWh;
    months.push({
      start,
      co2SavedKg: kwh === null ? null : calculateCo2SavedKg(energyWh),
      cumulativeCo2SavedKg: calculateCo2SavedKg(cumulativeWh),
      isEstimated,
    });
  }
  return {
    kwh: totalWh / 1000,
    co2SavedKg: calculateCo2SavedKg(totalWh),
    months,
  };
}
