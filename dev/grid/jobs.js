import { MINUTE_MS } from '@arnika/domain';
import { appendCheckDigit } from '../../server/src/contracts/marketLocation.js';
import { MeterInUseError } from '../../server/src/meters/assignments.js';
import { confirmSwitch } from '../../server/src/switches/confirmSwitch.js';
import { listPendingSwitches } from '../../server/src/switches/queries.js';
import { rejectSwitch } from '../../server/src/switches/rejectSwitch.js';

// Long enough to see an unconfirmed switch on Home.
const RESPONSE_DELAY_MS = 2 * MINUTE_MS;

async function processSwitchRequest(context, contract) {
  const contractId = contract.id;
  const marketLocationId = appendCheckDigit(`51${contract.contractNumber}`);
  try {
    await confirmSwitch(context, { contractId, marketLocationId });
  } catch (error) {
    if (!(error instanceof MeterInUseError)) {
      throw error;
    }
    await rejectSwitch(context, {
      contractId,
      rejectionNote: 'This meter is registered to another contract.',
    });
  }
}

/** The fake grid operator confirms every switch whose meter is free. */
async function processSwitchRequests(context) {
  const now = context.clock.now();
  for (const contract of await listPendingSwitches(context.pool)) {
    if (now - contract.createdAt >= RESPONSE_DELAY_MS) {
      await processSwitchRequest(context, contract);
    }
  }
}

export default [
  {
    name: 'processSwitchRequests',
    cron: '* * * * *',
    run: processSwitchRequests,
  },
];
