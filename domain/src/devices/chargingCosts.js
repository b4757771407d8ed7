import { roundToCent, sumEur } from '../money/money.js';
import { getMissingEnergyKwh } from './battery.js';
import { splitIntoSlots, sumSlotDurationsMs } from './chargingSlots.js';

/**
 * The unrounded cost of energyKwh drawn at a constant power during slots, or
 * null if a slot has no price.
 */
export function calculateChargingCostCt(slots, energyKwh) {
  if (slots.some(slot => slot.priceCt === null)) {
    return null;
  }
  const kwhPerMs = energyKwh / sumSlotDurationsMs(slots);
  return slots.reduce(
    (sum, { start, end, priceCt }) => sum + (end - start) * kwhPerMs * priceCt,
    0,
  );
}

function roundCtToEur(amountCt) {
  return amountCt === null ? null : roundToCent(amountCt / 100);
}

/**
 * The `{ energyKwh, costEur, immediateCostEur, savingEur }` of a charge, against
 * the same energy in immediateSlots. An amount that needs a missing price is null.
 */
export function compareChargingCosts({ energyKwh, costCt }, immediateSlots) {
  const costEur = roundCtToEur(costCt);
  const immediateCostEur = roundCtToEur(
    calculateChargingCostCt(immediateSlots, energyKwh),
  );
  const isKnown = costEur !== null && immediateCostEur !== null;
  return {
    energyKwh,
    costEur,
    immediateCostEur,
    savingEur: isKnown ? sumEur([immediateCostEur, -costEur]) : null,
  };
}

/** The energy and cost of a ChargePlan's slots, and the saving against charging at once. */
export function summarizeChargePlan(plan, car, hourlyPrices) {
  const { slots, targetPct, updatedAt } = plan;
  const energyKwh = slots.length > 0 ? getMissingEnergyKwh(car, targetPct) : 0;
  return compareChargingCosts(
    { energyKwh, costCt: calculateChargingCostCt(slots, energyKwh) },
    splitIntoSlots(updatedAt, sumSlotDurationsMs(slots), hourlyPrices),
  );
}
