import { hasSupplyBegun, toBerlinDate } from '@arnika/domain';
import { requireCurrentContract } from './currentContract.js';
import { findEndedUnsettledContract, lockContract } from './queries.js';

/**
 * The contract that a customer's readings belong to. Until the supply of
 * currentContract begins, an earlier contract that lacks its final invoice keeps
 * them, because an estimate on a final invoice is never corrected.
 */
export async function getReadingContract(db, currentContract, now) {
  if (hasSupplyBegun(currentContract, toBerlinDate(now))) {
    return currentContract;
  }
  const { customerId } = currentContract;
  return (await findEndedUnsettledContract(db, customerId)) ?? currentContract;
}

/** getReadingContract by customerId. Throws a 409 if the customer has no contract. */
export async function requireReadingContract(db, customerId, now) {
  const currentContract = await requireCurrentContract(db, customerId, now);
  return getReadingContract(db, currentContract, now);
}

/** Like requireReadingContract, with the lock of lockContract. */
export async function lockReadingContract(db, customerId, now) {
  const { id } = await requireReadingContract(db, customerId, now);
  return lockContract(db, id);
}
