import { join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations, the job queue's included, and returns their names. */
export async function migrateDatabase(pool) {
  await runMigrations({ pgPool: pool });
  const migrations = await runner({
    databaseUrl: pool.options.connectionString,
    dir: join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
