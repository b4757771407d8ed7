import { queryRow, queryRows } from '../database/query.js';

/** A customer's ($1) contracts, each with the cap that applies at or after the instant $2. */
const SELECT_CONTRACTS_SQL = `
  select contracts.*, cap.price_cap_ct, cap.price_cap_ct is not null as price_cap_enabled
  from contracts
  left join lateral (
    select price_cap_ct from price_caps
    where contract_id = contracts.id and (ends_at is null or ends_at > $2)
    order by starts_at
    limit 1
  ) as cap on true
  where customer_id = $1`;

/** The newest contract of SELECT_CONTRACTS_SQL. */
export const SELECT_CURRENT_CONTRACT_SQL = `${SELECT_CONTRACTS_SQL}
  order by contract_number desc
  limit 1`;

export function listContracts(db, customerId, now) {
  return queryRows(db, `${SELECT_CONTRACTS_SQL} order by contract_number`, [
    customerId,
    now,
  ]);
}

export function findCurrentContract(db, customerId, now) {
  return queryRow(db, SELECT_CURRENT_CONTRACT_SQL, [customerId, now]);
}

/** The customer's newest ended contract that has no final invoice yet, or null. */
export function findEndedUnsettledContract(db, customerId) {
  return queryRow(
    db,
    `select * from contracts
     where customer_id = $1 and status = 'ended' and coalesce(settled_until, start_date) <= end_date
     order by contract_number desc
     limit 1`,
    [customerId],
  );
}

/**
 * Returns the contract and holds its lock until the transaction ends. Whatever
 * changes a contract or the data that it is billed on takes this lock first.
 */
export function lockContract(db, contractId) {
  return queryRow(
    db,
    'select * from contracts where id = $1 for no key update',
    [contractId],
  );
}

export function findContractByIdempotencyKey(
  db,
  { customerId, idempotencyKey },
  now,
) {
  return queryRow(db, `${SELECT_CONTRACTS_SQL} and idempotency_key = $3`, [
    customerId,
    now,
    idempotencyKey,
  ]);
}

export function insertContract(db, contract) {
  return queryRow(
    db,
    `insert into contracts (
       customer_id, idempotency_key, street, postcode, city, meter_number, meter_type, tariff,
       yearly_kwh, work_price_ct, base_fee_eur, dynamic_component_ct, previous_supplier,
       start_date, created_at, status
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, 'pending_switch')
     returning *`,
    [
      contract.customerId,
      contract.idempotencyKey,
      contract.street,
      contract.postcode,
      contract.city,
      contract.meterNumber,
      contract.meterType,
      contract.tariff,
      contract.yearlyKwh,
      contract.workPriceCt,
      contract.baseFeeEur,
      contract.dynamicComponentCt,
      contract.previousSupplier,
      contract.startDate,
      contract.createdAt,
    ],
  );
}

export function markContractTerminated(db, contractId, termination, now) {
  const { status, endDate, reason, rejectionNote } = termination;
  return queryRow(
    db,
    `update contracts
     set status = $2, end_date = $3, termination_reason = $4, rejection_note = $5,
       terminated_at = $6,
       reading_request_date = case when $2 = 'cancelled' then least(reading_request_date, $3::date + 1) end
     where id = $1
     returning *`,
    [contractId, status, endDate, reason, rejectionNote, now],
  );
}

/**
 * Activates up to maxCount confirmed contracts whose start has come, and returns
 * them with their customer's email, language and name.
 */
export function markDueContractsActive(db, today, maxCount) {
  return queryRows(
    db,
    `update contracts set status = 'active'
     from customers
     where customers.id = customer_id and contracts.id = any(array(
       select id from contracts
       where status = 'pending_switch' and confirmed_at is not null and start_date <= $1
       order by start_date, id limit $2 for no key update
     ))
     returning contracts.*, email, language, name`,
    [today, maxCount],
  );
}

/** Like markDueContractsActive, for cancelled contracts whose last day is over. */
export function markDueContractsEnded(db, today, maxCount) {
  return queryRows(
    db,
    `update contracts set status = 'ended'
     from customers
     where customers.id = customer_id and contracts.id = any(array(
       select id from contracts
       where status = 'cancelled' and end_date < $1
       order by end_date, id limit $2 for no key update
     ))
     returning contracts.*, email, language, name`,
    [today, maxCount],
  );
}
