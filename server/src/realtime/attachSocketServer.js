import { Server } from 'socket.io';
import { findSessionById, resumeSession } from '../auth/sessions.js';
import { subscribeToEvents } from './events.js';
import { limitConnectionRate } from './limitConnectionRate.js';
import {
  AGENTS_ROOM,
  CUSTOMERS_ROOM,
  getCustomerRoom,
  getSessionRoom,
} from './rooms.js';

const MAX_PACKET_BYTES = 100_000;

async function authenticateSocket(context, socket, next) {
  try {
    const { token } = socket.handshake.auth;
    socket.data.session =
      typeof token === 'string' ? await resumeSession(context, token) : null;
    next(socket.data.session ? undefined : new Error('UNAUTHORIZED'));
  } catch (error) {
    context.logger.error(error, 'Socket authentication failed');
    next(new Error('SERVER_ERROR'));
  }
}

function joinRooms(socket) {
  const { id, customerId } = socket.data.session;
  socket.join(getSessionRoom(id));
  socket.join(
    customerId ? [CUSTOMERS_ROOM, getCustomerRoom(customerId)] : AGENTS_ROOM,
  );
}

// 'session:revoked' misses a socket that is authenticated but not yet in its rooms.
async function disconnectIfRevoked({ pool, logger }, socket) {
  try {
    if (!(await findSessionById(pool, socket.data.session.id))) {
      socket.disconnect(true);
    }
  } catch (error) {
    logger.warn(`Socket session check failed: ${error.message}`);
    socket.conn.close();
  }
}

/**
 * Adds `app.io`, which reaches this process's sockets, and `app.events`, which
 * emits what any process published.
 */
export async function attachSocketServer(app, context) {
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  limitConnectionRate(io, context.config);
  // Each socket would otherwise keep its HTTP upgrade request in memory.
  // This must follow limitConnectionRate, which reads that request's address.
  io.engine.on('connection', connection => {
    connection.request = null;
  });
  io.use((socket, next) => authenticateSocket(context, socket, next));
  io.on('connection', joinRooms);
  io.on('connection', socket => disconnectIfRevoked(context, socket));

  const { events, closeSubscription } = await subscribeToEvents(context);
  events.on('session:revoked', ({ sessionId }) => {
    io.in(getSessionRoom(sessionId)).disconnectSockets(true);
  });

  // Closing the transports makes clients reconnect, authenticate and catch up.
  events.on('resubscribed', () => {
    io.sockets.sockets.forEach(socket => socket.conn.close());
  });
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', closeSubscription);

  app.decorate('io', io);
  app.decorate('events', events);
}
