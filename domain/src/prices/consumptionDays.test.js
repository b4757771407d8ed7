import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import {
  getDayStartRegister,
  priceConsumptionDay,
  splitIntoConsumptionDays,
} from './consumptionDays.js';

const DYNAMIC_TERMS = {
  contract: { tariff: 'dynamic', dynamicComponentCt: 20 },
  priceCaps: [],
};
const date = '2024-01-01';

function createPrices(pricesEurMwh) {
  return pricesEurMwh.map((wholesaleEurMwh, hour) => ({
    start: new Date(Date.UTC(2023, 11, 31, 23 + hour)),
    wholesaleEurMwh,
  }));
}

test("cuts a series at Berlin's midnight", () => {
  const days = splitIntoConsumptionDays({
    start: '2024-01-01T22:45Z',
    valuesWh: [1, 2],
  });

  assert.deepEqual(days, [
    { date: '2024-01-01', valuesWh: [...new Array(95).fill(null), 1] },
    { date: '2024-01-02', valuesWh: [2, ...new Array(95).fill(null)] },
  ]);
});

for (const [start, expectedCount] of [
  ['2024-03-31T12:00Z', 92],
  ['2024-10-27T12:00Z', 100],
]) {
  test(`gives the day of ${start} ${expectedCount} intervals`, () => {
    const [day] = splitIntoConsumptionDays({ start, valuesWh: [1] });

    assert.equal(day.valuesWh.length, expectedCount);
  });
}

test('keeps every value of a series, in order', () => {
  assertProperty(
    dateArbitrary,
    fc.nat(95),
    fc.array(fc.nat(5000), { maxLength: 400, size: 'max' }),
    (startDate, index, valuesWh) => {
      const days = splitIntoConsumptionDays({
        start: Date.parse(startDate) + index * 900_000,
        valuesWh,
      });

      assert.deepEqual(
        days.flatMap(day => day.valuesWh).filter(value => value !== null),
        valuesWh,
      );
    },
  );
});

test('prices each interval at its own hour', () => {
  const { pricesCt, ...totals } = priceConsumptionDay(
    DYNAMIC_TERMS,
    { date, valuesWh: [100, null, 0, 100, 500] },
    createPrices([100, -300]),
  );

  // 0.2 kWh × 30 ct − 0.5 kWh × 10 ct
  assert.deepEqual(totals, {
    energyWh: 700,
    intervalCount: 4,
    costMicroCt: 1_000_000,
  });
});

test('has no cost while a delivered interval has no price', () => {
  const { costMicroCt } = priceConsumptionDay(
    DYNAMIC_TERMS,
    { date, valuesWh: [1, 1, 1, 1, 1] },
    createPrices([100]),
  );

  assert.equal(costMicroCt, null);
});

test('prices a fixed contract without market prices', () => {
  const terms = {
    contract: { tariff: 'fixed', workPriceCt: 30 },
    priceCaps: [],
  };

  assert.equal(
    priceConsumptionDay(terms, { date, valuesWh: [1000] }, []).costMicroCt,
    30_000_000,
  );
});

test('agrees with decimal arithmetic on any day', () => {
  const valuesArbitrary = fc.array(fc.nat(250_000), {
    minLength: 96,
    maxLength: 96,
  });
  const priceArbitrary = fc
    .integer({ min: -50_000, max: 500_000 })
    .map(price => price / 100);
  assertProperty(
    valuesArbitrary,
    fc.array(priceArbitrary, { minLength: 24, maxLength: 24 }),
    (valuesWh, prices) => {
      const expectedMicroCt = valuesWh.reduce(
        (sum, valueWh, index) =>
          sum.plus(
            new Big(prices[Math.floor(index / 4)])
              .div(10)
              .plus(20)
              .times(valueWh)
              .times(1000),
          ),
        new Big(0),
      );

      const { costMicroCt } = priceConsumptionDay(
        DYNAMIC_TERMS,
        { date, valuesWh },
        createPrices(prices),
      );

      assert.ok(expectedMicroCt.eq(costMicroCt));
    },
  );
});

test('takes the earlier intervals off a register value to reach midnight', () => {
  const register = getDayStartRegister(
    { date, valuesWh: [100, 200, 400] },
    { start: '2023-12-31T23:30Z', registerKwh: 50 },
  );

  assert.deepEqual(register, { valueKwh: 49.7, isExact: true });
});
