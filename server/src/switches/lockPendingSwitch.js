import { hasSupplyBegun } from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import { OperatorError } from '../errors.js';

/** Locks and returns a contract whose switch the operator can still decide. */
export async function lockPendingSwitch(db, contractId, today) {
  const contract = await lockContract(db, contractId);
  if (hasSupplyBegun(contract, today)) {
    throw new OperatorError(
      `Contract ${contractId} has no pending switch: its supply began on ${contract.startDate}`,
    );
  }
  if (contract.status === 'ended') {
    throw new OperatorError(
      `Contract ${contractId} has no pending switch: it was ended by ${contract.terminationReason}`,
    );
  }
  return contract;
}
