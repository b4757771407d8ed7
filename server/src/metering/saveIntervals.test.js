import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DYNAMIC_ORDER } from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { orderPriceCap } from '../priceCaps/changePriceCap.js';
import { savePrices } from '../prices/savePrices.js';
import { saveIntervals } from './saveIntervals.js';

const server = setUpTestServer();

/** The three inputs of one hour's cost: 2 kWh at 60 ct, capped at 35 ct. */
function createSteps({ id, contract }, start) {
  return {
    prices: () => savePrices(server.context, [{ start, wholesaleEurMwh: 400 }]),
    consumption: () =>
      saveIntervals(server.context, [
        { meterNumber: contract.meterNumber, start, valuesWh: [2000] },
      ]),
    cap: () =>
      orderPriceCap(server.context, { customerId: id, priceCapCt: 35 }),
  };
}

async function getCostEur(customer) {
  return (await customer.get('/usage?range=year&date=2024-01-01')).body
    .energyCostEur;
}

[
  ['prices', 'consumption', 'cap'],
  ['prices', 'cap', 'consumption'],
  ['consumption', 'prices', 'cap'],
  ['consumption', 'cap', 'prices'],
  ['cap', 'prices', 'consumption'],
  ['cap', 'consumption', 'prices'],
].forEach((stepNames, index) => {
  test(`stores the same cost in the order ${stepNames.join(', ')}`, async () => {
    const customer = await server.signUp(DYNAMIC_ORDER);
    const steps = createSteps(customer, new Date(Date.UTC(2024, 0, 2 + index)));

    for (const name of stepNames) {
      await steps[name]();
    }

    assert.equal(await getCostEur(customer), 0.7);
  });
});

test('stores the same cost when prices, consumption and cap arrive together', async () => {
  const costsEur = [];
  for (let day = 1; day <= 8; day++) {
    const customer = await server.signUp(DYNAMIC_ORDER);
    const steps = createSteps(customer, new Date(Date.UTC(2024, 1, day)));
    await Promise.all(Object.values(steps).map(runStep => runStep()));
    costsEur.push(await getCostEur(customer));
  }

  assert.deepEqual(costsEur, new Array(8).fill(0.7));
});
