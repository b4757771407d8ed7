import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOrder,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

async function countContracts(customer) {
  const rows = await server.queryRows(
    'select id from contracts where customer_id = $1',
    [customer.id],
  );
  return rows.length;
}

function postOrdersConcurrently(customer, headers) {
  const order = createOrder();
  return Promise.all(
    Array.from({ length: 10 }, () =>
      customer.post('/contracts', order, headers),
    ),
  );
}

test('creates a contract in pending_switch at the quoted prices', async () => {
  const customer = await server.logIn();

  const { status, body } = await customer.post('/contracts', createOrder());

  assert.equal(status, 201);
  assert.deepEqual(
    [body.status, body.workPriceCt, body.baseFeeEur],
    ['pending_switch', 30, 10],
  );
});

test('stores the meter number in upper case without spaces', async () => {
  const { contract } = await server.signUp({
    meterNumber: ' 1 esy11 6041 2877',
  });

  assert.equal(contract.meterNumber, '1ESY1160412877');
});

test('keeps a name in any script', async () => {
  const customer = await server.signUp({ name: 'Łukasz Öztürk 李' });

  const { body } = await customer.get('/me');

  assert.equal(body.name, 'Łukasz Öztürk 李');
});

test('accepts a start in 14 days', async () => {
  const { contract } = await server.signUp({ startDate: '2023-12-15' });

  assert.equal(contract.startDate, '2023-12-15');
});

const INVALID_ORDERS = [
  ['100,001 kWh', { yearlyKwh: 100_001 }, 'yearlyKwh'],
  ['0 kWh', { yearlyKwh: 0 }, 'yearlyKwh'],
  ['a postcode of four digits', { postcode: '1011' }, 'postcode'],
  ['the dynamic tariff on a standard meter', { tariff: 'dynamic' }, 'tariff'],
  [
    'prices that have changed since the quote',
    {
      quotedPrices: {
        workPriceCt: 29,
        baseFeeEur: 10,
        dynamicComponentCt: null,
      },
    },
    'tariff',
  ],
  ['a blank name', { name: '  ' }, 'name'],
  ['a NUL byte in the street', { street: 'Allee\u0000 1' }, 'street'],
  ['a city of 101 characters', { city: 'a'.repeat(101) }, 'city'],
  ['a meter number with symbols', { meterNumber: '12/34?' }, 'meterNumber'],
  ['a start in 13 days', { startDate: '2023-12-14' }, 'startDate'],
  ['a start on 30 February', { startDate: '2024-02-30' }, 'startDate'],
  ['a start in the year 9999', { startDate: '9999-01-01' }, 'startDate'],
  [
    'an IBAN with a wrong check digit',
    { paymentMethod: { ...SEPA_DETAILS, iban: 'DE88370400440532013000' } },
    'iban',
  ],
];

for (const [description, overrides, expectedField] of INVALID_ORDERS) {
  test(`refuses ${description} at its field`, async () => {
    const customer = await server.logIn();

    const { status, body } = await customer.post(
      '/contracts',
      createOrder(overrides),
    );

    assert.deepEqual([status, body.field], [422, expectedField]);
  });
}

test('answers concurrent orders with one Idempotency-Key with the same contract', async () => {
  const customer = await server.logIn();

  const responses = await postOrdersConcurrently(customer, {
    'idempotency-key': 'order-1',
  });

  assert.deepEqual(
    new Set(responses.map(({ status }) => status)),
    new Set([201]),
  );
  assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
});

test('creates one contract from concurrent orders without an Idempotency-Key', async () => {
  const customer = await server.logIn();

  await postOrdersConcurrently(customer);

  assert.equal(await countContracts(customer), 1);
});

test('answers a repeated order although its start has become too early', async () => {
  const customer = await server.logIn();
  const order = createOrder({ startDate: '2023-12-15' });
  const headers = { 'idempotency-key': 'order-1' };
  const firstResponse = await customer.post('/contracts', order, headers);
  server.context.clock.set('2023-12-02T09:00:00Z');

  const secondResponse = await customer.post('/contracts', order, headers);

  assert.deepEqual(secondResponse.body, firstResponse.body);
});

test('refuses a second contract while one is running', async () => {
  const customer = await server.signUp();

  const { status, body } = await customer.post('/contracts', createOrder());

  assert.deepEqual([status, body.code], [409, 'CONTRACT_EXISTS']);
});

test('accepts a new contract after the previous one has ended', async () => {
  const customer = await server.signUp();
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});

  await customer.post('/contracts', createOrder());

  assert.equal(await countContracts(customer), 2);
});
