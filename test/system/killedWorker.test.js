import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays, getMonthStart, toBerlinDate } from '@arnika/domain';
import { activateContracts } from '../../server/src/contracts/statusChanges.js';
import { enqueueJob } from '../../server/src/jobs/queue.js';
import { blockTable } from '../helpers/blockTable.js';
import { CARD_DETAILS } from '../helpers/customerFlows.js';
import {
  getProductionEnv,
  startWorkerProcess,
} from '../helpers/productionProcesses.js';
import { startTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

// One of two workers gets SIGKILL during this month's billing run.

const CONTRACT_COUNT = 24;

let server;
const workers = [];

async function addWorker() {
  const worker = await startWorkerProcess(
    getProductionEnv(server),
    'test/helpers/workerWithFakeBilling.js',
  );
  workers.push(worker);
  return worker;
}

async function countRows(fromClause) {
  const [{ count }] = await server.queryRows(
    `select count(*) from ${fromClause}`,
  );
  return count;
}

async function isDeliveringInvoice(workerId) {
  const jobs = await server.queryRows(
    "select id from graphile_worker.jobs where task_identifier = 'deliverInvoice' and locked_by = $1",
    [workerId],
  );
  return jobs.length > 0;
}

async function signUpCardCustomers(startDate) {
  for (let index = 0; index < CONTRACT_COUNT; index++) {
    await server.signUp({ startDate, paymentMethod: CARD_DETAILS });
  }
}

before(async () => {
  const startDate = getMonthStart(toBerlinDate(new Date()));
  server = await startTestServer({
    now: addDays(startDate, -20),
    env: { DATABASE_POOL_SIZE: '3' },
  });
  await signUpCardCustomers(startDate);
  server.context.clock.set(new Date());
  await activateContracts(server.context);
  await server.runQueuedJobs();

  const targetWorker = await addWorker();
  const [{ workerId }] = await server.queryRows(
    'select worker_id from worker_heartbeats',
  );
  await addWorker();

  // No deliverInvoice job can finish while invoice_pdfs is locked.
  const block = await blockTable(server, 'invoice_pdfs');
  await enqueueJob(server.context.pool, 'startBillingRun', {});
  await block.waitForBlockedQuery();
  await waitUntil(() => isDeliveringInvoice(workerId));
  await targetWorker.stop('SIGKILL');
  await block.unblock();

  // Stands for two minutes passing; a starting worker checks the heartbeats at once.
  await server.queryRows(
    "update worker_heartbeats set seen_at = seen_at - interval '2 minutes' where worker_id = $1",
    [workerId],
  );
  await addWorker();
  await waitUntil(
    async () => (await countRows('graphile_worker.jobs')) === 0,
    60_000,
  );
});

after(async () => {
  await Promise.all(workers.map(({ stop }) => stop('SIGKILL')));
  await server.stop();
});

test('each contract has one invoice with its PDF', async () => {
  assert.equal(
    await countRows('invoices join invoice_pdfs on invoice_id = id'),
    24,
  );
  assert.equal(
    await countRows(
      'contracts where id not in (select contract_id from invoices)',
    ),
    0,
  );
});

test('the invoice numbers have no gaps', async () => {
  const [range] = await server.queryRows(
    'select min(number), max(number) from invoices',
  );

  assert.deepEqual(range, { min: 'RE-000000001', max: 'RE-000000024' });
});

test('each card is charged once', async () => {
  const [counts] = await server.queryRows(
    `select count(*) as charge_count, count(distinct customer_id) as customer_count
     from dev.charges where amount_eur > 0`,
  );

  assert.deepEqual(counts, { chargeCount: 24, customerCount: 24 });
});

test('each invoice is paid', async () => {
  assert.equal(await countRows("invoices where status = 'paid'"), 24);
});
