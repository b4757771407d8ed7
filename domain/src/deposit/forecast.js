import {
  calculateBaseFeeEur,
  calculateEnergyCostMicroCt,
  roundMicroCtToEur,
  sumEur,
} from '../money/money.js';
import { countPeriodIntervals } from '../time/berlinTime.js';
import { getBillingYear } from '../time/billingYear.js';
import { addDays, intersectPeriods } from '../time/calendar.js';
import {
  INTERVALS_PER_DAY,
  INTERVALS_PER_YEAR,
  projectEnergyWh,
} from '../usage/projection.js';
import { getRegisterWh } from '../usage/register.js';
import { getDepositEur, listDebitDates } from './depositHistory.js';

const SHORTFALL_WARNING_EUR = 100;

function forecastReadingWh(model, billingYear) {
  const days = intersectPeriods(billingYear, model.readingPeriod);
  if (!days) {
    return 0;
  }
  // The year opens from the value that was billed, so a wrong estimate evens out.
  const { settledUntil, settledRegisterWh } = model.contract;
  const billedWh = settledUntil === days.start ? settledRegisterWh : null;
  return (
    getRegisterWh(model, days.end) -
    (billedWh ?? getRegisterWh(model, days.start))
  );
}

function forecastUndeliveredWh(model, billingYear, intervalTotals) {
  const days = intersectPeriods(billingYear, model.intervalPeriod);
  if (!days) {
    return 0;
  }
  return projectEnergyWh(
    model.projection,
    countPeriodIntervals(days) - intervalTotals.intervalCount,
  );
}

function forecastCostEur(model, billingYear, intervalTotals) {
  const { workPriceCt, baseFeeEur } = model.contract;
  const energyAtWorkPriceWh =
    forecastReadingWh(model, billingYear) +
    forecastUndeliveredWh(model, billingYear, intervalTotals) +
    intervalTotals.unpricedWh;
  const energyCostEur = roundMicroCtToEur(
    calculateEnergyCostMicroCt(energyAtWorkPriceWh, workPriceCt) +
      intervalTotals.costMicroCt,
  );
  return sumEur([energyCostEur, calculateBaseFeeEur(baseFeeEur, billingYear)]);
}

/**
 * What the current billing year will cost and which of its deposits are fixed.
 * intervalTotals are those of that billing year.
 */
export function createForecast(model, deposits, intervalTotals) {
  const { contract, today, projection } = model;
  const billingYear = getBillingYear(contract, today);
  const debitDates = listDebitDates(billingYear);
  const pastDebitDates = debitDates.filter(date => date <= today);
  return {
    yearEndDate: addDays(billingYear.end, -1),
    yearlyKwh: projectEnergyWh(projection, INTERVALS_PER_YEAR) / 1000,
    basis: projection.basis,
    basisDayCount:
      projection.basis === 'quote'
        ? null
        : Math.round(projection.intervalCount / INTERVALS_PER_DAY),
    costEur: forecastCostEur(model, billingYear, intervalTotals),
    pastDepositsEur: sumEur(
      pastDebitDates.map(date => getDepositEur(deposits, date)),
    ),
    remainingDepositCount: debitDates.length - pastDebitDates.length,
  };
}

/** The balance at year-end if each remaining deposit is depositEur. Positive is a refund. */
export function calculateProjectedBalanceEur(forecast, depositEur) {
  const { pastDepositsEur, remainingDepositCount, costEur } = forecast;
  return sumEur([
    pastDepositsEur,
    remainingDepositCount * depositEur,
    -costEur,
  ]);
}

/** The lowest whole deposit that leaves no shortfall, or null if none remains to be paid. */
export function calculateBreakEvenDepositEur(forecast) {
  if (forecast.remainingDepositCount === 0) {
    return null;
  }
  const uncoveredEur = -calculateProjectedBalanceEur(forecast, 0);
  return Math.max(0, Math.ceil(uncoveredEur / forecast.remainingDepositCount));
}

/** Whether a projected balance is a shortfall that the customer is warned of. */
export function isLargeShortfall(projectedBalanceEur) {
  return projectedBalanceEur < -SHORTFALL_WARNING_EUR;
}
