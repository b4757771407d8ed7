import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function getHome(customer) {
  return (await customer.get('/home')).body;
}

// 12 kWh a day, seen at 00:30 on 11 February 2024.
async function signUpWithReadings() {
  const customer = await server.signUp();
  await server.setClock('2024-02-10T23:30:00Z');
  await addReadings(customer, { '2024-01-01': 1000, '2024-02-01': 1372 });
  return customer;
}

test('has no contract before sign-up', async () => {
  const { contract } = await getHome(await server.logIn());

  assert.equal(contract, null);
});

test('shows the quoted deposit and its limits after sign-up', async () => {
  const { deposit } = await getHome(await server.signUp());

  assert.deepEqual(deposit, {
    amountEur: 80,
    recommendedEur: 80,
    minEur: 56,
    maxEur: 300,
    breakEvenEur: 81,
    nextDebitDate: '2024-01-01',
  });
});

test('compares the month so far with its deposit', async () => {
  const { month } = await getHome(await signUpWithReadings());

  // 10 days × 12 kWh × 30 ct + 11/29 of 10 €
  assert.deepEqual(month, {
    kwh: 120,
    costEur: 39.79,
    depositEur: 80,
    isEstimated: true,
  });
});

test('projects the year-end balance from the readings', async () => {
  const { projectedBalanceEur } = await getHome(await signUpWithReadings());

  // 12 × 80 € − (366 days × 12 kWh × 30 ct + 120 €)
  assert.equal(projectedBalanceEur, -477.6);
});

test('applies a changed deposit to the remaining debits only', async () => {
  const customer = await signUpWithReadings();

  await customer.put('/deposit', { amountEur: 130 });

  assert.equal((await getHome(customer)).projectedBalanceEur, 22.4);
});

test('counts 380 g of CO₂ for each kWh since the start of supply', async () => {
  const { co2SavedKg } = await getHome(await signUpWithReadings());

  assert.equal(co2SavedKg, 186.96);
});

test('counts no CO₂ while the switch is unconfirmed past its start date', async () => {
  const customer = await server.signUp({ isConfirmed: false });

  await server.setClock('2024-01-10T09:00:00Z');

  assert.equal((await getHome(customer)).co2SavedKg, 0);
});
