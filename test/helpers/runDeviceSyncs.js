import { MINUTE_MS } from '@arnika/domain';
import { syncDueDevices } from '../../server/src/devices/syncDevices.js';

async function findNextRunMs(server) {
  const [{ nextSyncAt }] = await server.queryRows(
    'select min(next_sync_at) as next_sync_at from devices',
  );
  const dueMs = Math.max(nextSyncAt ?? Infinity, server.context.clock.now());
  return Math.ceil(dueMs / MINUTE_MS) * MINUTE_MS;
}

/** Moves a test server's clock to the instant end, as if the worker ran on every minute. */
export async function runDeviceSyncsUntil(server, end) {
  let runMs = await findNextRunMs(server);
  while (runMs <= new Date(end)) {
    server.context.clock.set(runMs);
    await syncDueDevices(server.context);
    runMs = await findNextRunMs(server);
  }
  server.context.clock.set(end);
}
