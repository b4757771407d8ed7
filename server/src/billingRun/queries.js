import { executeStatement, queryRow, queryRows } from '../database/query.js';

/**
 * The ids of contracts that may have an invoice due today: a deposit, or a
 * settlement unless it is known to be waiting for meter data that hasn't come.
 * The domain's rules decide under the contract's lock.
 */
export async function listBillableContractIds(db, today) {
  const rows = await queryRows(
    db,
    `select id from contracts,
       lateral (select coalesce(settled_until, start_date) as period_start) as unsettled
     where status <> 'pending_switch'
       and (end_date is null or period_start <= end_date)
       and (
         date_trunc('month', least($1::date, end_date)::timestamp)
           > coalesce(last_debit_date, start_date - 1)
         or (
           least(period_start + interval '1 year', end_date + 1) <= $1
           and id not in (
             select contract_id from postponed_settlements as postponed
             where cause = 'awaiting_meter_data' and cause_date > $1
               and not exists (
                 select from meter_readings
                 where contract_id = postponed.contract_id
                   and read_at >= closing_date and removed_at is null
               )
               and not exists (
                 select from consumption_days
                 where contract_id = postponed.contract_id and date = closing_date - 1
               )
           )
         )
       )
     order by contract_number`,
    [today],
  );
  return rows.map(row => row.id);
}

/** The newest contract of each customer whose credit has no further invoice to reduce. */
export function listContractsWithRemainingCredit(db) {
  return queryRows(
    db,
    `select distinct on (customer_id) * from contracts
     where settled_until > end_date
       and customer_id in (select customer_id from invoice_credits where remaining_eur > 0)
       and not exists (
         select from contracts as other
         where other.customer_id = contracts.customer_id
           and (other.end_date is null
             or coalesce(other.settled_until, other.start_date) <= other.end_date)
       )
     order by customer_id, contract_number desc`,
  );
}

/** Returns the updated contract. */
export function markDepositInvoiced(db, contractId, debitDate) {
  return queryRow(
    db,
    'update contracts set last_debit_date = $2 where id = $1 returning *',
    [contractId, debitDate],
  );
}

/** Returns the updated contract. */
export function markPeriodSettled(
  db,
  contractId,
  { period, closingRegisterWh },
  now,
) {
  return queryRow(
    db,
    `with resolved as (delete from postponed_settlements where contract_id = $1)
     update contracts set settled_until = $2, settled_register_wh = $3, settled_at = $4
     where id = $1
     returning *`,
    [contractId, period.end, closingRegisterWh, now],
  );
}

export function savePostponement(db, contractId, period, { cause, causeDate }) {
  return executeStatement(
    db,
    `insert into postponed_settlements (contract_id, closing_date, cause, cause_date)
     values ($1, $2, $3, $4)
     on conflict (contract_id) do update set closing_date = $2, cause = $3, cause_date = $4`,
    [contractId, period.end, cause, causeDate],
  );
}

/** The postponed settlements that need an operator's action. */
export function listBlockedSettlements(db) {
  return queryRows(
    db,
    `select contract_id, closing_date - 1 as period_end, cause, cause_date
     from postponed_settlements
     where cause <> 'awaiting_meter_data'
     order by closing_date, contract_id`,
  );
}

/** The deposit lines that were invoiced for a period. */
export async function listDepositLines(db, contractId, { start, end }) {
  const rows = await queryRows(
    db,
    `select content -> 'lines' as lines from invoices
     where contract_id = $1 and kind = 'deposit' and period_start >= $2 and period_start < $3
     order by period_start`,
    [contractId, start, end],
  );
  return rows.flatMap(row => row.lines).filter(line => line.type === 'deposit');
}

/** The `{ energyKwh, dayCount }` of the contract's latest settlement, or null. */
export function findSettledUsage(db, contractId) {
  return queryRow(
    db,
    `select content #> '{settlement,energyKwh}' as energy_kwh,
       period_end - period_start + 1 as day_count
     from invoices
     where contract_id = $1 and kind = 'annual'
     order by period_start desc
     limit 1`,
    [contractId],
  );
}

export function listConsumptionDays(db, contractId, { start, end }) {
  return queryRows(
    db,
    'select date, values_wh from consumption_days where contract_id = $1 and date >= $2 and date < $3',
    [contractId, start, end],
  );
}

export function listMeters(db, contractId) {
  return queryRows(
    db,
    `select lower(period) as start, meter_number from meter_assignments
     where contract_id = $1 and not isempty(period)
     order by start`,
    [contractId],
  );
}
