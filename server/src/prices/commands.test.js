import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  DYNAMIC_ORDER,
  importPrices,
  importText,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { connectSocket } from '../../../test/helpers/sockets.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import checkPrices from './checks.js';

// Berlin's days must not depend on the server's zone.
process.env.TZ = 'Pacific/Auckland';

const TODAY_START = '2023-11-30T23:00:00Z';

const server = setUpTestServer();
beforeEach(() => server.queryRows('truncate hourly_prices, consumption_days'));

async function listPrices(query = '') {
  const customer = await server.signUp(DYNAMIC_ORDER);
  return (await customer.get(`/prices${query}`)).body.hourlyPrices;
}

test("serves an imported hour with the customer's price", async () => {
  await importPrices(server, TODAY_START, [82.23], 310);

  assert.deepEqual(await listPrices(), [
    {
      start: '2023-11-30T23:00:00.000Z',
      priceCt: 28.223,
      wholesaleEurMwh: 82.23,
      co2gPerKwh: 310,
      priceCapCt: null,
    },
  ]);
});

test('serves today and tomorrow without a date', async () => {
  await importPrices(server, '2023-11-29T23:00Z', new Array(96).fill(50));

  assert.equal((await listPrices()).length, 48);
});

for (const [date, start, expectedCount] of [
  ['2024-03-31', '2024-03-30T12:00Z', 23],
  ['2024-10-27', '2024-10-26T12:00Z', 25],
]) {
  test(`serves ${expectedCount} hours on ${date}`, async () => {
    await importPrices(server, start, new Array(48).fill(50));

    assert.equal((await listPrices(`?date=${date}`)).length, expectedCount);
  });
}

test('imports a file with a byte order mark and CRLF', async () => {
  await importText(
    server,
    'prices',
    '\ufeffSTART;WholesaleEurMwh\r\n01.12.2023 00:00;-5,5\r\n',
  );

  assert.equal((await listPrices())[0].priceCt, 19.45);
});

test('keeps the stored CO₂ when a file has none', async () => {
  await importPrices(server, TODAY_START, [50], 310);

  await importPrices(server, TODAY_START, [60]);

  const [{ wholesaleEurMwh, co2gPerKwh }] = await listPrices();
  assert.deepEqual([wholesaleEurMwh, co2gPerKwh], [60, 310]);
});

test('prints how many hours are new, changed and unchanged', async () => {
  await importPrices(server, TODAY_START, [1, 2, 3]);

  const output = await importPrices(server, TODAY_START, [1, 2, 30, 4, 5, 6]);

  assert.match(output, /3 new, 1 changed, 2 unchanged/);
});

test('imports nothing from a file with one bad line', async () => {
  await assert.rejects(importPrices(server, TODAY_START, [1, 'x']), /Line 3/);

  assert.deepEqual(await listPrices(), []);
});

test('names a file that does not exist', async () => {
  await assert.rejects(
    server.runCli('prices', 'import', 'missing.csv'),
    /Cannot read missing.csv/,
  );
});

test('notifies connected apps of an import', async t => {
  const { token } = await server.signUp(DYNAMIC_ORDER);
  const socket = await connectSocket(t, server.url, token);

  await importPrices(server, TODAY_START, [50]);

  assert.equal(
    (await waitUntil(() => socket.received['prices:update'])).length,
    1,
  );
});

test('queues one replanning of charging for two imports', async () => {
  await importPrices(server, TODAY_START, [50]);
  await importPrices(server, TODAY_START, [60]);

  const jobs = await server.queryRows(
    "select id from graphile_worker.jobs where task_identifier = 'replanCharging'",
  );
  assert.equal(jobs.length, 1);
});

for (const [time, expectedFindings] of [
  ['13:59', []],
  ['14:00', ['Prices missing for tomorrow: 2023-12-02 has 0 of 24 hours']],
]) {
  test(`has ${expectedFindings.length} findings without tomorrow's prices at ${time}`, async () => {
    await server.signUp(DYNAMIC_ORDER);
    await importPrices(server, TODAY_START, new Array(24).fill(50));
    server.context.clock.set(`2023-12-01T${time}+01:00`);

    assert.deepEqual(await checkPrices(server.context), expectedFindings);
  });
}

test('reports past consumption that has no price', async () => {
  await importPrices(server, '2024-01-05T23:00:00Z', new Array(24).fill(50));
  await postIntervals(
    server,
    await server.signUp(DYNAMIC_ORDER),
    { start: '2024-01-05T10:00:00Z', valuesWh: [1] },
    { start: '2042-01-05T10:00:00Z', valuesWh: [1] },
  );
  server.context.clock.set('2024-01-06T09:00:00Z');

  assert.deepEqual(await checkPrices(server.context), [
    'Prices missing for delivered consumption from 2024-01-05 to 2024-01-05 (days: 1)',
  ]);
});
