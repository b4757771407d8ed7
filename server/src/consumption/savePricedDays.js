import { priceConsumptionDay } from '@arnika/domain';
import {
  getHourlyPricesByDate,
  getTermsByContractId,
} from '../prices/queries.js';
import { upsertDays } from './queries.js';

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
      contractId: day.contractId,
      date: day.date,
      valuesWh: day.valuesWh,
      ...priceConsumptionDay(
        termsByContractId.get(day.contractId),
        day,
        pricesByDate.get(day.date),
      ),
    })),
  );
}
