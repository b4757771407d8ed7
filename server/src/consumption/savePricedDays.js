import { priceConsumptionDay } from '@arnika/domain';
import { getHourlyPricesByDate } from '../prices/queries.js';
import { listPriceCapsOfContracts, upsertDays } from './queries.js';

async function getTermsByContractId(db, contracts) {
  const termsByContractId = new Map(
    contracts.map(contract => [contract.id, { contract, priceCaps: [] }]),
  );
  for (const priceCap of await listPriceCapsOfContracts(db, [
    ...termsByContractId.keys(),
  ])) {
    termsByContractId.get(priceCap.contractId).priceCaps.push(priceCap);
  }
  return termsByContractId;
}

/**
 * Prices and stores days, which are `{ contractId, date, valuesWh }`. The
 * transaction of db holds a lock on the prices and on each of contracts.
 */
export async function savePricedDays(db, contracts, days) {
  if (days.length === 0) {
    return;
  }
  const termsByContractId = await getTermsByContractId(db, contracts);
  const pricesByDate = await getHourlyPricesByDate(
    db,
    days.map(day => day.date),
  );
  await upsertDays(
    db,
    days.map(day => ({
      ...day,
      ...priceConsumptionDay(
        termsByContractId.get(day.contractId),
        day,
        pricesByDate.get(day.date),
      ),
    })),
  );
}
