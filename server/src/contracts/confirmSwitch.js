import { runTransaction } from '../database/query.js';
import { OperatorError } from '../errors.js';
import { lockContract, markContractConfirmed } from './queries.js';

/** Records the grid operator's confirmation, with a later startDate if given. */
export function confirmSwitch({ pool, clock }, { contractId, startDate }) {
  return runTransaction(pool, async db => {
    const contract = await lockContract(db, contractId);
    if (contract?.status !== 'pending_switch' || contract.confirmedAt) {
      throw new OperatorError(
        `Contract ${contractId} has no unconfirmed switch`,
      );
    }
    await markContractConfirmed(
      db,
      { ...contract, startDate: startDate ?? contract.startDate },
      clock.now(),
    );
  });
}
