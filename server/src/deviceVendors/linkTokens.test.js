import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpWithDevices } from '../../../test/helpers/deviceFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

const expireTokens = () => server.context.clock.set('2023-12-01T10:00:00Z');
const getProvider = () => server.context.deviceProviders[0];

test('stores neither token in plain text', async t => {
  const exchangeCode = t.mock.method(getProvider(), 'exchangeCode');

  const { customer } = await signUpWithDevices(server);

  const { accessToken, refreshToken } = await exchangeCode.mock.calls[0].result;
  const [{ rowText }] = await server.queryRows(
    'select device_links::text as row_text from device_links where customer_id = $1',
    [customer.id],
  );
  assert.doesNotMatch(rowText, new RegExp(`${accessToken}|${refreshToken}`));
});

test('refreshes an expired token once under concurrent calls', async t => {
  const { customer, heatPump } = await signUpWithDevices(server);
  const refreshTokens = t.mock.method(getProvider(), 'refreshTokens');
  expireTokens();

  const responses = await Promise.all(
    Array.from({ length: 12 }, () =>
      customer.put(`${heatPump.path}/state`, { targetC: 22 }),
    ),
  );

  assert.deepEqual(
    new Set(responses.map(({ status }) => status)),
    new Set([200]),
  );
  assert.equal(refreshTokens.mock.callCount(), 1);
});

test('keeps the link when a refresh fails temporarily', async t => {
  const { customer, heatPump } = await signUpWithDevices(server);
  const rejectCall = () => Promise.reject(new Error('HTTP 503'));
  t.mock.method(getProvider(), 'refreshTokens', rejectCall, { times: 1 });
  expireTokens();
  const setTarget = () =>
    customer.put(`${heatPump.path}/state`, { targetC: 22 });

  const responses = [await setTarget(), await setTarget()];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [409, 200],
  );
});

test('asks to reconnect every device of a revoked link', async () => {
  const { customer, car } = await signUpWithDevices(server);

  await car.simulateChange({ isRevoked: true });

  const { body } = await customer.get('/devices');
  assert.deepEqual(
    body.items.map(device => device.needsReconnect),
    [true, true, true],
  );
});

test('revokes the tokens when the last device is removed', async t => {
  const { customer, ...devices } = await signUpWithDevices(server);
  const revokeTokens = t.mock.method(getProvider(), 'revokeTokens');

  const callCounts = [];
  for (const device of Object.values(devices)) {
    await customer.delete(device.path);
    await server.runQueuedJobs();
    callCounts.push(revokeTokens.mock.callCount());
  }

  assert.deepEqual(callCounts, [0, 0, 1]);
});
