import { addMilliseconds, LIVE_WATTS_TIMEOUT_MS } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';

// Four minutes, at one value every ten seconds.
const RECENT_VALUE_COUNT = 24;

/** Each smart-meter contract of meterNumbers, and whether it isSupplied on date. */
export function listMeterCustomers(db, meterNumbers, date) {
  return queryRows(
    db,
    `select assignment.meter_number, customer_id, period @> $2::date as is_supplied
     from meter_assignments as assignment
     join contracts on contracts.id = assignment.contract_id
     where assignment.meter_number = any($1) and meter_type = 'smart' and not isempty(period)`,
    [meterNumbers, date],
  );
}

/** Appends values, which are `{ customerId, watts }`. A gap starts the recent values anew. */
export function appendLiveWatts(db, values, now) {
  // The order keeps concurrent batches from deadlocking.
  return executeStatement(
    db,
    `insert into live_watts as stored (customer_id, measured_at, recent_watts)
     select customer_id, $3, array[watts]
     from unnest($1::uuid[], $2::integer[]) as value (customer_id, watts)
     order by customer_id
     on conflict (customer_id) do update set
       measured_at = excluded.measured_at,
       recent_watts = case when stored.measured_at > $4
         then stored.recent_watts[cardinality(stored.recent_watts) - $5 + 2:]
       end || excluded.recent_watts`,
    [
      values.map(value => value.customerId),
      values.map(value => value.watts),
      now,
      addMilliseconds(now, -LIVE_WATTS_TIMEOUT_MS),
      RECENT_VALUE_COUNT,
    ],
  );
}

export function listLiveWatts(db, customerIds) {
  return queryRows(
    db,
    `select customer_id, measured_at, recent_watts[cardinality(recent_watts)] as watts,
       to_json(recent_watts) as recent_watts
     from live_watts
     where customer_id = any($1)`,
    [customerIds],
  );
}
