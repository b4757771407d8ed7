import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import {
  countHours,
  countIntervals,
  getDayStart,
  toBerlinDate,
  toBerlinInstant,
} from './berlinTime.js';

const DAY_LENGTHS = [
  { date: '2024-03-31', hourCount: 23, intervalCount: 92 },
  { date: '2024-07-01', hourCount: 24, intervalCount: 96 },
  { date: '2024-10-27', hourCount: 25, intervalCount: 100 },
];

for (const { date, hourCount, intervalCount } of DAY_LENGTHS) {
  test(`${date} has ${hourCount} hours and ${intervalCount} intervals`, () => {
    assert.equal(countHours(date), hourCount);
    assert.equal(countIntervals(date), intervalCount);
  });
}

test('a skipped time moves one hour forward', () => {
  assert.deepEqual(
    toBerlinInstant('2024-03-31', '02:30'),
    new Date('2024-03-31T01:30:00Z'),
  );
});

test('a repeated time is its first occurrence', () => {
  assert.deepEqual(
    toBerlinInstant('2024-10-27', '02:30'),
    new Date('2024-10-27T00:30:00Z'),
  );
});

test('toBerlinDate agrees with Intl', () => {
  const isoDateFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
  });

  assertProperty(dateArbitrary, fc.nat(23), (date, hour) => {
    const instant = new Date(Date.parse(date) + hour * 3_600_000);
    assert.equal(toBerlinDate(instant), isoDateFormat.format(instant));
  });
});

test('getDayStart is the first instant of its date', () => {
  assertProperty(dateArbitrary, date => {
    assert.equal(toBerlinDate(getDayStart(date)), date);
    assert.ok(toBerlinDate(getDayStart(date) - 1) < date);
  });
});
