import { isDeepStrictEqual } from 'node:util';
import {
  DeviceProviderError,
  STATE_SCHEMAS,
} from '../deviceVendors/deviceProvider.js';
import { callLinkedProvider } from '../deviceVendors/linkTokens.js';
import { publishDeviceChanges } from './deviceEvents.js';
import { saveDeviceState } from './queries.js';

const UNREACHABLE_REASONS = ['unauthorized', 'offline', 'unavailable'];

/**
 * Calls a DeviceProvider's method for one device. Resolves to a report: either
 * `{ state }` or `{ error }` with a DeviceProviderError.
 */
export async function callDevice(context, device, methodName, command) {
  try {
    const state = await callLinkedProvider(context, device.linkId, methodName, {
      ...command,
      externalId: device.externalId,
    });
    return { state: STATE_SCHEMAS[device.kind].parse(state) };
  } catch (error) {
    if (error instanceof DeviceProviderError) {
      return { error };
    }
    throw error;
  }
}

/** The device after a report. A failed call leaves its last known state. */
export function applyReport(device, { state, error }, now) {
  return error
    ? { ...device, online: !UNREACHABLE_REASONS.includes(error.reason) }
    : { ...device, online: true, state, lastSeenAt: now };
}

/** Saves a device, and notifies the customer's apps if it differs from previousDevice. */
export async function saveReportedDevice(db, previousDevice, device) {
  await saveDeviceState(db, device);
  if (
    device.online !== previousDevice.online ||
    !isDeepStrictEqual(device.state, previousDevice.state)
  ) {
    await publishDeviceChanges(db, [device.customerId]);
  }
}
