import { executeStatement, queryRow } from '../database/query.js';

// graphile-worker keeps a killed worker's jobs locked for four hours. Each
// worker therefore records that it is alive and unlocks the jobs of those that
// are not. The queue runs on database time, so these statements use now().

export const HEARTBEAT_INTERVAL_MS = 20_000;
const STALE_BEFORE_SQL = "now() - interval '2 minutes'";

export function recordHeartbeat(db, workerId) {
  return executeStatement(
    db,
    `with expired as (
       delete from worker_heartbeats where seen_at < now() - interval '1 day' and worker_id <> $1
     )
     insert into worker_heartbeats (worker_id, seen_at) values ($1, now())
     on conflict (worker_id) do update set seen_at = now()`,
    [workerId],
  );
}

export function unlockJobsOfStaleWorkers(db) {
  return executeStatement(
    db,
    `select graphile_worker.force_unlock_workers(array_agg(distinct jobs.locked_by))
     from graphile_worker.jobs
     left join worker_heartbeats on worker_heartbeats.worker_id = jobs.locked_by
     where coalesce(worker_heartbeats.seen_at, jobs.locked_at) < ${STALE_BEFORE_SQL}
     having count(*) > 0`,
  );
}

export async function isWorkerRunning(db) {
  const heartbeat = await queryRow(
    db,
    `select from worker_heartbeats where seen_at >= ${STALE_BEFORE_SQL} limit 1`,
  );
  return heartbeat !== null;
}
