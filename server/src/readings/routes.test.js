import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@arnika/domain';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

async function listValuesKwh(customer) {
  const { body } = await customer.get('/readings');
  return body.items.map(reading => reading.valueKwh);
}

test('lists readings newest first', async () => {
  const customer = await server.signUp();

  await addReadings(customer, { '2023-12-01': 1200.5, '2023-11-01': 1000 });

  assert.deepEqual(await listValuesKwh(customer), [1200.5, 1000]);
});

test("rejects a value below the previous one in the customer's language", async () => {
  const customer = await server.signUp({ language: 'de' });
  await addReadings(customer, { '2023-11-01': 1000 });

  const { status, body } = await customer.post('/readings', {
    readAt: '2023-12-01',
    valueKwh: 900,
  });

  assert.equal(status, 422);
  assert.deepEqual(body, {
    code: 'READING_BELOW_PREVIOUS',
    field: 'valueKwh',
    message:
      'Das ist weniger als dein Zählerstand von 1.000\u00a0kWh am 1. November 2023.',
  });
});

test("accepts Berlin's date while it is still yesterday in UTC", async () => {
  const customer = await server.signUp();
  server.context.clock.set('2023-12-01T23:30:00Z');

  const { status } = await customer.post('/readings', {
    readAt: '2023-12-02',
    valueKwh: 1,
  });

  assert.equal(status, 201);
});

test('stores an implausible value once it is confirmed', async () => {
  const customer = await server.signUp();
  await addReadings(customer, { '2023-11-30': 1000 });
  const reading = { readAt: '2023-12-01', valueKwh: 2000 };

  const unconfirmed = await customer.post('/readings', reading);
  const confirmed = await customer.post('/readings', {
    ...reading,
    confirmed: true,
  });

  assert.equal(unconfirmed.body.code, 'READING_NEEDS_CONFIRMATION');
  assert.equal(confirmed.status, 201);
});

test('replaces the reading of the same date', async () => {
  const customer = await server.signUp();
  await addReadings(customer, { '2023-12-01': 1000 });

  await addReadings(customer, { '2023-12-01': 1005 });

  assert.deepEqual(await listValuesKwh(customer), [1005]);
});

test('stores concurrent requests with one Idempotency-Key once', async () => {
  const customer = await server.signUp();
  const sendReading = () =>
    customer.post(
      '/readings',
      { readAt: '2023-12-01', valueKwh: 1000 },
      { 'idempotency-key': 'a' },
    );

  const [first, second] = await Promise.all([sendReading(), sendReading()]);

  assert.equal(second.status, 201);
  assert.equal(second.body.id, first.body.id);
});

test('does not restore a deleted reading when its request is repeated', async () => {
  const customer = await server.signUp();
  const sendReading = () =>
    customer.post(
      '/readings',
      { readAt: '2023-12-01', valueKwh: 1000 },
      { 'idempotency-key': 'a' },
    );
  const { body } = await sendReading();
  await customer.delete(`/readings/${body.id}`);

  await sendReading();

  assert.deepEqual(await listValuesKwh(customer), []);
});

test("refuses to delete another customer's reading", async () => {
  const [owner, otherCustomer] = [await server.signUp(), await server.signUp()];
  const { body } = await owner.post('/readings', {
    readAt: '2023-12-01',
    valueKwh: 1000,
  });

  const { status } = await otherCustomer.delete(`/readings/${body.id}`);

  assert.equal(status, 404);
});

test('continues a long history at its cursor', async () => {
  const customer = await server.signUp();
  const entries = Array.from({ length: 52 }, (_, index) => [
    addDays('2023-01-01', index),
    index,
  ]);
  await addReadings(customer, Object.fromEntries(entries));

  const firstPage = await customer.get('/readings');
  const { body } = await customer.get(
    `/readings?cursor=${firstPage.body.nextCursor}`,
  );

  assert.deepEqual(
    body.items.map(reading => reading.valueKwh),
    [1, 0],
  );
  assert.equal(body.nextCursor, null);
});
