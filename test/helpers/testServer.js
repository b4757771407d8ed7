import { after, before, beforeEach } from 'node:test';
import { createBackend } from '../../dev/backend/createBackend.js';
import { createThrowawayDatabase } from '../../dev/backend/databases.js';
import { devEnvironment } from '../../dev/backend/devEnvironment.js';
import { runDueJobs, runQueuedJobs } from '../../dev/backend/runJobs.js';
import { buildCli } from '../../server/src/cli/buildCli.js';
import { queryRows } from '../../server/src/database/query.js';
import { createCustomerFlows, SIGN_UP_TIME } from './customerFlows.js';

function createFrozenClock(instant) {
  let now = new Date(instant);
  return {
    now: () => now,
    set(nextInstant) {
      now = new Date(nextInstant);
    },
  };
}

/**
 * Serves the API in this process, on a throwaway database and a real SMTP
 * inbox. Its clock stands still, and jobs run only when a test asks for them.
 */
export async function startTestServer({
  now = SIGN_UP_TIME,
  env: overrides,
  ...options
} = {}) {
  const { databaseUrl, dropDatabase } = await createThrowawayDatabase();
  const env = {
    ...devEnvironment,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: 'error',
    ...overrides,
  };
  const clock = createFrozenClock(now);
  const backend = await createBackend({
    env,
    loadClock: () => clock,
    ...options,
  });
  const { app, context, jobs, inbox } = backend;
  const url = await backend.listen();
  context.config.publicUrl = url;

  /** Resolves to the command's output, or rejects with its refusal. */
  async function runCli(...commandArguments) {
    const lines = [];
    const cli = buildCli({
      env,
      loadClock: () => clock,
      print: line => lines.push(line),
      printProgress: () => {},
    });
    await cli.parseAsync(commandArguments, { from: 'user' });
    return lines.join('\n');
  }

  return {
    url,
    env,
    app,
    context,
    inbox,
    runCli,
    ...createCustomerFlows({ url, runCli }),
    queryRows: (sql, values) => queryRows(context.pool, sql, values),
    runQueuedJobs: () => runQueuedJobs(context, jobs),
    /** Sets the clock and runs every job that is due by then. */
    async setClock(instant) {
      await runQueuedJobs(context, jobs);
      clock.set(instant);
      await runDueJobs(context, jobs);
    },
    async stop() {
      await backend.stop();
      await dropDatabase();
    },
  };
}

/**
 * One startTestServer for all tests of a file. Each test begins at options.now
 * and creates its own customers.
 */
export function setUpTestServer(options = {}) {
  const server = {};
  before(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.context.clock.set(options.now ?? SIGN_UP_TIME));
  after(() => server.stop());
  return server;
}
