import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceChargePlan,
  applyChargeSettings,
  getChargingCommand,
  HOUR_MS,
  MINUTE_MS,
} from '@arnika/domain';
import fc from 'fast-check';
import { assertProperty } from '../../test/helpers/assertProperty.js';
import {
  advanceDevice,
  changeDevice,
  DEVICE_TEMPLATES,
  getReportedState,
} from './simulation.js';

const EVENING_MS = Date.parse('2024-01-10T17:00:00Z');
const NIGHT_HOUR_COUNT = 13;
const READY_BY = new Date(EVENING_MS + NIGHT_HOUR_COUNT * HOUR_MS);

function createDevice(model, changes) {
  return { ...DEVICE_TEMPLATES[model], updatedAtMs: EVENING_MS, ...changes };
}

function getStateAfter(device, hourCount) {
  return getReportedState(
    advanceDevice(device, EVENING_MS + hourCount * HOUR_MS),
  );
}

test('a car stops by itself at its limit', () => {
  const state = getStateAfter(createDevice('car', { isCharging: true }), 10);

  assert.deepEqual([state.batteryPct, state.isCharging], [80, false]);
});

test('a car starts by itself at its timer', () => {
  const car = createDevice('car', { timerStartAt: '2024-01-10T19:00:00.000Z' });

  assert.equal(getStateAfter(car, 3).batteryPct, 58);
});

test('a room warms by one degree an hour', () => {
  assert.equal(
    getStateAfter(createDevice('heatPump', { targetC: 23 }), 2).roomC,
    21.5,
  );
});

/** Runs the charging controller against a simulated car, once every intervalMs. */
function runNight({ pricesCt, batteryPct, targetPct, intervalMs }) {
  const hourlyPrices = pricesCt.map((priceCt, index) => ({
    start: new Date(EVENING_MS + index * HOUR_MS),
    priceCt,
  }));
  let device = createDevice('car', { batteryPct });
  let plan = applyChargeSettings(null, { readyBy: READY_BY, targetPct });
  const statuses = new Set();
  const observeCar = () => ({
    ...getReportedState(device),
    online: true,
    observedAt: new Date(device.updatedAtMs),
  });

  for (let nowMs = EVENING_MS; nowMs <= READY_BY; nowMs += intervalMs) {
    const previousCar = observeCar();
    device = advanceDevice(device, nowMs);
    const observation = {
      previousCar,
      car: observeCar(),
      now: new Date(nowMs),
      hourlyPrices,
    };
    plan = advanceChargePlan(plan, observation).plan;
    statuses.add(plan.status);
    device = changeDevice(
      device,
      getChargingCommand(plan, observation.car, observation.now),
    );
  }
  return { statuses, ...getStateAfter(device, NIGHT_HOUR_COUNT) };
}

const nightArbitrary = fc.record({
  pricesCt: fc.array(fc.integer({ min: -5, max: 40 }), {
    minLength: 10,
    maxLength: 24,
    size: 'max',
  }),
  batteryPct: fc.integer({ min: 0, max: 499 }).map(permille => permille / 10),
  targetPct: fc.integer({ min: 50, max: 100 }),
  intervalMs: fc
    .tuple(fc.constantFrom(2, 5, 15, 60, 180), fc.nat(500))
    .map(([minuteCount, delayMs]) => minuteCount * MINUTE_MS + delayMs),
});

test('the controller meets the target on time, for any prices and sync interval', () => {
  assertProperty(nightArbitrary, night => {
    assert.equal(runNight(night).batteryPct, night.targetPct);
  });
});

test('the controller never reports a working car as failed', () => {
  assertProperty(
    nightArbitrary,
    night => !runNight(night).statuses.has('failed'),
  );
});
