import { runTransaction } from '../database/query.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { createPage } from '../http/paging.js';
import { publishEvent } from '../realtime/events.js';
import { markConversationResolved } from './conversationState.js';
import { findConversation, listConversationPageRows } from './queries.js';
import { searchConversations } from './searchConversations.js';

/** Throws a 404 unless the customer has written: agents see no other customer. */
export async function requireConversation(db, customerId) {
  const conversation = await findConversation(db, customerId);
  if (!conversation) {
    throw new NotFoundError();
  }
  return conversation;
}

export async function getConversationPage({ pool }, { search, cursor }) {
  const rows = search
    ? await searchConversations(pool, { search, cursor })
    : await listConversationPageRows(pool, cursor);
  return createPage(rows, conversation => conversation.sortKey);
}

/** Takes a conversation that needs no reply off the unanswered ones. */
export function resolveConversation({ pool }, request) {
  return runTransaction(pool, async db => {
    const { customerId } = await requireConversation(db, request.customerId);
    if (
      !(await markConversationResolved(db, customerId, request.lastMessageId))
    ) {
      throw new ConflictError({ code: 'CONVERSATION_HAS_NEW_MESSAGE' });
    }
    await publishEvent(db, 'chat:resolved', { customerId });
    return findConversation(db, customerId);
  });
}
