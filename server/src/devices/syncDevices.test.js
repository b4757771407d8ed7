import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { signUpWithDevices } from '../../../test/helpers/deviceFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import checkDevices from './checks.js';
import { syncDueDevices } from './syncDevices.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

afterEach(() => server.queryRows('delete from devices'));

function overrideProvider(overrides) {
  const [provider] = server.context.deviceProviders;
  return {
    ...server.context,
    deviceProviders: [{ ...provider, ...overrides }],
  };
}

test('marks a device offline when its vendor exceeds the timeout', async () => {
  const { car } = await signUpWithDevices(server);

  await syncDueDevices(
    overrideProvider({ timeoutMs: 10, getState: () => new Promise(() => {}) }),
  );

  assert.equal((await car.fetchDevice()).online, false);
});

test('syncs a device while more vendor calls are pending than the pool has connections', async () => {
  for (let count = 0; count < 4; count++) {
    await signUpWithDevices(server);
  }
  server.context.clock.set('2023-12-01T09:01:00Z');
  const { car } = await signUpWithDevices(server);
  const [provider] = server.context.deviceProviders;
  await provider.deviceStore.updateDevice(car.externalId, { batteryPct: 33 });
  const carSynced = waitUntil(
    async () => (await car.fetchDevice()).state.batteryPct === 33,
  );

  await syncDueDevices(
    overrideProvider({
      timeoutMs: 60_000,
      async getState(request) {
        if (request.externalId !== car.externalId) {
          await carSynced;
        }
        return provider.getState(request);
      },
    }),
  );

  assert.equal(await carSynced, true);
});

test('reads each device once when two workers run at the same time', async t => {
  await signUpWithDevices(server);
  const getState = t.mock.method(server.context.deviceProviders[0], 'getState');

  await Promise.all([
    syncDueDevices(server.context),
    syncDueDevices(server.context),
  ]);

  assert.equal(getState.mock.callCount(), 3);
});

test('reports syncs that are over ten minutes late', async () => {
  await signUpWithDevices(server);
  server.context.clock.set('2023-12-01T09:11:00Z');

  assert.deepEqual(await checkDevices(server.context), [
    'Device syncs over 10 minutes late: 3 of vendor voltara',
  ]);
});
