import { hasUnsettledSupply } from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import { queryRow, runTransaction } from '../database/query.js';
import { OperatorError } from '../errors.js';

/**
 * Removes and returns the customer's or operator's reading of readAt. That may be
 * an annual invoice's closing reading: the next period opens from the billed value.
 */
export function removeReading({ pool, clock }, { contractId, readAt }) {
  return runTransaction(pool, async db => {
    const contract = await lockContract(db, contractId);
    const { settledUntil } = contract;
    if (
      !hasUnsettledSupply(contract) ||
      (settledUntil && readAt < settledUntil)
    ) {
      throw new OperatorError(
        `Contract ${contractId} is settled for ${readAt}`,
      );
    }
    const reading = await queryRow(
      db,
      `update meter_readings set removed_at = $3
       where contract_id = $1 and read_at = $2 and removed_at is null
         and origin in ('customer', 'operator')
       returning *`,
      [contractId, readAt, clock.now()],
    );
    if (!reading) {
      throw new OperatorError(
        `Contract ${contractId} has no customer or operator reading on ${readAt}`,
      );
    }
    return reading;
  });
}
