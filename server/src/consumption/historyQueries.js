import { queryRow } from '../database/query.js';

// Each published hour on a contract's ($1) days from $2 until before $3.
// The order by keeps the planner to one index scan per day.
const HOURLY_USAGE_SQL = `
  select wholesale_eur_mwh,
    coalesce(values_wh[index + 1], 0) + coalesce(values_wh[index + 2], 0)
      + coalesce(values_wh[index + 3], 0) + coalesce(values_wh[index + 4], 0) as energy_wh
  from consumption_days,
    timezone('Europe/Berlin', date::timestamp) as day_start,
    lateral (
      select wholesale_eur_mwh, date_part('epoch', start - day_start)::integer / 900 as index
      from hourly_prices
      where start >= day_start and start < day_start + cardinality(values_wh) * interval '15 minutes'
      order by start
    ) as hour
  where contract_id = $1 and date >= $2 and date < $3`;

/** The `{ wholesaleEurMwh, energyWh }` of a period's hours that cost more than minimumEurMwh. */
export async function listExpensiveHours(
  db,
  contractId,
  { start, end },
  minimumEurMwh,
) {
  const { hours } = await queryRow(
    db,
    `select coalesce(json_agg(json_build_object(
       'wholesaleEurMwh', wholesale_eur_mwh, 'energyWh', energy_wh
     )), '[]') as hours
     from (${HOURLY_USAGE_SQL}) as usage
     where wholesale_eur_mwh > $4`,
    [contractId, start, end, minimumEurMwh],
  );
  return hours;
}

/** The `{ energyWh, wholesaleMicroCt }` of a period's published hours. */
export function getWholesaleTotals(db, contractId, { start, end }) {
  // 1 Wh at 1 €/MWh is 100 microCt.
  return queryRow(
    db,
    `select coalesce(sum(energy_wh), 0) as energy_wh,
       coalesce(sum(energy_wh * wholesale_eur_mwh), 0) * 100 as wholesale_micro_ct
     from (${HOURLY_USAGE_SQL}) as usage`,
    [contractId, start, end],
  );
}

/** The `{ dayCount, energyWh, costMicroCt }` of a period's fully priced days. */
export function getPricedTotals(db, contractId, { start, end }) {
  return queryRow(
    db,
    `select count(*) as day_count, coalesce(sum(energy_wh), 0) as energy_wh,
       coalesce(sum(cost_micro_ct), 0) as cost_micro_ct
     from consumption_days
     where contract_id = $1 and date >= $2 and date < $3 and cost_micro_ct is not null`,
    [contractId, start, end],
  );
}
