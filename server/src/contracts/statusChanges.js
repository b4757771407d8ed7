import { toBerlinDate } from '@arnika/domain';
import { runTransaction } from '../database/query.js';
import { enqueueBulkEmails } from '../email/enqueueBulkEmails.js';
import { markDueContractsActive, markDueContractsEnded } from './queries.js';

// Keeps each transaction, and so each contract's lock, short.
const BATCH_SIZE = 500;

async function changeDueContracts({ pool, clock }, markDueContracts, template) {
  const today = toBerlinDate(clock.now());
  let contractCount;
  do {
    contractCount = await runTransaction(pool, async db => {
      const contracts = await markDueContracts(db, today, BATCH_SIZE);
      await enqueueBulkEmails(db, template, contracts);
      return contracts.length;
    });
  } while (contractCount > 0);
}

/** Makes each confirmed contract active once its start date has come. */
export function activateContracts(context) {
  return changeDueContracts(
    context,
    markDueContractsActive,
    'contracts.activatedEmail',
  );
}

/** Ends each cancelled contract once its last supplied day is over. */
export function endContracts(context) {
  return changeDueContracts(
    context,
    markDueContractsEnded,
    'contracts.endedEmail',
  );
}
