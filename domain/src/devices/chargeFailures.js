import { HOUR_MS, MINUTE_MS } from '../time/calendar.js';
import { isChargingDue } from './chargingCommand.js';
import { getToleranceMs } from './chargingPower.js';
import { listRemainingSlots, sumSlotDurationsMs } from './chargingSlots.js';

const MIN_STALL_TIMEOUT_MS = 20 * MINUTE_MS;

// Until this long before readyBy, an unplugged car is in use, not failing.
const PLUG_IN_WINDOW_MS = 8 * HOUR_MS;

function hasRecovered({ previousCar, car }) {
  const hasRisen = car.pluggedIn && car.batteryPct > previousCar.batteryPct;
  const isBackOnline = car.pluggedIn && car.online && !previousCar.online;
  return hasRisen || isBackOnline || car.pluggedIn !== previousCar.pluggedIn;
}

/** A plan's next stalledMs. */
export function measureStalledMs(plan, observation) {
  const { readyBy, slots, stalledMs, updatedAt } = plan;
  const { previousCar, car, now } = observation;
  const isInUse = !car.pluggedIn && readyBy - now > PLUG_IN_WINDOW_MS;
  if (isInUse || hasRecovered(observation)) {
    return 0;
  }
  // Slot time that passed before any start command is not the car's fault.
  const wasAwaitingCommand =
    previousCar.online &&
    previousCar.pluggedIn &&
    !isChargingDue(plan, previousCar, updatedAt);
  if (wasAwaitingCommand) {
    return stalledMs;
  }
  const remainingSlots = listRemainingSlots(slots, now);
  return (
    stalledMs + sumSlotDurationsMs(slots) - sumSlotDurationsMs(remainingSlots)
  );
}

function diagnoseFailure(car, isStalled) {
  if (!car.online) {
    return 'offline';
  }
  if (!car.pluggedIn) {
    return 'unplugged';
  }
  return car.isCharging && !isStalled ? 'too_slow' : 'not_charging';
}

/**
 * Why plan, which follows previousPlan, is failing, or null. It fails when the
 * battery does not rise during its slots, or when falling behind has cost it
 * the ready-by time.
 */
export function findFailureReason(previousPlan, plan, observation) {
  const { previousCar, car } = observation;
  const isStalled =
    plan.stalledMs >= Math.max(MIN_STALL_TIMEOUT_MS, getToleranceMs(plan, car));
  const wasOnTime =
    previousPlan.hasEnoughTime &&
    previousPlan.slots.length > 0 &&
    previousCar.pluggedIn === car.pluggedIn;
  if (isStalled || (wasOnTime && !plan.hasEnoughTime)) {
    return diagnoseFailure(car, isStalled);
  }
  if (previousPlan.failureReason === 'too_slow') {
    return car.pluggedIn && !plan.hasEnoughTime ? 'too_slow' : null;
  }
  return hasRecovered(observation) ? null : previousPlan.failureReason;
}
