import { HOUR_MS, MINUTE_MS } from '../time/calendar.js';
import { BATTERY_TOLERANCE_PCT, toBatteryEnergyKwh } from './battery.js';
import { isChargingDue } from './chargingCommand.js';
import {
  getChargingDurationMs,
  listRemainingSlots,
  sumSlotDurationsMs,
} from './chargingSlots.js';

const MIN_MEASUREMENT_MS = 15 * MINUTE_MS;
const MIN_STALL_TIMEOUT_MS = 20 * MINUTE_MS;

// Until this long before readyBy, an unplugged car is simply in use.
const PLUG_IN_WINDOW_MS = 8 * HOUR_MS;

// IEC 61851 charges with at least 6 A, which is 1.4 kW on one phase.
const MIN_POWER_KW = 1.4;

/** The time in which the car charges BATTERY_TOLERANCE_PCT. */
export function getToleranceMs(plan, car) {
  return getChargingDurationMs(
    toBatteryEnergyKwh(car, BATTERY_TOLERANCE_PCT),
    plan.measuredPowerKw ?? car.powerKw,
  );
}

/** A plan's next `{ measurement, measuredPowerKw }`. */
export function measurePower(plan, { previousCar, car }) {
  const { measuredPowerKw } = plan;
  const isUninterrupted =
    previousCar.isCharging &&
    car.isCharging &&
    car.batteryPct >= previousCar.batteryPct;
  if (!isUninterrupted) {
    return { measurement: null, measuredPowerKw };
  }
  const measurement = plan.measurement ?? {
    startMs: previousCar.observedAt.getTime(),
    startPct: previousCar.batteryPct,
  };
  const elapsedMs = car.observedAt - measurement.startMs;
  const risePct = car.batteryPct - measurement.startPct;
  // The time before the first rise is a delay or a stall, not a lower power.
  if (risePct === 0) {
    return { measurement: null, measuredPowerKw };
  }
  if (elapsedMs < MIN_MEASUREMENT_MS) {
    return { measurement, measuredPowerKw };
  }
  const kwPerPct = toBatteryEnergyKwh(car, 1) / (elapsedMs / HOUR_MS);
  // Rounding to whole percent can hide up to 1% of the rise.
  const isSlower = (risePct + 1) * kwPerPct < car.powerKw;
  return {
    measurement,
    measuredPowerKw: isSlower
      ? Math.max(risePct * kwPerPct, MIN_POWER_KW)
      : null,
  };
}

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
