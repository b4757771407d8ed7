import { getHourStart } from '../time/berlinTime.js';
import { HOUR_MS } from '../time/calendar.js';

/**
 * A time span within one clock hour.
 * @typedef {object} ChargingSlot
 * @property {Date} start
 * @property {Date} end Exclusive.
 * @property {number|null} priceCt null while the hour is unpublished.
 * @property {number|null} co2gPerKwh
 */

/** How long energyKwh takes at powerKw, in whole milliseconds. */
export function getChargingDurationMs(energyKwh, powerKw) {
  return Math.max(0, Math.round((energyKwh / powerKw) * HOUR_MS));
}

/** Splits the durationMs from the instant start at each full hour. */
export function splitIntoSlots(start, durationMs, hourlyPrices) {
  const pricesByStartMs = new Map(
    hourlyPrices.map(price => [new Date(price.start).getTime(), price]),
  );
  const slots = [];
  let slotStartMs = new Date(start).getTime();
  const endMs = slotStartMs + durationMs;
  while (slotStartMs < endMs) {
    const hourStartMs = getHourStart(slotStartMs).getTime();
    const slotEndMs = Math.min(hourStartMs + HOUR_MS, endMs);
    const price = pricesByStartMs.get(hourStartMs);
    slots.push({
      start: new Date(slotStartMs),
      end: new Date(slotEndMs),
      priceCt: price?.priceCt ?? null,
      co2gPerKwh: price?.co2gPerKwh ?? null,
    });
    slotStartMs = slotEndMs;
  }
  return slots;
}

/** The total length of slots. */
export function sumSlotDurationsMs(slots) {
  return slots.reduce((sum, { start, end }) => sum + (end - start), 0);
}

/** The parts of slots that lie after now. */
export function listRemainingSlots(slots, now) {
  return slots
    .filter(slot => slot.end > now)
    .map(slot => (slot.start < now ? { ...slot, start: now } : slot));
}
