import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** A customer's ($1) newest contract, with the cap that applies at or after the instant $2. */
export const SELECT_CURRENT_CONTRACT_SQL = `
  select contracts.*, cap.price_cap_ct, cap.price_cap_ct is not null as price_cap_enabled
  from contracts
  left join lateral (
    select price_cap_ct from price_caps
    where contract_id = contracts.id and (ends_at is null or ends_at > $2)
    order by starts_at desc
    limit 1
  ) as cap on true
  where customer_id = $1
  order by contract_number desc
  limit 1`;

export function findCurrentContract(db, customerId, now) {
  return queryRow(db, SELECT_CURRENT_CONTRACT_SQL, [customerId, now]);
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

export function findContractByIdempotencyKey(db, customerId, idempotencyKey) {
  return queryRow(
    db,
    'select * from contracts where customer_id = $1 and idempotency_key = $2',
    [customerId, idempotencyKey],
  );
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

export async function markContractConfirmed(
  db,
  { id, meterNumber, startDate },
  now,
) {
  await executeStatement(
    db,
    'update contracts set confirmed_at = $2, start_date = $3 where id = $1',
    [id, now, startDate],
  );
  await executeStatement(
    db,
    `insert into meter_assignments (contract_id, meter_number, period)
     values ($1, $2, daterange($3, null))`,
    [id, meterNumber, startDate],
  );
}

export function activateDueContracts(db, today) {
  return queryRows(
    db,
    `update contracts set status = 'active'
     where status = 'pending_switch' and confirmed_at is not null and start_date <= $1
     returning *`,
    [today],
  );
}
