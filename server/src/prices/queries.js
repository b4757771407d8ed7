import { queryRows } from '../database/query.js';

/** The published hours that start from the instant start until before end. */
export function listHourlyPrices(db, start, end) {
  return queryRows(
    db,
    `select start, wholesale_eur_mwh, co2g_per_kwh from hourly_prices
     where start >= $1 and start < $2
     order by start`,
    [start, end],
  );
}

export function listPriceCaps(db, contractId) {
  return queryRows(
    db,
    'select * from price_caps where contract_id = $1 order by starts_at',
    [contractId],
  );
}
