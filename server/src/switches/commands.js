import { stringify } from 'csv-stringify/sync';
import { parseArgument, parseDateArgument } from '../cli/parseArgument.js';
import {
  CONTRACT_ARGUMENT,
  resolveContractArgument,
} from '../contracts/contractArgument.js';
import { parseMarketLocationId } from '../contracts/marketLocation.js';
import { createTextSchema } from '../http/schemas.js';
import { confirmSwitch } from './confirmSwitch.js';
import { listPendingSwitches } from './queries.js';
import { rejectSwitch } from './rejectSwitch.js';

const MAX_REASON_LENGTH = 300;

const LIST_COLUMNS = [
  'id',
  'contractNumber',
  'state',
  'startDate',
  'meterNumber',
  'meterType',
  'previousSupplier',
  'name',
  'address',
];

function parseReason(value) {
  return parseArgument(
    createTextSchema(MAX_REASON_LENGTH),
    value,
    `a reason of 1 to ${MAX_REASON_LENGTH} characters`,
  );
}

async function printPendingSwitches({ pool, print }, { all }) {
  const contracts = await listPendingSwitches(pool, { includesConfirmed: all });
  if (contracts.length === 0) {
    print('No switch is pending.');
    return;
  }
  const rows = contracts.map(contract => ({
    ...contract,
    state: contract.confirmedAt ? 'confirmed' : 'unconfirmed',
  }));
  print(
    stringify(rows, {
      columns: LIST_COLUMNS,
      header: true,
      delimiter: '\t',
      eof: false,
      escape_formulas: true,
    }),
  );
}

async function runConfirmSwitch(
  context,
  contractArgument,
  { startDate, marketLocationId },
) {
  const { id: contractId } = await resolveContractArgument(
    context.pool,
    contractArgument,
  );
  const contract = await confirmSwitch(context, {
    contractId,
    startDate,
    marketLocationId,
  });
  context.print(
    `Confirmed the switch of contract ${contractId} for ${contract.startDate}.`,
  );
}

async function runRejectSwitch(context, contractArgument, { reason }) {
  const { id: contractId } = await resolveContractArgument(
    context.pool,
    contractArgument,
  );
  await rejectSwitch(context, { contractId, rejectionNote: reason });
  context.print(`Rejected the switch of contract ${contractId}.`);
}

export default function addSwitchCommands(program, createAction) {
  const switches = program
    .command('switches')
    .description('process pending switches');

  switches
    .command('list')
    .description('list the switches that wait for a decision, tab-separated')
    .option('--all', 'also list confirmed switches before their start')
    .action(createAction(printPendingSwitches));

  switches
    .command('confirm')
    .description("record the grid operator's confirmation")
    .argument(...CONTRACT_ARGUMENT)
    .option('--start-date <date>', 'a later start of supply', parseDateArgument)
    .option(
      '--market-location-id <id>',
      "the supply point's 11-digit ID, which settlements must show",
      parseMarketLocationId,
    )
    .action(createAction(runConfirmSwitch));

  switches
    .command('reject')
    .description('end a contract whose switch cannot take place')
    .argument(...CONTRACT_ARGUMENT)
    .option(
      '--reason <text>',
      'the explanation that the customer reads',
      parseReason,
    )
    .action(createAction(runRejectSwitch));
}
