import { cancelContract, withdrawContract } from './cancelContract.js';
import {
  CONTRACT_ARGUMENT,
  resolveContractArgument,
} from './contractArgument.js';

function createTerminationHandler(terminateOwnContract) {
  return async (context, contractArgument) => {
    const { id: contractId, customerId } = await resolveContractArgument(
      context.pool,
      contractArgument,
    );
    const { status, endDate } = await terminateOwnContract(context, {
      customerId,
      contractId,
    });
    context.print(
      `Contract ${contractId} is ${status}, with the end date ${endDate}.`,
    );
  };
}

export default function addContractCommands(program, createAction) {
  const contracts = program
    .command('contracts')
    .description('record what a customer declares by letter, e-mail or chat');

  contracts
    .command('cancel')
    .description('cancel a contract as the customer would today')
    .argument(...CONTRACT_ARGUMENT)
    .action(createAction(createTerminationHandler(cancelContract)));

  contracts
    .command('withdraw')
    .description('withdraw from a contract as the customer would today')
    .argument(...CONTRACT_ARGUMENT)
    .action(createAction(createTerminationHandler(withdrawContract)));
}
