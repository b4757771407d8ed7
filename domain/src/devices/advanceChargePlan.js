import { HOUR_MS } from '../time/calendar.js';
import { BATTERY_TOLERANCE_PCT } from './battery.js';
import { findFailureReason, measureStalledMs } from './chargeFailures.js';
import { EMPTY_CHARGE_PROGRESS } from './chargePlan.js';
import {
  closeChargeSession,
  openChargeSession,
  recordChargedEnergy,
} from './chargeSession.js';
import { getNextReadyBy } from './chargeSettings.js';
import { isChargingDue } from './chargingCommand.js';
import { measurePower } from './chargingPower.js';
import { replanSlots, updateSlots } from './planSlots.js';

// A charged car that leaves this shortly before readyBy has left for the day.
const DEPARTURE_WINDOW_MS = 4 * HOUR_MS;

/** A plan stays done while a parked car loses a little charge, and after it has left for the day. */
function isTargetMet(plan, { previousCar, car, now }) {
  const { status, isImmediate, targetPct, readyBy } = plan;
  const isChargeRequested =
    car.pluggedIn && (isImmediate || !previousCar.pluggedIn);
  if (status !== 'done' || isChargeRequested) {
    return car.batteryPct >= targetPct;
  }
  const hasDeparted =
    !car.pluggedIn && now < readyBy && readyBy - now <= DEPARTURE_WINDOW_MS;
  return hasDeparted || car.batteryPct >= targetPct - BATTERY_TOLERANCE_PCT;
}

/** Moves a past readyBy to its next day, unless a charge that began earlier is still running. */
function repeatDaily(plan, observation) {
  const { car, now } = observation;
  const isStillCharging =
    car.isCharging &&
    plan.session !== null &&
    [null, 'too_slow'].includes(plan.failureReason);
  if (now < plan.readyBy || isStillCharging) {
    return plan;
  }
  const readyBy = getNextReadyBy(plan.readyTime, now);
  return replanSlots({ ...plan, readyBy }, observation);
}

function getStatus(plan, { car, now }) {
  if (plan.failureReason) {
    return 'failed';
  }
  const isCharging = car.online
    ? isChargingDue(plan, car, now)
    : car.isCharging;
  return isCharging ? 'charging' : 'planned';
}

function continuePlan(previousPlan, observation) {
  const measuredPlan = {
    ...measurePower(previousPlan, observation),
    stalledMs: measureStalledMs(previousPlan, observation),
    isImmediate: previousPlan.isImmediate && observation.car.pluggedIn,
  };
  const updatedPlan = updateSlots(measuredPlan, observation);
  const failureReason = findFailureReason(
    previousPlan,
    updatedPlan,
    observation,
  );
  const plan = repeatDaily({ ...updatedPlan, failureReason }, observation);
  return { ...plan, status: getStatus(plan, observation) };
}

function completePlan(plan, { now }) {
  return {
    ...plan,
    ...EMPTY_CHARGE_PROGRESS,
    status: 'done',
    readyBy:
      now < plan.readyBy ? plan.readyBy : getNextReadyBy(plan.readyTime, now),
  };
}

/**
 * One step of the charging controller: brings a ChargePlan up to date with what
 * the car reports.
 *
 * @param {import('./chargePlan.js').ChargePlan} previousPlan
 * @param {object} observation
 * @param {object} observation.car The car's state with `online` and
 *   `observedAt`; the last known state while it is offline.
 * @param {object} observation.previousCar The same, as known before this step.
 * @param {Date} observation.now
 * @param {object[]} observation.hourlyPrices From the opening of the plan's session on.
 * @returns {{ plan: object, finishedCharge: object|null }}
 */
export function advanceChargePlan(previousPlan, observation) {
  const { car, now } = observation;
  const plan = isTargetMet(previousPlan, observation)
    ? completePlan(previousPlan, observation)
    : continuePlan(previousPlan, observation);
  const session =
    recordChargedEnergy(previousPlan.session, observation) ??
    openChargeSession(now);
  const isSessionOver = plan.status === 'done' || !car.pluggedIn;
  return {
    plan: { ...plan, session: isSessionOver ? null : session, updatedAt: now },
    finishedCharge: isSessionOver
      ? closeChargeSession(session, observation)
      : null,
  };
}
