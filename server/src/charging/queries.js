import { executeStatement, queryRow, queryRows } from '../database/query.js';

function parsePlanRow(row) {
  return {
    ...row,
    slots: row.slots.map(slot => ({
      ...slot,
      start: new Date(slot.start),
      end: new Date(slot.end),
    })),
  };
}

export async function listPlans(db, deviceIds) {
  const rows = await queryRows(
    db,
    'select * from charge_plans where device_id = any($1)',
    [deviceIds],
  );
  return rows.map(parsePlanRow);
}

export async function findPlan(db, deviceId) {
  const [plan] = await listPlans(db, [deviceId]);
  return plan ?? null;
}

/** Inserts or replaces plans. The caller holds the locks of their devices. */
export function savePlans(db, plans) {
  return executeStatement(
    db,
    `insert into charge_plans (
       device_id, ready_by, ready_time, target_pct, is_immediate, status, failure_reason, slots,
       is_provisional, has_enough_time, stalled_ms, measured_power_kw, measurement, session,
       needs_replan, notified_ready_by, updated_at
     )
     select * from jsonb_to_recordset($1) as plan (
       "deviceId" uuid, "readyBy" timestamptz, "readyTime" text, "targetPct" smallint,
       "isImmediate" boolean, status text, "failureReason" text, slots jsonb,
       "isProvisional" boolean, "hasEnoughTime" boolean, "stalledMs" bigint,
       "measuredPowerKw" double precision, measurement jsonb, session jsonb,
       "needsReplan" boolean, "notifiedReadyBy" timestamptz, "updatedAt" timestamptz
     )
     on conflict (device_id) do update set
       ready_by = excluded.ready_by, ready_time = excluded.ready_time,
       target_pct = excluded.target_pct, is_immediate = excluded.is_immediate,
       status = excluded.status, failure_reason = excluded.failure_reason, slots = excluded.slots,
       is_provisional = excluded.is_provisional, has_enough_time = excluded.has_enough_time,
       stalled_ms = excluded.stalled_ms, measured_power_kw = excluded.measured_power_kw,
       measurement = excluded.measurement, session = excluded.session,
       needs_replan = excluded.needs_replan, notified_ready_by = excluded.notified_ready_by,
       updated_at = excluded.updated_at`,
    [JSON.stringify(plans)],
  );
}

/** Deletes a plan and returns its `{ targetPct }`, or null if there was none. */
export function deletePlan(db, deviceId) {
  return queryRow(
    db,
    'delete from charge_plans where device_id = $1 returning target_pct',
    [deviceId],
  );
}

/** The cars that have something left to charge: all, or those of customerId. */
export async function listUnfinishedPlanDeviceIds(db, customerId) {
  const rows = await queryRows(
    db,
    `select device_id from charge_plans
     join devices on devices.id = charge_plans.device_id
     where status <> 'done' and ($1::uuid is null or customer_id = $1)
     order by device_id`,
    [customerId],
  );
  return rows.map(row => row.deviceId);
}

/** Locks devices and returns each with the prices of its customer's running contract. */
export function lockCarsWithContracts(db, deviceIds) {
  return queryRows(
    db,
    `select devices.*, json_build_object(
       'id', contracts.id, 'tariff', tariff, 'workPriceCt', work_price_ct,
       'dynamicComponentCt', dynamic_component_ct
     ) as contract
     from devices
     join contracts on contracts.customer_id = devices.customer_id and contracts.status <> 'ended'
     where devices.id = any($1)
     order by devices.id
     for no key update of devices`,
    [deviceIds],
  );
}

export function insertCharge(db, deviceId, charge) {
  return executeStatement(
    db,
    `insert into charges (
       device_id, started_at, ended_at, start_pct, end_pct, energy_kwh, cost_eur, saving_eur
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      deviceId,
      charge.startedAt,
      charge.endedAt,
      charge.startPct,
      charge.endPct,
      charge.energyKwh,
      charge.costEur,
      charge.savingEur,
    ],
  );
}

/** A car's charges, newest first: all of them, or limit after the charge with the id cursor. */
export function listCharges(db, deviceId, { cursor, limit } = {}) {
  return queryRows(
    db,
    `select * from charges
     where device_id = $1 and (
       $2::uuid is null
       or (ended_at, id) < (select ended_at, id from charges where id = $2 and device_id = $1)
     )
     order by ended_at desc, id desc
     limit $3`,
    [deviceId, cursor, limit],
  );
}

export function sumCharges(db, deviceId) {
  return queryRow(
    db,
    `select coalesce(sum(energy_kwh), 0) as total_kwh, sum(saving_eur) as total_saving_eur
     from charges
     where device_id = $1`,
    [deviceId],
  );
}
