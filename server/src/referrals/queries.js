import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** Referrals with those fields of the referred contract that getReferralStatus reads. */
const SELECT_REFERRALS_SQL = `
  select referrals.id, sequence_number, referrer_id, referrals.status, reward, referrals.created_at,
    start_date, end_date, confirmed_at, terminated_at
  from referrals join contracts on contracts.id = contract_id`;

export function findReferrer(db, referralCode) {
  return queryRow(
    db,
    'select id from customers where referral_code = $1 and deleted_at is null',
    [referralCode],
  );
}

/** A referrer's referrals, newest first. Without maxCount, all of them. */
export function listReferrals(db, { customerId, cursor, maxCount }) {
  return queryRows(
    db,
    `${SELECT_REFERRALS_SQL}
     where referrer_id = $1 and ($2::bigint is null or sequence_number < $2)
     order by sequence_number desc
     limit $3`,
    [customerId, cursor, maxCount],
  );
}

export function lockReferral(db, { customerId, referralId }) {
  return queryRow(
    db,
    `${SELECT_REFERRALS_SQL}
     where referrals.id = $2 and referrer_id = $1
     for no key update of referrals`,
    [customerId, referralId],
  );
}

/** Locks signed_up referrals whose contract is terminated, or supplied since latestStartDate. */
export function lockDueReferrals(db, latestStartDate, maxCount) {
  return queryRows(
    db,
    `${SELECT_REFERRALS_SQL}
     where referrals.status = 'signed_up'
       and (terminated_at is not null or (confirmed_at is not null and start_date <= $1))
     order by sequence_number
     limit $2
     for no key update of referrals`,
    [latestStartDate, maxCount],
  );
}

/** Locks the signed_up referrals of a referred customer or e-mail address. */
export function lockEarlierReferrals(db, { customerId, emailHash }) {
  return queryRows(
    db,
    `${SELECT_REFERRALS_SQL}
     where referrals.status = 'signed_up'
       and (referred_customer_id = $1 or referred_email_hash = $2)
     order by sequence_number
     for no key update of referrals`,
    [customerId, emailHash],
  );
}

/** Returns null if the customer or address has a referral that is not cancelled. */
export function insertReferral(db, referral, now) {
  const { referrerId, emailHash, contract } = referral;
  return queryRow(
    db,
    `insert into referrals (
       referrer_id, referred_email_hash, referred_customer_id, contract_id,
       next_measurement_on, created_at
     )
     values ($1, $2, $3, $4, $5, $6)
     on conflict do nothing
     returning id`,
    [
      referrerId,
      emailHash,
      contract.customerId,
      contract.id,
      contract.startDate,
      now,
    ],
  );
}

export function updateReferral(db, { id, status, reward }) {
  return executeStatement(
    db,
    'update referrals set status = $2, reward = $3 where id = $1',
    [id, status, reward],
  );
}
