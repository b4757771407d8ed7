import { createPage } from '../http/paging.js';
import { presentMessage } from './presentMessage.js';
import {
  listMessagesAfter,
  listMessagesBefore,
  markMessagesDelivered,
} from './queries.js';

/**
 * Presents stored messages that are about to be sent to reader, and records
 * that, because a read receipt marks delivered messages only.
 */
export async function deliverMessages(db, { customerId, reader }, messages) {
  const undeliveredIds = messages
    .filter(message => message.sender !== reader && !message.isDelivered)
    .map(message => message.id);
  if (undeliveredIds.length > 0) {
    await markMessagesDelivered(db, customerId, undeliveredIds);
  }
  return messages.map(message => presentMessage(message, reader));
}

async function deliverPage(db, request, rows) {
  const { items, nextCursor } = createPage(rows, message => message.id);
  return { items: await deliverMessages(db, request, items), nextCursor };
}

/** The page after the id request.cursor or request.after, oldest first. */
export async function getCatchUpPage({ pool }, request) {
  const afterId = request.cursor ?? request.after;
  const rows = await listMessagesAfter(pool, request.customerId, afterId);
  return deliverPage(pool, request, rows);
}

/** The page before the id request.cursor, or the newest page. Newest first. */
export async function getHistoryPage({ pool }, request) {
  const beforeId = request.cursor ?? Number.MAX_SAFE_INTEGER;
  const rows = await listMessagesBefore(pool, request.customerId, beforeId);
  return deliverPage(pool, request, rows);
}
