import { createApiClient } from './apiClient.js';
import { findFreePort } from './findFreePort.js';
import { startScript } from './processes.js';

/** The settings that attach production processes to a test server's database and inbox. */
export function getProductionEnv(server) {
  return {
    ...server.env,
    SMTP_URL: server.inbox.smtpUrl,
    PUBLIC_URL: 'https://arnika.example',
    DATABASE_POOL_SIZE: '4',
    LOG_LEVEL: 'info',
  };
}

/** Spawns `npm start`'s script. createClient(token) gives an HTTP client for it. */
export async function startApiProcess(env) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const apiProcess = await startScript(['server/src/main.js'], {
    env: { ...env, PORT: String(port) },
    readyText: 'Server listening',
  });
  return {
    ...apiProcess,
    url,
    createClient: token => createApiClient(url, token),
  };
}

export function startWorkerProcess(env, script = 'server/src/worker.js') {
  return startScript([script], { env, readyText: 'Worker started' });
}
