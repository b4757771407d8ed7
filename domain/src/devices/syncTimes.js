import { addMilliseconds } from '../time/berlinTime.js';
import { MINUTE_MS } from '../time/calendar.js';
import { getChargingCommand, getMinuteStart } from './chargingCommand.js';
import { findNextScheduleChange } from './hvacSchedule.js';

const RETRY_INTERVAL_MS = 2 * MINUTE_MS;
const ACTIVE_INTERVAL_MS = 5 * MINUTE_MS;
const IDLE_INTERVAL_MS = 15 * MINUTE_MS;

/** The earliest of intervalMs from now and those of instants that are after now. */
function getNextSyncAt(now, intervalMs, instants) {
  return new Date(
    Math.min(
      addMilliseconds(getMinuteStart(now), intervalMs),
      ...instants.filter(instant => instant > now),
    ),
  );
}

/** When to repeat a sync or a command that may fail. */
export function getRetrySyncAt(now) {
  return getNextSyncAt(now, RETRY_INTERVAL_MS, []);
}

/** When to read an HVAC unit next, given its schedule. */
export function getNextHvacSyncAt(entries, { online }, now) {
  return getNextSyncAt(now, online ? IDLE_INTERVAL_MS : ACTIVE_INTERVAL_MS, [
    findNextScheduleChange(entries, now)?.startsAt,
  ]);
}

/** When to read a car next, given its ChargePlan or null. */
export function getNextCarSyncAt(plan, car, now) {
  if (plan === null) {
    return getNextSyncAt(now, IDLE_INTERVAL_MS, []);
  }
  const instants = [
    ...plan.slots.flatMap(({ start, end }) => [getMinuteStart(start), end]),
    plan.readyBy,
  ];
  if (getChargingCommand(plan, car, now)) {
    return getNextSyncAt(now, RETRY_INTERVAL_MS, instants);
  }
  const isActive = car.isCharging || plan.slots[0]?.start <= now;
  return getNextSyncAt(
    now,
    isActive ? ACTIVE_INTERVAL_MS : IDLE_INTERVAL_MS,
    instants,
  );
}
