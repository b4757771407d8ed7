import {
  calculateSettlement,
  getDayStart,
  getEarlierDate,
  getEstimateDate,
  toBerlinDate,
} from '@arnika/domain';
import { listDeposits } from '../deposit/queries.js';
import { issueInvoice } from '../invoices/issueInvoice.js';
import { listHourlyPrices, listPriceCaps } from '../prices/queries.js';
import { loadUsageModel } from '../usage/loadUsageModel.js';
import {
  findSettledUsage,
  listConsumptionDays,
  listDepositLines,
  listMeters,
  markPeriodSettled,
  savePostponement,
} from './queries.js';

// A late settlement still projects from its own period's intervals, which are
// no longer those of the last 365 days.
async function loadSettlementModel(db, contract, period, now) {
  const today = toBerlinDate(now);
  const projectionDate = getEarlierDate(today, getEstimateDate(period));
  const model = await loadUsageModel(db, contract, getDayStart(projectionDate));
  return { ...model, now, today };
}

function listPeriodPrices(db, contract, { start, end }) {
  return contract.tariff === 'dynamic'
    ? listHourlyPrices(db, getDayStart(start), getDayStart(end))
    : [];
}

/**
 * Issues the annual or final invoice of a locked contract's period and returns
 * the updated contract, or records why it can't and returns null.
 */
export async function settlePeriod(db, config, { contract, period }, now) {
  const { postponement, draft, closingRegisterWh } = calculateSettlement({
    period,
    rates: config.supplier.disclosures,
    model: await loadSettlementModel(db, contract, period, now),
    consumptionDays: await listConsumptionDays(db, contract.id, period),
    hourlyPrices: await listPeriodPrices(db, contract, period),
    priceCaps: await listPriceCaps(db, contract.id),
    deposits: await listDeposits(db, contract.id),
    depositLines: await listDepositLines(db, contract.id, period),
    meters: await listMeters(db, contract.id),
    previousUsage: await findSettledUsage(db, contract.id),
  });
  if (postponement) {
    await savePostponement(db, contract.id, period, postponement);
    return null;
  }
  const settledContract = await markPeriodSettled(
    db,
    contract.id,
    { period, closingRegisterWh },
    now,
  );
  await issueInvoice(db, contract, draft, now);
  return settledContract;
}
