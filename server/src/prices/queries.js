import { getDayEnd, getDayStart } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';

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

/** Maps each of dates to its published `{ start, wholesaleEurMwh }`, with start in ms. */
export async function getHourlyPricesByDate(db, dates) {
  const uniqueDates = [...new Set(dates)];
  const rows = await queryRows(
    db,
    `select date, (
       select coalesce(json_agg(json_build_object(
         'start', date_part('epoch', start) * 1000, 'wholesaleEurMwh', wholesale_eur_mwh
       )), '[]')
       from hourly_prices
       where start >= day_start and start < day_end
     ) as hourly_prices
     from unnest($1::date[], $2::timestamptz[], $3::timestamptz[]) as day (date, day_start, day_end)`,
    [uniqueDates, uniqueDates.map(getDayStart), uniqueDates.map(getDayEnd)],
  );
  return new Map(rows.map(row => [row.date, row.hourlyPrices]));
}

/**
 * Stores hours, and keeps the stored CO₂ where an hour has none. Returns
 * `{ start, isNew, isPriceChanged }` for each hour that differed.
 */
export function upsertHourlyPrices(db, hourlyPrices) {
  return queryRows(
    db,
    `with saved as (
       insert into hourly_prices as stored (start, wholesale_eur_mwh, co2g_per_kwh)
       select * from json_to_recordset($1)
         as hour (start timestamptz, "wholesaleEurMwh" numeric, "co2gPerKwh" integer)
       on conflict (start) do update set
         wholesale_eur_mwh = excluded.wholesale_eur_mwh,
         co2g_per_kwh = coalesce(excluded.co2g_per_kwh, stored.co2g_per_kwh)
       where stored.wholesale_eur_mwh <> excluded.wholesale_eur_mwh
         or stored.co2g_per_kwh is distinct from coalesce(excluded.co2g_per_kwh, stored.co2g_per_kwh)
       returning start, wholesale_eur_mwh
     )
     select start, previous.start is null as is_new,
       saved.wholesale_eur_mwh is distinct from previous.wholesale_eur_mwh as is_price_changed
     from saved left join hourly_prices as previous using (start)`,
    [JSON.stringify(hourlyPrices)],
  );
}

// Without these locks, prices and consumption that arrive together would each
// miss the other, and the day would stay unpriced. Take them before a contract's.

/** For a transaction that changes prices: waits for all that price days. */
export function lockPricesForUpdate(db) {
  return executeStatement(
    db,
    "select pg_advisory_xact_lock(hashtext('hourly_prices'))",
  );
}

/** For a transaction that prices days: keeps prices from changing until it ends. */
export function lockPricesForShare(db) {
  return executeStatement(
    db,
    "select pg_advisory_xact_lock_shared(hashtext('hourly_prices'))",
  );
}

export function listPriceCaps(db, contractId) {
  return queryRows(
    db,
    'select * from price_caps where contract_id = $1 order by starts_at',
    [contractId],
  );
}

/** Maps the id of each of contracts to its price terms, `{ contract, priceCaps }`. */
export async function getTermsByContractId(db, contracts) {
  const termsByContractId = new Map(
    contracts.map(contract => [contract.id, { contract, priceCaps: [] }]),
  );
  const priceCaps = await queryRows(
    db,
    'select * from price_caps where contract_id = any($1)',
    [[...termsByContractId.keys()]],
  );
  for (const priceCap of priceCaps) {
    termsByContractId.get(priceCap.contractId).priceCaps.push(priceCap);
  }
  return termsByContractId;
}
