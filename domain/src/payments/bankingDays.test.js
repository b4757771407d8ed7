import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { countDays } from '../time/calendar.js';
import { getNextBankingDay } from './bankingDays.js';

for (const [description, date, expectedDate] of [
  ['is the next day in the middle of a week', '2024-02-06', '2024-02-07'],
  ['skips a weekend', '2024-02-02', '2024-02-05'],
  ["skips New Year's Day", '2024-12-31', '2025-01-02'],
  ['skips 1 May', '2024-04-30', '2024-05-02'],
  ['skips Christmas', '2024-12-24', '2024-12-27'],
  ['skips Easter 2024, over the end of March', '2024-03-28', '2024-04-02'],
  [
    'skips Easter 2025, a week after a full moon on Sunday',
    '2025-04-17',
    '2025-04-22',
  ],
  ['skips Easter 2038, the latest possible', '2038-04-22', '2038-04-27'],
  [
    "skips Easter 2049, an exception to Gauss's rule",
    '2049-04-15',
    '2049-04-20',
  ],
  [
    'can be a German holiday on which TARGET is open',
    '2024-10-02',
    '2024-10-03',
  ],
]) {
  test(`the next banking day ${description}`, () => {
    assert.equal(getNextBankingDay(date), expectedDate);
  });
}

test('the next banking day is one to five days away', () => {
  assertProperty(dateArbitrary, date => {
    const dayCount = countDays(date, getNextBankingDay(date));
    return dayCount >= 1 && dayCount <= 5;
  });
});
