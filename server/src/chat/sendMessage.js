import { normalizeMessageBody, validateMessage } from '@arnika/domain';
import {
  recordAgentMessage,
  recordCustomerMessage,
} from '../conversations/conversationState.js';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { NotFoundError, throwIfInvalid } from '../errors.js';
import { resolvePhotoPath } from '../photos/photos.js';
import { publishEvent } from '../realtime/events.js';
import { presentMessage } from './presentMessage.js';
import { findMessageByIdempotencyKey, insertMessage } from './queries.js';

async function storeMessageOnce(db, newMessage) {
  const message = await insertMessage(db, newMessage);
  if (!message) {
    return findMessageByIdempotencyKey(db, newMessage);
  }
  if (message.sender === 'agent') {
    await recordAgentMessage(db, message);
  } else {
    await recordCustomerMessage(db, message);
  }
  await publishEvent(db, 'chat:message', {
    customerId: message.customerId,
    messageId: message.id,
  });
  return message;
}

/**
 * Stores a customer's message, or with agentId an agent's reply, and returns it.
 * A repeated idempotencyKey returns the message that was stored first.
 */
export async function sendMessage(
  { pool, clock },
  { customerId, agentId, body: text, imagePath, idempotencyKey },
) {
  const sender = agentId ? 'agent' : 'customer';
  const body = normalizeMessageBody(text ?? '');
  throwIfInvalid(validateMessage({ body, hasImage: Boolean(imagePath) }));
  const photoId = await resolvePhotoPath(pool, {
    customerId,
    photoPath: imagePath,
    field: 'imagePath',
  });
  const message = await runTransaction(pool, async db => {
    // Without the lock a lower id could commit after a higher one, and a client
    // that fetched in between would skip it with `after`.
    const customer = await lockCustomer(db, customerId);
    if (!customer || customer.deletedAt) {
      throw new NotFoundError();
    }
    return storeMessageOnce(db, {
      customerId,
      sender,
      agentId,
      idempotencyKey,
      body,
      photoId,
      sentAt: clock.now(),
    });
  });
  return presentMessage(message, sender);
}
