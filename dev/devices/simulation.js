import { HOUR_MS } from '@arnika/domain';

// A simulated device is one flat object: what the vendor reports, the faults
// that /dev/devices sets, and updatedAtMs, up to which it has been simulated.

const ROOM_CHANGE_C_PER_HOUR = 1;

const NO_FAULTS = { online: true, isFailing: false, responseDelayMs: 0 };

/** The devices of every new account. */
export const DEVICE_TEMPLATES = {
  car: {
    ...NO_FAULTS,
    kind: 'ev',
    name: 'Voltara Tourer',
    batteryPct: 40,
    batteryKwh: 60,
    powerKw: 11,
    // What reaches the battery: below powerKw it charges slower than it reports.
    actualPowerKw: 11,
    pluggedIn: true,
    isCharging: false,
    limitPct: 80,
    timerStartAt: null,
    isAsleep: false,
    wakesAtMs: null,
  },
  heatPump: {
    ...NO_FAULTS,
    kind: 'hvac',
    name: 'Voltara Therm',
    mode: 'heat',
    targetC: 20,
    roomC: 19.5,
    unregulatedC: 17,
  },
  airConditioner: {
    ...NO_FAULTS,
    kind: 'hvac',
    name: 'Voltara Breeze',
    mode: 'off',
    targetC: 22,
    roomC: 23.5,
    unregulatedC: 23.5,
  },
};

function advanceCar(car, nowMs) {
  const timerStartMs = Date.parse(car.timerStartAt);
  const isTimerDue = timerStartMs <= nowMs;
  const hasWokenUp = car.wakesAtMs !== null && car.wakesAtMs <= nowMs;
  const sleepChanges = hasWokenUp ? { isAsleep: false, wakesAtMs: null } : {};
  if (!car.isCharging && !isTimerDue) {
    return sleepChanges;
  }
  const startMs = car.isCharging
    ? car.updatedAtMs
    : Math.max(timerStartMs, car.updatedAtMs);
  const energyKwh = (car.actualPowerKw * (nowMs - startMs)) / HOUR_MS;
  const batteryPct = Math.min(
    car.batteryPct + (energyKwh / car.batteryKwh) * 100,
    Math.max(car.limitPct, car.batteryPct),
  );
  return {
    ...sleepChanges,
    batteryPct,
    isCharging: batteryPct < car.limitPct,
    timerStartAt: null,
  };
}

function advanceHvacUnit(unit, nowMs) {
  const { mode, targetC, roomC, unregulatedC, updatedAtMs } = unit;
  const equilibriumC =
    {
      heat: Math.max(targetC, unregulatedC),
      cool: Math.min(targetC, unregulatedC),
      auto: targetC,
    }[mode] ?? unregulatedC;
  const maxChangeC = (ROOM_CHANGE_C_PER_HOUR * (nowMs - updatedAtMs)) / HOUR_MS;
  const gapC = equilibriumC - roomC;
  return {
    roomC: roomC + Math.sign(gapC) * Math.min(Math.abs(gapC), maxChangeC),
  };
}

/** The device after it has run by itself until nowMs. */
export function advanceDevice(device, nowMs) {
  const advanceKind = device.kind === 'ev' ? advanceCar : advanceHvacUnit;
  const changes = nowMs > device.updatedAtMs ? advanceKind(device, nowMs) : {};
  return { ...device, ...changes, updatedAtMs: nowMs };
}

/** The device with changes. Like a real one, a car starts when it is plugged in. */
export function changeDevice(device, changes) {
  const changedDevice = { ...device, ...changes };
  if (device.kind !== 'ev') {
    return changedDevice;
  }
  const { pluggedIn, isCharging, batteryPct, limitPct } = changedDevice;
  return {
    ...changedDevice,
    isCharging:
      pluggedIn && batteryPct < limitPct && (isCharging || !device.pluggedIn),
    timerStartAt: pluggedIn ? changedDevice.timerStartAt : null,
  };
}

/** The state that the vendor's API reports. */
export function getReportedState(device) {
  if (device.kind === 'hvac') {
    const { mode, targetC, roomC } = device;
    return { mode, targetC, roomC: Math.round(roomC * 10) / 10 };
  }
  return {
    // toFixed removes the floating-point error of adding up short steps.
    batteryPct: Math.floor(device.batteryPct.toFixed(6)),
    batteryKwh: device.batteryKwh,
    powerKw: device.powerKw,
    pluggedIn: device.pluggedIn,
    isCharging: device.isCharging,
    limitPct: device.limitPct,
    timerStartAt: device.timerStartAt,
  };
}
