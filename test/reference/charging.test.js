import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  addDays,
  calculateChargingCostCt,
  calculateDynamicPriceCt,
  getHourStart,
  HOUR_MS,
  listDates,
  planCharging,
  splitIntoSlots,
  sumSlotDurationsMs,
  toBerlinInstant,
} from '@arnika/domain';
import { readImportFile } from '../../server/src/imports/importFile.js';
import { parsePriceFile } from '../../server/src/prices/parsePriceFile.js';

const ENERGY_KWH = 24;

const path = join(
  process.env.REFERENCE_DATA_DIRECTORY,
  'prices/prices-de-lu-2024.csv',
);
const pricesOf2024 = parsePriceFile(await readImportFile(path)).map(hour => ({
  ...hour,
  priceCt: calculateDynamicPriceCt(hour.wholesaleEurMwh, 20),
}));

/** Plans 24 kWh at 11 kW from 18:00 on date until 07:00. */
function planNight(date) {
  const now = toBerlinInstant(date, '18:00');
  const readyBy = toBerlinInstant(addDays(date, 1), '07:00');
  const firstIndex = (now - pricesOf2024[0].start) / HOUR_MS;
  const hourlyPrices = pricesOf2024.slice(firstIndex, firstIndex + 24);
  const { slots } = planCharging({
    now,
    readyBy,
    energyKwh: ENERGY_KWH,
    powerKw: 11,
    hourlyPrices,
  });
  const immediateSlots = splitIntoSlots(
    now,
    sumSlotDurationsMs(slots),
    hourlyPrices,
  );
  return {
    hourCount: (readyBy - now) / HOUR_MS,
    rankedHoursUtc: slots
      .toSorted((first, second) => first.priceCt - second.priceCt)
      .map(slot => getHourStart(slot.start).getUTCHours()),
    optimumCt: calculateChargingCostCt(slots, ENERGY_KWH),
    immediateCt: calculateChargingCostCt(immediateSlots, ENERGY_KWH),
  };
}

const formatEuros = amountCt => (amountCt / 100).toFixed(2);

for (const [date, ...expected] of [
  ['2024-03-30', 12, [3, 2, 4], '6.24', '6.84'],
  ['2024-10-26', 14, [21, 3, 2], '6.67', '7.96'],
  ['2024-12-12', 13, [2, 3, 1], '7.57', '18.87'],
]) {
  test(`plans the night after ${date}`, () => {
    const { hourCount, rankedHoursUtc, optimumCt, immediateCt } =
      planNight(date);

    assert.deepEqual(
      [
        hourCount,
        rankedHoursUtc,
        formatEuros(optimumCt),
        formatEuros(immediateCt),
      ],
      expected,
    );
  });
}

test('the nights of 2024 cost 2,298.39 € instead of 2,767.09 €', () => {
  const nights = listDates({ start: '2024-01-01', end: '2024-12-31' }).map(
    planNight,
  );

  const totalsEur = ['optimumCt', 'immediateCt'].map(key =>
    formatEuros(nights.reduce((sum, night) => sum + night[key], 0)),
  );

  assert.deepEqual(totalsEur, ['2298.39', '2767.09']);
});
