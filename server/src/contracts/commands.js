import { parseContractId, parseDateArgument } from '../cli/parseArgument.js';
import { confirmSwitch } from './confirmSwitch.js';

export default function addSwitchCommands(program, createAction) {
  const switches = program
    .command('switches')
    .description('process pending switches');

  switches
    .command('confirm')
    .description("record the grid operator's confirmation")
    .argument('<contract-id>', 'from "switches list"', parseContractId)
    .option('--start-date <date>', 'a later start of supply', parseDateArgument)
    .action(
      createAction(async (context, contractId, { startDate }) => {
        await confirmSwitch(context, { contractId, startDate });
        context.print(`Confirmed the switch of contract ${contractId}.`);
      }),
    );
}
