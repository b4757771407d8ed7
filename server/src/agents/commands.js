import { parseArgument } from '../cli/parseArgument.js';
import { emailSchema } from '../http/schemas.js';
import { disableAgent } from './disableAgent.js';
import { enableAgent, listAgents } from './queries.js';

function parseEmail(value) {
  return parseArgument(emailSchema, value, 'an e-mail address');
}

export default function addAgentCommands(program, createAction) {
  const agents = program
    .command('agents')
    .description('manage the accounts of the support console');

  agents
    .command('add')
    .description('create an agent, or enable a disabled one')
    .argument('<email>', 'receives the log-in codes', parseEmail)
    .action(
      createAction(async ({ pool, clock, print }, email) => {
        const isAdded = await enableAgent(pool, email, clock.now());
        print(
          isAdded ? `Added agent ${email}.` : `${email} is already an agent.`,
        );
      }),
    );

  agents
    .command('disable')
    .description("block an agent's log-in and close their open consoles")
    .argument('<email>', 'from "agents list"', parseEmail)
    .action(
      createAction(async (context, email) => {
        await disableAgent(context, email);
        context.print(`Disabled agent ${email}.`);
      }),
    );

  agents
    .command('list')
    .description('list the agents')
    .action(
      createAction(async ({ pool, print }) => {
        const lines = (await listAgents(pool)).map(({ email, disabledAt }) =>
          disabledAt ? `${email} (disabled)` : email,
        );
        print(lines.join('\n') || 'There are no agents.');
      }),
    );
}
