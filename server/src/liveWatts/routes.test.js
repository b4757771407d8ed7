import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DYNAMIC_ORDER,
  postWatts,
} from '../../../test/helpers/meteringFlows.js';
import { connectSocket } from '../../../test/helpers/sockets.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';

const SUPPLY_TIME = '2024-01-02T10:00:00.000Z';

const server = setUpTestServer();

async function signUpSupplied() {
  const customer = await server.signUp(DYNAMIC_ORDER);
  server.context.clock.set(SUPPLY_TIME);
  return customer;
}

async function getLiveWatts(customer) {
  return (await customer.get('/live-watts')).body;
}

test('sends the latest value and its time to a socket that connects', async t => {
  const customer = await signUpSupplied();
  await postWatts(server, customer, 486);

  const socket = await connectSocket(t, server.url, customer.token);

  assert.deepEqual(await waitUntil(() => socket.received['live:watts']), [
    { watts: 486, measuredAt: SUPPLY_TIME, recentWatts: [486] },
  ]);
});

test("sends a new value to its customer's socket and to no other", async t => {
  const otherCustomer = await server.signUp(DYNAMIC_ORDER);
  const customer = await signUpSupplied();
  await postWatts(server, customer, 100);
  const otherSocket = await connectSocket(t, server.url, otherCustomer.token);
  const socket = await connectSocket(t, server.url, customer.token);
  await waitUntil(() => socket.received['live:watts']);

  server.context.clock.set('2024-01-02T10:00:10Z');
  await postWatts(server, customer, 700);

  assert.equal(
    (await waitUntil(() => socket.received['live:watts'][1])).watts,
    700,
  );
  assert.equal(otherSocket.received['live:watts'], undefined);
});

test('keeps the last 24 values', async () => {
  const customer = await signUpSupplied();

  for (let watts = 1; watts <= 26; watts++) {
    await postWatts(server, customer, watts);
  }

  assert.deepEqual(
    (await getLiveWatts(customer)).recentWatts,
    Array.from({ length: 24 }, (_, index) => index + 3),
  );
});

test('starts the recent values anew after 30 seconds of silence', async () => {
  const customer = await signUpSupplied();
  await postWatts(server, customer, 100);
  server.context.clock.set('2024-01-02T10:00:30Z');

  await postWatts(server, customer, 0);

  assert.deepEqual((await getLiveWatts(customer)).recentWatts, [0]);
});

test("does not show the previous occupant's power before supply starts", async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);

  await postWatts(server, customer, 486);

  assert.equal((await getLiveWatts(customer)).watts, null);
});

test('never counts watts as usage', async () => {
  const customer = await signUpSupplied();

  await postWatts(server, customer, 486);

  assert.equal((await customer.get('/usage?range=day')).body.totalKwh, null);
});

test('refuses an unknown meter', async () => {
  const { body } = await postWatts(
    server,
    { contract: { meterNumber: 'X1' } },
    486,
  );

  assert.equal(body.code, 'METER_UNKNOWN');
});
