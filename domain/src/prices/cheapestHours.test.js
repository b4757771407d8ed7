import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createHourlyPrices,
  getHour,
} from '../../../test/helpers/hourlyPrices.js';
import {
  findCheapestWindow,
  findHourlyPrice,
  listCheapestHours,
} from './cheapestHours.js';

test('finds the hour that contains an instant', () => {
  assert.equal(
    findHourlyPrice(createHourlyPrices([20, 21, 22]), '2024-01-01T01:59:59Z')
      .priceCt,
    21,
  );
});

test('lists the three cheapest hours', () => {
  const hours = listCheapestHours(createHourlyPrices([30, -2, 25, 0, 24]));

  assert.deepEqual(
    hours.map(hour => hour.priceCt),
    [-2, 0, 24],
  );
});

test('calls no hour cheapest when all cost the same', () => {
  assert.deepEqual(listCheapestHours(createHourlyPrices([35, 35, 35, 35])), []);
});

test('finds the cheapest window even if it lacks the cheapest hour', () => {
  assert.deepEqual(
    findCheapestWindow(createHourlyPrices([10, 40, 20, 21, 40]), 2, getHour(0)),
    {
      start: getHour(2),
      end: getHour(4),
      meanPriceCt: 20.5,
    },
  );
});

test('leaves out a window that has begun', () => {
  const { start } = findCheapestWindow(
    createHourlyPrices([10, 10, 30, 40]),
    2,
    '2024-01-01T00:01Z',
  );

  assert.deepEqual(start, getHour(1));
});

test('prefers the earlier of two equal windows', () => {
  const { start } = findCheapestWindow(
    createHourlyPrices([20.1, 20.2, 40, 20.2, 20.1]),
    2,
    getHour(0),
  );

  assert.deepEqual(start, getHour(0));
});

test('finds no window across an unpublished hour', () => {
  assert.equal(
    findCheapestWindow(createHourlyPrices([10, null, 10]), 2, getHour(0)),
    null,
  );
});
