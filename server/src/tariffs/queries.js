import { executeStatement, queryRow } from '../database/query.js';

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

export function saveTariff(db, tariff) {
  return executeStatement(
    db,
    `insert into tariffs values ($1, $2, $3, $4, $5, $6) on conflict do nothing`,
    [
      tariff.postcodePrefix,
      tariff.validFrom,
      tariff.workPriceCt,
      tariff.baseFeeEur,
      tariff.dynamicComponentCt,
      tariff.expectedDynamicPriceCt,
    ],
  );
}

export function savePriceCapOffer(db, { priceCapCt, monthlyFeeEur }) {
  return executeStatement(
    db,
    'insert into price_cap_offers values ($1, $2) on conflict do nothing',
    [priceCapCt, monthlyFeeEur],
  );
}
