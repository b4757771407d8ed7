import {
  createUsageReport,
  getCalendarPeriod,
  toBerlinDate,
} from '@arnika/domain';
import { listPricedDays } from '../consumption/queries.js';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { listDeposits } from '../deposit/queries.js';
import { loadReportModel } from './loadUsageModel.js';
import { listIntervalTotals } from './queries.js';

export async function getUsage(
  { pool, clock },
  { customerId, range, date = toBerlinDate(clock.now()) },
) {
  const now = clock.now();
  const contract = await requireCurrentContract(pool, customerId, now);
  const isSmartMeter = contract.meterType === 'smart';
  const period = getCalendarPeriod(range, date);
  const unit = range === 'year' ? 'month' : 'day';
  const [model, deposits, intervalTotalsByDate, [consumptionDay]] =
    await Promise.all([
      loadReportModel(pool, contract, now),
      listDeposits(pool, contract.id),
      isSmartMeter
        ? listIntervalTotals(pool, contract.id, period, unit, toBerlinDate(now))
        : [],
      isSmartMeter && range === 'day'
        ? listPricedDays(pool, contract.id, period)
        : [],
    ]);
  return createUsageReport({
    model,
    range,
    date,
    deposits,
    intervalTotalsByDate,
    consumptionDay,
  });
}
