import {
  createUsageReport,
  getCalendarPeriod,
  getDayEnd,
  getDayStart,
  listDayPricesCt,
  toBerlinDate,
} from '@arnika/domain';
import { requireCurrentContract } from '../contracts/currentContract.js';
import { listDeposits } from '../deposit/queries.js';
import { listHourlyPrices, listPriceCaps } from '../prices/queries.js';
import { loadUsageModel } from './loadUsageModel.js';
import { listDayValuesWh, listIntervalTotals } from './queries.js';

async function loadDayIntervals(db, contract, date) {
  const [valuesWh, priceCaps, hourlyPrices] = await Promise.all([
    listDayValuesWh(db, contract.id, date),
    listPriceCaps(db, contract.id),
    listHourlyPrices(db, getDayStart(date), getDayEnd(date)),
  ]);
  return {
    valuesWh,
    hourlyPricesCt: listDayPricesCt(
      { contract, priceCaps },
      date,
      hourlyPrices,
    ),
  };
}

export async function getUsage(
  { pool, clock },
  { customerId, range, date = toBerlinDate(clock.now()) },
) {
  const now = clock.now();
  const contract = await requireCurrentContract(pool, customerId, now);
  const isSmartMeter = contract.meterType === 'smart';
  const period = getCalendarPeriod(range, date);
  const unit = range === 'year' ? 'month' : 'day';
  const [model, deposits, intervalTotalsByDate, dayIntervals] =
    await Promise.all([
      loadUsageModel(pool, contract, now),
      listDeposits(pool, contract.id),
      isSmartMeter ? listIntervalTotals(pool, contract.id, period, unit) : [],
      isSmartMeter && range === 'day'
        ? loadDayIntervals(pool, contract, date)
        : null,
    ]);
  return createUsageReport({
    model,
    range,
    date,
    deposits,
    intervalTotalsByDate,
    dayIntervals,
  });
}
