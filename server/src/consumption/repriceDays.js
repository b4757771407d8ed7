import { getLaterDate, getSupplyPeriod } from '@arnika/domain';
import {
  listPricedDays,
  listUnsettledDays,
  lockDynamicContracts,
} from './queries.js';
import { savePricedDays } from './savePricedDays.js';

const BATCH_DAY_COUNT = 5000;

/** Reprices every contract's unsettled consumption on dates, and returns the number of days. */
export async function repriceDates(db, dates, printProgress) {
  if (dates.length === 0) {
    return 0;
  }
  const contracts = await lockDynamicContracts(db, dates);
  const batchSize = Math.ceil(BATCH_DAY_COUNT / dates.length);
  let dayCount = 0;
  for (let index = 0; index < contracts.length; index += batchSize) {
    const batch = contracts.slice(index, index + batchSize);
    const days = await listUnsettledDays(
      db,
      batch.map(contract => contract.id),
      dates,
    );
    await savePricedDays(db, batch, days);
    dayCount += days.length;
    printProgress?.(
      `Repriced ${index + batch.length} of ${contracts.length} contracts...`,
    );
  }
  return dayCount;
}

/** Reprices a locked contract's unsettled consumption from startDate on. */
export async function repriceContract(db, contract, startDate) {
  const days = await listPricedDays(db, contract.id, {
    start: getLaterDate(startDate, contract.settledUntil ?? startDate),
    end: getSupplyPeriod(contract).end,
  });
  await savePricedDays(db, [contract], days);
}
