import { queryRow, queryRows } from '../database/query.js';

const INTERVAL_TOTALS_SQL = `
  coalesce(sum(interval_count), 0) as interval_count,
  coalesce(sum(energy_wh), 0) as energy_wh,
  coalesce(sum(energy_wh) filter (where cost_micro_ct is null), 0) as unpriced_wh,
  coalesce(sum(cost_micro_ct), 0) as cost_micro_ct`;

/** The IntervalTotals of a period. */
export function getIntervalTotals(db, contractId, { start, end }) {
  return queryRow(
    db,
    `select ${INTERVAL_TOTALS_SQL} from consumption_days
     where contract_id = $1 and date >= $2 and date < $3`,
    [contractId, start, end],
  );
}

/**
 * The IntervalTotals of each 'day' or 'month' of a period, with its first
 * `date`. The month that contains splitDate gets a second row from that date on.
 */
export function listIntervalTotals(
  db,
  contractId,
  { start, end },
  unit,
  splitDate = end,
) {
  return queryRows(
    db,
    `select min(date) as date, ${INTERVAL_TOTALS_SQL} from consumption_days
     where contract_id = $1 and date >= $2 and date < $3
     group by date_trunc($4, date::timestamp), date >= $5`,
    [contractId, start, end, unit, splitDate],
  );
}

/** The dates of the first and last interval, and the IntervalTotals from recentStart on. */
export function getIntervalSummary(db, contractId, recentStart) {
  return queryRow(
    db,
    `select
       (select min(date) from consumption_days where contract_id = $1) as first_interval_date,
       (select max(date) from consumption_days where contract_id = $1) as last_interval_date,
       ${INTERVAL_TOTALS_SQL}
     from consumption_days
     where contract_id = $1 and date >= $2`,
    [contractId, recentStart],
  );
}
