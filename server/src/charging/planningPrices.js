import {
  addMilliseconds,
  calculateCustomerPriceCt,
  DAY_MS,
  getHourStart,
  MAX_READY_BY_LEAD_DAY_COUNT,
  splitIntoSlots,
} from '@arnika/domain';
import { listHourlyPrices, listPriceCaps } from '../prices/queries.js';

const MAX_SESSION_AGE_MS = (MAX_READY_BY_LEAD_DAY_COUNT + 1) * DAY_MS;

// Covers the next day's ready-by time, and charging that runs past this one.
const LOOKAHEAD_MS = 2 * DAY_MS;

/** The `{ start, end }` instants between which a plan needs prices. */
export function getPriceRange({ session, readyBy }, now) {
  const earliestMs = Math.min(session?.openedAtMs ?? now, now);
  return {
    start: getHourStart(Math.max(earliestMs, now - MAX_SESSION_AGE_MS)),
    end: addMilliseconds(Math.max(readyBy, now), LOOKAHEAD_MS),
  };
}

/** The hours with the priceCt of terms. A fixed price is known for unpublished hours too. */
export function toPlanningPrices(terms, marketPrices, { start, end }) {
  const hours =
    terms.contract.tariff === 'fixed'
      ? splitIntoSlots(start, end - start, marketPrices)
      : marketPrices;
  return hours.map(hour => ({
    ...hour,
    priceCt: calculateCustomerPriceCt(terms, hour),
  }));
}

/** What the contract pays in the hours that matter to a plan. */
export async function listPlanningPrices(db, contract, plan, now) {
  const range = getPriceRange(plan, now);
  return toPlanningPrices(
    { contract, priceCaps: await listPriceCaps(db, contract.id) },
    await listHourlyPrices(db, range.start, range.end),
    range,
  );
}
