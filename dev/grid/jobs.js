import { MINUTE_MS } from '@arnika/domain';
import { confirmSwitch } from '../../server/src/contracts/confirmSwitch.js';
import { listPendingSwitches } from '../../server/src/switches/queries.js';

async function answerSwitchRequests(context) {
  const now = context.clock.now();
  for (const contract of await listPendingSwitches(context.pool)) {
    if (!contract.confirmedAt && now - contract.createdAt >= 2 * MINUTE_MS) {
      await confirmSwitch(context, { contractId: contract.id });
    }
  }
}

export default [
  {
    name: 'answerSwitchRequests',
    cron: '* * * * *',
    run: answerSwitchRequests,
  },
];
