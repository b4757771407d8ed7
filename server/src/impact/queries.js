import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { READINGS_JSON_SQL } from '../readings/queries.js';

/** The number of a referrer's referrals that are not cancelled, and the Wh of all of them. */
export function getReferralTotals(db, customerId) {
  return queryRow(
    db,
    `select count(*) filter (where status <> 'cancelled') as referral_count,
       coalesce(sum(energy_wh), 0) as energy_wh
     from referrals where referrer_id = $1`,
    [customerId],
  );
}

/** Referred contracts that are due to be measured, each with its `readings`. */
export function listContractsToMeasure(db, today, maxCount) {
  return queryRows(
    db,
    `select contracts.*, ${READINGS_JSON_SQL} as readings
     from referrals join contracts on contracts.id = contract_id
     where next_measurement_on <= $1
     order by next_measurement_on
     limit $2`,
    [today, maxCount],
  );
}

/** Stores measurements of `{ contractId, energyWh, nextMeasurementOn }`. */
export function saveMeasurements(db, measurements) {
  return executeStatement(
    db,
    `update referrals set energy_wh = "energyWh", next_measurement_on = "nextMeasurementOn"
     from json_to_recordset($1) as measurement (
       "contractId" uuid, "energyWh" bigint, "nextMeasurementOn" date
     )
     where contract_id = "contractId"`,
    [JSON.stringify(measurements)],
  );
}
