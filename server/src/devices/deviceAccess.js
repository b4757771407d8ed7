import { canUseDevices, MINUTE_MS } from '@arnika/domain';
import { findCurrentContract } from '../contracts/queries.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { findDevice } from './queries.js';

// Vendors limit calls per client, so one customer must not use the quota up.
const MAX_CONTROL_COUNT_PER_MINUTE = 120;

/** The customer's contract. Throws a 409 unless it allows devices. */
export async function requireDeviceContract({ pool, clock }, customerId) {
  const contract = await findCurrentContract(pool, customerId, clock.now());
  if (!canUseDevices(contract)) {
    throw new ConflictError({ code: 'DEVICES_NEED_SMART_METER' });
  }
  return contract;
}

/** The customer's device. Throws a 404 for any other id. */
export async function requireOwnDevice(db, { customerId, deviceId }) {
  const device = await findDevice(db, deviceId);
  if (device?.customerId !== customerId) {
    throw new NotFoundError();
  }
  return device;
}

/** The device with its `contract`, if the customer may now control it as one of kind. */
export async function authorizeDeviceControl(context, deviceKey, kind) {
  const { customerId } = deviceKey;
  const device = await requireOwnDevice(context.pool, deviceKey);
  if (kind && device.kind !== kind) {
    throw new ConflictError({ code: 'DEVICE_KIND_MISMATCH' });
  }
  await enforceRateLimit(context, {
    key: `devices:${customerId}`,
    maxCount: MAX_CONTROL_COUNT_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  return {
    ...device,
    contract: await requireDeviceContract(context, customerId),
  };
}

/** The `{ customerId, deviceId }` of a request to /devices/:id or below. */
export function getDeviceKey({ session, params }) {
  return { customerId: session.customerId, deviceId: params.id };
}
