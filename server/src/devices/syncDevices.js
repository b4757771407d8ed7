import {
  addMilliseconds,
  canUseDevices,
  getRetrySyncAt,
  HOUR_MS,
} from '@arnika/domain';
import { syncCar } from '../charging/syncCar.js';
import { findCurrentContract } from '../contracts/queries.js';
import { syncHvacUnit } from '../heating/syncHvacUnit.js';
import { claimDueDevice, listDueDevices, saveDeviceState } from './queries.js';

const CONCURRENT_SYNC_COUNT_PER_VENDOR = 200;

// No sync starts later than this, so that a run ends before the next minute's.
const RUN_DURATION_MS = 35_000;

const CONTRACT_RECHECK_INTERVAL_MS = 6 * HOUR_MS;

/** Reads a device's state from its vendor, and runs its schedule or charge plan. */
export async function syncDevice(context, device) {
  const { pool, clock } = context;
  const now = clock.now();
  const contract = await findCurrentContract(pool, device.customerId, now);
  if (!canUseDevices(contract)) {
    const nextSyncAt = addMilliseconds(now, CONTRACT_RECHECK_INTERVAL_MS);
    await saveDeviceState(pool, { ...device, online: false, nextSyncAt });
  } else if (device.kind === 'ev') {
    await syncCar(context, { ...device, contract });
  } else {
    await syncHvacUnit(context, device);
  }
}

async function syncIfDue(context, deviceId) {
  const now = context.clock.now();
  try {
    const device = await claimDueDevice(context.pool, deviceId, {
      now,
      retryAt: getRetrySyncAt(now),
    });
    if (device) {
      await syncDevice(context, device);
    }
  } catch (error) {
    context.logger.error(error, `Sync of device ${deviceId} failed`);
  }
}

async function syncVendorDevices(context, vendor) {
  const deadlineMs = performance.now() + RUN_DURATION_MS;
  const queue = await listDueDevices(context.pool, vendor, context.clock.now());

  async function drainQueue() {
    while (queue.length > 0 && performance.now() < deadlineMs) {
      await syncIfDue(context, queue.shift().id);
    }
  }

  await Promise.all(
    Array.from({ length: CONCURRENT_SYNC_COUNT_PER_VENDOR }, drainQueue),
  );
}

/**
 * Syncs every device that is due. It is one job with its own concurrency per
 * vendor, so a slow vendor occupies neither the worker's other job slots nor
 * another vendor's share.
 */
export function syncDueDevices(context) {
  return Promise.all(
    context.deviceProviders.map(({ id }) => syncVendorDevices(context, id)),
  );
}
