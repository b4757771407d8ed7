import { Logger } from 'graphile-worker';

const CONCURRENT_JOB_COUNT = 8;

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {(context: object, payload: object) => Promise<unknown>} run
 *   Must be safe to run twice. A queued job that throws is retried with backoff.
 * @property {string} [cron] In UTC. Makes it a scheduled job, which processes
 *   everything that is due at `clock.now()`.
 */

function createQueueLogger(logger) {
  // The metadata is left out, because it holds job payloads.
  return new Logger(() => (level, message) => {
    if (level === 'error') {
      logger.error(message);
    } else if (level === 'warning') {
      logger.warn(message);
    } else {
      logger.debug(message);
    }
  });
}

/** The graphile-worker options that run a list of Job. */
export function createRunnerOptions(context, jobs) {
  return {
    pgPool: context.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Unlike single results, batched ones are awaited when the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createQueueLogger(context.logger),
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        async payload => {
          await job.run(context, payload);
        },
      ]),
    ),
  };
}
