import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { addDays } from '../time/calendar.js';
import { getReferralStatus, normalizeReferralCode } from './referrals.js';

const CONTRACT = {
  startDate: '2024-01-01',
  endDate: null,
  confirmedAt: new Date('2023-12-02'),
  terminatedAt: null,
};

test('is successful from 30 days after any start date, and not before', () => {
  assertProperty(
    dateArbitrary,
    fc.integer({ min: 25, max: 35 }),
    (startDate, dayCount) => {
      const status = getReferralStatus(
        { ...CONTRACT, startDate },
        addDays(startDate, dayCount),
      );
      assert.equal(status, dayCount >= 30 ? 'successful' : 'signed_up');
    },
  );
});

const CASES = [
  ['an unconfirmed switch', { confirmedAt: null }, 'signed_up'],
  [
    'a cancellation before supply',
    { terminatedAt: '2023-12-05T10:00:00Z', endDate: '2023-12-05' },
    'cancelled',
  ],
  [
    "a cancellation in Berlin's last minute of day 29",
    { terminatedAt: '2024-01-30T22:59:00Z', endDate: '2024-01-31' },
    'cancelled',
  ],
  [
    "a cancellation in Berlin's first minute of day 30",
    { terminatedAt: '2024-01-30T23:00:00Z', endDate: '2024-01-31' },
    'successful',
  ],
  [
    'a late rejection of an unconfirmed switch',
    {
      confirmedAt: null,
      terminatedAt: '2024-03-01T10:00:00Z',
      endDate: '2023-12-31',
    },
    'cancelled',
  ],
];

for (const [description, changes, expected] of CASES) {
  test(`is ${expected} a year after ${description}`, () => {
    assert.equal(
      getReferralStatus({ ...CONTRACT, ...changes }, '2025-03-01'),
      expected,
    );
  });
}

test('reads a code in any letter case and with spaces', () => {
  assert.equal(normalizeReferralCode(' k7m4 qX2p\n'), 'K7M4QX2P');
});
