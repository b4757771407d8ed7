import { executeStatement, queryRow, queryRows } from '../database/query.js';

export function saveAuthorization(
  db,
  { customerId, vendor, stateHash, expiresAt },
) {
  return executeStatement(
    db,
    `insert into device_authorizations (customer_id, vendor, state_hash, expires_at)
     values ($1, $2, $3, $4)
     on conflict (customer_id) do update set vendor = $2, state_hash = $3, expires_at = $4`,
    [customerId, vendor, stateHash, expiresAt],
  );
}

/** Deletes and returns the customer's unexpired authorization with that state. */
export function consumeAuthorization(db, { customerId, stateHash }, now) {
  return queryRow(
    db,
    `delete from device_authorizations
     where customer_id = $1 and state_hash = $2 and expires_at > $3
     returning vendor`,
    [customerId, stateHash, now],
  );
}

export function deleteAuthorization(db, customerId) {
  return executeStatement(
    db,
    'delete from device_authorizations where customer_id = $1',
    [customerId],
  );
}

export function insertLink(db, link, now) {
  return queryRow(
    db,
    `insert into device_links (
       customer_id, vendor, encrypted_access_token, encrypted_refresh_token, token_expires_at,
       created_at
     )
     values ($1, $2, $3, $4, $5, $6)
     returning *`,
    [
      link.customerId,
      link.vendor,
      link.encryptedAccessToken,
      link.encryptedRefreshToken,
      link.tokenExpiresAt,
      now,
    ],
  );
}

export function findLink(db, linkId) {
  return queryRow(db, 'select * from device_links where id = $1', [linkId]);
}

/** Succeeds for one caller at a time, and only while the link's tokens are unchanged. */
export async function acquireRefreshLease(db, { id, encryptedAccessToken }) {
  const rowCount = await executeStatement(
    db,
    `update device_links set refresh_lease_until = now() + interval '1 minute'
     where id = $1 and encrypted_access_token = $2 and not is_revoked
       and (refresh_lease_until is null or refresh_lease_until < now())`,
    [id, encryptedAccessToken],
  );
  return rowCount === 1;
}

export function releaseRefreshLease(db, linkId, isRevoked) {
  return executeStatement(
    db,
    'update device_links set refresh_lease_until = null, is_revoked = $2 where id = $1',
    [linkId, isRevoked],
  );
}

export function saveLinkTokens(db, linkId, tokens) {
  return executeStatement(
    db,
    `update device_links
     set encrypted_access_token = $2, encrypted_refresh_token = $3, token_expires_at = $4,
       refresh_lease_until = null
     where id = $1`,
    [
      linkId,
      tokens.encryptedAccessToken,
      tokens.encryptedRefreshToken,
      tokens.tokenExpiresAt,
    ],
  );
}

/** Deletes and returns the customer's links that no device uses. */
export function deleteUnusedLinks(db, customerId) {
  return queryRows(
    db,
    `delete from device_links
     where customer_id = $1 and not exists (select from devices where link_id = device_links.id)
     returning vendor, encrypted_refresh_token`,
    [customerId],
  );
}
