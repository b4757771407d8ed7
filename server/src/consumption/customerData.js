import { executeStatement, queryRows } from '../database/query.js';

export async function exportConsumptionData(db, customerId) {
  const consumptionDays = await queryRows(
    db,
    `select contract_id, date, to_json(values_wh) as quarter_hour_values_wh
     from contracts
     join consumption_days on contract_id = contracts.id
     where customer_id = $1
     order by date`,
    [customerId],
  );
  const priceCaps = await queryRows(
    db,
    `select contract_id, price_cap_ct, monthly_fee_eur, starts_at, ends_at
     from contracts
     join price_caps on contract_id = contracts.id
     where customer_id = $1
     order by starts_at`,
    [customerId],
  );
  const liveWatts = await queryRows(
    db,
    'select measured_at, recent_watts from live_watts where customer_id = $1',
    [customerId],
  );
  return { consumptionDays, priceCaps, liveWatts };
}

/** Deletes the load profile. The invoices keep the totals that they billed. */
export async function deleteConsumptionData(db, customerId) {
  await executeStatement(
    db,
    `delete from consumption_days
     where contract_id in (select id from contracts where customer_id = $1)`,
    [customerId],
  );
  await executeStatement(db, 'delete from live_watts where customer_id = $1', [
    customerId,
  ]);
}
