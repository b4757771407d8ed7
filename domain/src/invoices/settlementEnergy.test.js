import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import {
  createConsumptionDays,
  createHourlyPrices,
  listLineAmounts,
  settleContract,
} from '../../../test/helpers/settlements.js';
import { toWh } from '../money/money.js';
import { addDays } from '../time/calendar.js';

const FEBRUARY = { start: '2025-02-01', end: '2025-03-01' };

// 672 hours: each day's first twelve cost 25 ct, and its last twelve 55 ct.
const HOURLY_PRICES = createHourlyPrices(FEBRUARY, hourIndex =>
  hourIndex % 24 < 12 ? 50 : 350,
);

/** A dynamic contract that ran for February, with 1 kWh in each hour. */
function settleFebruary({ contract, ...options } = {}) {
  return settleContract({
    today: '2025-03-01',
    contract: {
      meterType: 'smart',
      tariff: 'dynamic',
      workPriceCt: 28,
      dynamicComponentCt: 20,
      startDate: '2025-02-01',
      endDate: '2025-02-28',
      ...contract,
    },
    hourlyPrices: HOURLY_PRICES,
    consumptionDays: createConsumptionDays(FEBRUARY, 250),
    ...options,
  });
}

function createPriceCap(startsAt) {
  return {
    priceCapCt: 35,
    monthlyFeeEur: 2.9,
    startsAt: new Date(startsAt),
    endsAt: null,
  };
}

function createDaysWithoutLastHour() {
  const days = createConsumptionDays(FEBRUARY, 250);
  days.at(-1).valuesWh.fill(null, 92);
  return days;
}

test("bills each interval at its hour's price", () => {
  const { draft } = settleFebruary();

  // 336 kWh × 25 ct + 336 kWh × 55 ct.
  assert.equal(draft.lines[0].amountEur, 268.8);
});

test("bills hours above a cap at the cap, and the last month's fee", () => {
  const { draft } = settleFebruary({
    priceCaps: [createPriceCap('2025-01-20T00:00:00Z')],
  });

  // 336 kWh × 25 ct + 336 kWh × 35 ct.
  assert.deepEqual(listLineAmounts(draft), [
    ['energy', 201.6],
    ['base_fee', 10],
    ['price_cap', 2.9],
  ]);
});

test('caps no hour before the cap began', () => {
  const { draft } = settleFebruary({
    priceCaps: [createPriceCap('2025-02-28T21:00:00+01:00')],
  });

  // 3 kWh × 20 ct.
  assert.equal(draft.settlement.capSavingsEur, 0.6);
});

test('pays the customer for hours with a negative price', () => {
  const { draft } = settleFebruary({
    hourlyPrices: createHourlyPrices(FEBRUARY, () => -250),
  });

  // 672 kWh × −5 ct.
  assert.equal(draft.lines[0].amountEur, -33.6);
});

test('names the first day that lacks a price', () => {
  const { postponement } = settleFebruary({
    today: '2025-06-01',
    hourlyPrices: HOURLY_PRICES.filter((_, hourIndex) => hourIndex !== 50),
  });

  assert.deepEqual(postponement, {
    cause: 'price_missing',
    causeDate: '2025-02-03',
  });
});

test('needs no prices for a smart meter on the fixed tariff', () => {
  const { draft } = settleFebruary({
    contract: { tariff: 'fixed', workPriceCt: 30 },
    hourlyPrices: [],
  });

  assert.equal(draft.lines[0].amountEur, 201.6);
});

test('waits for a missing interval', () => {
  const { postponement } = settleFebruary({
    consumptionDays: createDaysWithoutLastHour(),
  });

  assert.equal(postponement.cause, 'awaiting_meter_data');
});

test("fills missing intervals at the projected rate and their hour's price", () => {
  const { draft } = settleFebruary({
    today: '2025-03-15',
    consumptionDays: createDaysWithoutLastHour(),
    recentIntervals: { energyWh: 500_000, intervalCount: 1000 },
  });

  // 2 kWh in place of the last hour's 1 kWh, at 55 ct.
  const { missingIntervalCount, filledKwh } = draft.settlement;
  assert.deepEqual([missingIntervalCount, filledKwh], [4, 2]);
  assert.equal(draft.lines[0].amountEur, 269.35);
});

test('prices energy that only readings show by the hour, not at workPriceCt', () => {
  const { draft } = settleFebruary({
    consumptionDays: [],
    valuesByDate: { '2025-02-01': 1000, '2025-03-01': 1336 },
  });

  // 168 kWh × 25 ct + 168 kWh × 55 ct.
  assert.equal(draft.lines[0].amountEur, 134.4);
});

test('uses readings until the first interval and intervals from then on', () => {
  const { draft } = settleFebruary({
    consumptionDays: createConsumptionDays(FEBRUARY, 250).slice(14),
    valuesByDate: { '2025-02-01': 0, '2025-02-15': 84, '2025-03-01': 999 },
  });

  assert.deepEqual(
    draft.settlement.meterSections.map(({ source, energyKwh }) => [
      source,
      energyKwh,
    ]),
    [
      ['readings', 84],
      ['intervals', 336],
    ],
  );
});

test('keeps a closing value for a smart meter that delivered nothing', () => {
  const { closingRegisterWh } = settleFebruary({
    today: '2025-03-15',
    consumptionDays: [],
    valuesByDate: { '2025-02-01': 1000 },
  });

  // 28 days at the quote's 10 kWh.
  assert.equal(closingRegisterWh, 1_280_000);
});

test("corrects last year's estimate when intervals begin with this period", () => {
  const { draft } = settleFebruary({
    contract: {
      startDate: '2024-02-01',
      settledUntil: '2025-02-01',
      settledRegisterWh: 3_000_000,
    },
    valuesByDate: { '2024-02-01': 0, '2025-02-01': 3028 },
  });

  assert.equal(draft.settlement.energyKwh, 700);
});

test('the meter sections add up to the energy that is billed', () => {
  assertProperty(
    fc.integer({ min: 0, max: 28 }),
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 0, max: 999_999 }),
    (firstDayIndex, readingDayIndex, readingWh) => {
      const { settlement } = settleFebruary({
        today: '2025-03-15',
        consumptionDays: createDaysWithoutLastHour().slice(firstDayIndex),
        valuesByDate: {
          '2025-01-30': 0,
          [addDays('2025-02-01', readingDayIndex)]: readingWh / 1000,
        },
      }).draft;

      const sectionsWh = settlement.meterSections.reduce(
        (sum, { energyKwh }) => sum + toWh(energyKwh),
        0,
      );
      assert.equal(sectionsWh, toWh(settlement.energyKwh));
    },
  );
});
