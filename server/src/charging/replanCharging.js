import {
  addMilliseconds,
  calculateCustomerPriceCt,
  DAY_MS,
  getHourStart,
  getMinuteStart,
  MAX_READY_BY_LEAD_DAY_COUNT,
  replanSlots,
} from '@arnika/domain';
import { listPriceCapsOfContracts } from '../consumption/queries.js';
import { runTransaction } from '../database/query.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import { advanceSyncTimes } from '../devices/queries.js';
import { listHourlyPrices } from '../prices/queries.js';
import { completeFixedPrices } from './planningPrices.js';
import {
  listPlans,
  listUnfinishedPlanDeviceIds,
  lockCarsWithContracts,
  savePlans,
} from './queries.js';
import { toCar } from './syncCar.js';

const BATCH_SIZE = 200;

function replanCar(plan, device, { now, marketPrices, priceCaps }) {
  // Once a slot has begun, the stored battery level is out of date, so the next
  // sync replans this car with a fresh one.
  if (plan.slots[0].start <= now) {
    return { ...plan, needsReplan: true };
  }
  const { tariff, workPriceCt, dynamicComponentCt, contractId } = device;
  const terms = {
    contract: { tariff, workPriceCt, dynamicComponentCt },
    priceCaps: priceCaps.filter(cap => cap.contractId === contractId),
  };
  const customerPrices = marketPrices.map(price => ({
    ...price,
    priceCt: calculateCustomerPriceCt(terms, price),
  }));
  const hourlyPrices = completeFixedPrices(terms.contract, customerPrices, {
    start: getHourStart(now),
    end: plan.readyBy,
  });
  return replanSlots(plan, { car: toCar(device), now, hourlyPrices });
}

async function replanBatch(db, deviceIds, now) {
  const devices = await lockCarsWithContracts(db, deviceIds);
  const devicesById = new Map(devices.map(device => [device.id, device]));
  const horizon = addMilliseconds(now, MAX_READY_BY_LEAD_DAY_COUNT * DAY_MS);
  const pricing = {
    now,
    marketPrices: await listHourlyPrices(db, getHourStart(now), horizon),
    priceCaps: await listPriceCapsOfContracts(
      db,
      devices.map(device => device.contractId),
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
