import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  DYNAMIC_ORDER,
  importPrices,
  importText,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const start = '2024-01-09T23:00:00Z';
const JANUARY = 'range=month&date=2024-01-01';

const server = setUpTestServer();
beforeEach(() => importPrices(server, start, [82.23, -250]));

// 2 kWh at 28.223 ct, and 1 kWh at −5 ct.
async function signUpWithUsage(order = DYNAMIC_ORDER) {
  const customer = await server.signUp(order);
  await postIntervals(server, customer, {
    start,
    valuesWh: [72, null, 0, 1928, 1000],
  });
  return customer;
}

async function exportLines(customer, query = JANUARY) {
  return String((await customer.get(`/usage/export?${query}`)).body).split(
    '\r\n',
  );
}

test('exports each interval with its kWh, price and exact cost', async () => {
  const lines = await exportLines(await signUpWithUsage());

  assert.deepEqual(lines.slice(0, 6), [
    'Start,Usage (kWh),Price (ct/kWh),Cost (EUR)',
    '2024-01-10T00:00+01:00,0.072,28.223,0.02032056',
    '2024-01-10T00:15+01:00,,28.223,',
    '2024-01-10T00:30+01:00,0.000,28.223,0.00000000',
    '2024-01-10T00:45+01:00,1.928,28.223,0.54413944',
    '2024-01-10T01:00+01:00,1.000,-5.000,-0.05000000',
  ]);
});

test('exports semicolons and decimal commas in German', async () => {
  const lines = await exportLines(
    await signUpWithUsage({ ...DYNAMIC_ORDER, language: 'de' }),
  );

  assert.deepEqual(lines.slice(0, 2), [
    'Beginn;Verbrauch (kWh);Preis (ct/kWh);Kosten (EUR)',
    '2024-01-10T00:00+01:00;0,072;28,223;0,02032056',
  ]);
});

test('exports the billed price of a settled day after a price correction', async () => {
  const customer = await signUpWithUsage();
  await server.queryRows(
    "update contracts set settled_until = '2024-02-01' where id = $1",
    [customer.contract.id],
  );

  await importPrices(server, start, [500]);

  assert.match((await exportLines(customer))[1], /,28\.223,/);
});

test('imports its own export without a change', async () => {
  const customer = await signUpWithUsage();
  const text = (await exportLines(customer)).join('\r\n');

  const output = await importText(
    server,
    'consumption',
    text,
    '--meter',
    customer.contract.meterNumber,
  );

  assert.match(output, /0 new, 0 corrected, 4 unchanged/);
});

for (const tariff of ['dynamic', 'fixed']) {
  test(`compares both tariffs on a ${tariff} contract's consumption`, async () => {
    const customer = await signUpWithUsage({ meterType: 'smart', tariff });

    assert.deepEqual(
      (await customer.get(`/usage/comparison?${JANUARY}`)).body,
      {
        tariff,
        kwh: 3,
        fixedPriceCt: 30,
        fixedCostEur: 0.9,
        dynamicPriceCt: 17.149,
        dynamicCostEur: 0.51,
      },
    );
  });
}

test('has no comparison for a period without consumption', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);

  assert.equal(
    (await customer.get(`/usage/comparison?${JANUARY}`)).body.dynamicCostEur,
    null,
  );
});
