import { findNextScheduleChange } from '@arnika/domain';
import { getPlanView } from '../charging/planView.js';
import { findProvider } from '../deviceVendors/callProvider.js';
import { NotFoundError } from '../errors.js';
import { listScheduleEntries } from '../heating/queries.js';
import { listCustomerDevices } from './queries.js';

async function getScheduleView({ pool, clock }, device) {
  const entries = await listScheduleEntries(pool, device.id);
  return { entries, nextChange: findNextScheduleChange(entries, clock.now()) };
}

async function createDeviceView(context, device) {
  const isCar = device.kind === 'ev';
  return {
    ...device,
    vendorName: findProvider(context, device.vendor)?.name ?? device.vendor,
    plan: isCar ? await getPlanView(context, device) : null,
    schedule: isCar ? null : await getScheduleView(context, device),
  };
}

/** The customer's devices with their plans and schedules, as last synced. */
export async function getDeviceList(context, customerId) {
  const devices = await listCustomerDevices(context.pool, customerId);
  return {
    items: await Promise.all(
      devices.map(device => createDeviceView(context, device)),
    ),
    nextCursor: null,
  };
}

/** One item of getDeviceList. Throws a 404 if there is none. */
export async function getDeviceView(context, { customerId, deviceId }) {
  const devices = await listCustomerDevices(context.pool, customerId);
  const device = devices.find(({ id }) => id === deviceId.toLowerCase());
  if (!device) {
    throw new NotFoundError();
  }
  return createDeviceView(context, device);
}
