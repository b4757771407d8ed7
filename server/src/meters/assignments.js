import { executeStatement, queryRow } from '../database/query.js';
import { OperatorError } from '../errors.js';

export class MeterInUseError extends OperatorError {}

/**
 * Routes the data of contract.meterNumber to the contract, from firstDate to
 * the end of its supply. Throws a MeterInUseError if another contract gets it then.
 */
export async function assignMeter(db, { id, meterNumber, endDate }, firstDate) {
  const insertedCount = await executeStatement(
    db,
    `insert into meter_assignments (meter_number, period, contract_id)
     values ($1, daterange($2, $3, '[]'), $4)
     on conflict do nothing`,
    [meterNumber, firstDate, endDate, id],
  );
  if (insertedCount > 0) {
    return;
  }
  const { contractId, lastDate } = await queryRow(
    db,
    `select contract_id, upper(period) - 1 as last_date from meter_assignments
     where meter_number = $1 and period && daterange($2, $3, '[]')
     order by period desc`,
    [meterNumber, firstDate, endDate],
  );
  throw new MeterInUseError(
    `Meter ${meterNumber} is not free from ${firstDate}: it is assigned to contract ${contractId} ${lastDate ? `until ${lastDate}` : 'with no end date'}`,
  );
}

/** Frees the contract's meters from the exclusive end on. */
export async function endMeterAssignments(db, contractId, end) {
  await executeStatement(
    db,
    'delete from meter_assignments where contract_id = $1 and lower(period) >= $2',
    [contractId, end],
  );
  await executeStatement(
    db,
    'update meter_assignments set period = period * daterange(null, $2) where contract_id = $1',
    [contractId, end],
  );
}
