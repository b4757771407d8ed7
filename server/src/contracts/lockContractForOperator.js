import { OperatorError } from '../errors.js';
import { lockContract } from './queries.js';

/** Like lockContract, for an id from the command line. */
export async function lockContractForOperator(db, contractId) {
  const contract = await lockContract(db, contractId);
  if (!contract) {
    throw new OperatorError(`No contract has the id ${contractId}`);
  }
  return contract;
}
