import {
  getWithdrawalDeadline,
  isCancellable,
  isWithdrawable,
  toBerlinDate,
} from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { findCurrentContract, lockContract } from './queries.js';
import { terminateContract } from './terminateContract.js';

async function lockOwnContract(db, { customerId, contractId }) {
  const contract = await lockContract(db, contractId);
  if (contract?.customerId !== customerId) {
    throw new NotFoundError();
  }
  return contract;
}

/** Cancels at the end of the month, or at once before supply has begun. */
export function cancelContract({ pool, clock }, { customerId, contractId }) {
  return runTransaction(pool, async db => {
    const contract = await lockOwnContract(db, { customerId, contractId });
    const now = clock.now();
    if (!isCancellable(contract)) {
      throw new ConflictError({ code: 'CONTRACT_ALREADY_TERMINATED' });
    }
    await terminateContract(db, contract, { reason: 'cancellation' }, now);
    return findCurrentContract(db, customerId, now);
  });
}

/** The withdrawal function of BGB §356a. */
export function withdrawContract({ pool, clock }, { customerId, contractId }) {
  return runTransaction(pool, async db => {
    const contract = await lockOwnContract(db, { customerId, contractId });
    const now = clock.now();
    if (!isWithdrawable(contract, toBerlinDate(now))) {
      throw new ConflictError({
        code: isCancellable(contract)
          ? 'WITHDRAWAL_PERIOD_OVER'
          : 'CONTRACT_ALREADY_TERMINATED',
        values: { date: getWithdrawalDeadline(contract) },
      });
    }
    await terminateContract(db, contract, { reason: 'withdrawal' }, now);
    return findCurrentContract(db, customerId, now);
  });
}
