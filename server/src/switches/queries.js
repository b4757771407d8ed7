import { queryRow, queryRows } from '../database/query.js';

/** The unconfirmed contracts in pending_switch, with their customer's `name`, soonest first. */
export function listPendingSwitches(db, { includesConfirmed = false } = {}) {
  return queryRows(
    db,
    `select contracts.*, customers.name
     from contracts join customers on customers.id = customer_id
     where status = 'pending_switch' and (confirmed_at is null or $1)
     order by start_date, contract_number`,
    [includesConfirmed],
  );
}

export function markContractConfirmed(db, { contractId, startDate }, now) {
  return queryRow(
    db,
    `update contracts set confirmed_at = $2, start_date = $3, reading_request_date = $3
     where id = $1
     returning *`,
    [contractId, now, startDate],
  );
}
