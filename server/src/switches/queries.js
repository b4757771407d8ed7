import { queryRow, queryRows } from '../database/query.js';

/** The contracts in pending_switch, with their customer's `name`, soonest first. */
export function listPendingSwitches(db) {
  return queryRows(
    db,
    `select contracts.*, customers.name
     from contracts join customers on customers.id = customer_id
     where status = 'pending_switch'
     order by start_date, contract_number`,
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

/** The unconfirmed switches that are due by latestStartDate, soonest first. */
export function listUnconfirmedSwitches(db, latestStartDate) {
  return queryRows(
    db,
    `select id, start_date from contracts
     where status = 'pending_switch' and confirmed_at is null and start_date <= $1
     order by start_date, contract_number`,
    [latestStartDate],
  );
}
