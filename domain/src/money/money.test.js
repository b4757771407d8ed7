import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import {
  calculateBaseFeeEur,
  roundMicroCtToEur,
  roundToCent,
  sumEur,
} from './money.js';

test('roundToCent rounds half a cent away from zero', () => {
  assert.deepEqual([1.005, -1.005].map(roundToCent), [1.01, -1.01]);
});

test('a negative cost below half a cent is 0, not -0', () => {
  assert.equal(roundMicroCtToEur(-1), 0);
});

test('roundMicroCtToEur agrees with decimal arithmetic around each half cent', () => {
  const centsArbitrary = fc.integer({ min: -1e9, max: 1e9 });

  assertProperty(
    centsArbitrary,
    fc.integer({ min: -1, max: 1 }),
    (cents, offset) => {
      const costMicroCt = cents * 1_000_000 + 500_000 + offset;
      assert.equal(
        roundMicroCtToEur(costMicroCt),
        roundToCent(new Big(costMicroCt).div(1e8)),
      );
    },
  );
});

test('sumEur agrees with decimal arithmetic', () => {
  const amountArbitrary = fc
    .integer({ min: -1e8, max: 1e8 })
    .map(cents => cents / 100);

  assertProperty(fc.array(amountArbitrary), amountsEur => {
    const expected = amountsEur.reduce(
      (sum, amountEur) => sum.plus(amountEur),
      new Big(0),
    );
    assert.ok(expected.eq(sumEur(amountsEur)));
  });
});

test('the base fee of a leap year is twelve monthly fees', () => {
  assert.equal(
    calculateBaseFeeEur(9.99, { start: '2024-01-01', end: '2025-01-01' }),
    119.88,
  );
});

test('the base fee of part months is rounded once', () => {
  // 10 € × (17/31 + 10/29) = 8.9321 €
  assert.equal(
    calculateBaseFeeEur(10, { start: '2024-01-15', end: '2024-02-11' }),
    8.93,
  );
});

test('half a cent of base fee rounds up', () => {
  assert.equal(
    calculateBaseFeeEur(9.99, { start: '2024-04-16', end: '2024-05-01' }),
    5,
  );
});
