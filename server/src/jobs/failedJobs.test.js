import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addJobAdhoc } from 'graphile-worker';
import { runQueuedJobs } from '../../../dev/backend/runJobs.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import checkJobs from './checks.js';
import { recordHeartbeat } from './heartbeats.js';
import { enqueueJob } from './queue.js';
import { toCronItem } from './startWorker.js';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });

const SUCCEEDING_JOB = { name: 'testJob', run: () => {} };
const FAILING_JOB = {
  name: 'testJob',
  run: () => Promise.reject(new Error('Timeout')),
};

beforeEach(async () => {
  await server.queryRows(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  await recordHeartbeat(server.context.pool, 'test-worker');
});

async function createFailedJob() {
  await enqueueJob(server.context.pool, 'testJob', {});
  await runQueuedJobs(server.context, [FAILING_JOB]);
}

async function createExhaustedJob() {
  await enqueueJob(server.context.pool, 'testJob', {});
  await server.queryRows(
    "select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs), 'Timeout')",
  );
}

async function runAsScheduled(job) {
  const { task, options } = toCronItem(job);
  await addJobAdhoc({ pgPool: server.context.pool }, task, {}, options);
  await runQueuedJobs(server.context, [job]);
}

test('reports that no worker has sent a heartbeat for two minutes', async () => {
  await server.queryRows(
    "update worker_heartbeats set seen_at = now() - interval '121 seconds'",
  );

  const [finding] = await checkJobs(server.context);

  assert.match(finding, /^No worker is running/);
});

test('reports a failed job with its error', async () => {
  await createFailedJob();

  assert.deepEqual(await checkJobs(server.context), [
    'Failed jobs: 1 of testJob, with "Timeout"',
  ]);
});

test('stops reporting a scheduled job once its next run succeeds', async () => {
  await runAsScheduled(FAILING_JOB);

  await runAsScheduled(SUCCEEDING_JOB);

  assert.deepEqual(await checkJobs(server.context), []);
});

test('jobs retry runs a job that has no attempts left', async () => {
  await createExhaustedJob();

  await server.runCli('jobs', 'retry');

  await runQueuedJobs(server.context, [SUCCEEDING_JOB]);
  assert.deepEqual(await checkJobs(server.context), []);
});

test('jobs discard keeps a job that has attempts left', async () => {
  await createExhaustedJob();
  await createFailedJob();

  await server.runCli('jobs', 'discard', 'testJob');

  assert.deepEqual(await checkJobs(server.context), [
    'Failed jobs: 1 of testJob, with "Timeout"',
  ]);
});
