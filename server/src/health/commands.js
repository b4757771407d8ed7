import { OperatorError } from '../errors.js';
import { ALL_CHECKS } from '../allChecks.js';

async function runChecks(context) {
  const findings = (
    await Promise.all(ALL_CHECKS.map(runCheck => runCheck(context)))
  ).flat();
  findings.forEach(finding => context.print(finding));
  if (findings.length > 0) {
    throw new OperatorError(
      `Findings that need an operator: ${findings.length}`,
    );
  }
  context.print('Nothing needs an operator.');
}

export default function addCheckCommands(program, createAction) {
  program
    .command('checks')
    .description('monitoring')
    .command('run')
    .description('list what needs an operator; exits with 1 if anything does')
    .action(createAction(runChecks));
}
