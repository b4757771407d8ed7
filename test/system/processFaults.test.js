import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startInbox } from '../../dev/inbox/startInbox.js';
import { enqueueJob } from '../../server/src/jobs/queue.js';
import { blockTable } from '../helpers/blockTable.js';
import { createEmailAddress } from '../helpers/customerFlows.js';
import { findFreePort } from '../helpers/findFreePort.js';
import {
  getProductionEnv,
  startApiProcess,
  startWorkerProcess,
} from '../helpers/productionProcesses.js';
import { setUpTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

const server = setUpTestServer({ now: new Date() });

/** Sends SIGTERM while a query waits for block, then lets it go on. Resolves to the exit code. */
async function terminateDuringQuery(childProcess, block) {
  await block.waitForBlockedQuery();
  const exitCodePromise = childProcess.stop();
  await waitUntil(() => childProcess.getOutput().includes('Shutting down'));
  await block.unblock();
  return exitCodePromise;
}

test('SIGTERM lets a running request finish', async () => {
  const { token } = await server.logIn();
  const api = await startApiProcess(getProductionEnv(server));
  const block = await blockTable(server, 'contracts');
  const responsePromise = api.createClient(token).get('/home');

  const exitCode = await terminateDuringQuery(api, block);

  assert.equal((await responsePromise).status, 200);
  assert.equal(exitCode, 0);
});

test('SIGTERM lets a running job finish', async () => {
  const worker = await startWorkerProcess(getProductionEnv(server));
  const block = await blockTable(server, 'verification_codes');
  await enqueueJob(
    server.context.pool,
    'deleteExpiredCredentials',
    {},
    { key: 'running' },
  );

  const exitCode = await terminateDuringQuery(worker, block);

  assert.deepEqual(
    await server.queryRows(
      "select id from graphile_worker.jobs where key = 'running'",
    ),
    [],
  );
  assert.equal(exitCode, 0);
});

test('an e-mail goes out when the SMTP server returns', async t => {
  const port = await findFreePort();
  const worker = await startWorkerProcess({
    ...getProductionEnv(server),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
  });
  t.after(() => worker.stop());
  const email = createEmailAddress();
  await server.api.post('/auth/request', { email });
  await waitUntil(() => worker.getOutput().includes('ECONNREFUSED'));

  const inbox = await startInbox({ port });
  t.after(() => inbox.stop());

  assert.ok(await waitUntil(() => inbox.listEmails(email)[0]));
});
