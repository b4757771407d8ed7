import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createModel } from '../../../test/helpers/usageModels.js';
import { INTERVALS_PER_YEAR, projectEnergyWh } from './projection.js';

function getYearlyKwh(options) {
  return (
    projectEnergyWh(createModel(options).projection, INTERVALS_PER_YEAR) / 1000
  );
}

test('is the quote with fewer than two readings', () => {
  assert.equal(getYearlyKwh({ valuesByDate: { '2025-01-01': 1000 } }), 3650);
});

test('goes back to the oldest reading within the first year', () => {
  assert.equal(
    getYearlyKwh({
      valuesByDate: {
        '2025-01-01': 1000,
        '2025-01-06': 1010,
        '2025-01-11': 1080,
      },
    }),
    2920,
  );
});

test('goes back to the newest reading that is 365 days older', () => {
  const valuesByDate = {
    '2025-01-01': 0,
    '2025-03-01': 5000,
    '2025-03-02': 5100,
    '2026-03-01': 7000,
  };

  assert.equal(getYearlyKwh({ valuesByDate }), 2000);
});

test('comes from intervals once there are seven days of them', () => {
  assert.equal(
    getYearlyKwh({ recentIntervals: { intervalCount: 672, energyWh: 35_000 } }),
    1825,
  );
});

test('ignores fewer than seven days of intervals', () => {
  assert.equal(
    getYearlyKwh({ recentIntervals: { intervalCount: 667, energyWh: 35_000 } }),
    3650,
  );
});
