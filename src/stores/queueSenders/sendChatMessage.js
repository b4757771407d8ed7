import { sendMessage } from '../../api/chat';
import { storeMessage, useChatRateLimit } from '../chat';

/** Sends a queued chat message, whose payload is { body }. */
export async function sendChatMessage({ payload, photoPath, idempotencyKey }) {
  try {
    storeMessage(
      await sendMessage({ ...payload, imagePath: photoPath, idempotencyKey }),
    );
  } catch (error) {
    // The queue retries by itself, and the chat explains the delay meanwhile.
    if (error.status === 429) {
      useChatRateLimit.setState({ idempotencyKey });
    }
    throw error;
  }
}
