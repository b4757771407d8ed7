import {
  addDays,
  createUsageModel,
  PROJECTION_DAY_COUNT,
  toBerlinDate,
} from '@arnika/domain';
import { listOuterReadings, listReadings } from '../readings/queries.js';
import { getIntervalSummary } from './queries.js';

/** The domain's UsageModel of a contract. Uses `contract.readings` if the caller has loaded them. */
export async function loadUsageModel(db, contract, now) {
  const readings = contract.readings ?? (await listReadings(db, contract.id));
  if (contract.meterType === 'standard') {
    return createUsageModel({ contract, readings, now });
  }
  const recentStart = addDays(toBerlinDate(now), -PROJECTION_DAY_COUNT);
  const { firstIntervalDate, lastIntervalDate, ...recentIntervals } =
    await getIntervalSummary(db, contract.id, recentStart);
  return createUsageModel({
    contract,
    readings,
    now,
    firstIntervalDate,
    lastIntervalDate,
    recentIntervals,
  });
}

/**
 * A UsageModel for reports, without the daily readings of a smart meter whose
 * intervals cover those days. It lacks the registers that a settlement needs.
 */
export async function loadReportModel(db, contract, now) {
  if (contract.meterType === 'smart') {
    const readings = await listOuterReadings(db, contract.id);
    const model = await loadUsageModel(db, { ...contract, readings }, now);
    if (model.projection.basis === 'intervals') {
      return model;
    }
  }
  return loadUsageModel(db, contract, now);
}
