import { getStartDateLimits, toBerlinDate } from '@arnika/domain';
import { saveMarketLocationId } from '../contracts/marketLocation.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { OperatorError } from '../errors.js';
import { assignMeter, endMeterAssignments } from '../meters/assignments.js';
import { markContractConfirmed } from './queries.js';
import { lockPendingSwitch } from './lockPendingSwitch.js';
import { enqueueSupplierNotice } from './supplierNotice.js';

function requireStartDateInRange(contract, startDate, today) {
  const { latestDate } = getStartDateLimits(today);
  if (startDate < contract.startDate || startDate > latestDate) {
    throw new OperatorError(
      `Start date ${startDate} is not between the contract's ${contract.startDate} and ${latestDate}`,
    );
  }
}

/**
 * Records the grid operator's confirmation and returns the contract. A later
 * startDate postpones the supply, also of a switch that is already confirmed.
 */
export function confirmSwitch(
  { pool, clock },
  { contractId, startDate, marketLocationId },
) {
  const now = clock.now();
  const today = toBerlinDate(now);
  return runTransaction(pool, async db => {
    const pendingContract = await lockPendingSwitch(db, contractId, today);
    const confirmedStartDate = startDate ?? pendingContract.startDate;
    requireStartDateInRange(pendingContract, confirmedStartDate, today);
    if (marketLocationId) {
      await saveMarketLocationId(db, contractId, marketLocationId);
    }
    const isPostponed = confirmedStartDate > pendingContract.startDate;
    if (pendingContract.confirmedAt && !isPostponed) {
      return pendingContract;
    }

    const contract = await markContractConfirmed(
      db,
      { contractId, startDate: confirmedStartDate },
      now,
    );
    await endMeterAssignments(db, contractId, pendingContract.startDate);
    await assignMeter(db, contract, contract.startDate);
    await enqueueCustomerEmail(db, contract.customerId, {
      template: 'switches.confirmedEmail',
      values: contract,
      noteKeys: isPostponed ? ['switches.postponedNote'] : [],
    });
    if (isPostponed) {
      await enqueueSupplierNotice(db, contract, 'startPostponed');
    }
    return contract;
  });
}
