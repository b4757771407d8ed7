import {
  addMilliseconds,
  DAY_MS,
  getHourStart,
  getMinuteStart,
  MAX_READY_BY_LEAD_DAY_COUNT,
  replanSlots,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import { advanceSyncTimes } from '../devices/queries.js';
import { getTermsByContractId, listHourlyPrices } from '../prices/queries.js';
import { getPriceRange, toPlanningPrices } from './planningPrices.js';
import {
  listPlans,
  listUnfinishedPlanDeviceIds,
  lockCarsWithContracts,
  savePlans,
} from './queries.js';
import { toCar } from './syncCar.js';

const BATCH_SIZE = 200;

function replanCar(plan, device, { now, marketPrices, termsByContractId }) {
  // Once a slot has begun, the stored battery level is out of date, so the next
  // sync replans this car with a fresh one.
  if (plan.slots[0].start <= now) {
    return { ...plan, needsReplan: true };
  }
  const hourlyPrices = toPlanningPrices(
    termsByContractId.get(device.contract.id),
    marketPrices,
    getPriceRange(plan, now),
  );
  return replanSlots(plan, { car: toCar(device), now, hourlyPrices });
}

async function replanBatch(db, deviceIds, now) {
  const devices = await lockCarsWithContracts(db, deviceIds);
  const devicesById = new Map(devices.map(device => [device.id, device]));
  const latestReadyBy = addMilliseconds(
    now,
    MAX_READY_BY_LEAD_DAY_COUNT * DAY_MS,
  );
  const pricing = {
    now,
    marketPrices: await listHourlyPrices(db, getHourStart(now), latestReadyBy),
    termsByContractId: await getTermsByContractId(
      db,
      devices.map(device => device.contract),
    ),
  };
  const storedPlans = await listPlans(db, [...devicesById.keys()]);
  const plans = storedPlans
    .filter(plan => plan.slots.length > 0)
    .map(plan => replanCar(plan, devicesById.get(plan.deviceId), pricing));

  await savePlans(db, plans);
  await advanceSyncTimes(
    db,
    plans.map(({ deviceId, slots }) => ({
      deviceId,
      nextSyncAt: getMinuteStart(slots[0].start),
    })),
  );
  await publishDeviceChanges(
    db,
    devices.map(device => device.customerId),
  );
}

/** Replans every car, or one customer's, after a change of prices. It calls no vendor. */
export async function replanCharging({ pool, clock }, { customerId } = {}) {
  const deviceIds = await listUnfinishedPlanDeviceIds(pool, customerId);
  for (let index = 0; index < deviceIds.length; index += BATCH_SIZE) {
    const batchIds = deviceIds.slice(index, index + BATCH_SIZE);
    await runTransaction(pool, db => replanBatch(db, batchIds, clock.now()));
  }
}
