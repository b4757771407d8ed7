import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** Appends to the ledger. The database refuses an entry that would overdraw it. */
export function addWalletEntry(db, entry, now) {
  const { customerId, amountEur, reason, referralId, voucherId } = entry;
  return executeStatement(
    db,
    `insert into wallet_entries (customer_id, amount_eur, reason, referral_id, voucher_id, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [customerId, amountEur, reason, referralId, voucherId, now],
  );
}

export async function getBalanceEur(db, customerId) {
  const latestEntry = await queryRow(
    db,
    'select balance_eur from wallet_entries where customer_id = $1 order by entry_number desc limit 1',
    [customerId],
  );
  return latestEntry?.balanceEur ?? 0;
}

/** A customer's entries, newest first. Without maxCount, all of them. */
export function listWalletEntries(db, { customerId, cursor, maxCount }) {
  return queryRows(
    db,
    `select id, entry_number, amount_eur, reason, created_at,
       (select code from vouchers where id = voucher_id) as voucher_code
     from wallet_entries
     where customer_id = $1 and ($2::bigint is null or entry_number < $2)
     order by entry_number desc
     limit $3`,
    [customerId, cursor, maxCount],
  );
}

/** A customer's open vouchers, newest first. One that has just expired is open until the job runs. */
export function listOpenVouchers(db, customerId) {
  return queryRows(
    db,
    `select * from vouchers where customer_id = $1 and status = 'open'
     order by created_at desc, code`,
    [customerId],
  );
}

export function listExpiredVouchers(db, now) {
  return queryRows(
    db,
    "select id, customer_id from vouchers where status = 'open' and expires_at <= $1",
    [now],
  );
}

export function findVoucher(db, { customerId, voucherId }) {
  return queryRow(
    db,
    'select * from vouchers where customer_id = $1 and id = $2',
    [customerId, voucherId],
  );
}

export function findVoucherByIdempotencyKey(
  db,
  { customerId, idempotencyKey },
) {
  return queryRow(
    db,
    'select * from vouchers where customer_id = $1 and idempotency_key = $2',
    [customerId, idempotencyKey],
  );
}

export function insertVoucher(db, voucher, now) {
  const { customerId, idempotencyKey, code, amountEur, expiresAt } = voucher;
  return queryRow(
    db,
    `insert into vouchers (customer_id, idempotency_key, code, amount_eur, expires_at, created_at)
     values ($1, $2, $3, $4, $5, $6)
     returning *`,
    [customerId, idempotencyKey, code, amountEur, expiresAt, now],
  );
}

export function updateVoucherStatus(db, voucherId, status) {
  return executeStatement(db, 'update vouchers set status = $2 where id = $1', [
    voucherId,
    status,
  ]);
}
