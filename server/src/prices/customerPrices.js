import {
  addDays,
  calculateCustomerPriceCt,
  findPriceCap,
  getDayEnd,
  getDayStart,
  toBerlinDate,
} from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { listHourlyPrices, listPriceCaps } from './queries.js';

/**
 * The published hours that start from the instant start until before end, each
 * with the priceCt that the contract pays and the priceCapCt that applies.
 */
export async function listCustomerPrices(db, contract, start, end) {
  const priceCaps = await listPriceCaps(db, contract.id);
  const hourlyPrices = await listHourlyPrices(db, start, end);
  return hourlyPrices.map(hourlyPrice => ({
    ...hourlyPrice,
    priceCt: calculateCustomerPriceCt({ contract, priceCaps }, hourlyPrice),
    priceCapCt: findPriceCap(priceCaps, hourlyPrice.start)?.priceCapCt ?? null,
  }));
}

/** A customer's prices of one date or, without date, of today and tomorrow. */
export async function getCustomerPrices({ pool, clock }, { customerId, date }) {
  const now = clock.now();
  const today = toBerlinDate(now);
  const contract = await requireCurrentContract(pool, customerId, now);
  return {
    tariff: contract.tariff,
    dynamicComponentCt: contract.dynamicComponentCt,
    hourlyPrices: await listCustomerPrices(
      pool,
      contract,
      getDayStart(date ?? today),
      getDayEnd(date ?? addDays(today, 1)),
    ),
  };
}
