import { releaseCar } from '../charging/releaseCar.js';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { revokeUnusedLinks } from '../deviceVendors/revokeLinks.js';
import { authorizeDeviceControl, requireOwnDevice } from './deviceAccess.js';
import { publishDeviceChanges } from './deviceEvents.js';
import { getDeviceView } from './deviceViews.js';
import { deleteDevice, saveDeviceName } from './queries.js';
import { syncDevice } from './syncDevices.js';

/** Syncs a device before its nextSyncAt. */
export async function refreshDevice(context, deviceKey) {
  const device = await authorizeDeviceControl(context, deviceKey);
  await syncDevice(context, device);
  return getDeviceView(context, deviceKey);
}

export async function renameDevice(context, deviceKey, name) {
  const device = await requireOwnDevice(context.pool, deviceKey);
  await saveDeviceName(context.pool, device.id, name);
  await publishDeviceChanges(context.pool, [device.customerId]);
  return getDeviceView(context, deviceKey);
}

/** Deletes a device with its schedule, plan and charges, and its link if no other device uses it. */
export async function removeDevice(context, deviceKey) {
  const device = await requireOwnDevice(context.pool, deviceKey);
  if (device.kind === 'ev') {
    await releaseCar(context, device);
  }
  await runTransaction(context.pool, async db => {
    await lockCustomer(db, device.customerId);
    await deleteDevice(db, device.id);
    await revokeUnusedLinks(db, device.customerId);
    await publishDeviceChanges(db, [device.customerId]);
  });
}
