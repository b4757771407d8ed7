import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { findBestVoucher, validateVoucherAmount } from './vouchers.js';

test('accepts any whole number of cents up to the balance', () => {
  assertProperty(fc.integer({ min: 1, max: 500_000 }), amountCt => {
    assert.equal(validateVoucherAmount(amountCt / 100, amountCt / 100), null);
  });
});

test('rejects one cent more than the balance', () => {
  assert.equal(
    validateVoucherAmount(50.01, 50).code,
    'VOUCHER_EXCEEDS_BALANCE',
  );
});

for (const amountEur of [0, -5, 0.001, 12.345, null, NaN]) {
  test(`rejects the amount ${amountEur}`, () => {
    assert.equal(
      validateVoucherAmount(amountEur, 50).code,
      'VOUCHER_AMOUNT_INVALID',
    );
  });
}

const VOUCHERS = [
  { amountEur: 50, expiresAt: new Date('2024-03-03') },
  { amountEur: 20, expiresAt: new Date('2024-03-02') },
  { amountEur: 5, expiresAt: new Date('2024-03-01') },
];

test('prefers the voucher that takes most off', () => {
  assert.equal(findBestVoucher(VOUCHERS, 30).amountEur, 50);
});

test('prefers the earliest expiry among vouchers that cover the order', () => {
  assert.equal(findBestVoucher(VOUCHERS, 19.9).amountEur, 20);
});
