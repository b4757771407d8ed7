import {
  addDays,
  createUsageModel,
  PROJECTION_DAY_COUNT,
  toBerlinDate,
} from '@arnika/domain';
import { listReadings } from '../readings/queries.js';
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
