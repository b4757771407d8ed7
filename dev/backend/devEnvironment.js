import { join } from 'node:path';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://localhost:5432/arnika_dev',
  PORT: '3000',
  SECRET_KEY: 'development-only-secret-key-0000000',
  METERING_API_KEY: 'development-only-metering-key-00000',
  SUPPLIER_DIRECTORY: join(import.meta.dirname, '../demo/supplier'),
  // Every client shares the loopback address.
  REQUESTS_PER_MINUTE: '10000000',
  CODE_REQUESTS_PER_HOUR: '10000000',
  LOG_LEVEL: 'warn',
};

/** The process's environment variables, with defaults for development. */
export const devEnvironment = { ...DEV_DEFAULTS, ...process.env };
