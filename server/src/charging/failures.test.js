import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  clearChargingData,
  EVENING,
  FALLING_PRICES_EUR_MWH,
  MORNING,
  setUpChargePlan,
} from '../../../test/helpers/chargingFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { runDeviceSyncsUntil } from '../../../test/helpers/runDeviceSyncs.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: EVENING });

afterEach(() => clearChargingData(server));

// The first slot begins at 01:00 UTC.
async function runFirstHalfHour() {
  server.context.clock.set('2023-12-02T01:00:00Z');
  await runDeviceSyncsUntil(server, '2023-12-02T01:30:00Z');
}

async function listFailureSubjects(customer) {
  const emails = await findEmails(server, customer.email, /Voltara Tourer/);
  return emails.map(email => email.subject);
}

for (const [fault, expectedReason, expectedSubject] of [
  [{ online: false }, 'offline', "we can't reach Voltara Tourer"],
  [{ isRevoked: true }, 'offline', "we can't reach Voltara Tourer"],
  [{ pluggedIn: false }, 'unplugged', "Voltara Tourer isn't plugged in"],
  [{ isFailing: true }, 'not_charging', "Voltara Tourer isn't charging"],
  [{ actualPowerKw: 0 }, 'not_charging', "Voltara Tourer isn't charging"],
  [
    { actualPowerKw: 2.3 },
    'too_slow',
    "Voltara Tourer won't be ready by 07:00",
  ],
]) {
  test(`fails with an e-mail within half an hour for ${JSON.stringify(fault)}`, async () => {
    const { customer, car } = await setUpChargePlan(server);
    await car.simulateChange(fault);

    await runFirstHalfHour();

    const { plan } = await car.fetchDevice();
    assert.deepEqual(
      [plan.status, plan.failureReason],
      ['failed', expectedReason],
    );
    assert.deepEqual(await listFailureSubjects(customer), [
      `Charging problem: ${expectedSubject}`,
    ]);
  });
}

test("writes the failure e-mail in the customer's language", async () => {
  const { customer, car } = await setUpChargePlan(server, {
    order: { language: 'de' },
  });
  await car.simulateChange({ pluggedIn: false });

  await server.setClock(MORNING);

  assert.deepEqual(await listFailureSubjects(customer), [
    'Problem beim Laden: Voltara Tourer ist nicht angesteckt',
  ]);
});

test('sends one e-mail for a car that stays away for days', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ pluggedIn: false });

  for (const date of ['2023-12-02', '2023-12-03', '2023-12-04']) {
    await server.setClock(`${date}T06:00:00Z`);
  }

  assert.equal((await listFailureSubjects(customer)).length, 1);
});

test('does not fail for an unplugged car before its first slot', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ pluggedIn: false });

  await server.setClock('2023-12-02T00:59:00Z');

  assert.equal((await car.fetchDevice()).plan.status, 'planned');
});

test('does not fail for an hour that the worker missed', async () => {
  const { car } = await setUpChargePlan(server);

  await server.setClock('2023-12-02T02:00:00Z');

  assert.equal((await car.fetchDevice()).plan.status, 'charging');
});

test('does not fail for a charging car that is offline for a quarter of an hour', async () => {
  const { car } = await setUpChargePlan(server, {
    pricesEurMwh: FALLING_PRICES_EUR_MWH,
  });
  await server.setClock('2023-12-02T04:30:00Z');

  await car.simulateChange({ online: false });
  await runDeviceSyncsUntil(server, '2023-12-02T04:45:00Z');

  assert.equal((await car.fetchDevice()).plan.status, 'charging');
});

test('does not fail for a car that is away during the day', async () => {
  const { car } = await setUpChargePlan(server);
  await server.setClock(MORNING);

  await car.simulateChange({ pluggedIn: false, batteryPct: 60 });
  await runDeviceSyncsUntil(server, '2023-12-02T17:00:00Z');

  assert.equal((await car.fetchDevice()).plan.status, 'planned');
});

test('does not fail for a charged car that leaves before the ready-by time', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ batteryPct: 80 });
  server.context.clock.set('2023-12-02T04:30:00Z');

  await car.simulateChange({ pluggedIn: false, batteryPct: 60 });
  await runDeviceSyncsUntil(server, MORNING);

  assert.deepEqual(await listFailureSubjects(customer), []);
});

test('recovers once the battery rises again', async () => {
  const { car } = await setUpChargePlan(server);
  await car.simulateChange({ actualPowerKw: 0 });
  await runFirstHalfHour();

  await car.simulateChange({ actualPowerKw: 11 });
  await runDeviceSyncsUntil(server, '2023-12-02T01:45:00Z');

  assert.equal((await car.fetchDevice()).plan.status, 'charging');
});

test('keeps the failure when "Charge now" is refused', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ isFailing: true });
  await runFirstHalfHour();

  await customer.put(`${car.path}/plan/override`);

  assert.equal((await car.fetchDevice()).plan.status, 'failed');
});
