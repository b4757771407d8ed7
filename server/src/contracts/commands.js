import { cancelContract, withdrawContract } from './cancelContract.js';
import {
  CONTRACT_ARGUMENT,
  resolveContractArgument,
} from './contractArgument.js';
import {
  parseMarketLocationId,
  saveMarketLocationId,
} from './marketLocation.js';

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

async function runSetMarketLocation(
  { pool, print },
  contractArgument,
  marketLocationId,
) {
  const { id: contractId } = await resolveContractArgument(
    pool,
    contractArgument,
  );
  await saveMarketLocationId(pool, contractId, marketLocationId);
  print(
    `Contract ${contractId} has the market location ID ${marketLocationId}.`,
  );
}

export default function addContractCommands(program, createAction) {
  const contracts = program
    .command('contracts')
    .description(
      'record what a customer or the grid operator declares outside the app',
    );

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

  contracts
    .command('set-market-location')
    .description('add or correct the market location ID for later settlements')
    .argument(...CONTRACT_ARGUMENT)
    .argument('<market-location-id>', '11 digits', parseMarketLocationId)
    .action(createAction(runSetMarketLocation));
}
