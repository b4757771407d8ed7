import { emitSocketEvent } from '../../api/socket';

/** Sends a queued chat message, whose payload is { body }. */
export async function sendChatMessage({ payload, photoPath, idempotencyKey }) {
  await emitSocketEvent('message:send', {
    body: payload.body,
    imagePath: photoPath,
    idempotencyKey,
  });
}
