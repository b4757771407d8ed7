import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/paging.js';

const AGGREGATE_READINGS_SQL = `coalesce(json_agg(json_build_object(
  'readAt', read_at, 'valueKwh', value_kwh, 'meterIndex', meter_index, 'origin', origin
) order by read_at, meter_index), '[]')`;

/** For a query with a `contracts` row: its readings, in the domain's order, as JSON. */
export const READINGS_JSON_SQL = `(
  select ${AGGREGATE_READINGS_SQL} from meter_readings
  where contract_id = contracts.id and removed_at is null
)`;

/** All of a contract's readings, as the domain's functions take them. */
export async function listReadings(db, contractId) {
  const { readings } = await queryRow(
    db,
    `select ${READINGS_JSON_SQL} as readings from contracts where id = $1`,
    [contractId],
  );
  return readings;
}

/** Like listReadings, but of those since the first delivered interval only the first and the last. */
export async function listOuterReadings(db, contractId) {
  const { readings } = await queryRow(
    db,
    `with readings as not materialized (
       select * from meter_readings where contract_id = $1 and removed_at is null
     )
     select ${AGGREGATE_READINGS_SQL} as readings from (
       select * from readings where read_at <= (
         select coalesce(min(read_at), 'infinity') from readings
         where read_at >= (select min(date) from consumption_days where contract_id = $1)
       )
       union
       select * from readings where read_at = (select max(read_at) from readings)
     ) as outer_readings`,
    [contractId],
  );
  return readings;
}

/** One page, newest first, after the reading whose id is cursor. */
export function listReadingPageRows(db, contractId, cursor) {
  return queryRows(
    db,
    `select * from meter_readings
     where contract_id = $1 and removed_at is null
       and ($2::uuid is null or (read_at, meter_index) < (
         select read_at, meter_index from meter_readings where id = $2 and contract_id = $1
       ))
     order by read_at desc, meter_index desc
     limit $3`,
    [contractId, cursor, PAGE_QUERY_LIMIT],
  );
}

export function findReading(db, contractId, readingId) {
  return queryRow(
    db,
    'select * from meter_readings where id = $1 and contract_id = $2 and removed_at is null',
    [readingId, contractId],
  );
}

export function findReadingByIdempotencyKey(db, customerId, idempotencyKey) {
  return queryRow(
    db,
    `select meter_readings.* from meter_readings join contracts on contracts.id = contract_id
     where customer_id = $1 and meter_readings.idempotency_key = $2`,
    [customerId, idempotencyKey],
  );
}

/** Stores a reading in place of the same meter's reading of that date. */
export async function saveReading(db, reading, now) {
  const { contractId, readAt, meterIndex } = reading;
  await executeStatement(
    db,
    `update meter_readings set removed_at = $4
     where contract_id = $1 and read_at = $2 and meter_index = $3 and removed_at is null`,
    [contractId, readAt, meterIndex, now],
  );
  return queryRow(
    db,
    `insert into meter_readings (
       contract_id, read_at, meter_index, created_at, value_kwh, origin, photo_id, idempotency_key
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     returning *`,
    [
      contractId,
      readAt,
      meterIndex,
      now,
      reading.valueKwh,
      reading.origin,
      reading.photoId,
      reading.idempotencyKey,
    ],
  );
}

export function markReadingRemoved(db, readingId, now) {
  return executeStatement(
    db,
    'update meter_readings set removed_at = $2 where id = $1',
    [readingId, now],
  );
}
