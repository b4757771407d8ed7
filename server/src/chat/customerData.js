import { executeStatement } from '../database/query.js';
import { presentMessage } from './presentMessage.js';
import { listMessagesAfter } from './queries.js';

export async function exportChatData(db, customerId) {
  const messages = await listMessagesAfter(db, customerId, 0, null);
  return {
    chatMessages: messages.map(message => presentMessage(message, 'customer')),
  };
}

/** Must run before the customer's photos are deleted, which messages refer to. */
export async function deleteChatData(db, customerId) {
  await executeStatement(
    db,
    'delete from chat_messages where customer_id = $1',
    [customerId],
  );
  await executeStatement(
    db,
    'delete from conversations where customer_id = $1',
    [customerId],
  );
}
