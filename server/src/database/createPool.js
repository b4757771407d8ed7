import { userInfo } from 'node:os';
import pg from 'pg';

const { DATE, INT8, NUMERIC } = pg.types.builtins;

// Dates stay 'YYYY-MM-DD'. No numeric or bigint value has more than 15 digits,
// so each converts to a number and back without loss.
pg.types.setTypeParser(DATE, String);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(INT8, Number);

// pg takes its default user from $USER, which containers leave unset.
pg.defaults.user ||= userInfo().username;

export function createPool({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });

  // Without these listeners a dropped connection ends the process.
  const logError = error =>
    logger.warn(`Database connection failed: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
