import pg from 'pg';
import { waitUntil } from './waitUntil.js';

/** Locks a table, so that a test can block a request or a job at its query. */
export async function blockTable(server, tableName) {
  const client = new pg.Client(server.env.DATABASE_URL);
  await client.connect();
  await client.query(`begin; lock table ${tableName}`);
  return {
    waitForBlockedQuery: () =>
      waitUntil(async () => {
        const { rowCount } = await client.query(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
        return rowCount > 0;
      }),
    unblock: () => client.end(),
  };
}
