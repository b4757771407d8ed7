import { ConflictError } from '../errors.js';
import { findCurrentContract, lockContract } from './queries.js';

/** The customer's newest contract. Throws a 409 if they have none. */
export async function requireCurrentContract(db, customerId, now) {
  const contract = await findCurrentContract(db, customerId, now);
  if (!contract) {
    throw new ConflictError({ code: 'NO_CONTRACT' });
  }
  return contract;
}

/** Like requireCurrentContract, with the lock of lockContract. */
export async function lockCurrentContract(db, customerId, now) {
  const { id } = await requireCurrentContract(db, customerId, now);
  return lockContract(db, id);
}
