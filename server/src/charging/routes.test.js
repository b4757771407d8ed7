import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  clearChargingData,
  EVENING,
  listSlotTimes,
  MORNING,
  setUpChargePlan,
} from '../../../test/helpers/chargingFlows.js';
import { signUpWithDevices } from '../../../test/helpers/deviceFlows.js';
import { importPrices } from '../../../test/helpers/meteringFlows.js';
import { runDeviceSyncsUntil } from '../../../test/helpers/runDeviceSyncs.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: EVENING });

afterEach(() => clearChargingData(server));

const CHEAPEST_SLOTS = ['01:00-02:00', '02:00-03:00', '03:00-03:10'];

test('plans the cheapest hours before the ready-by time', async () => {
  const { plan } = await setUpChargePlan(server);

  assert.equal(plan.status, 'planned');
  assert.deepEqual(plan.slots, [
    '2023-12-02T01:00:00.000Z',
    '2023-12-02T02:00:00.000Z',
    '2023-12-02T03:00:00.000Z',
  ]);
});

test('states the cost and the saving against charging now', async () => {
  const { plan } = await setUpChargePlan(server);

  // 11 × 24.2 + 11 × 24 + 2 × 24.4 ct, against 22 × 35 + 2 × 33 ct.
  const { energyKwh, costEur, savingEur } = plan;
  assert.deepEqual([energyKwh, costEur, savingEur], [24, 5.79, 2.57]);
});

test('chooses by CO₂ on a fixed tariff', async () => {
  await importPrices(server, '2023-12-01T20:00:00Z', [10, 10, 10], 400);
  await importPrices(server, '2023-12-01T23:00:00Z', [90, 90, 90], 150);

  const { plan } = await setUpChargePlan(server, {
    pricesEurMwh: [],
    order: { tariff: 'fixed' },
  });

  assert.deepEqual(listSlotTimes(plan), [
    '23:00-00:00',
    '00:00-01:00',
    '01:00-01:10',
  ]);
});

test('leaves the cost unknown while a slot has no price', async () => {
  const { plan } = await setUpChargePlan(server, { pricesEurMwh: [100] });

  assert.deepEqual([plan.isProvisional, plan.costEur], [true, null]);
});

test('charges at once when there is not enough time', async () => {
  const { car, plan } = await setUpChargePlan(server, {
    readyBy: '2023-12-01T18:00:00Z',
  });

  assert.deepEqual([plan.status, plan.hasEnoughTime], ['charging', false]);
  assert.equal((await car.fetchDevice()).state.isCharging, true);
});

for (const [field, value] of [
  ['targetPct', 49],
  ['targetPct', 101],
  ['targetPct', 80.5],
  ['readyBy', '2023-12-01T16:59:00Z'],
  ['readyBy', '2023-12-09T06:00:00Z'],
  ['readyBy', '07:00'],
]) {
  test(`rejects ${field} ${value}`, async () => {
    const { customer, car } = await signUpWithDevices(server);

    const { status, body } = await customer.put(`${car.path}/plan`, {
      readyBy: MORNING,
      targetPct: 80,
      [field]: value,
    });

    assert.deepEqual([status, body.field], [422, field]);
  });
}

test('"Charge now" charges without a break until the target', async () => {
  const { customer, car } = await setUpChargePlan(server);

  await customer.put(`${car.path}/plan/override`);
  await runDeviceSyncsUntil(server, '2023-12-01T19:11:00Z');

  const { state, plan } = await car.fetchDevice();
  assert.deepEqual([state.batteryPct, plan.isImmediate], [80, false]);
});

test('undoing "Charge now" stops the car and restores the cheapest hours', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await customer.put(`${car.path}/plan/override`);

  await customer.delete(`${car.path}/plan/override`);

  const { state, plan } = await car.fetchDevice();
  assert.equal(state.isCharging, false);
  assert.deepEqual(listSlotTimes(plan), CHEAPEST_SLOTS);
});

test('unplugging ends "Charge now"', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await customer.put(`${car.path}/plan/override`);

  await car.simulateChange({ pluggedIn: false });

  assert.equal((await car.fetchDevice()).plan.isImmediate, false);
});

for (const [fault, expectedCode] of [
  [{ pluggedIn: false }, 'CAR_UNPLUGGED'],
  [{ batteryPct: 80 }, 'CAR_AT_TARGET'],
  [{ online: false }, 'DEVICE_OFFLINE'],
  [{ isFailing: true }, 'DEVICE_REFUSED'],
]) {
  test(`"Charge now" answers ${expectedCode} and keeps the plan`, async () => {
    const { customer, car } = await setUpChargePlan(server);
    await car.simulateChange(fault);

    const { status, body } = await customer.put(`${car.path}/plan/override`);

    assert.deepEqual([status, body.code], [409, expectedCode]);
    assert.equal((await car.fetchDevice()).plan.isImmediate, false);
  });
}

test('deleting the plan lets a waiting car charge at once', async () => {
  const { customer, car } = await setUpChargePlan(server);

  await customer.delete(`${car.path}/plan`);

  const { state, plan } = await car.fetchDevice();
  assert.deepEqual([plan, state.isCharging], [null, true]);
});

test('lists a finished charge with its energy, cost and saving', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await runDeviceSyncsUntil(server, MORNING);

  const { body } = await customer.get(`${car.path}/charges`);

  assert.deepEqual(
    body.items.map(({ startedAt, energyKwh, costEur, savingEur }) => [
      startedAt,
      energyKwh,
      costEur,
      savingEur,
    ]),
    [['2023-12-02T01:00:00.000Z', 24, 5.79, 2.57]],
  );
});

test('pages through charges, newest first', async () => {
  const { customer, car } = await signUpWithDevices(server);
  await server.queryRows(
    `insert into charges (device_id, started_at, ended_at, start_pct, end_pct, energy_kwh)
     select $1, $2, $2::timestamptz + number * interval '1 hour', 40, 80, number
     from generate_series(1, 52) as number`,
    [car.id, EVENING],
  );
  const { nextCursor } = (await customer.get(`${car.path}/charges`)).body;

  const { body } = await customer.get(
    `${car.path}/charges?cursor=${nextCursor}`,
  );

  assert.deepEqual(
    body.items.map(charge => charge.energyKwh),
    [2, 1],
  );
});
