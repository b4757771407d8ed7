import { ConflictError } from '../errors.js';
import { DeviceProviderError } from './deviceProvider.js';

const DEFAULT_TIMEOUT_MS = 8000;

const ERROR_CODES = {
  unauthorized: 'DEVICE_LINK_REVOKED',
  offline: 'DEVICE_OFFLINE',
  asleep: 'DEVICE_ASLEEP',
  refused: 'DEVICE_REFUSED',
  unavailable: 'DEVICE_VENDOR_UNAVAILABLE',
};

export function findProvider({ deviceProviders }, vendor) {
  return deviceProviders.find(provider => provider.id === vendor);
}

// The race also ends the wait for a provider that ignores the signal.
async function runWithTimeout(timeoutMs, run) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No response within timeoutMs ${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([run(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Calls a DeviceProvider's method with a timeout. Every failure is a DeviceProviderError. */
export async function callProvider(context, vendor, methodName, request) {
  const provider = findProvider(context, vendor);
  if (!provider) {
    throw new DeviceProviderError('unavailable', `vendor ${vendor} is unknown`);
  }
  try {
    return await runWithTimeout(
      provider.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal => provider[methodName]({ ...request, signal }),
    );
  } catch (error) {
    if (error instanceof DeviceProviderError) {
      throw error;
    }
    context.logger.warn(`${methodName} of ${vendor} failed: ${error.message}`);
    throw new DeviceProviderError('unavailable', error.message);
  }
}

/** The 409 that explains a DeviceProviderError to the customer, or else error itself. */
export function toConflictError(error) {
  return error instanceof DeviceProviderError
    ? new ConflictError({ code: ERROR_CODES[error.reason] })
    : error;
}
