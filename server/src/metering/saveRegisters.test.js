import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  DYNAMIC_ORDER,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();
let customer;

beforeEach(async () => {
  customer = await server.signUp(DYNAMIC_ORDER);
  server.context.clock.set('2024-01-11T12:00:00Z');
});

/** Posts one item of 100 Wh for each entry of `{ 'YYYY-MM-DDTHH:mm': registerKwh }`, in winter time. */
function postRegisters(registersByTime) {
  const items = Object.entries(registersByTime).map(([time, registerKwh]) => ({
    start: `${time}:00+01:00`,
    valuesWh: [100],
    registerKwh,
  }));
  return postIntervals(server, customer, ...items);
}

async function listReadings() {
  const { items } = (await customer.get('/readings')).body;
  return items.map(({ readAt, valueKwh, source }) => [
    readAt,
    valueKwh,
    source,
  ]);
}

test('stores register values as smart readings, in any order', async () => {
  await postRegisters({ '2024-01-11T00:00': 510, '2024-01-10T00:00': 500 });

  assert.deepEqual(await listReadings(), [
    ['2024-01-11', 510, 'smart'],
    ['2024-01-10', 500, 'smart'],
  ]);
});

test('counts a later register value back to midnight', async () => {
  await postRegisters({ '2024-01-10T00:00': null, '2024-01-10T00:15': 500.1 });

  assert.deepEqual(await listReadings(), [['2024-01-10', 500, 'smart']]);
});

test('replaces a reading with a lower correction', async () => {
  await postRegisters({ '2024-01-10T00:00': 5000 });

  await postRegisters({ '2024-01-10T00:00': 500 });

  assert.deepEqual(await listReadings(), [['2024-01-10', 500, 'smart']]);
});

test("keeps midnight's reading when a gap precedes a later register value", async () => {
  await postRegisters({ '2024-01-10T00:00': 500 });

  await postRegisters({ '2024-01-10T12:00': 506 });

  assert.deepEqual(await listReadings(), [['2024-01-10', 500, 'smart']]);
});

test('stores the intervals but not a register value below an earlier reading', async () => {
  await postRegisters({ '2024-01-05T00:00': 500 });

  const { body } = await postRegisters({ '2024-01-10T00:00': 400 });

  assert.deepEqual([body.newCount, body.conflictingRegisterCount], [1, 1]);
  assert.deepEqual(await listReadings(), [['2024-01-05', 500, 'smart']]);
});

test('stores no reading for a register value with a future date', async () => {
  await postRegisters({ '2024-01-12T00:00': 500 });

  assert.deepEqual(await listReadings(), []);
});
