import { addMilliseconds } from '../time/berlinTime.js';
import { getChargingDurationMs, splitIntoSlots } from './chargingSlots.js';

function compareWithNullLast(first, second) {
  return first === second ? 0 : (first ?? Infinity) - (second ?? Infinity);
}

function compareHours(first, second) {
  return (
    compareWithNullLast(first.priceCt, second.priceCt) ||
    compareWithNullLast(first.co2gPerKwh, second.co2gPerKwh) ||
    first.start - second.start
  );
}

/** Shortens hour to durationMs, next to one of chosenSlots if one adjoins it. */
function positionRemainder(hour, durationMs, chosenSlots) {
  const followsSlot = chosenSlots.some(
    slot => slot.end.getTime() === hour.start.getTime(),
  );
  const precedesSlot = chosenSlots.some(
    slot => slot.start.getTime() === hour.end.getTime(),
  );
  return precedesSlot && !followsSlot
    ? { ...hour, start: addMilliseconds(hour.end, -durationMs) }
    : { ...hour, end: addMilliseconds(hour.start, durationMs) };
}

function chooseSlots(hours, durationMs) {
  const slots = [];
  let remainingMs = durationMs;
  for (const hour of [...hours].sort(compareHours)) {
    if (remainingMs <= 0) {
      break;
    }
    const usableMs = hour.end - hour.start;
    slots.push(
      remainingMs < usableMs
        ? positionRemainder(hour, remainingMs, slots)
        : hour,
    );
    remainingMs -= usableMs;
  }
  return slots.sort((first, second) => first.start - second.start);
}

/**
 * The cheapest slots, in time order, that charge energyKwh before readyBy.
 * Hours rank by price, then CO₂, then start; an unknown value ranks last. With
 * too little time the slots run from now until the energy is charged.
 *
 * @param {object} request
 * @param {Date} request.now
 * @param {Date} request.readyBy
 * @param {number} request.energyKwh
 * @param {number} request.powerKw
 * @param {{ start: Date|string, priceCt: number, co2gPerKwh: ?number }[]} request.hourlyPrices
 *   In any order. An hour that is missing counts as unpublished.
 * @returns {{ slots: import('./chargingSlots.js').ChargingSlot[], isProvisional: boolean, hasEnoughTime: boolean }}
 */
export function planCharging({
  now,
  readyBy,
  energyKwh,
  powerKw,
  hourlyPrices,
}) {
  if (!(powerKw > 0)) {
    throw new RangeError(`powerKw ${powerKw} is not above 0`);
  }
  const durationMs = getChargingDurationMs(energyKwh, powerKw);
  const availableMs = Math.max(0, readyBy - now);
  const hours = splitIntoSlots(now, availableMs, hourlyPrices);
  const hasEnoughTime = durationMs <= availableMs;
  return {
    slots: hasEnoughTime
      ? chooseSlots(hours, durationMs)
      : splitIntoSlots(now, durationMs, hourlyPrices),
    isProvisional: hours.some(hour => hour.priceCt === null),
    hasEnoughTime,
  };
}
