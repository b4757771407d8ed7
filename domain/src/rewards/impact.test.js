import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createModel } from '../../../test/helpers/usageModels.js';
import { calculateReferredCo2SavedKg, createImpactReport } from './impact.js';

// The model's quote is 10 kWh a day, which saves 3.8 kg.

for (const [kwh, expectedKg] of [
  [65, 0],
  [66, 50],
  [1000, 400],
]) {
  test(`rounds the CO₂ of ${kwh} referred kWh to ${expectedKg} kg`, () => {
    assert.equal(calculateReferredCo2SavedKg(kwh * 1000), expectedKg);
  });
}

test('accumulates the months from a start in mid-month to the end of supply', () => {
  const model = createModel({
    contract: { startDate: '2025-01-22', endDate: '2025-02-28' },
  });

  const { months } = createImpactReport(model, []);

  assert.deepEqual(
    months.map(month => [
      month.start,
      month.co2SavedKg,
      month.cumulativeCo2SavedKg,
    ]),
    [
      ['2025-01-22', 38, 38],
      ['2025-02-01', 106.4, 144.4],
    ],
  );
});

test('carries the months before the latest twelve into the first total', () => {
  const model = createModel({ contract: { endDate: '2026-01-31' } });

  const { months } = createImpactReport(model, []);

  assert.equal(months[0].start, '2025-02-01');
  assert.equal(months[0].cumulativeCo2SavedKg, 224.2);
});

test('has no months before supply begins', () => {
  const model = createModel({ now: '2024-12-15T10:00:00Z' });

  assert.deepEqual(createImpactReport(model, []), {
    kwh: 0,
    co2SavedKg: 0,
    months: [],
  });
});

test("reports a smart meter's month without data as unknown", () => {
  const model = createModel({
    contract: { meterType: 'smart', endDate: '2025-01-31' },
  });

  assert.equal(createImpactReport(model, []).months[0].co2SavedKg, null);
});
