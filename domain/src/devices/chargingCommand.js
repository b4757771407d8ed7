import { MINUTE_MS } from '../time/calendar.js';
import { getMissingDurationMs } from './chargingPower.js';

// A shorter pause saves nothing and wears the charger's contactor.
const MIN_PAUSE_MS = 5 * MINUTE_MS;

/** The start of the minute that contains an instant. The worker and cars' timers work in minutes. */
export function getMinuteStart(instant) {
  return new Date(Math.floor(instant / MINUTE_MS) * MINUTE_MS);
}

function getLatestStart(plan, car) {
  return getMinuteStart(plan.readyBy - getMissingDurationMs(plan, car));
}

/** Whether the car can and should be charging now. */
export function isChargingDue(plan, car, now) {
  const [nextSlot] = plan.slots;
  if (!nextSlot || !car.online || !car.pluggedIn) {
    return false;
  }
  const leadMs = car.isCharging ? MIN_PAUSE_MS : 0;
  return (
    getMinuteStart(nextSlot.start) - now <= leadMs ||
    getLatestStart(plan, car) <= now
  );
}

/**
 * The `{ isCharging, limitPct, timerStartAt }` to send to the car, or null if
 * there is nothing to change. A waiting car gets a timer for the latest start
 * that meets readyBy, so that it charges even if no later command reaches it.
 */
export function getChargingCommand(plan, car, now) {
  if (!car.online || !car.pluggedIn) {
    return null;
  }
  const isCharging = isChargingDue(plan, car, now);
  const isWaiting = !isCharging && plan.slots.length > 0;
  const command = {
    isCharging,
    limitPct: plan.targetPct,
    timerStartAt: isWaiting ? getLatestStart(plan, car).toISOString() : null,
  };
  const isApplied = Object.keys(command).every(
    key => command[key] === car[key],
  );
  return isApplied ? null : command;
}
