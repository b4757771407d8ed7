/**
 * Cars report whole percent, and a parked car loses a little. A difference of
 * up to this much is no reason to act.
 */
export const BATTERY_TOLERANCE_PCT = 2;

/** The energy in sharePct of the car's battery. */
export function toBatteryEnergyKwh(car, sharePct) {
  return (sharePct * car.batteryKwh) / 100;
}

/** The energy that the car lacks to targetPct. */
export function getMissingEnergyKwh(car, targetPct) {
  return toBatteryEnergyKwh(car, Math.max(0, targetPct - car.batteryPct));
}
