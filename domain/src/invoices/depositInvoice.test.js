import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLineAmounts } from '../../../test/helpers/settlements.js';
import { createContract } from '../../../test/helpers/usageModels.js';
import { draftDepositInvoice, getDueDebitDate } from './depositInvoice.js';

function createPriceCap(monthlyFeeEur, startsAt, endsAt) {
  return {
    monthlyFeeEur,
    startsAt: new Date(startsAt),
    endsAt: endsAt ? new Date(endsAt) : null,
  };
}

function listAmountsOn(debitDate, priceCaps) {
  const deposits = [{ effectiveFrom: '2024-12-01', amountEur: 80 }];
  return listLineAmounts(
    draftDepositInvoice(
      { contract: createContract(), deposits, priceCaps },
      debitDate,
    ),
  );
}

for (const [title, overrides, today, expectedDate] of [
  ['on a start date that is a 1st', {}, '2025-01-01', '2025-01-01'],
  ['not before supply', {}, '2024-12-31', null],
  [
    'not on a mid-month start date',
    { startDate: '2025-01-15' },
    '2025-01-31',
    null,
  ],
  ['once a month', { lastDebitDate: '2025-03-01' }, '2025-03-31', null],
  ['oldest first', { lastDebitDate: '2025-03-01' }, '2025-09-09', '2025-04-01'],
  [
    'not after supply',
    { lastDebitDate: '2025-03-01', endDate: '2025-03-31' },
    '2025-04-01',
    null,
  ],
]) {
  test(`a deposit is due ${title}`, () => {
    assert.equal(
      getDueDebitDate(createContract(overrides), today),
      expectedDate,
    );
  });
}

test('charges no cap fee for the time before supply', () => {
  const priceCaps = [createPriceCap(2.9, '2024-12-10T10:00Z')];

  assert.deepEqual(listAmountsOn('2025-01-01', priceCaps), [['deposit', 80]]);
});

test("charges the whole fee for a cap that began in the month's last hour", () => {
  const priceCaps = [createPriceCap(2.9, '2025-01-31T23:00+01:00')];

  assert.deepEqual(listAmountsOn('2025-02-01', priceCaps), [
    ['deposit', 80],
    ['price_cap', 2.9],
  ]);
});

test('charges no fee for the month after a cap ended', () => {
  const priceCaps = [
    createPriceCap(2.9, '2025-01-10T10:00Z', '2025-02-01T00:00+01:00'),
  ];

  assert.deepEqual(listAmountsOn('2025-03-01', priceCaps), [['deposit', 80]]);
});

test('charges only the higher fee for a month with two caps', () => {
  const priceCaps = [
    createPriceCap(0.9, '2025-01-05T10:00Z', '2025-01-20T10:00Z'),
    createPriceCap(2.9, '2025-01-20T10:00Z'),
  ];

  assert.deepEqual(listAmountsOn('2025-02-01', priceCaps), [
    ['deposit', 80],
    ['price_cap', 2.9],
  ]);
});
