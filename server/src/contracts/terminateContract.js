import { getSupplyPeriod, getTermination, toBerlinDate } from '@arnika/domain';
import { deleteDaysFrom } from '../consumption/queries.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { endMeterAssignments } from '../meters/assignments.js';
import { enqueueSupplierNotice } from '../switches/supplierNotice.js';
import { markContractTerminated } from './queries.js';

/**
 * Gives a contract that the transaction of db has locked its end date, and
 * sends the dated confirmation. reason is 'cancellation', 'withdrawal' or 'rejection'.
 */
export async function terminateContract(
  db,
  contract,
  { reason, rejectionNote },
  now,
) {
  const { status, endDate } = getTermination(
    contract,
    reason,
    toBerlinDate(now),
  );
  const terminatedContract = await markContractTerminated(
    db,
    contract.id,
    { status, endDate, reason, rejectionNote },
    now,
  );
  const { end } = getSupplyPeriod(terminatedContract);
  await endMeterAssignments(db, contract.id, end);
  await deleteDaysFrom(db, contract.id, end);

  const isBeforeSupply = status === 'ended';
  await enqueueCustomerEmail(db, contract.customerId, {
    template: `contracts.${reason}Email.${isBeforeSupply ? 'beforeSupply' : 'duringSupply'}`,
    values: terminatedContract,
    noteKeys: rejectionNote ? ['contracts.rejectionNote'] : [],
  });
  if (isBeforeSupply) {
    await enqueueSupplierNotice(db, contract, 'switchStopped');
  }
}
