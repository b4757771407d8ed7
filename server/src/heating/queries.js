import { executeStatement, queryRows } from '../database/query.js';

export function listScheduleEntries(db, deviceId) {
  return queryRows(
    db,
    `select weekday, time, mode, target_c from hvac_schedule_entries
     where device_id = $1
     order by weekday, time`,
    [deviceId],
  );
}

export async function replaceScheduleEntries(db, deviceId, entries) {
  await executeStatement(
    db,
    'delete from hvac_schedule_entries where device_id = $1',
    [deviceId],
  );
  await executeStatement(
    db,
    `insert into hvac_schedule_entries (device_id, weekday, time, mode, target_c)
     select $1, weekday, time, mode, "targetC"
     from json_to_recordset($2) as entry (weekday smallint, time text, mode text, "targetC" numeric)`,
    [deviceId, JSON.stringify(entries)],
  );
}

/** Records that no entry up to the instant handledUntil is to be applied any more. */
export function markScheduleHandled(db, deviceId, handledUntil) {
  return executeStatement(
    db,
    'update devices set schedule_handled_until = $2 where id = $1',
    [deviceId, handledUntil],
  );
}
