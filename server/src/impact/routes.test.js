import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { postIntervals } from '../../../test/helpers/meteringFlows.js';
import {
  REFERRAL_SUCCESS_TIME,
  signUpReferrer,
} from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

function getImpact(customer) {
  return requireSuccess(customer.get('/impact'));
}

/** Delivers 192 kWh for 10 January. */
function deliverIntervals(customer) {
  const valuesWh = Array(96).fill(2000);
  return requireSuccess(
    postIntervals(server, customer, {
      start: '2024-01-09T23:00:00Z',
      valuesWh,
    }),
  );
}

test("counts 380 g for each of a smart meter's kWh", async () => {
  const customer = await server.signUp({ meterType: 'smart' });
  await server.setClock(REFERRAL_SUCCESS_TIME);

  await deliverIntervals(customer);

  assert.equal((await getImpact(customer)).co2SavedKg, 72.96);
});

test("ends the months at Home's total", async () => {
  const customer = await server.signUp();
  await server.setClock('2024-02-20T14:30:00Z');
  await addReadings(customer, { '2024-01-03': 1000, '2024-02-11': 1333.3 });

  const { co2SavedKg, months } = await getImpact(customer);

  const { body: home } = await customer.get('/home');
  assert.equal(co2SavedKg, home.co2SavedKg);
  assert.equal(months.at(-1).cumulativeCo2SavedKg, home.co2SavedKg);
});

test("rounds the sum of referred customers' CO₂, not each share", async () => {
  const referrer = await signUpReferrer(server);
  const smartCustomer = await server.signUp({
    meterType: 'smart',
    referralCode: referrer.referralCode,
  });
  await server.setClock(REFERRAL_SUCCESS_TIME);
  await addReadings(referrer.referredCustomer, {
    '2024-01-01': 0,
    '2024-01-31': 300,
  });
  await deliverIntervals(smartCustomer);

  await server.setClock('2024-02-01T09:00:00Z');

  // 310 kWh and 192 kWh save 117.8 kg and 72.96 kg.
  assert.equal((await getImpact(referrer)).referredCo2SavedKg, 200);
});

test("does not reveal a referred customer's data on the day that it arrives", async () => {
  const referrer = await signUpReferrer(server, { meterType: 'smart' });
  await server.setClock(REFERRAL_SUCCESS_TIME);

  await deliverIntervals(referrer.referredCustomer);
  await server.setClock('2024-01-31T20:00:00Z');

  assert.equal((await getImpact(referrer)).referredCo2SavedKg, 0);
});

test('counts nothing for a referred customer who is not supplied', async () => {
  const referrer = await signUpReferrer(server, { isConfirmed: false });

  await server.setClock(REFERRAL_SUCCESS_TIME);

  assert.equal((await getImpact(referrer)).referredCo2SavedKg, 0);
});

test('reports an unknown total without a contract', async () => {
  assert.equal((await getImpact(await server.logIn())).co2SavedKg, null);
});
