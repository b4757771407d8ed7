import { setTimeout } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { queryRow } from '../../server/src/database/query.js';
import { createRunnerOptions } from '../../server/src/jobs/createRunnerOptions.js';

const POLL_INTERVAL_MS = 10;

// A job can make work for one that comes earlier in the list.
const PASS_COUNT = 2;

function countUnfinishedJobs(db, jobs) {
  return queryRow(
    db,
    `select
       count(*) filter (where locked_at is not null) as running_count,
       count(*) filter (
         where locked_at is null and run_at <= now() and attempts < max_attempts
       ) as waiting_count
     from graphile_worker.jobs
     where task_identifier = any($1)`,
    [jobs.map(job => job.name)],
  );
}

/** Runs the queued jobs, and waits for the jobs that a worker has taken. */
export async function runQueuedJobs(context, jobs) {
  for (;;) {
    const { runningCount, waitingCount } = await countUnfinishedJobs(
      context.pool,
      jobs,
    );
    if (waitingCount > 0) {
      await runOnce(createRunnerOptions(context, jobs));
    } else if (runningCount > 0) {
      await setTimeout(POLL_INTERVAL_MS);
    } else {
      return;
    }
  }
}

/** Runs every scheduled job now, with all the work that it queues. */
export async function runDueJobs(context, jobs) {
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const job of jobs.filter(({ cron }) => cron)) {
      await job.run(context);
      await runQueuedJobs(context, jobs);
    }
  }
}
