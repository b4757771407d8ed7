import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { createModel } from '../../../test/helpers/usageModels.js';
import { NO_INTERVALS } from '../usage/usageModel.js';
import {
  calculateBreakEvenDepositEur,
  calculateProjectedBalanceEur,
  createForecast,
  isLargeShortfall,
} from './forecast.js';

const deposits = [
  { effectiveFrom: '2019-01-01', amountEur: 80 },
  { effectiveFrom: '2025-03-01', amountEur: 100 },
];

function forecastOn(date, modelOptions, intervalTotals = NO_INTERVALS) {
  return createForecast(
    createModel({ now: `${date}T10:00:00Z`, ...modelOptions }),
    deposits,
    intervalTotals,
  );
}

test("counts today's debit among the past deposits", () => {
  const { pastDepositsEur, remainingDepositCount } = forecastOn('2025-03-01');

  assert.deepEqual(
    { pastDepositsEur, remainingDepositCount },
    { pastDepositsEur: 260, remainingDepositCount: 9 },
  );
});

test('ends the year on the day before the anniversary', () => {
  assert.equal(
    forecastOn('2025-06-01', { contract: { startDate: '2025-03-15' } })
      .yearEndDate,
    '2026-03-14',
  );
});

test('stops the cost at the end of a cancelled contract', () => {
  // 59 days × 10 kWh × 30 ct + 2 × 10 €
  assert.equal(
    forecastOn('2025-02-10', { contract: { endDate: '2025-02-28' } }).costEur,
    197,
  );
});

test("carries the error of last year's estimate into this year", () => {
  const contract = { settledUntil: '2026-01-01', settledRegisterWh: 3_550_000 };
  const valuesByDate = { '2025-01-01': 0, '2026-02-01': 3960 };

  // (3,650 kWh + 100 kWh that were not billed) × 30 ct + 120 €
  assert.equal(
    forecastOn('2026-02-01', { contract, valuesByDate }).costEur,
    1245,
  );
});

test("adds the projection to a smart meter's cost so far", () => {
  const january = {
    intervalCount: 31 * 96,
    energyWh: 155_000,
    unpricedWh: 0,
    costMicroCt: 5_000_000_000,
  };

  // 50 € + 334 days × 5 kWh × 30 ct + 120 €
  assert.equal(
    forecastOn(
      '2025-02-01',
      { contract: { meterType: 'smart' }, recentIntervals: january },
      january,
    ).costEur,
    671,
  );
});

test('a billing year has twelve deposits whatever its start date', () => {
  assertProperty(dateArbitrary, startDate => {
    assert.equal(
      forecastOn('2019-12-01', { contract: { startDate } })
        .remainingDepositCount,
      12,
    );
  });
});

test('the break-even deposit is the lowest without a shortfall', () => {
  assertProperty(
    fc.integer({ min: 1, max: 1e7 }),
    fc.integer({ min: 1, max: 12 }),
    (costCt, remainingDepositCount) => {
      const forecast = {
        costEur: costCt / 100,
        pastDepositsEur: 0,
        remainingDepositCount,
      };
      const depositEur = calculateBreakEvenDepositEur(forecast);
      assert.ok(calculateProjectedBalanceEur(forecast, depositEur) >= 0);
      assert.ok(calculateProjectedBalanceEur(forecast, depositEur - 1) < 0);
    },
  );
});

test('warns only of a shortfall above 100 €', () => {
  assert.deepEqual([-100, -100.01].map(isLargeShortfall), [false, true]);
});
