import {
  addMonths,
  calculatePriceCapFeesEur,
  calculatePriceCapSavingEur,
  getPriceCapStart,
  toBerlinDate,
  validatePriceCapOrder,
} from '@arnika/domain';
import {
  getPricedTotals,
  listExpensiveHours,
} from '../consumption/historyQueries.js';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { listPriceCaps } from '../prices/queries.js';
import { listPriceCapOffers } from '../tariffs/queries.js';

/** The caps that have not ended: the one in force or about to start, and its successor. */
export async function listRunningPriceCaps(db, contractId, now) {
  const priceCaps = await listPriceCaps(db, contractId);
  return priceCaps.filter(({ endsAt }) => endsAt === null || endsAt > now);
}

/** Adds what each offer would have saved and cost in the contract's last twelve months. */
async function addHistory(db, contract, offers, now) {
  const today = toBerlinDate(now);
  const period = { start: addMonths(today, -12), end: today };
  // Only the hours above the lowest cap can save anything.
  const minimumEurMwh = Math.floor(
    (offers[0].priceCapCt - contract.dynamicComponentCt) * 10,
  );
  const [{ dayCount }, hours] = await Promise.all([
    getPricedTotals(db, contract.id, period),
    listExpensiveHours(db, contract.id, period, minimumEurMwh),
  ]);
  return offers.map(offer => ({
    ...offer,
    history:
      dayCount === 0
        ? null
        : {
            dayCount,
            savingEur: calculatePriceCapSavingEur(contract, offer, hours),
            feesEur: calculatePriceCapFeesEur(offer, dayCount),
          },
  }));
}

/** A customer's running caps, and the offers that they can order now. */
export async function getPriceCapStatus({ pool, clock }, customerId) {
  const now = clock.now();
  const contract = await requireCurrentContract(pool, customerId, now);
  const [priceCaps, allOffers] = await Promise.all([
    listRunningPriceCaps(pool, contract.id, now),
    listPriceCapOffers(pool),
  ]);
  const offers = allOffers
    .map(offer => ({
      ...offer,
      startsAt: getPriceCapStart(
        { contract, priceCaps },
        offer.priceCapCt,
        now,
      ),
    }))
    .filter(
      ({ startsAt }) => validatePriceCapOrder(contract, startsAt) === null,
    );
  return {
    tariff: contract.tariff,
    workPriceCt: contract.workPriceCt,
    priceCapEnabled: priceCaps.length > 0,
    priceCapCt: priceCaps[0]?.priceCapCt ?? null,
    priceCaps,
    offers:
      offers.length > 0 ? await addHistory(pool, contract, offers, now) : [],
  };
}
