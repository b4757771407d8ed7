import { toMilliCt } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';

// Arrays are read as JSON, which parses several times faster than array literals.

/** The stored days among keys, which are `{ contractId, date }`. */
export function listDaysByKey(db, keys) {
  return queryRows(
    db,
    `select contract_id, date, to_json(values_wh) as values_wh
     from unnest($1::uuid[], $2::date[]) as key (contract_id, date)
     join consumption_days using (contract_id, date)`,
    [keys.map(key => key.contractId), keys.map(key => key.date)],
  );
}

/** A contract's stored days in a period, oldest first, with their hourly prices. */
export function listPricedDays(db, contractId, { start, end }) {
  return queryRows(
    db,
    `select contract_id, date, to_json(values_wh) as values_wh,
       to_json(prices_milli_ct) as prices_milli_ct
     from consumption_days
     where contract_id = $1 and date >= $2 and date < $3
     order by date`,
    [contractId, start, end],
  );
}

/** The unsettled days of contractIds on dates. */
export function listUnsettledDays(db, contractIds, dates) {
  return queryRows(
    db,
    `select contract_id, date, to_json(values_wh) as values_wh
     from contracts
     join consumption_days on contract_id = contracts.id
     where contracts.id = any($1) and date = any($2)
       and date >= coalesce(settled_until, start_date)`,
    [contractIds, dates],
  );
}

/** Locks the dynamic contracts that have unsettled consumption on one of dates. */
export function lockDynamicContracts(db, dates) {
  return queryRows(
    db,
    `select id, tariff, dynamic_component_ct from contracts
     where tariff = 'dynamic' and exists (
       select from consumption_days
       where contract_id = contracts.id and date = any($1)
         and date >= coalesce(settled_until, start_date)
     )
     order by id
     for no key update`,
    [dates],
  );
}

function toArrayLiteral(integers) {
  return `{${JSON.stringify(integers).slice(1, -1)}}`;
}

/** Stores days that hold the result of priceConsumptionDay. */
export function upsertDays(db, days) {
  return executeStatement(
    db,
    `insert into consumption_days (
       contract_id, date, values_wh, prices_milli_ct, energy_wh, interval_count, cost_micro_ct
     )
     select contract_id, date, values_wh::integer[], prices_milli_ct::integer[],
       energy_wh, interval_count, cost_micro_ct
     from unnest($1::uuid[], $2::date[], $3::text[], $4::text[], $5::bigint[], $6::integer[], $7::bigint[])
       as day (contract_id, date, values_wh, prices_milli_ct, energy_wh, interval_count, cost_micro_ct)
     on conflict (contract_id, date) do update set
       values_wh = excluded.values_wh,
       prices_milli_ct = excluded.prices_milli_ct,
       energy_wh = excluded.energy_wh,
       interval_count = excluded.interval_count,
       cost_micro_ct = excluded.cost_micro_ct`,
    [
      days.map(day => day.contractId),
      days.map(day => day.date),
      days.map(day => toArrayLiteral(day.valuesWh)),
      days.map(day =>
        toArrayLiteral(
          day.pricesCt.map(priceCt =>
            priceCt === null ? null : toMilliCt(priceCt),
          ),
        ),
      ),
      days.map(day => day.energyWh),
      days.map(day => day.intervalCount),
      days.map(day => day.costMicroCt),
    ],
  );
}

/** Deletes what was delivered ahead for days from date on, which a contract no longer covers. */
export function deleteDaysFrom(db, contractId, date) {
  return executeStatement(
    db,
    'delete from consumption_days where contract_id = $1 and date >= $2',
    [contractId, date],
  );
}
