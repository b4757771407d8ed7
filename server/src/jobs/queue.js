import { executeStatement } from '../database/query.js';

/** A lower number runs first, so a billing run never delays a log-in code. */
export const JOB_PRIORITY = { urgent: -10, normal: 0, bulk: 10 };

/**
 * Queues one job per entry of jobs, which are `{ payload, key? }`. A job
 * replaces a waiting job with the same key.
 */
export function enqueueJobs(db, name, jobs, priority = JOB_PRIORITY.bulk) {
  return executeStatement(
    db,
    `select count(*) from graphile_worker.add_jobs(array(
       select ($1, payload, null, null, null, key, $3, null)::graphile_worker.job_spec
       from json_to_recordset($2) as job (payload json, key text)
     ))`,
    [name, JSON.stringify(jobs), priority],
  );
}

/** Queues a job, which runs once the transaction of db commits. */
export function enqueueJob(
  db,
  name,
  payload,
  { key, priority = JOB_PRIORITY.normal } = {},
) {
  return enqueueJobs(db, name, [{ payload, key }], priority);
}
