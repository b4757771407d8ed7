import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createContract,
  createReadings,
} from '../../../test/helpers/usageModels.js';
import {
  hasUnsettledSupply,
  isReadingDeletable,
  validateReading,
} from './readingRules.js';

const history = {
  readings: createReadings({ '2025-01-01': 500, '2025-03-01': 1000 }),
  today: '2026-03-01',
  settledUntil: '2024-12-01',
};

const CASES = [
  [
    'a value below the previous one',
    '2025-04-01',
    900,
    'READING_BELOW_PREVIOUS',
  ],
  [
    'a lower value on the same date',
    '2025-03-01',
    900,
    'READING_BELOW_PREVIOUS',
  ],
  ['a value above a later one', '2025-02-01', 1001, 'READING_ABOVE_LATER'],
  ['a future date', '2026-03-02', 2000, 'READING_IN_FUTURE'],
  [
    'a date in a settled period',
    '2024-11-30',
    100,
    'READING_IN_SETTLED_PERIOD',
  ],
  ['a negative value', '2024-12-05', -1, 'READING_VALUE_INVALID'],
  ['four decimals', '2025-04-01', 1100.0001, 'READING_VALUE_INVALID'],
  [
    'more than 50,000 kWh in a year',
    '2026-03-01',
    51_000.001,
    'READING_NEEDS_CONFIRMATION',
  ],
  [
    "more than one day's limit on the same date",
    '2025-03-01',
    1137,
    'READING_NEEDS_CONFIRMATION',
  ],
  ["one day's limit on the same date", '2025-03-01', 1136, undefined],
  ['exactly 50,000 kWh in a year', '2026-03-01', 51_000, undefined],
  ['an unchanged value', '2025-04-01', 1000, undefined],
  ['the first day after a settled period', '2024-12-01', 100, undefined],
];

for (const [description, readAt, valueKwh, expectedCode] of CASES) {
  test(`${expectedCode ? 'rejects' : 'accepts'} ${description}`, () => {
    assert.equal(
      validateReading({ readAt, valueKwh }, history)?.code,
      expectedCode,
    );
  });
}

test('rejects a reading on the date of a meter exchange', () => {
  const readings = [
    {
      readAt: '2025-03-01',
      valueKwh: 0,
      meterIndex: 1,
      origin: 'meter_exchange',
    },
  ];

  const { code } = validateReading(
    { readAt: '2025-03-01', valueKwh: 5 },
    { ...history, readings },
  );

  assert.equal(code, 'READING_ON_EXCHANGE_DATE');
});

test('nothing is left to bill after the final invoice', () => {
  const contract = createContract({
    endDate: '2025-06-30',
    settledUntil: '2025-07-01',
  });

  assert.equal(hasUnsettledSupply(contract), false);
});

const settlement = {
  settledUntil: '2026-01-01',
  settledAt: new Date('2026-01-15'),
};
const closingReading = { readAt: '2026-01-01', origin: 'customer' };

test('a closing reading that was billed cannot be deleted', () => {
  assert.equal(
    isReadingDeletable(
      { ...closingReading, createdAt: new Date('2026-01-02') },
      settlement,
    ),
    false,
  );
});

test('a closing reading that came after an estimate can be deleted', () => {
  assert.equal(
    isReadingDeletable(
      { ...closingReading, createdAt: new Date('2026-01-20') },
      settlement,
    ),
    true,
  );
});
