import { addMonths, getMonthStart } from '@arnika/domain';
import { cancelContract } from '../../server/src/contracts/cancelContract.js';

/** The `ended` login's supply ends with the month three months ago. */
export function listContractEvents(today) {
  return [
    {
      date: addMonths(getMonthStart(today), -3),
      run: (context, { ended }) =>
        cancelContract(context, {
          customerId: ended.id,
          contractId: ended.contract.id,
        }),
    },
  ];
}
