import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import i18n from '../i18n/index.js';
import { expireSession, useSession } from '../stores/session.js';
import { ApiError } from './ApiError.js';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 3000;

const socket = io({
  auth: sendCredentials =>
    sendCredentials({
      token: useSession.getState().token,
      language: i18n.language,
    }),
  autoConnect: false,
  transports: ['websocket'],
});

let retryTimer;

socket.on('connect_error', error => {
  if (error.message === 'UNAUTHORIZED') {
    expireSession();
  } else if (!socket.active) {
    // Socket.IO does not retry by itself after the server refused the connection.
    retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
  }
});

// The server closes a socket only when its session is revoked.
socket.on('disconnect', reason => {
  if (reason === 'io server disconnect') {
    expireSession();
  }
});

/** Returns a function that disconnects again. */
export function connectSocket() {
  socket.connect();
  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

/** Calls handleEvent for each such event; 'connect' also reports reconnects. */
export function useSocketEvent(eventName, handleEvent) {
  const onEvent = useEffectEvent(handleEvent);
  useEffect(() => {
    const listener = payload => onEvent(payload);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }, [eventName]);
}

/** Emits an event and resolves to its acknowledgement, or rejects with an ApiError. */
export async function sendSocketRequest(eventName, payload) {
  // A buffered event could be sent in the next agent's session.
  const result = socket.connected
    ? await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => null)
    : null;
  if (!result) {
    throw new ApiError({
      code: 'NETWORK_ERROR',
      message: `${eventName} was not acknowledged`,
    });
  }
  if (result.code) {
    throw new ApiError(result);
  }
  return result;
}
