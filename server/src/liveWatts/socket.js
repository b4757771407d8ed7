import { LIVE_WATTS_INTERVAL_MS } from '@arnika/domain';
import { listLiveWatts } from './queries.js';

// Sockets are served one group at a time, so that 10,000 of them never hold up
// the event loop, and with it the chat, for more than a few milliseconds.
const GROUP_COUNT = 100;

/** Sends each socket its customer's latest value, unless it has been sent that one. */
async function emitLiveWatts({ pool, logger }, sockets) {
  try {
    const rows = await listLiveWatts(
      pool,
      sockets.map(socket => socket.data.session.customerId),
    );
    const valuesByCustomerId = new Map(
      rows.map(({ customerId, ...value }) => [customerId, value]),
    );
    for (const socket of sockets) {
      const value = valuesByCustomerId.get(socket.data.session.customerId);
      if (
        value &&
        value.measuredAt.getTime() !== socket.data.wattsMeasuredAtMs
      ) {
        socket.data.wattsMeasuredAtMs = value.measuredAt.getTime();
        socket.emit('live:watts', value);
      }
    }
  } catch (error) {
    logger.warn(`Reading live watts failed: ${error.message}`);
  }
}

export default async function registerLiveWattsEvents(app, { context }) {
  const groups = Array.from({ length: GROUP_COUNT }, () => new Set());
  let connectionCount = 0;
  let tickCount = 0;

  app.io.on('connection', socket => {
    if (socket.data.session.customerId) {
      const group = groups[connectionCount++ % GROUP_COUNT];
      group.add(socket);
      socket.on('disconnect', () => group.delete(socket));
      emitLiveWatts(context, [socket]);
    }
  });

  const timer = setInterval(() => {
    const group = groups[tickCount++ % GROUP_COUNT];
    if (group.size > 0) {
      emitLiveWatts(context, [...group]);
    }
  }, LIVE_WATTS_INTERVAL_MS / GROUP_COUNT).unref();
  app.addHook('preClose', async () => clearInterval(timer));
}
