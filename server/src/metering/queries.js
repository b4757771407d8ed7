import { executeStatement, queryRows } from '../database/query.js';

/**
 * Locks the smart-meter contracts that meterNumbers were ever assigned to.
 * Returns `{ id, meterNumber, periodStart, periodEnd }` with the contract's terms.
 */
export function lockAssignedContracts(db, meterNumbers) {
  // end_date is read from the locked row, so it includes a concurrent cancellation.
  return queryRows(
    db,
    `select contracts.id, tariff, work_price_ct, dynamic_component_ct, settled_until,
       assignment.meter_number, lower(period) as period_start,
       least(upper(period), end_date + 1, '9999-12-31') as period_end
     from meter_assignments as assignment
     join contracts on contracts.id = assignment.contract_id
     where assignment.meter_number = any($1) and meter_type = 'smart' and not isempty(period)
     order by contracts.id
     for no key update of contracts`,
    [meterNumbers],
  );
}

/** Each contract's readings from the last one before firstDate on, in the domain's order. */
export function listRecentReadings(db, contractIds, firstDate) {
  return queryRows(
    db,
    `select reading.id, contract_id, read_at, value_kwh, meter_index, origin
     from unnest($1::uuid[]) as contract (id),
       lateral (
         select coalesce(max(read_at), $2) as first_read_at from meter_readings
         where contract_id = contract.id and read_at < $2 and removed_at is null
       ) as earlier,
       meter_readings as reading
     where contract_id = contract.id and read_at >= first_read_at and removed_at is null
     order by read_at, meter_index`,
    [contractIds, firstDate],
  );
}

/** Stores smart-meter readings, each in place of the reading with its replacedId. */
export async function saveSmartReadings(db, readings, now) {
  await executeStatement(
    db,
    'update meter_readings set removed_at = $2 where id = any($1)',
    [readings.map(reading => reading.replacedId).filter(Boolean), now],
  );
  await executeStatement(
    db,
    `insert into meter_readings (contract_id, read_at, value_kwh, meter_index, origin, created_at)
     select *, 'smart_meter', $2
     from json_to_recordset($1)
       as reading ("contractId" uuid, "readAt" date, "valueKwh" numeric, "meterIndex" integer)`,
    [JSON.stringify(readings), now],
  );
}
