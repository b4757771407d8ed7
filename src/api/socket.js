import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { useConnectivity } from '../stores/connectivity';
import { expireSession, getToken, useSession } from '../stores/session';
import { getBackoffDelayMs } from '../utils/getBackoffDelayMs';
import { useStableCallback } from '../utils/useStableCallback';
import { createNetworkError } from './ApiError';

const ACK_TIMEOUT_MS = 10_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

let socket;
let retryTimer;
let refusalCount = 0;

/** Connects while the app is logged in, online and in the foreground. */
function updateConnection() {
  const { isOnline, isForeground } = useConnectivity.getState();
  const token = isOnline && isForeground ? getToken() : null;
  if (token === socket.auth.token) {
    return;
  }
  disconnectSocket();
  socket.auth = { token };
  if (token) {
    socket.connect();
  }
}

function disconnectSocket() {
  clearTimeout(retryTimer);
  socket.disconnect();
}

// Socket.IO reconnects by itself, except after the server refused or closed the
// connection.
function scheduleRetry() {
  refusalCount += 1;
  retryTimer = setTimeout(
    () => socket.connect(),
    getBackoffDelayMs(refusalCount),
  );
}

/** Opens the app's one Socket.IO connection. Returns a function that stops it. */
export function startSocket(apiUrl) {
  socket = io(apiUrl, {
    auth: { token: null },
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    transports: ['websocket'],
  });
  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', error => {
    if (error.message === 'UNAUTHORIZED') {
      expireSession();
    } else if (!socket.active) {
      scheduleRetry();
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });

  const unsubscribeFromSession = useSession.subscribe(updateConnection);
  const unsubscribeFromConnectivity =
    useConnectivity.subscribe(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
    disconnectSocket();
  };
}

/** Calls handleEvent for each such event; 'connect' also reports reconnects. */
export function useSocketEvent(eventName, handleEvent) {
  const listener = useStableCallback(handleEvent);
  useEffect(() => {
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [eventName, listener]);
}

/**
 * Emits an event and resolves to the server's acknowledgement. Without a
 * connection it rejects with a network error instead of buffering the event,
 * which could otherwise be sent in another customer's session.
 */
export async function emitSocketEvent(eventName, payload) {
  if (!socket.connected) {
    throw createNetworkError(
      `Cannot emit ${eventName}: socket is disconnected`,
    );
  }
  try {
    return await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
  } catch (error) {
    throw createNetworkError(`${eventName} failed: ${error.message}`);
  }
}
