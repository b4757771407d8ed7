import { once } from 'node:events';
import { OperatorError } from './errors.js';

const DATABASE_HINTS = {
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
        : DATABASE_HINTS[error.code];
    console.error(message ?? error);
    process.exit(1);
  }
}

/** Resolves on the first SIGTERM or SIGINT. */
export function waitForShutdownSignal() {
  return Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
