import { HOUR_MS } from '../time/calendar.js';
import { BATTERY_TOLERANCE_PCT } from './battery.js';
import {
  findFailureReason,
  getToleranceMs,
  measurePower,
  measureStalledMs,
} from './chargeMonitoring.js';
import { EMPTY_CHARGE_PROGRESS, replanSlots } from './chargePlan.js';
import {
  closeChargeSession,
  openChargeSession,
  recordChargedEnergy,
} from './chargeSession.js';
import { getNextReadyBy } from './chargeSettings.js';
import { getMissingDurationMs, isChargingDue } from './chargingCommand.js';
import {
  listRemainingSlots,
  splitIntoSlots,
  sumSlotDurationsMs,
} from './chargingSlots.js';

// A charged car that leaves this shortly before readyBy has left for the day.
const DEPARTURE_WINDOW_MS = 4 * HOUR_MS;

function isTargetMet({ status, targetPct, readyBy }, { car, now }) {
  if (status !== 'done') {
    return car.batteryPct >= targetPct;
  }
  const hasDeparted =
    !car.pluggedIn && now < readyBy && readyBy - now <= DEPARTURE_WINDOW_MS;
  return hasDeparted || car.batteryPct >= targetPct - BATTERY_TOLERANCE_PCT;
}

/** Keeps the slots while they fit the car, so that the plan does not shift with every report. */
function updateSlots(plan, observation) {
  const { previousCar, car, now, hourlyPrices } = observation;
  const slots = listRemainingSlots(plan.slots, now);
  const missingMs = getMissingDurationMs(plan, car);
  const toleranceMs = getToleranceMs(plan, car);
  const deviationMs = Math.abs(missingMs - sumSlotDurationsMs(slots));
  if (
    plan.needsReplan ||
    car.pluggedIn !== previousCar.pluggedIn ||
    deviationMs > toleranceMs
  ) {
    const replanned = replanSlots(plan, observation);
    // A car that charges with no time to spare can seem late through rounding alone.
    const isStillOnTime =
      plan.hasEnoughTime &&
      plan.slots.length > 0 &&
      missingMs - toleranceMs <= plan.readyBy - now;
    return isStillOnTime ? { ...replanned, hasEnoughTime: true } : replanned;
  }
  // A shortfall within the tolerance is charged right after the last slot.
  return {
    ...plan,
    slots:
      slots.length > 0 ? slots : splitIntoSlots(now, missingMs, hourlyPrices),
  };
}

/** Moves a past readyBy to its next day, unless the car is still catching up. */
function repeatDaily(plan, observation) {
  const { car, now } = observation;
  const isCatchingUp =
    car.isCharging &&
    plan.session !== null &&
    [null, 'too_slow'].includes(plan.failureReason);
  if (now < plan.readyBy || isCatchingUp) {
    return plan;
  }
  const readyBy = getNextReadyBy(plan.readyTime, now);
  return replanSlots({ ...plan, readyBy }, observation);
}

function getStatus(plan, { car, now }) {
  if (plan.failureReason) {
    return 'failed';
  }
  return isChargingDue(plan, car, now) ? 'charging' : 'planned';
}

function continuePlan(previousPlan, observation) {
  const measuredPlan = {
    ...previousPlan,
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
