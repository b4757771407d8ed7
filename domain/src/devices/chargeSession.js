import { toBatteryEnergyKwh } from './battery.js';
import {
  calculateChargingCostCt,
  compareChargingCosts,
} from './chargingCosts.js';
import { getChargingDurationMs, splitIntoSlots } from './chargingSlots.js';

/**
 * What a car has charged since it was plugged in below its target.
 * @typedef {object} ChargeSession
 * @property {number} openedAtMs When charging at once would have begun.
 * @property {number} energyKwh
 * @property {number|null} costCt null if an hour had no price.
 * @property {number} [startedAtMs] This and the rest are set once the battery rises.
 * @property {number} [endedAtMs]
 * @property {number} [startPct]
 * @property {number} [endPct]
 */

/** An empty ChargeSession. */
export function openChargeSession(now) {
  return { openedAtMs: now.getTime(), energyKwh: 0, costCt: 0 };
}

function findChargingStartMs({ previousCar, car }) {
  const timerStartMs = Date.parse(previousCar.timerStartAt);
  if (!previousCar.isCharging && timerStartMs < car.observedAt) {
    return timerStartMs;
  }
  return previousCar.isCharging || car.isCharging
    ? previousCar.observedAt.getTime()
    : null;
}

/** Adds what the car charged at home between two reports to a ChargeSession or null. */
export function recordChargedEnergy(session, observation) {
  const { previousCar, car, hourlyPrices } = observation;
  const risePct = car.batteryPct - previousCar.batteryPct;
  const startMs = findChargingStartMs(observation);
  if (session === null || risePct <= 0 || startMs === null) {
    return session;
  }
  const energyKwh = toBatteryEnergyKwh(car, risePct);
  const elapsedMs = car.observedAt - startMs;
  // A car that is no longer charging has stopped at some time in between.
  const durationMs = car.isCharging
    ? elapsedMs
    : Math.min(elapsedMs, getChargingDurationMs(energyKwh, car.powerKw));
  const slots = splitIntoSlots(startMs, durationMs, hourlyPrices);
  const costCt = calculateChargingCostCt(slots, energyKwh);
  const isCostKnown = costCt !== null && session.costCt !== null;
  return {
    startedAtMs: startMs,
    startPct: previousCar.batteryPct,
    ...session,
    endedAtMs: startMs + durationMs,
    endPct: car.batteryPct,
    energyKwh: session.energyKwh + energyKwh,
    costCt: isCostKnown ? session.costCt + costCt : null,
  };
}

/** The finished charge of a ChargeSession, or null if nothing was charged. */
export function closeChargeSession(session, { car, hourlyPrices }) {
  if (session.energyKwh === 0) {
    return null;
  }
  const { openedAtMs, startPct, endPct, energyKwh } = session;
  const durationMs = getChargingDurationMs(energyKwh, car.powerKw);
  const immediateSlots = splitIntoSlots(openedAtMs, durationMs, hourlyPrices);
  return {
    startedAt: new Date(session.startedAtMs),
    endedAt: new Date(session.endedAtMs),
    startPct,
    endPct,
    ...compareChargingCosts(session, immediateSlots),
  };
}
