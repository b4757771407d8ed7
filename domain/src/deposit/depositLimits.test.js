import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { projectFromQuote } from '../usage/projection.js';
import {
  calculateRecommendedDepositEur,
  getDepositLimits,
  getInitialDepositEur,
} from './depositLimits.js';

const prices = { workPriceCt: 30, baseFeeEur: 10 };

test('recommends exactly 80 € for 2,800 kWh', () => {
  assert.equal(
    calculateRecommendedDepositEur(prices, projectFromQuote(2800)),
    80,
  );
});

test('rounds the recommendation up for one more kWh', () => {
  assert.equal(
    calculateRecommendedDepositEur(prices, projectFromQuote(2801)),
    81,
  );
});

test('recommends the lowest whole deposit that covers the year', () => {
  const kwhArbitrary = fc.integer({ min: 1, max: 100_000 });

  assertProperty(
    kwhArbitrary,
    fc.nat(99_999),
    fc.nat(9999),
    (yearlyKwh, priceMilliCt, baseFeeCt) => {
      const tariff = {
        workPriceCt: priceMilliCt / 1000,
        baseFeeEur: baseFeeCt / 100,
      };
      const yearlyEur = new Big(yearlyKwh)
        .times(tariff.workPriceCt)
        .plus(12 * baseFeeCt)
        .div(100);
      const depositEur = calculateRecommendedDepositEur(
        tariff,
        projectFromQuote(yearlyKwh),
      );
      assert.ok(
        yearlyEur.lte(12 * depositEur) && yearlyEur.gt(12 * (depositEur - 1)),
      );
    },
  );
});

for (const [recommendedEur, minEur, maxEur] of [
  [80, 56, 300],
  [81, 57, 300],
  [350, 245, 300],
  [428, 300, 300],
  [429, 301, 429],
]) {
  test(`allows ${minEur} to ${maxEur} € when ${recommendedEur} € is recommended`, () => {
    assert.deepEqual(getDepositLimits(recommendedEur), { minEur, maxEur });
  });
}

test('starts at the maximum when the recommendation is above it', () => {
  assert.equal(getInitialDepositEur(350), 300);
});
