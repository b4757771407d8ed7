import { parseArgs } from 'node:util';
import { startWorker } from '../server/src/jobs/startWorker.js';
import { runProcess, waitForShutdownSignal } from '../server/src/runProcess.js';
import { createBackend } from './backend/createBackend.js';
import { ensureDatabase } from './backend/databases.js';
import { devEnvironment } from './backend/devEnvironment.js';
import { hasCustomers } from './backend/hasCustomers.js';
import { loadDevClock } from './backend/loadDevClock.js';
import bankJobs from './bank/jobs.js';
import { seedDemoCustomers } from './demo/seedDemoCustomers.js';
import { TEST_LOGINS } from './demo/testLogins.js';
import feedJobs from './feeds/jobs.js';
import { startWattFeed } from './feeds/startWattFeed.js';
import gridJobs from './grid/jobs.js';

function printOverview({ publicUrl }, hasDemoData) {
  console.log(`API ready at        ${publicUrl}`);
  console.log(`Support console     ${publicUrl}/console`);
  console.log(`Inbox and controls  ${publicUrl}/dev`);
  if (hasDemoData) {
    console.log('Test logins (the code arrives in the inbox):');
    for (const { email, description } of Object.values(TEST_LOGINS)) {
      console.log(`  ${email.padEnd(22)}${description}`);
    }
  }
}

await runProcess(async () => {
  const { values } = parseArgs({
    options: { 'no-demo-data': { type: 'boolean' } },
  });
  const hasDemoData = !values['no-demo-data'];

  await ensureDatabase(devEnvironment.DATABASE_URL);
  const backend = await createBackend({
    env: devEnvironment,
    loadClock: loadDevClock,
    extraJobs: hasDemoData ? [...gridJobs, ...feedJobs, ...bankJobs] : [],
  });
  const { context, jobs } = backend;

  // A signal waits for the seeding to finish, so that no half history remains.
  const shutdownSignal = waitForShutdownSignal();
  if (hasDemoData && !(await hasCustomers(context.pool))) {
    console.log('Creating the demo customers and their history...');
    await seedDemoCustomers(context, jobs);
  }
  const worker = await startWorker(context, jobs);
  const wattFeed = hasDemoData ? startWattFeed(context) : null;
  await backend.listen();
  printOverview(context.config, hasDemoData);

  await shutdownSignal;
  await wattFeed?.stop();
  await worker.stop();
  await backend.stop();
});
