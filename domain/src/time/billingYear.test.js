import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { getBillingYear } from './billingYear.js';
import { addDays } from './calendar.js';

const contract = { startDate: '2024-03-15', endDate: null };

test('the day before the anniversary is in the first billing year', () => {
  assert.deepEqual(getBillingYear(contract, '2025-03-14'), {
    start: '2024-03-15',
    end: '2025-03-15',
  });
});

test('the anniversary starts the second billing year', () => {
  assert.equal(getBillingYear(contract, '2025-03-15').start, '2025-03-15');
});

test('a year from 29 February includes the next 28 February', () => {
  const leapDayContract = { startDate: '2024-02-29', endDate: null };

  assert.deepEqual(getBillingYear(leapDayContract, '2025-02-28'), {
    start: '2024-02-29',
    end: '2025-03-01',
  });
});

test('a date before supply gives the first billing year', () => {
  assert.equal(getBillingYear(contract, '2023-12-01').start, '2024-03-15');
});

test('the last billing year ends with supply', () => {
  assert.deepEqual(
    getBillingYear({ ...contract, endDate: '2024-06-30' }, '2026-01-01'),
    { start: '2024-03-15', end: '2024-07-01' },
  );
});

test('a supplied date lies in its billing year', () => {
  assertProperty(dateArbitrary, fc.nat(4000), (startDate, dayCount) => {
    const date = addDays(startDate, dayCount);
    const { start, end } = getBillingYear({ startDate, endDate: null }, date);
    assert.ok(start <= date && date < end);
  });
});
