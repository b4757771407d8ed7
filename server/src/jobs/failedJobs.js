import { executeStatement, queryRows } from '../database/query.js';

/** One row per job name. An exhausted job has no attempts left. */
export function summarizeFailedJobs(db) {
  return queryRows(
    db,
    `select task_identifier as name, count(*) as job_count, max(last_error) as last_error,
       count(*) filter (where attempts >= max_attempts) as exhausted_count
     from graphile_worker.jobs
     where last_error is not null
     group by task_identifier
     order by task_identifier`,
  );
}

/** Makes every failed job due now, with all its attempts. Resolves to their count. */
export function retryFailedJobs(db) {
  return executeStatement(
    db,
    `select from graphile_worker.reschedule_jobs(
       array(select id from graphile_worker.jobs where last_error is not null),
       run_at => now(), attempts => 0
     )`,
  );
}

/** Deletes the exhausted jobs of one name. Resolves to their count. */
export function discardExhaustedJobs(db, name) {
  return executeStatement(
    db,
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs
       where task_identifier = $1 and attempts >= max_attempts
     ))`,
    [name],
  );
}
