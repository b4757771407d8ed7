import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { createModel } from '../../../test/helpers/usageModels.js';
import { toWh } from '../money/money.js';
import { addDays } from '../time/calendar.js';
import { createUsageReport } from './usageReport.js';

const deposits = [
  { effectiveFrom: '2024-12-01', amountEur: 80 },
  { effectiveFrom: '2025-03-01', amountEur: 95 },
];

function createReport(
  range,
  date,
  { intervalTotalsByDate = [], consumptionDay, ...modelOptions } = {},
) {
  return createUsageReport({
    model: createModel(modelOptions),
    range,
    date,
    deposits,
    intervalTotalsByDate,
    consumptionDay,
  });
}

describe('a standard meter', () => {
  const valuesByDate = { '2025-01-01': 1000, '2025-02-10': 1320 };

  test('interpolates between readings', () => {
    const { totalKwh, isEstimated } = createReport('month', '2025-01-15', {
      valuesByDate,
    });

    assert.deepEqual(
      { totalKwh, isEstimated },
      { totalKwh: 248, isEstimated: false },
    );
  });

  test('adds the base fee to the energy cost', () => {
    const { energyCostEur, costEur } = createReport('month', '2025-01-15', {
      valuesByDate,
    });

    assert.deepEqual(
      { energyCostEur, costEur },
      { energyCostEur: 74.4, costEur: 84.4 },
    );
  });

  test('marks the days from the last reading on as estimated', () => {
    const { buckets } = createReport('month', '2025-02-01', { valuesByDate });

    assert.equal(
      buckets.findIndex(bucket => bucket.isEstimated),
      9,
    );
  });

  test('counts today up to the last full hour, and no later day', () => {
    const { buckets } = createReport('month', '2025-01-01', {
      now: '2025-01-02T05:30:00Z',
    });

    assert.deepEqual(
      buckets.slice(0, 3).map(bucket => bucket.kwh),
      [10, 2.5, null],
    );
  });

  test('leaves out the days after the end of supply', () => {
    assert.equal(
      createReport('year', '2025-01-01', {
        contract: { endDate: '2025-01-31' },
      }).totalKwh,
      310,
    );
  });

  test('leaves out the days before supply once it has started', () => {
    const options = { valuesByDate: { '2024-12-01': 0, '2025-01-01': 310 } };

    assert.equal(createReport('month', '2024-12-01', options).totalKwh, null);
  });

  test('shows earlier readings while the switch is pending', () => {
    const options = {
      now: '2024-12-20T10:00:00Z',
      valuesByDate: { '2024-11-01': 0, '2024-12-01': 240 },
    };

    assert.equal(createReport('month', '2024-11-01', options).totalKwh, 240);
  });

  test('adds up the meters before and after an exchange', () => {
    const readings = [
      { readAt: '2025-01-01', valueKwh: 12_000, meterIndex: 0 },
      { readAt: '2025-01-20', valueKwh: 12_100, meterIndex: 0 },
      { readAt: '2025-01-20', valueKwh: 0, meterIndex: 1 },
      { readAt: '2025-02-01', valueKwh: 50, meterIndex: 1 },
    ];

    assert.equal(
      createReport('month', '2025-01-01', { readings }).totalKwh,
      150,
    );
  });

  test('has 25 hourly buckets when the clocks go back', () => {
    assert.equal(createReport('day', '2025-10-26').buckets.length, 25);
  });

  test("gives each month that month's deposit", () => {
    const { buckets } = createReport('year', '2025-01-01');

    assert.deepEqual(
      buckets.slice(0, 4).map(bucket => bucket.depositEur),
      [80, 80, 95, 95],
    );
  });

  test('has buckets that add up to the total', () => {
    const rangeArbitrary = fc.constantFrom('day', 'month', 'year');

    assertProperty(
      rangeArbitrary,
      fc.integer({ min: 1, max: 364 }),
      fc.nat(9_000_000),
      (range, dayCount, energyWh) => {
        const readAt = addDays('2025-01-01', dayCount);
        const report = createReport(range, readAt, {
          valuesByDate: { '2025-01-01': 0, [readAt]: energyWh / 1000 },
        });
        const bucketsWh = report.buckets.reduce(
          (sum, bucket) => sum + toWh(bucket.kwh),
          0,
        );
        assert.equal(bucketsWh, toWh(report.totalKwh));
      },
    );
  });
});

describe('a smart meter', () => {
  const contract = { meterType: 'smart', tariff: 'dynamic' };
  const day = {
    date: '2025-01-02',
    intervalCount: 94,
    energyWh: 9000,
    unpricedWh: 0,
    costMicroCt: 250_000_000,
  };

  test('shows a day without intervals as unknown', () => {
    const { buckets } = createReport('month', '2025-01-01', {
      contract,
      intervalTotalsByDate: [day],
    });

    assert.deepEqual(
      buckets.slice(0, 3).map(bucket => bucket.kwh),
      [null, 9, null],
    );
  });

  test("counts a day's missing intervals", () => {
    const { buckets } = createReport('month', '2025-01-01', {
      contract,
      intervalTotalsByDate: [day],
    });

    assert.equal(buckets[1].missingIntervalCount, 2);
  });

  test("does not let today's intervals hide missing ones", () => {
    const today = { ...day, date: '2025-01-03', intervalCount: 40 };
    const options = {
      contract,
      now: '2025-01-03T10:00:00Z',
      intervalTotalsByDate: [day, today],
    };

    assert.equal(
      createReport('month', '2025-01-01', options).missingIntervalCount,
      98,
    );
  });

  test('shows the cost as unknown while a price is missing', () => {
    const intervalTotalsByDate = [{ ...day, unpricedWh: 9000, costMicroCt: 0 }];

    assert.equal(
      createReport('month', '2025-01-01', { contract, intervalTotalsByDate })
        .costEur,
      null,
    );
  });

  test("prices a quarter hour at its hour's price, also below zero", () => {
    const consumptionDay = {
      valuesWh: [100, null, 0, 0, 250],
      pricesMilliCt: [20_000, -1500],
    };

    const { buckets } = createReport('day', '2025-01-02', {
      contract,
      consumptionDay,
    });

    assert.deepEqual(
      buckets.slice(0, 5).map(bucket => bucket.energyCostEur),
      [0.02, null, 0, 0, -0.00375],
    );
  });

  test('uses readings for the days before its first interval', () => {
    const valuesByDate = { '2025-01-01': 100, '2025-01-02': 107 };
    const options = {
      contract,
      valuesByDate,
      firstIntervalDate: day.date,
      intervalTotalsByDate: [day],
    };

    assert.equal(createReport('month', '2025-01-01', options).totalKwh, 16);
  });
});
