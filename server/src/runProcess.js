import { once } from 'node:events';
import { OperatorError } from './errors.js';

const HINTS_BY_ERROR_CODE = {
  EADDRINUSE: 'Another process is listening on PORT',
  ECONNREFUSED: 'PostgreSQL does not answer at DATABASE_URL',
  ENOTFOUND: 'The host in DATABASE_URL is unknown',
  28000: 'PostgreSQL refused the user in DATABASE_URL',
  '28P01': 'PostgreSQL refused the password in DATABASE_URL',
  '3D000': 'The database in DATABASE_URL does not exist',
  '42P01': 'A table is missing: run "npm run cli -- migrate"',
};

/** Runs an entry point. A failure is printed and gives exit code 1. */
export async function runProcess(main) {
  try {
    await main();
  } catch (error) {
    const message =
      error instanceof OperatorError
        ? error.message
        : HINTS_BY_ERROR_CODE[error.code];
    console.error(message ?? error);
    process.exit(1);
  }
}

/** Resolves on the first SIGTERM or SIGINT. */
export function waitForShutdownSignal() {
  return Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
