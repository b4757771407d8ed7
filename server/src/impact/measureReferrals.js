import {
  addDays,
  getDayStart,
  getEarlierDate,
  getSupplyPeriod,
  hasSupplyBegun,
  hasUnsettledSupply,
  measureTotalEnergyWh,
  NO_INTERVALS,
  toBerlinDate,
} from '@arnika/domain';
import { enqueueJob, JOB_PRIORITY } from '../jobs/queue.js';
import { loadUsageModel } from '../usage/loadUsageModel.js';
import { getIntervalTotals } from '../usage/queries.js';
import { listContractsToMeasure, saveMeasurements } from './queries.js';

// Referred customers are measured up to midnight, once a day. A live total would
// show a referrer at which hour a friend's consumption crosses a rounding step.

const BATCH_SIZE = 200;

async function measureEnergyWh(db, contract, today) {
  if (!hasSupplyBegun(contract, today)) {
    return 0;
  }
  const { start, end } = getSupplyPeriod(contract);
  const model = await loadUsageModel(db, contract, getDayStart(today));
  const intervalTotals =
    contract.meterType === 'smart'
      ? await getIntervalTotals(db, contract.id, {
          start,
          end: getEarlierDate(end, today),
        })
      : NO_INTERVALS;
  return measureTotalEnergyWh(model, intervalTotals.energyWh);
}

/** Measures one batch of referred contracts, and queues itself while more may be due. */
export async function measureReferrals({ pool, clock }) {
  const today = toBerlinDate(clock.now());
  const contracts = await listContractsToMeasure(pool, today, BATCH_SIZE);
  const measurements = [];
  for (const contract of contracts) {
    measurements.push({
      contractId: contract.id,
      energyWh: await measureEnergyWh(pool, contract, today),
      nextMeasurementOn: hasUnsettledSupply(contract)
        ? addDays(today, 1)
        : null,
    });
  }
  await saveMeasurements(pool, measurements);
  if (contracts.length === BATCH_SIZE) {
    await enqueueJob(
      pool,
      'measureReferrals',
      {},
      { priority: JOB_PRIORITY.bulk },
    );
  }
}
