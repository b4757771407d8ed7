import { EventEmitter } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { createRunnerOptions } from './createRunnerOptions.js';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  unlockJobsOfStaleWorkers,
} from './heartbeats.js';
import { JOB_PRIORITY } from './queue.js';

/** The graphile-worker schedule of a Job. */
export function toCronItem({ name, cron }) {
  return {
    task: name,
    match: cron,
    // One run at a time and at most one waiting. The next run replaces a failed
    // one, provided that it has attempts left.
    options: { queueName: name, jobKey: name, priority: JOB_PRIORITY.urgent },
  };
}

async function startRunner(context, jobs) {
  const events = new EventEmitter();
  const state = { workerId: null, isRunning: true };
  events.on('pool:create', ({ workerPool }) => {
    state.workerId = workerPool.id;
  });
  events.on('stop', () => {
    state.isRunning = false;
  });
  const { stop } = await run({
    ...createRunnerOptions(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.filter(job => job.cron).map(toCronItem),
    ),
    events,
  });
  return { state, stop };
}

/** Runs queued and scheduled jobs. stop() waits for the running ones. */
export async function startWorker(context, jobs) {
  let runner = await startRunner(context, jobs);

  async function superviseRunner() {
    try {
      // graphile-worker stops itself when a database outage outlasts its retries.
      if (!runner.state.isRunning) {
        runner = await startRunner(context, jobs);
      }
      await recordHeartbeat(context.pool, runner.state.workerId);
      await unlockJobsOfStaleWorkers(context.pool);
    } catch (error) {
      context.logger.warn(`Worker heartbeat failed: ${error.message}`);
    }
  }

  await superviseRunner();
  const timer = setInterval(superviseRunner, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      if (runner.state.isRunning) {
        await runner.stop();
      }
    },
  };
}
