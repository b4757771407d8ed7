import { ApiError } from './ApiError';
import { client } from './client';
import { emitSocketEvent } from './socket';

// An acknowledgement has no HTTP status, by which the queue decides on a retry.
const STATUS_BY_CODE = {
  UNAUTHORIZED: 401,
  TOO_MANY_REQUESTS: 429,
  SERVER_ERROR: 500,
};

async function sendSocketRequest(eventName, payload) {
  const result = await emitSocketEvent(eventName, payload);
  if (result.code) {
    throw new ApiError({
      ...result,
      status: STATUS_BY_CODE[result.code] ?? 422,
    });
  }
  return result;
}

/** The newest messages, or those before cursor. Newest first. */
export function fetchHistoryPage(cursor) {
  return client.get('/chat/history', { params: { cursor } });
}

export function fetchPageAfter(after) {
  return client.get('/chat', { params: { after } });
}

/** Resolves to the stored message. */
export function sendMessage({ body, imagePath, idempotencyKey }) {
  return sendSocketRequest('message:send', { body, imagePath, idempotencyKey });
}

/** Resolves to { readAt }. */
export function sendReadReceipt(upToId) {
  return sendSocketRequest('message:read', { upToId });
}
