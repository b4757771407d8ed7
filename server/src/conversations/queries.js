import { queryRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/paging.js';

/** Ends a `where` clause on conversations: one page after the sort_key $1. */
export const CONVERSATION_PAGE_SQL = `
  (is_answered, sort_key) > ($1::bigint < 0, $1)
  order by is_answered, sort_key
  limit ${PAGE_QUERY_LIMIT}`;

/** The statement that turns the conversations of selectionSql into list entries. */
export function buildSummarySql(selectionSql) {
  return `
    select selection.customer_id, name, email, language, waiting_since, sort_key, revision,
      last_message_id, last_message.*,
      (
        select count(*) from chat_messages
        where customer_id = selection.customer_id and sender = 'customer' and read_at is null
      ) as unread_count
    from (${selectionSql}) as selection
    join customers on customers.id = selection.customer_id
    cross join lateral (
      select sender as last_sender, left(body, 160) as last_body, sent_at as last_sent_at
      from chat_messages
      where customer_id = selection.customer_id and id = last_message_id
    ) as last_message
    order by is_answered, sort_key`;
}

export function findConversation(db, customerId) {
  return queryRow(
    db,
    buildSummarySql('select * from conversations where customer_id = $1'),
    [customerId],
  );
}

export function listConversationPageRows(db, cursor) {
  return queryRows(
    db,
    buildSummarySql(
      `select * from conversations where ${CONVERSATION_PAGE_SQL}`,
    ),
    [cursor],
  );
}

export async function countConversationsWaitingSince(db, instant) {
  const { conversationCount } = await queryRow(
    db,
    `select count(*) as conversation_count from conversations
     where not is_answered and waiting_since < $1`,
    [instant],
  );
  return conversationCount;
}

export function findLastReading(db, contractId) {
  return queryRow(
    db,
    `select value_kwh, read_at from meter_readings
     where contract_id = $1 and removed_at is null
     order by read_at desc, meter_index desc
     limit 1`,
    [contractId],
  );
}

export function listOverdueInvoices(db, customerId) {
  return queryRows(
    db,
    `select number, total_eur, due_on from invoices
     where customer_id = $1 and status = 'overdue'
     order by due_on, number`,
    [customerId],
  );
}
