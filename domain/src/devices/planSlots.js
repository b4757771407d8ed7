import { getMissingEnergyKwh } from './battery.js';
import {
  getMissingDurationMs,
  getPlanningPowerKw,
  getToleranceMs,
} from './chargingPower.js';
import {
  listRemainingSlots,
  splitIntoSlots,
  sumSlotDurationsMs,
} from './chargingSlots.js';
import { planCharging } from './planCharging.js';

function listImmediateSlots(plan, { car, now, hourlyPrices }) {
  return splitIntoSlots(now, getMissingDurationMs(plan, car), hourlyPrices);
}

/** Chooses a ChargePlan's slots from the car's battery level and the prices. */
export function replanSlots(plan, observation) {
  const { car, now, hourlyPrices } = observation;
  const { slots, isProvisional, hasEnoughTime } = planCharging({
    now,
    readyBy: plan.readyBy,
    energyKwh: getMissingEnergyKwh(car, plan.targetPct),
    powerKw: getPlanningPowerKw(plan, car),
    hourlyPrices,
  });
  return {
    ...plan,
    slots: plan.isImmediate ? listImmediateSlots(plan, observation) : slots,
    isProvisional: isProvisional && !plan.isImmediate,
    hasEnoughTime,
    needsReplan: false,
    updatedAt: now,
  };
}

function deviatesFromSlots(plan, { car, now }) {
  // A car that went offline while charging continues, so its last level is stale.
  if (!car.online && car.isCharging) {
    return false;
  }
  const remainingMs = sumSlotDurationsMs(listRemainingSlots(plan.slots, now));
  const deviationMs = Math.abs(getMissingDurationMs(plan, car) - remainingMs);
  return deviationMs > getToleranceMs(plan, car);
}

// A car that charges with no time to spare can seem late through rounding alone.
function isStillOnTime(plan, { car, now }) {
  const delayMs = getMissingDurationMs(plan, car) - (plan.readyBy - now);
  return (
    plan.hasEnoughTime &&
    plan.slots.length > 0 &&
    delayMs <= getToleranceMs(plan, car)
  );
}

/** Keeps the remaining slots while they fit the car, so that the plan does not shift with every report. */
export function updateSlots(plan, observation) {
  const { previousCar, car, now } = observation;
  if (
    plan.needsReplan ||
    car.pluggedIn !== previousCar.pluggedIn ||
    deviatesFromSlots(plan, observation)
  ) {
    const updatedPlan = replanSlots(plan, observation);
    const hasEnoughTime =
      updatedPlan.hasEnoughTime || isStillOnTime(plan, observation);
    return { ...updatedPlan, hasEnoughTime };
  }
  const slots = listRemainingSlots(plan.slots, now);
  // A shortfall within the tolerance is charged right after the last slot.
  return {
    ...plan,
    slots: slots.length > 0 ? slots : listImmediateSlots(plan, observation),
  };
}
