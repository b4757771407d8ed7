import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  createMeteringClient,
  DYNAMIC_ORDER,
  importPrices,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

// Berlin's days must not depend on the server's zone.
process.env.TZ = 'America/Los_Angeles';

const start = '2024-01-10T10:00:00Z';

const server = setUpTestServer();
let customer;
let meterNumber;

beforeEach(async () => {
  await server.queryRows('truncate hourly_prices');
  customer = await server.signUp(DYNAMIC_ORDER);
  meterNumber = customer.contract.meterNumber;
});

function postValues(valuesWh, item) {
  return postIntervals(server, customer, { start, valuesWh, ...item });
}

function postBatch(body) {
  return createMeteringClient(server).post('/metering/intervals', body);
}

async function getUsage(date = '2024-01-10') {
  return (await customer.get(`/usage?range=day&date=${date}`)).body;
}

async function getTotals(date) {
  const { totalKwh, energyCostEur } = await getUsage(date);
  return [totalKwh, energyCostEur];
}

function settleUntil(date) {
  return server.queryRows(
    'update contracts set settled_until = $2 where id = $1',
    [customer.contract.id, date],
  );
}

test('prices consumption that arrives after its prices', async () => {
  await importPrices(server, start, [100, 200]);

  await postValues([500, 500, 500, 500, 1000]);

  assert.deepEqual(await getTotals(), [3, 1]);
});

test('prices consumption that arrived before its prices', async () => {
  await postValues([500, 500, 500, 500, 1000]);

  await importPrices(server, start, [100, 200]);

  assert.deepEqual(await getTotals(), [3, 1]);
});

test('leaves the cost unknown while a price is missing', async () => {
  await postValues([1000]);

  assert.deepEqual(await getTotals(), [1, null]);
});

test('reprices a day after a price correction', async () => {
  await importPrices(server, start, [100]);
  await postValues([1000]);

  await importPrices(server, start, [-300]);

  assert.deepEqual(await getTotals(), [1, -0.1]);
});

test('replaces a re-sent interval and keeps its neighbours', async () => {
  await importPrices(server, start, [100]);
  await postValues([1000, 9000, 1000]);

  await postValues([2000], { start: '2024-01-10T10:15:00Z' });

  assert.deepEqual(await getTotals(), [4, 1.2]);
});

test('lets the later of two items in a batch win', async () => {
  await postIntervals(
    server,
    customer,
    { start, valuesWh: [9000, 1000] },
    { start, valuesWh: [2000] },
  );

  assert.equal((await getUsage()).totalKwh, 3);
});

test('loses nothing of concurrent batches for one day', async () => {
  const starts = ['10', '11', '12', '13', '14', '15'].map(
    hour => `2024-01-10T${hour}:00:00Z`,
  );

  await Promise.all(
    starts.map(hourStart => postValues([1000], { start: hourStart })),
  );

  assert.equal((await getUsage()).totalKwh, 6);
});

test('counts new, corrected and unchanged values', async () => {
  await postValues([1, 2, 3]);

  const { body } = await postValues([1, 20, 30, 4, 5, 6]);

  assert.deepEqual(
    [body.newCount, body.correctedCount, body.unchangedCount],
    [3, 2, 1],
  );
});

for (const [date, dayStart, expectedCount] of [
  ['2024-03-31', '2024-03-30T23:00:00Z', 92],
  ['2024-10-27', '2024-10-26T22:00:00Z', 100],
]) {
  test(`stores ${expectedCount} intervals on ${date}`, async () => {
    await postValues(new Array(110).fill(1000), { start: dayStart });

    const { buckets, totalKwh } = await getUsage(date);
    assert.deepEqual(
      [buckets.length, totalKwh],
      [expectedCount, expectedCount],
    );
  });
}

test('keeps a settled day and counts the values that would change it', async () => {
  await postValues([1000, 1000]);
  await settleUntil('2024-01-11');

  const { body } = await postValues([1000, 5000, 5000]);

  assert.deepEqual([body.unchangedCount, body.settledCount], [1, 2]);
  assert.equal((await getUsage()).totalKwh, 2);
});

test("keeps a settled day's cost after a price correction", async () => {
  await importPrices(server, start, [100]);
  await postValues([1000]);
  await settleUntil('2024-01-11');

  await importPrices(server, start, [900]);

  assert.deepEqual(await getTotals(), [1, 0.3]);
});

test('leaves out the values before the start of supply', async () => {
  const { body } = await postValues([1000, 2000], {
    start: '2023-12-31T22:45:00Z',
  });

  assert.deepEqual([body.newCount, body.outsideSupplyCount], [1, 1]);
  assert.equal((await getUsage('2023-12-31')).totalKwh, null);
});

test("splits a series between a meter's old and new contract", async () => {
  await server.setClock('2024-01-10T10:00:00Z');
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});
  const successor = await server.signUp({
    ...DYNAMIC_ORDER,
    meterNumber,
    startDate: '2024-02-01',
  });

  await postValues([1000, 2000], { start: '2024-01-31T22:45:00Z' });

  assert.equal((await customer.get('/usage?range=year')).body.totalKwh, 1);
  assert.equal((await successor.get('/usage?range=year')).body.totalKwh, 2);
});

test('accepts a batch as { items }, with the meter number in any case', async () => {
  await postBatch({
    items: [
      { meterNumber: ` ${meterNumber.toLowerCase()}`, start, valuesWh: [1000] },
    ],
  });

  assert.equal((await getUsage()).totalKwh, 1);
});

for (const [name, item, expectedCode, expectedField] of [
  [
    'an unknown meter',
    { meterNumber: 'X1' },
    'METER_UNKNOWN',
    'items.1.meterNumber',
  ],
  [
    'a negative value',
    { valuesWh: [1, -1] },
    'INTERVAL_NEGATIVE',
    'items.1.valuesWh.1',
  ],
  [
    'a huge value',
    { valuesWh: [1e308] },
    'VALUE_TOO_HIGH',
    'items.1.valuesWh.0',
  ],
  [
    'a misaligned start',
    { start: '2024-01-10T10:07:00Z' },
    'INTERVAL_MISALIGNED',
    'items.1.start',
  ],
]) {
  test(`refuses the whole batch for ${name}`, async () => {
    const validItem = { meterNumber, start, valuesWh: [1000] };

    const { status, body } = await postBatch([
      validItem,
      { ...validItem, ...item },
    ]);

    assert.deepEqual(
      [status, body.code, body.field],
      [422, expectedCode, expectedField],
    );
    assert.equal((await getUsage()).totalKwh, null);
  });
}

for (const [name, order] of Object.entries({
  'an unconfirmed switch': { ...DYNAMIC_ORDER, isConfirmed: false },
  'a standard meter': {},
})) {
  test(`delivers nothing to ${name}`, async () => {
    const { body } = await postIntervals(server, await server.signUp(order), {
      start,
      valuesWh: [1],
    });

    assert.equal(body.code, 'METER_UNKNOWN');
  });
}

test('refuses a batch of more than 250,000 values', async () => {
  assert.equal((await postValues(new Array(250_001).fill(1))).status, 413);
});

test("refuses a customer's token", async () => {
  assert.equal((await customer.post('/metering/intervals', [])).status, 401);
});
