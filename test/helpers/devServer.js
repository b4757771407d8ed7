import { requireSuccess } from './apiClient.js';
import { createCustomerFlows, SIGN_UP_TIME } from './customerFlows.js';
import { findFreePort } from './findFreePort.js';
import { runScript, startScript } from './processes.js';

// Jest cannot load the server's modules, so everything here runs in child processes.

/**
 * Spawns dev/server.js, with its worker and its running clock, on a throwaway
 * database. With hasDemoData it has the test logins and stays at the real time.
 */
export async function startDevServer({
  now = SIGN_UP_TIME,
  hasDemoData = false,
} = {}) {
  const database = await startScript(['test/helpers/holdDatabase.js'], {
    env: process.env,
    readyText: 'arnika_test_',
  });
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: database.getOutput().trim(),
    PORT: String(port),
  };
  const startProcess = () =>
    startScript(['dev/server.js', ...(hasDemoData ? [] : ['--no-demo-data'])], {
      env,
      readyText: 'API ready',
    });
  let serverProcess = await startProcess().catch(async error => {
    await database.stop();
    throw error;
  });

  const runCli = (...commandArguments) =>
    runScript(['dev/cli.js', ...commandArguments], env);
  const flows = createCustomerFlows({ url, runCli });
  const setClock = instant =>
    requireSuccess(flows.api.post('/dev/clock', { now: new Date(instant) }));
  if (!hasDemoData) {
    await setClock(now);
  }

  return {
    url,
    port,
    env,
    runCli,
    setClock,
    ...flows,
    getOutput: () => serverProcess.getOutput(),
    /** Stops the process and keeps its database, until resume(). */
    suspend: () => serverProcess.stop(),
    async resume() {
      serverProcess = await startProcess();
    },
    async stop() {
      await serverProcess.stop();
      await database.stop();
    },
  };
}
