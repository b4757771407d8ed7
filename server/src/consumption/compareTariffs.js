import {
  calculateEnergyCostMicroCt,
  getCalendarPeriod,
  roundMicroCtToEur,
  toBerlinDate,
} from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { findTariff } from '../tariffs/queries.js';
import { getPricedTotals, getWholesaleTotals } from './historyQueries.js';

// A contract can be older than the oldest imported tariff.
async function findSigningTariff(db, { postcode, createdAt }, now) {
  return (
    (await findTariff(db, postcode, toBerlinDate(createdAt))) ??
    findTariff(db, postcode, toBerlinDate(now))
  );
}

async function priceOnDynamicTariff(db, { contract, tariff, period }) {
  const { energyWh, wholesaleMicroCt } = await getWholesaleTotals(
    db,
    contract.id,
    period,
  );
  return {
    energyWh,
    costMicroCt:
      wholesaleMicroCt +
      calculateEnergyCostMicroCt(energyWh, tariff.dynamicComponentCt),
  };
}

/**
 * The energy cost of a period's priced consumption on both tariffs. The other
 * tariff has the prices that were on offer when the contract was signed.
 */
export async function compareTariffs(
  { pool, clock },
  { customerId, range, date = toBerlinDate(clock.now()) },
) {
  const contract = await requireCurrentContract(pool, customerId, clock.now());
  const tariff = await findSigningTariff(pool, contract, clock.now());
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
