import { setTimeout } from 'node:timers/promises';
import { DeviceProviderError } from '../../server/src/deviceVendors/deviceProvider.js';
import { createAuthorizationServer } from './authorizationServer.js';
import { createDeviceStore } from './deviceStore.js';
import { getReportedState } from './simulation.js';

export const SIGN_IN_PATH = '/dev/vendor/sign-in';

const WAKE_UP_DURATION_MS = 30_000;

/**
 * A DeviceProvider for an invented vendor. Its `authorizationServer` and
 * `deviceStore` are the vendor's own side, for /dev and for tests.
 */
export async function createFakeDeviceProvider({ pool, clock }) {
  const authorizationServer = await createAuthorizationServer({ pool, clock });
  const deviceStore = await createDeviceStore({ pool, clock });

  async function requireOnlineDevice({ accessToken, externalId, signal }) {
    const account = await authorizationServer.requireAccount(accessToken);
    const device = await deviceStore.findDevice(externalId);
    if (device?.account !== account || !device.online) {
      throw new DeviceProviderError('offline', `externalId ${externalId}`);
    }
    if (device.responseDelayMs > 0) {
      await setTimeout(device.responseDelayMs, null, { signal });
    }
    return device;
  }

  async function runCommand(request, changes) {
    const { externalId, isFailing, isAsleep, wakesAtMs } =
      await requireOnlineDevice(request);
    if (isFailing) {
      throw new DeviceProviderError('refused', `externalId ${externalId}`);
    }
    if (isAsleep) {
      await deviceStore.updateDevice(externalId, {
        wakesAtMs: wakesAtMs ?? clock.now().getTime() + WAKE_UP_DURATION_MS,
      });
      throw new DeviceProviderError('asleep', `externalId ${externalId}`);
    }
    return getReportedState(
      await deviceStore.updateDevice(externalId, changes),
    );
  }

  return {
    id: 'voltara',
    name: 'Voltara',
    authorizationServer,
    deviceStore,

    // The URL is relative, so that it works behind the preview's proxy too.
    getAuthorizationUrl: request =>
      `${SIGN_IN_PATH}?${new URLSearchParams(request)}`,
    exchangeCode: authorizationServer.exchangeCode,
    refreshTokens: authorizationServer.refreshTokens,
    revokeTokens: authorizationServer.revokeTokens,

    async listDevices({ accessToken }) {
      const account = await authorizationServer.requireAccount(accessToken);
      const devices = await deviceStore.listDevices(account);
      return devices.map(device => ({
        externalId: device.externalId,
        kind: device.kind,
        name: device.name,
        online: device.online,
        state: getReportedState(device),
      }));
    },

    getState: async request =>
      getReportedState(await requireOnlineDevice(request)),

    setClimate: ({ mode, targetC, ...request }) =>
      runCommand(request, { mode, targetC }),

    setCharging: ({ isCharging, limitPct, timerStartAt, ...request }) =>
      runCommand(request, { isCharging, limitPct, timerStartAt }),
  };
}
