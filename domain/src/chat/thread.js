import { toBerlinDate } from '../time/berlinTime.js';

/**
 * A client's copy of the newest part of a conversation.
 * @typedef {object} Thread
 * @property {object[]} messages By ascending id.
 * @property {number|null} fetchedMessageId No message is missing up to this id. Later
 *   ones came by socket, and an outage may have left gaps between them.
 * @property {string|null} olderCursor Fetches the page before messages.
 */

/** The Thread before anything is fetched. */
export const EMPTY_THREAD = {
  messages: [],
  fetchedMessageId: null,
  olderCursor: null,
};

/** Adds messages in any order and any number of times. A read message stays read. */
export function addMessages(thread, newMessages) {
  const messagesById = new Map();
  for (const message of [...thread.messages, ...newMessages]) {
    if (!messagesById.get(message.id)?.readAt) {
      messagesById.set(message.id, message);
    }
  }
  const messages = [...messagesById.values()].sort(
    (first, second) => first.id - second.id,
  );
  return { ...thread, messages };
}

/** Adds the newest page of the history, or the page at thread.olderCursor. */
export function addHistoryPage(thread, { items, nextCursor }) {
  return {
    ...addMessages(thread, items),
    fetchedMessageId: thread.fetchedMessageId ?? items[0]?.id ?? 0,
    olderCursor: nextCursor,
  };
}

/** Adds a page that was fetched with `after`. */
export function addCatchUpPage(thread, { items }) {
  return {
    ...addMessages(thread, items),
    fetchedMessageId: Math.max(thread.fetchedMessageId, items.at(-1)?.id ?? 0),
  };
}

/** The `after` that fetches every missed message and every missed read receipt. */
export function getCatchUpCursor({ messages, fetchedMessageId }) {
  const firstUnreadMessage = messages.find(message => !message.readAt);
  return firstUnreadMessage
    ? Math.min(fetchedMessageId, firstUnreadMessage.id - 1)
    : fetchedMessageId;
}

/**
 * Fetches what thread lacks: the newest page at first, later every missed one.
 * Resolves to a function that adds the result to a Thread, because pushed
 * messages may change the client's thread in the meantime.
 */
export async function fetchThreadUpdate(
  thread,
  { fetchHistoryPage, fetchPageAfter },
) {
  if (thread.fetchedMessageId === null) {
    const page = await fetchHistoryPage();
    return currentThread => addHistoryPage(currentThread, page);
  }
  const pages = [];
  let after = getCatchUpCursor(thread);
  while (after !== null) {
    const page = await fetchPageAfter(after);
    pages.push(page);
    after = page.nextCursor;
  }
  return currentThread => pages.reduce(addCatchUpPage, currentThread);
}

/** Applies the payload of a `message:read` event. */
export function applyReadReceipt(thread, { messageIds, readAt }) {
  const readMessages = thread.messages
    .filter(message => messageIds.includes(message.id))
    .map(message => ({ ...message, readAt }));
  return addMessages(thread, readMessages);
}

/** The ids of sender's messages that the other side has not read. */
export function listUnreadIds({ messages }, sender) {
  return messages
    .filter(message => message.sender === sender && !message.readAt)
    .map(message => message.id);
}

/** The queuedItems that thread lacks. A message can arrive before its acknowledgement. */
export function listUnsentItems({ messages }, queuedItems) {
  return queuedItems.filter(({ idempotencyKey }) =>
    messages.every(message => message.idempotencyKey !== idempotencyKey),
  );
}

/** Whether a day separator stands between previousMessage, if any, and message. */
export function isFirstMessageOfDay(message, previousMessage) {
  return (
    !previousMessage ||
    toBerlinDate(message.sentAt) > toBerlinDate(previousMessage.sentAt)
  );
}
