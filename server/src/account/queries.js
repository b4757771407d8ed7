import { executeStatement, queryRows } from '../database/query.js';

export async function listUnpaidTotalsEur(db, customerId) {
  const invoices = await queryRows(
    db,
    "select total_eur from invoices where customer_id = $1 and status <> 'paid'",
    [customerId],
  );
  return invoices.map(invoice => invoice.totalEur);
}

export function listCustomerDeposits(db, customerId) {
  return queryRows(
    db,
    `select deposits.* from deposits join contracts on contracts.id = contract_id
     where customer_id = $1
     order by effective_from`,
    [customerId],
  );
}

/** The readings of all contracts, replaced and deleted ones included. */
export function listCustomerReadings(db, customerId) {
  return queryRows(
    db,
    `select contract_id, read_at, value_kwh, meter_index, origin, photo_id, removed_at
     from meter_readings join contracts on contracts.id = contract_id
     where customer_id = $1
     order by read_at, meter_index`,
    [customerId],
  );
}

export function listCustomerPhotos(db, customerId) {
  return queryRows(
    db,
    'select id, created_at from photos where customer_id = $1 order by created_at',
    [customerId],
  );
}

export async function deleteReadingsAndPhotos(db, customerId) {
  await executeStatement(
    db,
    `delete from meter_readings
     where contract_id in (select id from contracts where customer_id = $1)`,
    [customerId],
  );
  await executeStatement(db, 'delete from photos where customer_id = $1', [
    customerId,
  ]);
}
