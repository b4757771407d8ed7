import { executeStatement, queryRow, queryRows } from '../database/query.js';

export function listCustomerDevices(db, customerId) {
  return queryRows(
    db,
    `select devices.*, device_links.is_revoked as needs_reconnect
     from devices
     join device_links on device_links.id = devices.link_id
     where devices.customer_id = $1
     order by devices.kind, devices.device_number`,
    [customerId],
  );
}

export function findDevice(db, deviceId) {
  return queryRow(db, 'select * from devices where id = $1', [deviceId]);
}

/** Returns the device, or null, and serializes changes to it, its plan and its schedule. */
export function lockDevice(db, deviceId) {
  return queryRow(db, 'select * from devices where id = $1 for no key update', [
    deviceId,
  ]);
}

/** Deletes a vendor's device from any customer but the link's, and returns `{ customerId }` or null. */
export function deleteDeviceOfOtherCustomer(db, link, externalId) {
  return queryRow(
    db,
    `delete from devices where vendor = $1 and external_id = $2 and customer_id <> $3
     returning customer_id`,
    [link.vendor, externalId, link.customerId],
  );
}

/** Adds a vendor's device. A reconnected one keeps its name, schedule and plan. */
export function saveLinkedDevice(db, link, device, now) {
  return executeStatement(
    db,
    `insert into devices (
       vendor, external_id, customer_id, link_id, kind, name, state, online,
       last_seen_at, next_sync_at, schedule_handled_until
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9, $9)
     on conflict (vendor, external_id) do update set link_id = $4, online = $8, next_sync_at = $9
       where devices.customer_id = $3`,
    [
      link.vendor,
      device.externalId,
      link.customerId,
      link.id,
      device.kind,
      device.name,
      device.state,
      device.online,
      now,
    ],
  );
}

export function saveDeviceState(db, device) {
  return executeStatement(
    db,
    `update devices set state = $2, online = $3, last_seen_at = $4, next_sync_at = $5
     where id = $1`,
    [
      device.id,
      device.state,
      device.online,
      device.lastSeenAt,
      device.nextSyncAt,
    ],
  );
}

export function saveDeviceName(db, deviceId, name) {
  return executeStatement(db, 'update devices set name = $2 where id = $1', [
    deviceId,
    name,
  ]);
}

export function deleteDevice(db, deviceId) {
  return executeStatement(db, 'delete from devices where id = $1', [deviceId]);
}

export function deleteCustomerDevices(db, customerId) {
  return executeStatement(db, 'delete from devices where customer_id = $1', [
    customerId,
  ]);
}

/** The ids of a vendor's devices whose sync is due, the longest overdue first. */
export function listDueDevices(db, vendor, now) {
  return queryRows(
    db,
    'select id from devices where vendor = $1 and next_sync_at <= $2 order by next_sync_at',
    [vendor, now],
  );
}

/** Returns the device if it is still due, and makes it due again at retryAt. */
export function claimDueDevice(db, deviceId, { now, retryAt }) {
  return queryRow(
    db,
    'update devices set next_sync_at = $3 where id = $1 and next_sync_at <= $2 returning *',
    [deviceId, now, retryAt],
  );
}

/** Brings syncs forward. Each of syncs is `{ deviceId, nextSyncAt }`. */
export function advanceSyncTimes(db, syncs) {
  return executeStatement(
    db,
    `update devices set next_sync_at = sync.next_sync_at
     from unnest($1::uuid[], $2::timestamptz[]) as sync (device_id, next_sync_at)
     where devices.id = sync.device_id and sync.next_sync_at < devices.next_sync_at`,
    [syncs.map(sync => sync.deviceId), syncs.map(sync => sync.nextSyncAt)],
  );
}
