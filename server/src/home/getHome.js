import {
  addMilliseconds,
  calculateBreakEvenDepositEur,
  calculateCo2SavedKg,
  calculateProjectedBalanceEur,
  calculateRecommendedDepositEur,
  createForecast,
  getBillingYear,
  getCalendarPeriod,
  getDepositLimits,
  getHourStart,
  getMonthDepositEur,
  getNextDebitDate,
  getReadingRequest,
  getSupplyPeriod,
  hasUnsettledSupply,
  HOUR_MS,
  measureTotalEnergyWh,
  measureUsage,
  NO_INTERVALS,
  toBerlinDate,
} from '@arnika/domain';
import { getReadingContract } from '../contracts/readingContract.js';
import { listCustomerPrices } from '../prices/customerPrices.js';
import { loadReportModel } from '../usage/loadUsageModel.js';
import { getIntervalTotals } from '../usage/queries.js';
import { findContractWithHistory } from './queries.js';

const HOME_WITHOUT_CONTRACT = {
  contract: null,
  deposit: null,
  month: null,
  forecast: null,
  projectedBalanceEur: null,
  currentPriceCt: null,
  co2SavedKg: null,
  readingContract: null,
  lastReading: null,
  readingRequest: null,
};

async function loadCurrentPriceCt(db, contract, now) {
  if (contract.tariff !== 'dynamic' || contract.status === 'ended') {
    return null;
  }
  const hourStart = getHourStart(now);
  const [hourlyPrice] = await listCustomerPrices(
    db,
    contract,
    hourStart,
    addMilliseconds(hourStart, HOUR_MS),
  );
  return hourlyPrice?.priceCt ?? null;
}

function describeDeposit({ contract, today, projection }, forecast) {
  const recommendedEur = calculateRecommendedDepositEur(contract, projection);
  return {
    amountEur: contract.deposits.at(-1).amountEur,
    recommendedEur,
    ...getDepositLimits(recommendedEur),
    breakEvenEur: forecast && calculateBreakEvenDepositEur(forecast),
    nextDebitDate: getNextDebitDate(contract, today),
  };
}

async function describeReadings(db, currentModel) {
  const { contract, now } = currentModel;
  const readingContract = await getReadingContract(db, contract, now);
  const model =
    readingContract === contract
      ? currentModel
      : await loadReportModel(db, readingContract, now);
  return {
    readingContract,
    lastReading: model.readings.at(-1) ?? null,
    readingRequest: getReadingRequest(model),
  };
}

export async function getHome({ pool, clock }, customer) {
  const now = clock.now();
  const today = toBerlinDate(now);
  const contract = await findContractWithHistory(pool, customer.id, now);
  if (!contract) {
    return { today, customer, ...HOME_WITHOUT_CONTRACT };
  }

  const month = getCalendarPeriod('month', today);
  const loadIntervalTotals = period =>
    contract.meterType === 'smart'
      ? getIntervalTotals(pool, contract.id, period)
      : NO_INTERVALS;
  const [model, currentPriceCt, monthTotals, yearTotals, supplyTotals] =
    await Promise.all([
      loadReportModel(pool, contract, now),
      loadCurrentPriceCt(pool, contract, now),
      loadIntervalTotals(month),
      loadIntervalTotals(getBillingYear(contract, today)),
      loadIntervalTotals(getSupplyPeriod(contract)),
    ]);

  const forecast = hasUnsettledSupply(contract)
    ? createForecast(model, contract.deposits, yearTotals)
    : null;
  const deposit = describeDeposit(model, forecast);
  return {
    today,
    customer,
    contract,
    deposit,
    month: {
      ...measureUsage(model, month, monthTotals),
      depositEur: getMonthDepositEur(contract, contract.deposits, today),
    },
    forecast,
    projectedBalanceEur:
      forecast && calculateProjectedBalanceEur(forecast, deposit.amountEur),
    currentPriceCt,
    co2SavedKg: calculateCo2SavedKg(
      measureTotalEnergyWh(model, supplyTotals.energyWh),
    ),
    ...(await describeReadings(pool, model)),
  };
}
