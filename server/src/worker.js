import { ALL_JOBS } from './allJobs.js';
import { startWorker } from './jobs/startWorker.js';
import { closeContext, createProductionContext } from './productionContext.js';
import { runProcess, waitForShutdownSignal } from './runProcess.js';

await runProcess(async () => {
  const context = createProductionContext();
  const worker = await startWorker(context, ALL_JOBS);
  context.logger.info('Worker started');

  await waitForShutdownSignal();
  context.logger.info('Shutting down');
  await worker.stop();
  await closeContext(context);
});
