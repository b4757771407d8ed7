import { queryRows } from '../database/query.js';

export default async function checkJobs({ pool }) {
  const failures = await queryRows(
    pool,
    `select task_identifier, count(*) as job_count, max(last_error) as last_error
     from graphile_worker.jobs
     where last_error is not null
     group by task_identifier
     order by task_identifier`,
  );
  return failures.map(
    ({ taskIdentifier, jobCount, lastError }) =>
      `Failed jobs: ${jobCount} of ${taskIdentifier}, with "${lastError}"`,
  );
}
