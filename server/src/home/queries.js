import { SELECT_CURRENT_CONTRACT_SQL } from '../contracts/queries.js';
import { queryRow } from '../database/query.js';
import { DEPOSITS_JSON_SQL } from '../deposit/queries.js';
import { READINGS_JSON_SQL } from '../readings/queries.js';

/** The current contract with its `deposits` and a standard meter's `readings`, in one round trip. */
export function findContractWithHistory(db, customerId, now) {
  return queryRow(
    db,
    `select contracts.*, ${DEPOSITS_JSON_SQL} as deposits,
       case when meter_type = 'standard' then ${READINGS_JSON_SQL} end as readings
     from (${SELECT_CURRENT_CONTRACT_SQL}) as contracts`,
    [customerId, now],
  );
}
