import { toBerlinDate } from '@arnika/domain';
import { terminateContract } from '../contracts/terminateContract.js';
import { runTransaction } from '../database/query.js';
import { lockPendingSwitch } from './lockPendingSwitch.js';

/** Ends a contract before its supply. The customer is told rejectionNote. */
export function rejectSwitch({ pool, clock }, { contractId, rejectionNote }) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    const contract = await lockPendingSwitch(db, contractId, toBerlinDate(now));
    await terminateContract(
      db,
      contract,
      { reason: 'rejection', rejectionNote },
      now,
    );
  });
}
