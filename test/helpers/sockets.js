import { io } from 'socket.io-client';

/**
 * Connects to Socket.IO until the test ends. `socket.received[name]` lists the
 * payloads of each event. Rejects if the server refuses the connection.
 */
export function connectSocket(testContext, url, token, options) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  testContext.after(() => socket.close());
  socket.received = {};
  socket.onAny((name, payload) => (socket.received[name] ??= []).push(payload));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
