import { formatDate } from '../text/format.js';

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
 * @property {number|null} measuredPowerKw Set once the battery has risen at
 *   another power than the car reports. It carries over to the next day.
 * @property {{ startMs: number, startPct: number }|null} measurement The start
 *   of the uninterrupted charging from which the power is measured.
 * @property {import('./chargeSession.js').ChargeSession|null} session
 * @property {Date} updatedAt
 */

/** The fields of a ChargePlan that are reset for each charge. */
export const EMPTY_CHARGE_PROGRESS = {
  isImmediate: false,
  status: 'planned',
  failureReason: null,
  slots: [],
  isProvisional: false,
  hasEnoughTime: true,
  needsReplan: true,
  stalledMs: 0,
  measurement: null,
};

/** A ChargePlan with new settings, for advanceChargePlan. plan is null for a car's first. */
export function applyChargeSettings(plan, { readyBy, targetPct }) {
  return {
    ...EMPTY_CHARGE_PROGRESS,
    readyBy,
    readyTime: formatDate(readyBy, 'en', 'time'),
    targetPct,
    measuredPowerKw: null,
    session: plan?.session?.energyKwh > 0 ? plan.session : null,
  };
}

/** A ChargePlan, or null, with "Charge now" switched on or off, for advanceChargePlan. */
export function applyChargeOverride(plan, isImmediate) {
  return plan && { ...plan, isImmediate, needsReplan: true };
}
