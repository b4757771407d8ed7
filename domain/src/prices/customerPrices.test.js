import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  calculateCustomerPriceCt,
  calculateHourlyWholesalePrice,
} from './customerPrices.js';

const contract = { tariff: 'dynamic', dynamicComponentCt: 20 };
const priceCaps = [
  {
    priceCapCt: 35,
    startsAt: new Date('2024-01-10T12:00Z'),
    endsAt: new Date('2024-01-31T23:00Z'),
  },
];

for (const [title, start, wholesaleEurMwh, expectedCt] of [
  [
    'adds the fixed component to a tenth of the wholesale price',
    '2024-01-01T00:00Z',
    82.23,
    28.223,
  ],
  ['passes a negative price on', '2024-01-01T00:00Z', -250, -5],
  ['leaves the hour before a cap uncapped', '2024-01-10T11:00Z', 400, 60],
  ['caps the first hour of a cap', '2024-01-10T12:00Z', 400, 35],
  [
    'leaves a price below the cap unchanged',
    '2024-01-10T12:00Z',
    149.99,
    34.999,
  ],
  ['leaves the hour after a cap uncapped', '2024-01-31T23:00Z', 400, 60],
]) {
  test(title, () => {
    assert.equal(
      calculateCustomerPriceCt(
        { contract, priceCaps },
        { start: new Date(start), wholesaleEurMwh },
      ),
      expectedCt,
    );
  });
}

test('rounds the mean of four quarter hours half up', () => {
  assert.equal(calculateHourlyWholesalePrice([1, 1, 1.01, 1.01]), 1.01);
});

test('rounds a negative mean away from zero', () => {
  assert.equal(calculateHourlyWholesalePrice([-1, -1, -1.01, -1.01]), -1.01);
});
