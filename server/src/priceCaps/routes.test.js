import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import {
  DYNAMIC_ORDER,
  importPrices,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const NEXT_HOUR = '2024-01-10T11:00:00.000Z';
const MONTH_END = '2024-01-31T23:00:00.000Z';

const server = setUpTestServer();

async function signUpSupplied(order = DYNAMIC_ORDER) {
  const customer = await server.signUp(order);
  server.context.clock.set('2024-01-10T10:20:00Z');
  return customer;
}

function putCap(customer, priceCapCt) {
  return customer.put('/price-cap', { priceCapCt });
}

/** A customer whose cap of 40 ct has applied for two days. */
async function signUpCapped() {
  const customer = await signUpSupplied();
  await putCap(customer, 40);
  server.context.clock.set('2024-01-12T10:20:00Z');
  return customer;
}

async function listCaps(customer) {
  const { priceCaps } = (await customer.get('/price-cap')).body;
  return priceCaps.map(({ priceCapCt, startsAt, endsAt }) => [
    priceCapCt,
    startsAt,
    endsAt,
  ]);
}

test('caps prices from the next full hour, never backwards', async () => {
  const customer = await signUpSupplied();
  await importPrices(server, '2024-01-10T10:00Z', [400, 400, 100]);

  await putCap(customer, 35);

  const { hourlyPrices } = (await customer.get('/prices')).body;
  assert.deepEqual(
    hourlyPrices.map(hour => hour.priceCt),
    [60, 35, 30],
  );
});

test('shows the cap on the contract', async () => {
  const { contract } = (await (await signUpCapped()).get('/home')).body;

  assert.deepEqual([contract.priceCapEnabled, contract.priceCapCt], [true, 40]);
});

test('confirms a repeated order once', async () => {
  const customer = await signUpCapped();

  await putCap(customer, 40);

  assert.equal(
    (await findEmails(server, customer.email, /price cap of 40/)).length,
    1,
  );
});

test('removes a cap at the end of the month', async () => {
  const customer = await signUpCapped();

  await putCap(customer, null);

  assert.deepEqual(await listCaps(customer), [[40, NEXT_HOUR, MONTH_END]]);
});

test('takes a removal back when the same cap is ordered', async () => {
  const customer = await signUpCapped();
  await putCap(customer, null);

  await putCap(customer, 40);

  assert.deepEqual(await listCaps(customer), [[40, NEXT_HOUR, null]]);
});

test('changes to a lower cap at the next full hour', async () => {
  const customer = await signUpCapped();

  await putCap(customer, 35);

  assert.deepEqual(await listCaps(customer), [
    [40, NEXT_HOUR, '2024-01-12T11:00:00.000Z'],
    [35, '2024-01-12T11:00:00.000Z', null],
  ]);
});

test('changes to a higher cap at the end of the month', async () => {
  const customer = await signUpCapped();

  await putCap(customer, 45);

  assert.deepEqual(await listCaps(customer), [
    [40, NEXT_HOUR, MONTH_END],
    [45, MONTH_END, null],
  ]);
});

test('replaces a cap that has not started', async () => {
  const customer = await signUpSupplied();
  await putCap(customer, 35);

  await putCap(customer, 45);

  assert.deepEqual(await listCaps(customer), [[45, NEXT_HOUR, null]]);
});

test('refuses a cap that is not on offer', async () => {
  const { status, body } = await putCap(await signUpSupplied(), 10);

  assert.deepEqual([status, body.code], [422, 'PRICE_CAP_NOT_OFFERED']);
});

test('refuses a cap on a fixed contract', async () => {
  const { status, body } = await putCap(await signUpSupplied({}), 35);

  assert.deepEqual([status, body.code], [409, 'PRICE_ALREADY_FIXED']);
});

test('refuses a cap on an ended contract', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});

  assert.equal(
    (await putCap(customer, 35)).body.code,
    'PRICE_CAP_AFTER_SUPPLY',
  );
});

test("shows each offer's saving on the customer's own consumption beside its fees", async () => {
  const customer = await signUpSupplied();
  await importPrices(server, '2024-01-05T17:00Z', [220, 100]);
  await postIntervals(server, customer, {
    start: '2024-01-05T17:00:00Z',
    valuesWh: new Array(8).fill(2500),
  });

  const { offers } = (await customer.get('/price-cap')).body;

  // 10 kWh at 42 ct, and 10 kWh below every cap.
  assert.deepEqual(
    offers.map(offer => offer.history),
    [
      { dayCount: 1, savingEur: 0.7, feesEur: 2.9 },
      { dayCount: 1, savingEur: 0.2, feesEur: 1.9 },
      { dayCount: 1, savingEur: 0, feesEur: 0.9 },
    ],
  );
});

test('shows no saving without consumption', async () => {
  const { offers } = (await (await signUpSupplied()).get('/price-cap')).body;

  assert.equal(offers[0].history, null);
});
