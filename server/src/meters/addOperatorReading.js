import { toBerlinDate } from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import { runTransaction } from '../database/query.js';
import { recordReading } from '../readings/recordReading.js';

/** Stores a reading from the grid operator or from support. readAt is today by default. */
export function addOperatorReading(
  { pool, clock },
  { contractId, valueKwh, readAt = toBerlinDate(clock.now()), confirmed },
) {
  return runTransaction(pool, async db => {
    const contract = await lockContract(db, contractId);
    const reading = { valueKwh, readAt, confirmed, origin: 'operator' };
    return recordReading(db, contract, reading, clock.now());
  });
}
