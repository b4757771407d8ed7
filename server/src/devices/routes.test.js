import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpWithDevices } from '../../../test/helpers/deviceFlows.js';
import { connectSocket } from '../../../test/helpers/sockets.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { deleteDevicesData, exportDevicesData } from './customerData.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

test('renames a device', async () => {
  const { customer, car } = await signUpWithDevices(server);

  await customer.patch(car.path, { name: '  Łucjas  Auto ' });

  assert.equal((await car.fetchDevice()).name, 'Łucjas Auto');
});

test('rejects a blank name', async () => {
  const { customer, car } = await signUpWithDevices(server);

  const { status, body } = await customer.patch(car.path, { name: ' ' });

  assert.deepEqual([status, body.field], [422, 'name']);
});

test('removes a device', async () => {
  const { customer, heatPump } = await signUpWithDevices(server);

  await customer.delete(heatPump.path);

  const { body } = await customer.get('/devices');
  assert.deepEqual(
    body.items.map(({ name }) => name),
    ['Voltara Tourer', 'Voltara Breeze'],
  );
});

test('keeps the last known state and its time while a device is offline', async () => {
  const { car } = await signUpWithDevices(server);
  server.context.clock.set('2023-12-01T09:30:00Z');

  await car.simulateChange({ online: false, batteryPct: 10 });

  const { online, state, lastSeenAt } = await car.fetchDevice();
  assert.deepEqual(
    [online, state.batteryPct, lastSeenAt],
    [false, 40, '2023-12-01T09:00:00.000Z'],
  );
});

test("notifies the customer's app of a changed state", async t => {
  const { customer, car } = await signUpWithDevices(server);
  const socket = await connectSocket(t, server.url, customer.token);

  await car.simulateChange({ pluggedIn: false });

  assert.ok(await waitUntil(() => socket.received['devices:update']));
});

test("answers 404 for another customer's device on every route", async () => {
  const { car, heatPump } = await signUpWithDevices(server);
  const { customer: otherCustomer } = await signUpWithDevices(server);
  const requests = [
    ['GET', car.path],
    ['PATCH', car.path, { name: 'Mine' }],
    ['DELETE', car.path],
    ['POST', `${car.path}/refresh`],
    ['GET', `${car.path}/charges`],
    ['GET', `${car.path}/plan`],
    [
      'PUT',
      `${car.path}/plan`,
      { readyBy: '2023-12-02T06:00:00Z', targetPct: 80 },
    ],
    ['DELETE', `${car.path}/plan`],
    ['PUT', `${car.path}/plan/override`],
    ['DELETE', `${car.path}/plan/override`],
    ['PUT', `${heatPump.path}/state`, { mode: 'off' }],
    ['GET', `${heatPump.path}/schedule`],
    ['PUT', `${heatPump.path}/schedule`, { entries: [] }],
  ];

  for (const request of requests) {
    const { status } = await otherCustomer.sendRequest(...request);
    assert.equal(status, 404, request.join(' '));
  }
});

test('stops controlling devices when the contract has ended', async () => {
  const { customer, heatPump } = await signUpWithDevices(server);
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});

  const { status, body } = await customer.put(`${heatPump.path}/state`, {
    mode: 'off',
  });

  assert.deepEqual([status, body.code], [409, 'DEVICES_NEED_SMART_METER']);
});

test('exports devices with their schedules', async () => {
  const { customer, heatPump } = await signUpWithDevices(server);
  const entries = [{ weekday: 1, time: '06:00', mode: 'heat', targetC: 21 }];
  await customer.put(`${heatPump.path}/schedule`, { entries });

  const { devices } = await exportDevicesData(server.context.pool, customer.id);

  assert.deepEqual(
    devices.map(device => device.schedule),
    [[], entries, []],
  );
});

test("deleting a customer's data withdraws the vendor's grant", async () => {
  const { customer } = await signUpWithDevices(server);

  await deleteDevicesData(server.context.pool, customer.id);
  await server.runQueuedJobs();

  const grants = await server.queryRows(
    'select * from dev.vendor_grants where account = $1',
    [customer.email],
  );
  assert.deepEqual(grants, []);
});
