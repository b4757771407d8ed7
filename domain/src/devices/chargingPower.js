import { HOUR_MS, MINUTE_MS } from '../time/calendar.js';
import {
  BATTERY_TOLERANCE_PCT,
  getMissingEnergyKwh,
  toBatteryEnergyKwh,
} from './battery.js';
import { getChargingDurationMs } from './chargingSlots.js';

const MIN_MEASUREMENT_MS = 15 * MINUTE_MS;

// IEC 61851 charges with at least 6 A, which is 1.4 kW on one phase.
const MIN_POWER_KW = 1.4;

/** The power that the car reports, or its measured power if that is lower. */
export function getPlanningPowerKw(plan, car) {
  return Math.min(plan.measuredPowerKw ?? Infinity, car.powerKw);
}

/** How long the car needs to reach the plan's target. */
export function getMissingDurationMs(plan, car) {
  return getChargingDurationMs(
    getMissingEnergyKwh(car, plan.targetPct),
    getPlanningPowerKw(plan, car),
  );
}

/** How long the car needs for BATTERY_TOLERANCE_PCT. */
export function getToleranceMs(plan, car) {
  return getChargingDurationMs(
    toBatteryEnergyKwh(car, BATTERY_TOLERANCE_PCT),
    getPlanningPowerKw(plan, car),
  );
}

/**
 * The plan with its measurement continued, and with a new measuredPowerKw if
 * the battery's rise contradicts the planning power.
 */
export function measurePower(plan, { previousCar, car }) {
  const measurement = plan.measurement ?? {
    startMs: previousCar.observedAt.getTime(),
    startPct: previousCar.batteryPct,
  };
  const risePct = car.batteryPct - measurement.startPct;
  const isUninterrupted =
    previousCar.isCharging &&
    car.isCharging &&
    car.batteryPct >= previousCar.batteryPct;
  // The time before the first rise is a delay or a stall, not a lower power.
  if (!isUninterrupted || risePct === 0) {
    return { ...plan, measurement: null };
  }
  const elapsedMs = car.observedAt - measurement.startMs;
  const kwPerPct = toBatteryEnergyKwh(car, 1) / (elapsedMs / HOUR_MS);
  const expectedRisePct = getPlanningPowerKw(plan, car) / kwPerPct;
  // Rounding to whole percent can shift the rise by up to 1%.
  const isAsExpected = Math.abs(risePct - expectedRisePct) <= 1;
  if (elapsedMs < MIN_MEASUREMENT_MS || isAsExpected) {
    return { ...plan, measurement };
  }
  const measuredPowerKw = Math.max(risePct * kwPerPct, MIN_POWER_KW);
  return { ...plan, measurement, measuredPowerKw };
}
