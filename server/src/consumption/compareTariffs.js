import {
  calculateEnergyCostMicroCt,
  getCalendarPeriod,
  priceConsumptionDay,
  roundMicroCtToEur,
  toBerlinDate,
} from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { getHourlyPricesByDate } from '../prices/queries.js';
import { findTariff } from '../tariffs/queries.js';
import { getPricedTotals, listPricedDays } from './queries.js';

async function priceOnDynamicTariff(db, { contract, tariff, period }) {
  const days = await listPricedDays(db, contract.id, period);
  const pricesByDate = await getHourlyPricesByDate(
    db,
    days.map(day => day.date),
  );
  const terms = { contract: { ...tariff, tariff: 'dynamic' }, priceCaps: [] };
  const totals = { energyWh: 0, costMicroCt: 0 };
  for (const day of days) {
    const { energyWh, costMicroCt } = priceConsumptionDay(
      terms,
      day,
      pricesByDate.get(day.date),
    );
    if (costMicroCt !== null) {
      totals.energyWh += energyWh;
      totals.costMicroCt += costMicroCt;
    }
  }
  return totals;
}

/**
 * The energy cost of a period's fully priced days on both tariffs. The other
 * tariff has the prices that were on offer when the contract was signed.
 */
export async function compareTariffs(
  { pool, clock },
  { customerId, range, date = toBerlinDate(clock.now()) },
) {
  const contract = await requireCurrentContract(pool, customerId, clock.now());
  const tariff = await findTariff(
    pool,
    contract.postcode,
    toBerlinDate(contract.createdAt),
  );
  const period = getCalendarPeriod(range, date);
  const isDynamic = contract.tariff === 'dynamic';
  const fixedPriceCt = isDynamic ? tariff.workPriceCt : contract.workPriceCt;
  const { energyWh, costMicroCt } = isDynamic
    ? await getPricedTotals(pool, contract.id, period)
    : await priceOnDynamicTariff(pool, { contract, tariff, period });

  const hasUsage = energyWh > 0;
  return {
    tariff: contract.tariff,
    fixedPriceCt,
    kwh: hasUsage ? energyWh / 1000 : null,
    dynamicPriceCt: hasUsage ? Math.round(costMicroCt / energyWh) / 1000 : null,
    dynamicCostEur: hasUsage ? roundMicroCtToEur(costMicroCt) : null,
    fixedCostEur: hasUsage
      ? roundMicroCtToEur(calculateEnergyCostMicroCt(energyWh, fixedPriceCt))
      : null,
  };
}
