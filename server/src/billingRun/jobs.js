import { toBerlinDate } from '@arnika/domain';
import { enqueueJobs } from '../jobs/queue.js';
import { billContract } from './billContract.js';
import { issueCreditNotes } from './issueCreditNotes.js';
import { listBillableContractIds } from './queries.js';

const ENQUEUE_BATCH_SIZE = 1000;

async function startBillingRun({ pool, clock }) {
  const contractIds = await listBillableContractIds(
    pool,
    toBerlinDate(clock.now()),
  );
  for (let index = 0; index < contractIds.length; index += ENQUEUE_BATCH_SIZE) {
    const jobs = contractIds
      .slice(index, index + ENQUEUE_BATCH_SIZE)
      .map(contractId => ({
        payload: { contractId },
        key: `billContract:${contractId}`,
      }));
    await enqueueJobs(pool, 'billContract', jobs);
  }
  if (contractIds.length >= ENQUEUE_BATCH_SIZE) {
    // Until autovacuum notices, PostgreSQL plans for an empty queue and scans
    // all of it for each job.
    await pool.query('analyze graphile_worker._private_jobs');
  }
}

export default [
  { name: 'startBillingRun', cron: '10 * * * *', run: startBillingRun },
  { name: 'billContract', run: billContract },
  {
    name: 'issueCreditNotes',
    cron: '40 * * * *',
    run: issueCreditNotes,
  },
];
