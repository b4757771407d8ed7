import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DYNAMIC_ORDER } from '../helpers/meteringFlows.js';
import { startTestServer } from '../helpers/testServer.js';

const PERIODS = [
  {
    name: 'March',
    query: 'range=month&date=2024-03-01',
    kwh: 350.791,
    uncappedEur: 93.62,
    cappedEur: 93.59,
  },
  {
    name: 'October',
    query: 'range=month&date=2024-10-01',
    kwh: 336.497,
    uncappedEur: 97.79,
    cappedEur: 96.7,
  },
  {
    name: 'December',
    query: 'range=month&date=2024-12-01',
    kwh: 358.008,
    uncappedEur: 113.21,
    cappedEur: 106.85,
  },
  {
    name: 'the year',
    query: 'range=year&date=2024-01-01',
    kwh: 3963.496,
    uncappedEur: 1111.09,
    cappedEur: 1096.4,
  },
];

let server;
let uncapped;
let capped;

function importFile(kind, fileName, ...options) {
  const path = join(process.env.REFERENCE_DATA_DIRECTORY, kind, fileName);
  return server.runCli(kind, 'import', path, ...options);
}

function importHousehold({ contract }) {
  return importFile(
    'consumption',
    'household-2024.csv',
    '--meter',
    contract.meterNumber,
  );
}

// One customer's consumption arrives before the prices, the other's after them.
before(async () => {
  server = await startTestServer();
  uncapped = await server.signUp(DYNAMIC_ORDER);
  capped = await server.signUp(DYNAMIC_ORDER);
  await capped.put('/price-cap', { priceCapCt: 35 });
  await importHousehold(capped);
  await importFile('prices', 'prices-de-lu-2024.csv');
  await importHousehold(uncapped);

  server.context.clock.set('2025-01-01T09:00:00Z');
  uncapped = await server.logIn({ email: uncapped.email });
  capped = await server.logIn({ email: capped.email });
});
after(() => server.stop());

for (const { name, query, kwh, uncappedEur, cappedEur } of PERIODS) {
  test(`prices ${kwh} kWh in ${name} at ${uncappedEur} € without a cap`, async () => {
    const { body } = await uncapped.get(`/usage?${query}`);

    assert.deepEqual([body.totalKwh, body.energyCostEur], [kwh, uncappedEur]);
  });

  test(`prices ${name} at ${cappedEur} € with a cap of 35 ct`, async () => {
    assert.equal(
      (await capped.get(`/usage?${query}`)).body.energyCostEur,
      cappedEur,
    );
  });

  test(`exports intervals of ${name} that add up to ${cappedEur} €`, async () => {
    const rows = parse((await capped.get(`/usage/export?${query}`)).body, {
      columns: true,
    });

    const costEur = rows.reduce(
      (sum, row) => sum + Number(row['Cost (EUR)']),
      0,
    );
    assert.equal(Number(costEur.toFixed(2)), cappedEur);
  });
}

test('stores 35,134 intervals', async () => {
  const [{ total }] = await server.queryRows(
    'select sum(interval_count) as total from consumption_days group by contract_id',
  );

  assert.equal(total, 35_134);
});

test('shows two missing intervals on 8 February', async () => {
  const { body } = await uncapped.get('/usage?range=day&date=2024-02-08');

  assert.equal(body.buckets.filter(bucket => bucket.kwh === null).length, 2);
});

test("offers the cap of 35 ct with the year's saving beside twelve fees", async () => {
  const { body } = await uncapped.get('/price-cap');

  assert.deepEqual(body.offers[0].history, {
    dayCount: 366,
    savingEur: 14.69,
    feesEur: 34.8,
  });
});
