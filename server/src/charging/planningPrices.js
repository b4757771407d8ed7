import {
  addMilliseconds,
  DAY_MS,
  getHourStart,
  MAX_READY_BY_LEAD_DAY_COUNT,
  splitIntoSlots,
} from '@arnika/domain';
import { listCustomerPrices } from '../prices/customerPrices.js';

const MAX_SESSION_AGE_MS = (MAX_READY_BY_LEAD_DAY_COUNT + 1) * DAY_MS;

// Covers the next day's ready-by time, and charging that runs past this one.
const LOOKAHEAD_MS = 2 * DAY_MS;

/** The `{ start, end }` instants between which a plan needs prices. */
function getPriceRange({ session, readyBy }, now) {
  const earliestMs = Math.min(session?.openedAtMs ?? now, now);
  return {
    start: getHourStart(Math.max(earliestMs, now - MAX_SESSION_AGE_MS)),
    end: addMilliseconds(Math.max(readyBy, now), LOOKAHEAD_MS),
  };
}

/** Adds the unpublished hours of a range for a fixed tariff, whose price is always known. */
export function completeFixedPrices(contract, hourlyPrices, { start, end }) {
  if (contract.tariff !== 'fixed') {
    return hourlyPrices;
  }
  return splitIntoSlots(start, end - start, hourlyPrices).map(hour => ({
    ...hour,
    priceCt: contract.workPriceCt,
  }));
}

/** What the contract pays in the hours that matter to a plan. */
export async function listPlanningPrices(db, contract, plan, now) {
  const range = getPriceRange(plan, now);
  return completeFixedPrices(
    contract,
    await listCustomerPrices(db, contract, range.start, range.end),
    range,
  );
}
