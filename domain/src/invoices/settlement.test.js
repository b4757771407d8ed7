import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listLineAmounts,
  RATES,
  settleContract,
} from '../../../test/helpers/settlements.js';
import { createContract } from '../../../test/helpers/usageModels.js';
import { getDueSettlementPeriod } from './settlement.js';

// The contract starts on 1 January 2025, at 30 ct/kWh and 10 € a month.

const FULL_YEAR = { '2025-01-01': 1000, '2026-01-01': 4000 };
// 10 kWh a day, so 4,650 kWh at the end of the year.
const NO_CLOSING_READING = { '2025-01-01': 1000, '2025-04-11': 2000 };

test('bills energy and base fee less the deposits', () => {
  const { draft } = settleContract({
    today: '2026-01-01',
    valuesByDate: FULL_YEAR,
    depositsEur: Array(12).fill(80),
  });

  assert.deepEqual(listLineAmounts(draft), [
    ['energy', 900],
    ['base_fee', 120],
    ['deducted_deposits', -960],
  ]);
});

test('deducts the VAT that the deposit invoices showed', () => {
  const { draft } = settleContract({
    today: '2026-01-01',
    valuesByDate: FULL_YEAR,
    depositsEur: Array(12).fill(80),
  });

  // 12 × 12.77 €, where 19/119 of 960 € would be 153.28 €.
  assert.equal(draft.lines.at(-1).vatEur, -153.24);
});

test('rounds half a cent of energy cost up', () => {
  const { draft } = settleContract({
    today: '2026-01-01',
    valuesByDate: { '2025-01-01': 0, '2026-01-01': 1000.05 },
  });

  assert.equal(draft.lines[0].amountEur, 300.02);
});

test('is final if supply ends with the billing year', () => {
  const { draft } = settleContract({
    today: '2026-01-01',
    contract: { endDate: '2025-12-31' },
    valuesByDate: FULL_YEAR,
  });

  assert.equal(draft.kind, 'final');
});

test('interpolates the closing value from a later reading', () => {
  const { draft } = settleContract({
    today: '2026-01-06',
    valuesByDate: { '2025-01-01': 1000, '2026-01-06': 4700 },
  });

  assert.deepEqual(draft.settlement.meterSections[0].closing, {
    valueKwh: 4650,
    method: 'interpolated',
  });
});

test('waits for the closing reading on the 14th day', () => {
  const { postponement } = settleContract({
    today: '2026-01-14',
    valuesByDate: NO_CLOSING_READING,
  });

  assert.deepEqual(postponement, {
    cause: 'awaiting_meter_data',
    causeDate: '2026-01-15',
  });
});

test('estimates the closing value after 14 days', () => {
  const { draft, closingRegisterWh } = settleContract({
    today: '2026-01-15',
    valuesByDate: NO_CLOSING_READING,
  });

  assert.equal(closingRegisterWh, 4_650_000);
  assert.equal(draft.settlement.isEstimated, true);
});

test('refunds the energy that a high estimate billed too much', () => {
  const { draft } = settleContract({
    today: '2026-02-01',
    contract: {
      endDate: '2026-01-31',
      settledUntil: '2026-01-01',
      settledRegisterWh: 4_650_000,
    },
    valuesByDate: { ...NO_CLOSING_READING, '2026-02-01': 4400 },
  });

  // −250 kWh × 30 ct.
  assert.deepEqual(listLineAmounts(draft), [
    ['energy', -75],
    ['base_fee', 10],
  ]);
});

test('marks an opening value that is projected from a later reading', () => {
  const { draft } = settleContract({
    today: '2026-01-01',
    valuesByDate: { '2025-01-15': 1140, '2026-01-01': 4650 },
  });

  assert.deepEqual(draft.settlement.meterSections[0].opening, {
    valueKwh: 1000,
    method: 'estimated',
  });
  assert.equal(draft.settlement.isEstimated, true);
});

test('blocks a first settlement without a reading within 14 days of the start', () => {
  const { postponement } = settleContract({
    today: '2026-06-01',
    valuesByDate: { '2025-01-16': 1000, '2026-01-01': 4000 },
  });

  assert.equal(postponement.cause, 'opening_reading_missing');
});

test('blocks the first settlement of an exchanged meter without an opening reading', () => {
  const exchange = { readAt: '2025-06-01', origin: 'meter_exchange' };

  const { postponement } = settleContract({
    today: '2026-02-01',
    contract: { meterType: 'smart' },
    readings: [
      { ...exchange, valueKwh: 12_100, meterIndex: 0 },
      { ...exchange, valueKwh: 0, meterIndex: 1 },
    ],
  });

  assert.equal(postponement.cause, 'opening_reading_missing');
});

test('blocks a settlement whose period begins before the first levies', () => {
  const { postponement } = settleContract({
    today: '2026-01-01',
    valuesByDate: FULL_YEAR,
    rates: {
      ...RATES,
      levies: [{ ...RATES.levies[0], validFrom: '2025-01-02' }],
    },
  });

  assert.equal(postponement.cause, 'rates_missing');
});

test("lists each meter's own readings across an exchange", () => {
  const { draft } = settleContract({
    today: '2026-01-15',
    meters: [
      { start: '2025-01-01', meterNumber: 'OLD' },
      { start: '2025-04-11', meterNumber: 'NEW' },
    ],
    readings: [
      ['2025-01-01', 12_000, 0, 'customer'],
      ['2025-04-11', 12_100, 0, 'meter_exchange'],
      ['2025-04-11', 0, 1, 'meter_exchange'],
    ].map(([readAt, valueKwh, meterIndex, origin]) => ({
      readAt,
      valueKwh,
      meterIndex,
      origin,
    })),
  });

  assert.deepEqual(
    draft.settlement.meterSections.map(({ meterNumber, opening, closing }) => [
      meterNumber,
      opening.valueKwh,
      closing.valueKwh,
    ]),
    [
      ['OLD', 12_000, 12_100],
      ['NEW', 0, 265],
    ],
  );
});

for (const [title, overrides, today, expectedPeriod] of [
  ['nothing on the last day of the year', {}, '2025-12-31', null],
  [
    'the year on the day after it',
    {},
    '2026-01-01',
    { start: '2025-01-01', end: '2026-01-01' },
  ],
  [
    'the oldest unsettled year first',
    { settledUntil: '2026-01-01' },
    '2029-01-01',
    { start: '2026-01-01', end: '2027-01-01' },
  ],
  [
    'nothing after the final invoice',
    { endDate: '2025-03-31', settledUntil: '2025-04-01' },
    '2027-01-01',
    null,
  ],
  [
    'nothing if supply never began',
    { endDate: '2024-12-20' },
    '2027-01-01',
    null,
  ],
]) {
  test(`settles ${title}`, () => {
    assert.deepEqual(
      getDueSettlementPeriod(createContract(overrides), today),
      expectedPeriod,
    );
  });
}
