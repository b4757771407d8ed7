import { addMilliseconds, MINUTE_MS } from '@arnika/domain';
import { executeStatement, queryRows } from '../database/query.js';
import { NotFoundError } from '../errors.js';

const UNREAD_EMAIL_DELAY_MS = 15 * MINUTE_MS;

/** Starts the conversation if it is new, and its wait unless that is running. */
export function recordCustomerMessage(db, { customerId, id, sentAt }) {
  return executeStatement(
    db,
    `insert into conversations as stored (
       customer_id, last_message_id, first_unanswered_message_id, waiting_since
     )
     values ($1, $2, $2, $3)
     on conflict (customer_id) do update set
       last_message_id = $2,
       first_unanswered_message_id = coalesce(stored.first_unanswered_message_id, $2),
       waiting_since = coalesce(stored.waiting_since, $3),
       revision = stored.revision + 1`,
    [customerId, id, sentAt],
  );
}

/** Ends the wait. Throws a 404 if the customer has no conversation. */
export async function recordAgentMessage(db, { customerId, id, sentAt }) {
  const rowCount = await executeStatement(
    db,
    `update conversations set
       last_message_id = $2,
       first_unanswered_message_id = null,
       waiting_since = null,
       unread_email_due_at = coalesce(unread_email_due_at, $3),
       revision = revision + 1
     where customer_id = $1`,
    [customerId, id, addMilliseconds(sentAt, UNREAD_EMAIL_DELAY_MS)],
  );
  if (rowCount === 0) {
    throw new NotFoundError();
  }
}

/** Cancels the e-mail about unread replies once there are none. */
export function recordConversationRead(db, customerId) {
  return executeStatement(
    db,
    `update conversations set
       unread_email_due_at = case when exists (
         select from chat_messages where customer_id = $1 and sender = 'agent' and read_at is null
       ) then unread_email_due_at end,
       revision = revision + 1
     where customer_id = $1`,
    [customerId],
  );
}

/** Ends the wait without a reply. False if lastMessageId is not the last one. */
export async function markConversationResolved(db, customerId, lastMessageId) {
  const rowCount = await executeStatement(
    db,
    `update conversations set
       first_unanswered_message_id = null, waiting_since = null, revision = revision + 1
     where customer_id = $1 and last_message_id = $2`,
    [customerId, lastMessageId],
  );
  return rowCount === 1;
}

export function claimDueUnreadEmails(db, now) {
  return queryRows(
    db,
    `update conversations set unread_email_due_at = null
     where unread_email_due_at <= $1
     returning customer_id`,
    [now],
  );
}
