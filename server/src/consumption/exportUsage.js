import { getCalendarPeriod, toBerlinDate } from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { formatUsageCsv } from './formatUsageCsv.js';
import { listPricedDays } from './queries.js';

/** The intervals of the calendar period around date, as CSV text. */
export async function exportUsage(
  { pool, clock },
  { customerId, language, range, date = toBerlinDate(clock.now()) },
) {
  const contract = await requireCurrentContract(pool, customerId, clock.now());
  const days = await listPricedDays(
    pool,
    contract.id,
    getCalendarPeriod(range, date),
  );
  return formatUsageCsv(days, language);
}
