import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  clearChargingData,
  EVENING,
  FALLING_PRICES_EUR_MWH,
  listSlotTimes,
  MORNING,
  NIGHT_PRICES_EUR_MWH,
  setUpChargePlan,
} from '../../../test/helpers/chargingFlows.js';
import { importPrices } from '../../../test/helpers/meteringFlows.js';
import { runDeviceSyncsUntil } from '../../../test/helpers/runDeviceSyncs.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: EVENING });

afterEach(() => clearChargingData(server));

const MIDNIGHT = '2023-12-01T23:00:00Z';
const PRICES_UNTIL_MIDNIGHT = NIGHT_PRICES_EUR_MWH.slice(0, 6);

async function importPricesFromMidnight() {
  await importPrices(server, MIDNIGHT, NIGHT_PRICES_EUR_MWH.slice(6));
  await server.runQueuedJobs();
}

async function assertChargedBy(car, readyBy) {
  await runDeviceSyncsUntil(server, readyBy);
  const { state, plan } = await car.fetchDevice();
  assert.deepEqual([state.batteryPct, plan.status], [80, 'done']);
}

/** Collects 'start HH:mm' or 'stop HH:mm' in UTC for each later command to a car. */
function recordCommands(t) {
  const commands = [];
  const [provider] = server.context.deviceProviders;
  const { setCharging } = provider;
  t.mock.method(provider, 'setCharging', request => {
    const time = server.context.clock.now().toISOString().slice(11, 16);
    commands.push(`${request.isCharging ? 'start' : 'stop'} ${time}`);
    return setCharging(request);
  });
  return commands;
}

test('does not stop between adjoining hours or at midnight', async t => {
  const pricesEurMwh = [90, 90, 90, 90, 90, 10, 10, 20, 90, 90, 90, 90, 90];
  const { car } = await setUpChargePlan(server, { pricesEurMwh });
  const commands = recordCommands(t);

  await assertChargedBy(car, MORNING);

  assert.deepEqual(commands, ['start 22:00']);
});

test('pauses during expensive hours between two slots', async t => {
  const pricesEurMwh = [90, 90, 90, 10, 90, 90, 10, 20, 90, 90, 90, 90, 90];
  const { car } = await setUpChargePlan(server, { pricesEurMwh });
  const commands = recordCommands(t);

  await assertChargedBy(car, MORNING);

  assert.deepEqual(commands, ['start 20:00', 'stop 21:00', 'start 23:00']);
});

test('reaches the target when the cheapest hours end at the ready-by time', async () => {
  const { car } = await setUpChargePlan(server, {
    pricesEurMwh: FALLING_PRICES_EUR_MWH,
  });

  await assertChargedBy(car, MORNING);
});

test('replans a provisional plan when prices arrive', async () => {
  const { car } = await setUpChargePlan(server, {
    pricesEurMwh: PRICES_UNTIL_MIDNIGHT,
  });

  await importPricesFromMidnight();

  const { plan } = await car.fetchDevice();
  assert.equal(plan.isProvisional, false);
  assert.deepEqual(listSlotTimes(plan), [
    '01:00-02:00',
    '02:00-03:00',
    '03:00-03:10',
  ]);
});

test('replans when a new price cap makes the hours equal', async () => {
  const pricesEurMwh = [...Array(10).fill(400), 200, 200, 200];
  const { customer, car } = await setUpChargePlan(server, { pricesEurMwh });

  await customer.put('/price-cap', { priceCapCt: 35 });
  await server.runQueuedJobs();

  const { plan } = await car.fetchDevice();
  assert.deepEqual(
    [plan.slots[0], plan.costEur],
    ['2023-12-01T18:00:00.000Z', 8.4],
  );
});

test('moves the rest to cheaper hours when prices arrive during a slot', async t => {
  const { car } = await setUpChargePlan(server, {
    pricesEurMwh: PRICES_UNTIL_MIDNIGHT,
  });
  const commands = recordCommands(t);
  await runDeviceSyncsUntil(server, '2023-12-01T21:55:00Z');

  await importPricesFromMidnight();

  // 66 minutes gave 20%; the other 12 kWh take the cheapest hour and 5.5 minutes.
  await assertChargedBy(car, MORNING);
  assert.deepEqual(commands, ['start 20:49', 'stop 21:55', 'start 01:54']);
});

test('reaches the target when prices never arrive', async () => {
  const { car } = await setUpChargePlan(server, { pricesEurMwh: [] });

  await assertChargedBy(car, MORNING);
});

test('reaches the target when the worker was down for the first planned hour', async () => {
  const { car } = await setUpChargePlan(server);

  server.context.clock.set('2023-12-02T02:00:00Z');

  await assertChargedBy(car, MORNING);
});

test("reaches the target by the car's timer when the worker was down all night", async () => {
  const { car } = await setUpChargePlan(server);

  server.context.clock.set(MORNING);

  await assertChargedBy(car, MORNING);
});

for (const [night, evening, readyBy] of [
  ['short', '2024-03-30T17:00:00Z', '2024-03-31T05:00:00Z'],
  ['long', '2024-10-26T16:00:00Z', '2024-10-27T06:00:00Z'],
]) {
  test(`reaches the target in the ${night} daylight-saving night`, async () => {
    server.context.clock.set(evening);

    const { car } = await setUpChargePlan(server, {
      evening,
      readyBy,
      order: { startDate: '2024-12-01' },
    });

    await assertChargedBy(car, readyBy);
  });
}

test('retries a sleeping car', async t => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ isAsleep: true });
  const commands = recordCommands(t);

  await assertChargedBy(car, MORNING);

  assert.deepEqual(commands, ['start 01:00', 'start 01:02']);
});

test('replans and reaches the target when the car charges at half its power', async () => {
  const { car } = await setUpChargePlan(server);

  await car.simulateChange({ actualPowerKw: 5.5 });

  await assertChargedBy(car, MORNING);
});

test('plans the next night with the power that it measured', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ actualPowerKw: 5.5 });
  server.context.clock.set('2023-12-02T01:00:00Z');
  await runDeviceSyncsUntil(server, MORNING);
  await importPrices(server, '2023-12-02T17:00:00Z', FALLING_PRICES_EUR_MWH);
  server.context.clock.set('2023-12-03T00:00:00Z');

  await car.simulateChange({ batteryPct: 40 });

  // 24 kWh take 4:22 hours at 5.5 kW, and 2:11 at the reported 11 kW.
  assert.equal((await car.fetchDevice()).plan.slots.length, 5);
});

test('replans on plug-in, and stops the car until its first slot', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ pluggedIn: false });

  await car.simulateChange({ pluggedIn: true, batteryPct: 69 });

  const { state, plan } = await car.fetchDevice();
  assert.equal(state.isCharging, false);
  assert.deepEqual(listSlotTimes(plan), ['02:00-02:36']);
});

test('repeats the ready-by time on the next day', async () => {
  const { car } = await setUpChargePlan(server);
  await server.setClock('2023-12-02T17:00:00Z');

  await car.simulateChange({ batteryPct: 50 });

  const { plan } = await car.fetchDevice();
  assert.equal(plan.readyBy, '2023-12-03T06:00:00.000Z');
  await assertChargedBy(car, plan.readyBy);
});

test('charges past the ready-by time until the target when time was short', async t => {
  const { car } = await setUpChargePlan(server, {
    readyBy: '2023-12-01T18:00:00Z',
  });
  const commands = recordCommands(t);

  await assertChargedBy(car, '2023-12-01T19:11:00Z');

  assert.deepEqual(commands, []);
});

test('does not restart a charged car that has lost one percent', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ batteryPct: 80 });

  await car.simulateChange({ batteryPct: 79 });

  assert.equal((await car.fetchDevice()).plan.status, 'done');
});

test('charges a car that is plugged in again two percent below its target', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ batteryPct: 80, pluggedIn: false });

  await car.simulateChange({ batteryPct: 78, pluggedIn: true });

  assert.deepEqual(listSlotTimes((await car.fetchDevice()).plan), [
    '02:00-02:06',
  ]);
});

test('starts "Charge now" for a charged car that has lost one percent', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ batteryPct: 80 });
  await car.simulateChange({ batteryPct: 79 });

  const { body } = await customer.put(`${car.path}/plan/override`);

  assert.equal(body.status, 'charging');
});
