import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function signUpWithReadings() {
  const customer = await server.signUp();
  await server.setClock('2024-02-10T09:00:00Z');
  await addReadings(customer, { '2024-01-01': 1000, '2024-02-01': 1310 });
  return customer;
}

test('compares the cost of a month with its deposit', async () => {
  const customer = await signUpWithReadings();

  const { body } = await customer.get('/usage?range=month&date=2024-01-20');

  assert.deepEqual(
    [body.totalKwh, body.costEur, body.depositEur],
    [310, 103, 80],
  );
});

test('starts a bucket at midnight in Berlin', async () => {
  const customer = await signUpWithReadings();

  const { body } = await customer.get('/usage?range=year');

  assert.equal(body.buckets[6].start, '2024-06-30T22:00:00.000Z');
});

test('rejects a date that does not exist', async () => {
  const customer = await server.signUp();

  const { status, body } = await customer.get(
    '/usage?range=day&date=2024-02-30',
  );

  assert.equal(status, 422);
  assert.equal(body.field, 'date');
});
