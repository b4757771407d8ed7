import { parseDateArgument } from '../cli/parseArgument.js';
import {
  CONTRACT_ARGUMENT,
  resolveContractArgument,
} from '../contracts/contractArgument.js';
import { addOperatorReading } from './addOperatorReading.js';
import { exchangeMeter } from './exchangeMeter.js';
import {
  parseKwhArgument,
  parseMeterNumberArgument,
  parseMeterTypeArgument,
} from './parseMeterArguments.js';
import { removeReading } from './removeReading.js';

const CONFIRMED_HELP = 'accept an increase of more than 50,000 kWh a year';

async function runAddReading(
  context,
  contractArgument,
  { value, date, confirmed },
) {
  const { id: contractId } = await resolveContractArgument(
    context.pool,
    contractArgument,
  );
  const { valueKwh, readAt } = await addOperatorReading(context, {
    contractId,
    valueKwh: value,
    readAt: date,
    confirmed,
  });
  context.print(
    `Recorded ${valueKwh} kWh on ${readAt} for contract ${contractId}.`,
  );
}

async function runRemoveReading(context, contractArgument, { date }) {
  const { id: contractId } = await resolveContractArgument(
    context.pool,
    contractArgument,
  );
  const { valueKwh } = await removeReading(context, {
    contractId,
    readAt: date,
  });
  context.print(
    `Removed ${valueKwh} kWh on ${date} from contract ${contractId}.`,
  );
}

async function runExchangeMeter(context, contractArgument, options) {
  const { id: contractId } = await resolveContractArgument(
    context.pool,
    contractArgument,
  );
  const date = await exchangeMeter(context, {
    contractId,
    date: options.date,
    oldValueKwh: options.oldValue,
    newValueKwh: options.newValue,
    meterNumber: options.meter,
    meterType: options.meterType,
    confirmed: options.confirmed,
  });
  context.print(
    `Contract ${contractId} has meter ${options.meter} from ${date}.`,
  );
}

export default function addMeterCommands(program, createAction) {
  const readings = program.command('readings').description('meter readings');

  readings
    .command('add')
    .description('record a reading from the grid operator or from support')
    .argument(...CONTRACT_ARGUMENT)
    .requiredOption('--value <kwh>', 'what the meter shows', parseKwhArgument)
    .option(
      '--date <date>',
      'the day of the reading (default: today)',
      parseDateArgument,
    )
    .option('--confirmed', CONFIRMED_HELP)
    .action(createAction(runAddReading));

  readings
    .command('remove')
    .description('remove a wrong reading, so that a lower one can be added')
    .argument(...CONTRACT_ARGUMENT)
    .requiredOption(
      '--date <date>',
      'the day of the reading',
      parseDateArgument,
    )
    .action(createAction(runRemoveReading));

  program
    .command('meters')
    .description("customers' meters")
    .command('exchange')
    .description("record that a contract's meter was replaced")
    .argument(...CONTRACT_ARGUMENT)
    .requiredOption(
      '--old-value <kwh>',
      "the old meter's last reading",
      parseKwhArgument,
    )
    .requiredOption(
      '--new-value <kwh>',
      "the new meter's first reading",
      parseKwhArgument,
    )
    .requiredOption(
      '--meter <number>',
      "the new meter's number",
      parseMeterNumberArgument,
    )
    .option(
      '--meter-type <type>',
      'standard or smart (default: unchanged)',
      parseMeterTypeArgument,
    )
    .option(
      '--date <date>',
      'the day of the exchange (default: today)',
      parseDateArgument,
    )
    .option('--confirmed', CONFIRMED_HELP)
    .action(createAction(runExchangeMeter));
}
