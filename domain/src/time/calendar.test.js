import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import {
  addDays,
  addMonths,
  countDays,
  getCalendarPeriod,
  getLastDayOfMonth,
  intersectPeriods,
  splitByMonth,
} from './calendar.js';

test('addMonths stops at the last day of a shorter month', () => {
  assert.equal(addMonths('2024-01-31', 1), '2024-02-29');
});

test('addMonths goes back across a year boundary', () => {
  assert.equal(addMonths('2024-01-15', -2), '2023-11-15');
});

test('getLastDayOfMonth knows a February without a leap day', () => {
  assert.equal(getLastDayOfMonth('2023-02-10'), '2023-02-28');
});

test('splitByMonth keeps part months at both ends', () => {
  assert.deepEqual(splitByMonth({ start: '2024-01-20', end: '2024-03-05' }), [
    { start: '2024-01-20', end: '2024-02-01' },
    { start: '2024-02-01', end: '2024-03-01' },
    { start: '2024-03-01', end: '2024-03-05' },
  ]);
});

test('adjacent periods share no day', () => {
  const january = getCalendarPeriod('month', '2024-01-10');
  const february = getCalendarPeriod('month', '2024-02-10');

  assert.equal(intersectPeriods(january, february), null);
});

test('countDays reverses addDays', () => {
  assertProperty(
    dateArbitrary,
    fc.integer({ min: -4000, max: 4000 }),
    (date, dayCount) => {
      assert.equal(countDays(date, addDays(date, dayCount)), dayCount);
    },
  );
});
