import { z } from 'zod';
import { queryRow } from '../database/query.js';
import { OperatorError } from '../errors.js';

/** The name and description of a command's contract argument. */
export const CONTRACT_ARGUMENT = [
  '<contract-id>',
  'the id, or the contract number that invoices and the console show',
];

/** The contract that the value of a CONTRACT_ARGUMENT names. */
export async function resolveContractArgument(db, value) {
  const id = z.guid().safeParse(value).data;
  const contractNumber = /^\d{1,15}$/.test(value) ? value : null;
  const contract = await queryRow(
    db,
    'select * from contracts where id = $1 or contract_number = $2',
    [id, contractNumber],
  );
  if (!contract) {
    throw new OperatorError(`No contract has the id or number "${value}"`);
  }
  return contract;
}
