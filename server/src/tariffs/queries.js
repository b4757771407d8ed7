import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** The tariff in force on date: the longest matching prefix, then the newest. */
export function findTariff(db, postcode, date) {
  return queryRow(
    db,
    `select * from tariffs
     where postcode_prefix in (select left($1, length) from generate_series(0, 5) as length)
       and valid_from <= $2
     order by length(postcode_prefix) desc, valid_from desc
     limit 1`,
    [postcode, date],
  );
}

/** Adds or replaces tariffs, and returns how many differed from the stored ones. */
export function upsertTariffs(db, tariffs) {
  return executeStatement(
    db,
    `insert into tariffs as stored (
       postcode_prefix, valid_from, work_price_ct, base_fee_eur,
       dynamic_component_ct, expected_dynamic_price_ct
     )
     select * from json_to_recordset($1) as tariff (
       "postcodePrefix" text, "validFrom" date, "workPriceCt" numeric, "baseFeeEur" numeric,
       "dynamicComponentCt" numeric, "expectedDynamicPriceCt" numeric
     )
     on conflict (postcode_prefix, valid_from) do update set
       work_price_ct = excluded.work_price_ct,
       base_fee_eur = excluded.base_fee_eur,
       dynamic_component_ct = excluded.dynamic_component_ct,
       expected_dynamic_price_ct = excluded.expected_dynamic_price_ct
     where stored is distinct from excluded`,
    [JSON.stringify(tariffs)],
  );
}

/** Lowest cap first. */
export function listPriceCapOffers(db) {
  return queryRows(db, 'select * from price_cap_offers order by price_cap_ct');
}

/** Makes offers the only ones, and returns `{ changedCount, withdrawnCount }`. */
export function replacePriceCapOffers(db, offers) {
  return queryRow(
    db,
    `with changed as (
       insert into price_cap_offers as stored (price_cap_ct, monthly_fee_eur)
       select * from unnest($1::numeric[], $2::numeric[])
       on conflict (price_cap_ct) do update set monthly_fee_eur = excluded.monthly_fee_eur
       where stored is distinct from excluded
       returning 1
     ), withdrawn as (
       delete from price_cap_offers where price_cap_ct <> all($1) returning 1
     )
     select (select count(*) from changed) as changed_count,
       (select count(*) from withdrawn) as withdrawn_count`,
    [
      offers.map(offer => offer.priceCapCt),
      offers.map(offer => offer.monthlyFeeEur),
    ],
  );
}
