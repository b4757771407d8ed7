import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { signUpWithDevices } from '../../../test/helpers/deviceFlows.js';
import { runDeviceSyncsUntil } from '../../../test/helpers/runDeviceSyncs.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

// A Friday, 10:00 in Berlin.
const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

afterEach(() => server.queryRows('delete from devices'));

const ENTRIES = [
  { weekday: 5, time: '06:00', mode: 'heat', targetC: 23 },
  { weekday: 5, time: '10:37', mode: 'heat', targetC: 18.5 },
  { weekday: 5, time: '12:00', mode: 'auto', targetC: 22 },
];

async function setUpSchedule() {
  const { customer, heatPump } = await signUpWithDevices(server);
  await customer.put(`${heatPump.path}/schedule`, { entries: ENTRIES });
  return { customer, heatPump };
}

async function getTargetAt(unit, instant) {
  await runDeviceSyncsUntil(server, instant);
  return (await unit.fetchDevice()).state.targetC;
}

test('sets mode and target temperature', async () => {
  const { customer, airConditioner } = await signUpWithDevices(server);

  await customer.put(`${airConditioner.path}/state`, {
    mode: 'cool',
    targetC: 21.5,
  });

  assert.deepEqual((await airConditioner.fetchDevice()).state, {
    mode: 'cool',
    targetC: 21.5,
    roomC: 23.5,
  });
});

for (const targetC of [21.3, 9.5, 30.5, 1e308]) {
  test(`rejects a target of ${targetC} °C`, async () => {
    const { customer, heatPump } = await signUpWithDevices(server);

    const { status, body } = await customer.put(`${heatPump.path}/state`, {
      mode: 'heat',
      targetC,
    });

    assert.deepEqual([status, body.field], [422, 'targetC']);
  });
}

for (const [fault, expectedCode] of [
  [{ online: false }, 'DEVICE_OFFLINE'],
  [{ isFailing: true }, 'DEVICE_REFUSED'],
  [{ isRevoked: true }, 'DEVICE_LINK_REVOKED'],
]) {
  test(`answers ${expectedCode} and keeps the state`, async () => {
    const { customer, heatPump } = await signUpWithDevices(server);
    await heatPump.simulateChange(fault);

    const { status, body } = await customer.put(`${heatPump.path}/state`, {
      targetC: 25,
    });

    assert.deepEqual([status, body.code], [409, expectedCode]);
    assert.equal((await heatPump.fetchDevice()).state.targetC, 20);
  });
}

test('refuses a temperature for a car', async () => {
  const { customer, car } = await signUpWithDevices(server);

  const { status, body } = await customer.put(`${car.path}/state`, {
    targetC: 21,
  });

  assert.deepEqual([status, body.code], [409, 'DEVICE_KIND_MISMATCH']);
});

test('saves a schedule and names its next change', async () => {
  const { customer, heatPump } = await setUpSchedule();

  const { body } = await customer.get(`${heatPump.path}/schedule`);

  assert.deepEqual(body, {
    entries: ENTRIES,
    nextChange: {
      startsAt: '2023-12-01T09:37:00.000Z',
      mode: 'heat',
      targetC: 18.5,
    },
  });
});

for (const [field, value] of Object.entries({
  weekday: 7,
  time: '24:00',
  mode: 'dry',
  targetC: 21.3,
})) {
  test(`rejects a schedule entry with ${field} ${value}`, async () => {
    const { customer, heatPump } = await signUpWithDevices(server);

    const { status, body } = await customer.put(`${heatPump.path}/schedule`, {
      entries: [{ ...ENTRIES[0], [field]: value }],
    });

    assert.deepEqual([status, body.field], [422, `entries.0.${field}`]);
  });
}

test('applies an entry in its minute and not before', async () => {
  const { heatPump } = await setUpSchedule();

  assert.equal(await getTargetAt(heatPump, '2023-12-01T09:36:00Z'), 20);
  assert.equal(await getTargetAt(heatPump, '2023-12-01T09:37:00Z'), 18.5);
});

test('holds a manual change until the next entry', async () => {
  const { customer, heatPump } = await setUpSchedule();
  await runDeviceSyncsUntil(server, '2023-12-01T10:00:00Z');

  await customer.put(`${heatPump.path}/state`, { targetC: 25 });

  assert.equal(await getTargetAt(heatPump, '2023-12-01T10:59:00Z'), 25);
  assert.equal(await getTargetAt(heatPump, '2023-12-01T11:00:00Z'), 22);
});

test('applies the latest entry after downtime', async () => {
  const { heatPump } = await setUpSchedule();

  await server.setClock('2023-12-03T09:00:00Z');

  assert.equal((await heatPump.fetchDevice()).state.targetC, 22);
});

test('applies a missed entry when the unit is back online', async () => {
  const { heatPump } = await setUpSchedule();
  await heatPump.simulateChange({ online: false });
  await runDeviceSyncsUntil(server, '2023-12-01T10:00:00Z');

  await heatPump.simulateChange({ online: true });

  assert.equal((await heatPump.fetchDevice()).state.targetC, 18.5);
});

test('applies a missed entry although the schedule was saved while the unit was offline', async () => {
  const { customer, heatPump } = await setUpSchedule();
  await heatPump.simulateChange({ online: false });
  await runDeviceSyncsUntil(server, '2023-12-01T10:00:00Z');
  await customer.put(`${heatPump.path}/schedule`, { entries: ENTRIES });

  await heatPump.simulateChange({ online: true });

  assert.equal((await heatPump.fetchDevice()).state.targetC, 18.5);
});
