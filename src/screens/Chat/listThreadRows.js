import { isFirstMessageOfDay, listUnsentItems } from '@arnika/domain';

function toStoredRow(message) {
  const isOwn = message.sender === 'customer';
  const status = message.readAt ? 'read' : 'sent';
  return {
    ...message,
    // A message keeps its row when it leaves the queue.
    key: (isOwn && message.idempotencyKey) || `message-${message.id}`,
    status: isOwn ? status : null,
  };
}

function toQueuedRow(item) {
  return {
    key: item.idempotencyKey,
    sender: 'customer',
    body: item.payload.body,
    sentAt: item.createdAt,
    status: item.rejection ? 'rejected' : 'queued',
    queueItem: item,
  };
}

/** The stored messages, then the queued ones, each with `key`, `status` and `isFirstOfDay`. */
export function listThreadRows(thread, queueItems) {
  const rows = [
    ...thread.messages.map(toStoredRow),
    ...listUnsentItems(thread, queueItems).map(toQueuedRow),
  ];
  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: isFirstMessageOfDay(row, rows[index - 1]),
  }));
}
