import { formatDate } from '../text/format.js';
import { getMissingEnergyKwh } from './battery.js';
import { compareChargingCosts } from './chargingSaving.js';
import {
  calculateChargingCostCt,
  splitIntoSlots,
  sumSlotDurationsMs,
} from './chargingSlots.js';
import { planCharging } from './planCharging.js';

/**
 * @typedef {object} ChargePlan
 * @property {Date} readyBy
 * @property {string} readyTime 'HH:mm' in Berlin, at which readyBy repeats.
 * @property {number} targetPct
 * @property {boolean} isImmediate "Charge now" overrides the cheapest hours.
 * @property {'planned'|'charging'|'done'|'failed'} status
 * @property {'offline'|'unplugged'|'not_charging'|'too_slow'|null} failureReason
 * @property {import('./chargingSlots.js').ChargingSlot[]} slots What remained
 *   to be charged at updatedAt.
 * @property {boolean} isProvisional
 * @property {boolean} hasEnoughTime
 * @property {boolean} needsReplan The next step chooses the slots afresh.
 * @property {number} stalledMs Slot time that has passed since the battery last rose.
 * @property {number|null} measuredPowerKw Set while the car charges slower than it reports.
 * @property {{ startMs: number, startPct: number }|null} measurement The start
 *   of the uninterrupted charging from which the power is measured.
 * @property {import('./chargeSession.js').ChargeSession|null} session
 * @property {Date} updatedAt
 */

/** The fields of a ChargePlan that has nothing planned or measured. */
export const EMPTY_CHARGE_PROGRESS = {
  isImmediate: false,
  status: 'planned',
  failureReason: null,
  slots: [],
  isProvisional: false,
  hasEnoughTime: true,
  needsReplan: true,
  stalledMs: 0,
  measuredPowerKw: null,
  measurement: null,
};

/** A ChargePlan with new settings, for advanceChargePlan. plan is null for a car's first. */
export function applyChargeSettings(plan, { readyBy, targetPct }) {
  return {
    ...EMPTY_CHARGE_PROGRESS,
    readyBy,
    readyTime: formatDate(readyBy, 'en', 'time'),
    targetPct,
    session: plan?.session?.energyKwh > 0 ? plan.session : null,
  };
}

/** A ChargePlan, or null, with "Charge now" switched on or off, for advanceChargePlan. */
export function applyChargeOverride(plan, isImmediate) {
  return plan && { ...plan, isImmediate, needsReplan: true };
}

/** Chooses a ChargePlan's slots from the car's battery level and the prices. */
export function replanSlots(plan, { car, now, hourlyPrices }) {
  const cheapest = planCharging({
    now,
    readyBy: plan.readyBy,
    energyKwh: getMissingEnergyKwh(car, plan.targetPct),
    powerKw: plan.measuredPowerKw ?? car.powerKw,
    hourlyPrices,
  });
  const replanned = {
    ...plan,
    ...cheapest,
    needsReplan: false,
    updatedAt: now,
  };
  if (!plan.isImmediate) {
    return replanned;
  }
  const durationMs = sumSlotDurationsMs(cheapest.slots);
  return {
    ...replanned,
    slots: splitIntoSlots(now, durationMs, hourlyPrices),
    isProvisional: false,
  };
}

/** The energy and cost of a ChargePlan's slots, and the saving against charging at once. */
export function summarizeChargePlan(plan, car, hourlyPrices) {
  const { slots, targetPct, updatedAt } = plan;
  const energyKwh = slots.length > 0 ? getMissingEnergyKwh(car, targetPct) : 0;
  const durationMs = sumSlotDurationsMs(slots);
  const immediateSlots = splitIntoSlots(updatedAt, durationMs, hourlyPrices);
  return {
    energyKwh,
    ...compareChargingCosts(
      calculateChargingCostCt(slots, energyKwh),
      calculateChargingCostCt(immediateSlots, energyKwh),
    ),
  };
}
