import {
  calculateReferredCo2SavedKg,
  createImpactReport,
  getSupplyPeriod,
} from '@arnika/domain';
import { findCurrentContract } from '../contracts/queries.js';
import { loadReportModel } from '../usage/loadUsageModel.js';
import { listIntervalTotals } from '../usage/queries.js';
import { getReferralTotals } from './queries.js';

const REPORT_WITHOUT_CONTRACT = {
  startDate: null,
  kwh: null,
  co2SavedKg: null,
  months: [],
};

async function loadOwnReport(db, customerId, now) {
  const contract = await findCurrentContract(db, customerId, now);
  if (!contract) {
    return REPORT_WITHOUT_CONTRACT;
  }
  const [model, monthlyTotals] = await Promise.all([
    loadReportModel(db, contract, now),
    contract.meterType === 'smart'
      ? listIntervalTotals(db, contract.id, getSupplyPeriod(contract), 'month')
      : [],
  ]);
  return {
    startDate: contract.startDate,
    ...createImpactReport(model, monthlyTotals),
  };
}

export async function getImpact({ pool, clock }, customerId) {
  const [report, { referralCount, energyWh }] = await Promise.all([
    loadOwnReport(pool, customerId, clock.now()),
    getReferralTotals(pool, customerId),
  ]);
  return {
    ...report,
    referralCount,
    referredCo2SavedKg: calculateReferredCo2SavedKg(energyWh),
  };
}
