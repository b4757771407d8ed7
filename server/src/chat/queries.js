import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/paging.js';

const MESSAGE_COLUMNS_SQL = `
  id, customer_id, sender, body, photo_id, sent_at, is_delivered, read_at, idempotency_key,
  (select email from agents where agents.id = agent_id) as agent_email`;

/** Returns null if the sender has used the idempotency key before. */
export function insertMessage(db, message) {
  return queryRow(
    db,
    `insert into chat_messages (
       customer_id, sender, agent_id, idempotency_key, body, photo_id, sent_at
     )
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (customer_id, sender, idempotency_key) do nothing
     returning ${MESSAGE_COLUMNS_SQL}`,
    [
      message.customerId,
      message.sender,
      message.agentId,
      message.idempotencyKey,
      message.body,
      message.photoId,
      message.sentAt,
    ],
  );
}

export function findMessage(db, customerId, messageId) {
  return queryRow(
    db,
    `select ${MESSAGE_COLUMNS_SQL} from chat_messages where customer_id = $1 and id = $2`,
    [customerId, messageId],
  );
}

export function findMessageByIdempotencyKey(
  db,
  { customerId, sender, idempotencyKey },
) {
  return queryRow(
    db,
    `select ${MESSAGE_COLUMNS_SQL} from chat_messages
     where customer_id = $1 and sender = $2 and idempotency_key = $3`,
    [customerId, sender, idempotencyKey],
  );
}

/** Oldest first. A null limit lists all of them. */
export function listMessagesAfter(
  db,
  customerId,
  messageId,
  limit = PAGE_QUERY_LIMIT,
) {
  return queryRows(
    db,
    `select ${MESSAGE_COLUMNS_SQL} from chat_messages
     where customer_id = $1 and id > $2
     order by id
     limit $3`,
    [customerId, messageId, limit],
  );
}

/** Newest first. */
export function listMessagesBefore(db, customerId, messageId) {
  return queryRows(
    db,
    `select ${MESSAGE_COLUMNS_SQL} from chat_messages
     where customer_id = $1 and id < $2
     order by id desc
     limit $3`,
    [customerId, messageId, PAGE_QUERY_LIMIT],
  );
}

export function markMessagesDelivered(db, customerId, messageIds) {
  return executeStatement(
    db,
    `update chat_messages set is_delivered = true
     where customer_id = $1 and id = any($2) and not is_delivered`,
    [customerId, messageIds],
  );
}

/** Marks the delivered messages to reader. Both returned ids are null if there were none. */
export function markMessagesRead(db, { customerId, reader, upToId }, now) {
  return queryRow(
    db,
    `with marked as (
       update chat_messages set read_at = $4
       where customer_id = $1 and sender <> $2 and read_at is null and is_delivered
         and id <= coalesce($3, id)
       returning id
     )
     select min(id) as first_id, max(id) as last_id from marked`,
    [customerId, reader, upToId, now],
  );
}

export async function listReadMessageIds(
  db,
  { customerId, reader, firstId, lastId },
) {
  const messages = await queryRows(
    db,
    `select id from chat_messages
     where customer_id = $1 and sender <> $2 and id between $3 and $4 and read_at is not null
     order by id`,
    [customerId, reader, firstId, lastId],
  );
  return messages.map(message => message.id);
}

/** The JPEG of a photo that is attached to a message, or null. */
export async function findMessageJpeg(db, photoId) {
  const photo = await queryRow(
    db,
    `select jpeg from photos
     where id = $1 and exists (select from chat_messages where photo_id = $1)`,
    [photoId],
  );
  return photo?.jpeg ?? null;
}
