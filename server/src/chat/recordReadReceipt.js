import { recordConversationRead } from '../conversations/conversationState.js';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { publishEvent } from '../realtime/events.js';
import { markMessagesRead } from './queries.js';

/**
 * Marks the messages that reader, 'customer' or 'agent', has been sent as read:
 * those up to upToId, or all of them.
 */
export function recordReadReceipt(
  { pool, clock },
  { customerId, reader, upToId },
) {
  const readAt = clock.now();
  return runTransaction(pool, async db => {
    await lockCustomer(db, customerId);
    const { firstId, lastId } = await markMessagesRead(
      db,
      { customerId, reader, upToId },
      readAt,
    );
    if (lastId !== null) {
      await recordConversationRead(db, customerId);
      await publishEvent(db, 'chat:read', {
        customerId,
        reader,
        firstId,
        lastId,
        readAt,
      });
    }
    return { readAt };
  });
}
