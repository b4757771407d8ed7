import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATES } from '../../../test/helpers/settlements.js';
import { calculateContainedCharges } from './containedCharges.js';

const [LEVY] = RATES.levies;
const [GRID_AREA] = RATES.gridAreas;

/** The charges in 3,650 kWh used in Berlin during 2025. */
function calculateCharges(rates) {
  return calculateContainedCharges(
    { ...RATES, ...rates },
    {
      contract: { postcode: '10115', meterType: 'standard' },
      period: { start: '2025-01-01', end: '2026-01-01' },
      energyKwh: 3650,
    },
  );
}

test('charges each rate per kWh or per year', () => {
  assert.deepEqual(calculateCharges().charges, [
    { type: 'electricityTax', amountEur: 74.83 },
    { type: 'concessionFee', amountEur: 58.4 },
    { type: 'chpLevy', amountEur: 10.95 },
    { type: 'offshoreLevy', amountEur: 29.2 },
    { type: 'gridUseSurcharge', amountEur: 54.75 },
    { type: 'gridFee', amountEur: 340 },
    { type: 'meteringFee', amountEur: 17 },
  ]);
});

test('applies a changed rate from its date on', () => {
  const { charges } = calculateCharges({
    levies: [{ ...LEVY, validFrom: '2025-04-11', electricityTaxCt: 1 }, LEVY],
  });

  // 1,000 kWh × 2.05 ct + 2,650 kWh × 1 ct.
  assert.equal(charges[0].amountEur, 47);
});

test('takes the grid area with the longest matching postcode prefix', () => {
  const { gridOperator } = calculateCharges({
    gridAreas: [
      { ...GRID_AREA, postcodePrefix: '10', gridOperator: 'Stadtnetz' },
      { ...GRID_AREA, postcodePrefix: '104', gridOperator: 'Bezirksnetz' },
      GRID_AREA,
    ],
  });

  assert.equal(gridOperator, 'Stadtnetz');
});
