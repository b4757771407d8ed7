import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { planCharging } from './planCharging.js';

const MIDNIGHT_MS = Date.parse('2024-01-10T00:00:00Z');

const toInstant = minuteCount => new Date(MIDNIGHT_MS + minuteCount * 60_000);
const parseTime = time => new Date(`2024-01-10T${time}:00Z`);
const formatTime = instant => instant.toISOString().slice(11, 16);

/** One price an hour from midnight UTC; null leaves the hour unpublished. */
function createPrices(pricesCt, co2Values = []) {
  return pricesCt
    .map((priceCt, index) => ({
      start: toInstant(index * 60).toISOString(),
      priceCt,
      co2gPerKwh: co2Values[index] ?? null,
    }))
    .filter(price => price.priceCt !== null);
}

function createPlan({ now = '00:00', readyBy, ...request }) {
  return planCharging({
    now: parseTime(now),
    readyBy: parseTime(readyBy),
    powerKw: 10,
    ...request,
  });
}

function listSlotTimes(request) {
  return createPlan(request).slots.map(
    ({ start, end }) => `${formatTime(start)}-${formatTime(end)}`,
  );
}

const SLOT_CASES = {
  'chooses the cheapest hours and lists them in time order': {
    request: {
      readyBy: '04:00',
      energyKwh: 20,
      hourlyPrices: createPrices([30, 22, 35, 21]),
    },
    expected: ['01:00-02:00', '03:00-04:00'],
  },
  'ranks zero and negative prices as real prices': {
    request: {
      readyBy: '04:00',
      energyKwh: 20,
      hourlyPrices: createPrices([null, 5, 0, -3]),
    },
    expected: ['02:00-03:00', '03:00-04:00'],
  },
  'breaks a price tie by lower CO₂, with unknown CO₂ last': {
    request: {
      readyBy: '03:00',
      energyKwh: 10,
      hourlyPrices: createPrices([20, 20, 20], [null, 400, 300]),
    },
    expected: ['02:00-03:00'],
  },
  'breaks a tie in price and CO₂ by the earlier start': {
    request: {
      readyBy: '03:00',
      energyKwh: 10,
      hourlyPrices: createPrices([25, 20, 20]),
    },
    expected: ['01:00-02:00'],
  },
  'counts only the usable minutes of the first and the last hour': {
    request: {
      now: '00:40',
      readyBy: '03:10',
      energyKwh: 5,
      hourlyPrices: createPrices([10, 30, 30, 10]),
    },
    expected: ['00:40-01:00', '03:00-03:10'],
  },
  'puts the remainder right before a chosen next hour': {
    request: {
      readyBy: '03:00',
      energyKwh: 12.5,
      hourlyPrices: createPrices([30, 21, 20]),
    },
    expected: ['01:45-02:00', '02:00-03:00'],
  },
  'puts the remainder right after a chosen previous hour': {
    request: {
      readyBy: '03:00',
      energyKwh: 22.5,
      hourlyPrices: createPrices([20, 21, 20]),
    },
    expected: ['00:00-01:00', '01:00-01:15', '02:00-03:00'],
  },
  'puts a remainder without a neighbour at the start of its hour': {
    request: {
      readyBy: '03:00',
      energyKwh: 12.5,
      hourlyPrices: createPrices([21, 30, 20]),
    },
    expected: ['00:00-00:15', '02:00-03:00'],
  },
  'adds the earliest unpublished hours when the published ones are too few': {
    request: {
      readyBy: '06:00',
      energyKwh: 25,
      hourlyPrices: createPrices([90]),
    },
    expected: ['00:00-01:00', '01:00-02:00', '02:00-02:30'],
  },
  'charges from now until the target when time is short': {
    request: {
      now: '00:30',
      readyBy: '01:00',
      energyKwh: 20,
      hourlyPrices: createPrices([30, 20, 10]),
    },
    expected: ['00:30-01:00', '01:00-02:00', '02:00-02:30'],
  },
  'reads unsorted prices whose start is a Date': {
    request: {
      readyBy: '02:00',
      energyKwh: 10,
      hourlyPrices: [
        { start: parseTime('01:00'), priceCt: 20 },
        { start: parseTime('00:00'), priceCt: 30 },
      ],
    },
    expected: ['01:00-02:00'],
  },
  'plans nothing when no energy is needed': {
    request: {
      readyBy: '02:00',
      energyKwh: 0,
      hourlyPrices: createPrices([-5, -5]),
    },
    expected: [],
  },
};

for (const [title, { request, expected }] of Object.entries(SLOT_CASES)) {
  test(title, () => {
    assert.deepEqual(listSlotTimes(request), expected);
  });
}

test('is provisional only while an hour before readyBy is unpublished', () => {
  const request = { energyKwh: 10, hourlyPrices: createPrices([20, 30]) };

  assert.equal(
    createPlan({ ...request, readyBy: '02:00' }).isProvisional,
    false,
  );
  assert.equal(
    createPlan({ ...request, readyBy: '02:01' }).isProvisional,
    true,
  );
});

test('has enough time up to an exact fit', () => {
  const request = { energyKwh: 33.3, powerKw: 11.1, hourlyPrices: [] };

  assert.equal(
    createPlan({ ...request, readyBy: '03:00' }).hasEnoughTime,
    true,
  );
  assert.equal(
    createPlan({ ...request, readyBy: '02:59' }).hasEnoughTime,
    false,
  );
});

test('rejects a power of zero', () => {
  assert.throws(
    () =>
      createPlan({
        readyBy: '03:00',
        energyKwh: 1,
        powerKw: 0,
        hourlyPrices: [],
      }),
    /powerKw 0 is not above 0/,
  );
});

// Few distinct values give ties, and the cap flattens the highest ones.
const scenarioArbitrary = fc
  .record({
    marketPricesCt: fc.array(fc.integer({ min: -4, max: 12 }), {
      minLength: 2,
      maxLength: 9,
    }),
    capCt: fc.integer({ min: 5, max: 12 }),
    startMinute: fc.integer({ min: 0, max: 59 }),
    unusedMinuteCount: fc.integer({ min: 0, max: 59 }),
    usedSharePct: fc.integer({ min: 1, max: 100 }),
    powerKw: fc.constantFrom(2.3, 3.7, 11, 22),
  })
  .map(({ marketPricesCt, capCt, startMinute, powerKw, ...scenario }) => {
    const pricesCt = marketPricesCt.map(priceCt => Math.min(priceCt, capCt));
    const endMinute = pricesCt.length * 60 - scenario.unusedMinuteCount;
    const maxEnergyKwh = (powerKw * (endMinute - startMinute)) / 60;
    return {
      now: toInstant(startMinute),
      readyBy: toInstant(endMinute),
      energyKwh: (maxEnergyKwh * scenario.usedSharePct) / 100,
      powerKw,
      hourlyPrices: createPrices(pricesCt),
      hours: pricesCt.map((priceCt, index) => {
        const minuteCount =
          Math.min(endMinute, index * 60 + 60) -
          Math.max(startMinute, index * 60);
        return { priceCt, capacityKwh: (powerKw * minuteCount) / 60 };
      }),
    };
  });

const sumValues = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

/** Tries every set of whole hours together with every other hour as the partial one. */
function findOptimumCt({ hours, energyKwh }) {
  let optimumCt = Infinity;
  for (let subset = 0; subset < 2 ** hours.length; subset++) {
    const digits = subset.toString(2).padStart(hours.length, '0');
    const wholeHours = hours.filter((hour, index) => digits[index] === '1');
    const restKwh = energyKwh - sumValues(wholeHours, hour => hour.capacityKwh);
    const wholeCt = sumValues(
      wholeHours,
      hour => hour.capacityKwh * hour.priceCt,
    );
    for (const hour of hours.filter(other => !wholeHours.includes(other))) {
      if (restKwh >= 0 && restKwh <= hour.capacityKwh + 1e-9) {
        optimumCt = Math.min(optimumCt, wholeCt + restKwh * hour.priceCt);
      }
    }
  }
  return optimumCt;
}

const getSlotKwh = ({ start, end }, powerKw) =>
  (powerKw * (end - start)) / 3_600_000;

test('costs what the brute-force optimum costs', () => {
  assertProperty(scenarioArbitrary, scenario => {
    const costCt = sumValues(
      planCharging(scenario).slots,
      slot => getSlotKwh(slot, scenario.powerKw) * slot.priceCt,
    );
    return Math.abs(costCt - findOptimumCt(scenario)) < 0.001;
  });
});

test('charges exactly the requested energy', () => {
  assertProperty(scenarioArbitrary, scenario => {
    const energyKwh = sumValues(planCharging(scenario).slots, slot =>
      getSlotKwh(slot, scenario.powerKw),
    );
    return Math.abs(energyKwh - scenario.energyKwh) < 0.0001;
  });
});

test('keeps slots apart and between now and readyBy', () => {
  assertProperty(scenarioArbitrary, scenario => {
    const instants = [
      scenario.now,
      ...planCharging(scenario).slots.flatMap(({ start, end }) => [start, end]),
      scenario.readyBy,
    ];
    assert.deepEqual(
      instants,
      instants.toSorted((first, second) => first - second),
    );
  });
});
