import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createHourlyPrices,
  getHour,
} from '../../../test/helpers/hourlyPrices.js';
import { listPriceAlerts } from './priceAlerts.js';

function listAlerts(pricesCt, { now = getHour(-1), ...thresholds } = {}) {
  return listPriceAlerts(
    createHourlyPrices(pricesCt),
    { lowCt: 20, highCt: 40, ...thresholds },
    now,
  );
}

test('gives a run of cheap hours one alert with its lowest price', () => {
  assert.deepEqual(listAlerts([30, 20, 15, 18, 30]), [
    { kind: 'low', start: getHour(1), end: getHour(4), priceCt: 15 },
  ]);
});

test('gives a run of expensive hours one alert with its highest price', () => {
  assert.deepEqual(listAlerts([40, 55, 30]), [
    { kind: 'high', start: getHour(0), end: getHour(2), priceCt: 55 },
  ]);
});

test('starts a new alert after an ordinary hour', () => {
  assert.deepEqual(
    listAlerts([10, 30, 10]).map(alert => alert.start),
    [getHour(0), getHour(2)],
  );
});

test('does not alert again within a run that has begun', () => {
  assert.deepEqual(listAlerts([10, 10, 10], { now: '2024-01-01T00:30Z' }), []);
});

test('ignores a threshold that is off', () => {
  assert.deepEqual(listAlerts([-5, 90], { lowCt: null, highCt: null }), []);
});

test('treats a threshold of zero as a threshold', () => {
  assert.equal(listAlerts([1, 0], { lowCt: 0 }).length, 1);
});
