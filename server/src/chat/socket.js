import { findConversation } from '../conversations/queries.js';
import { AGENTS_ROOM, getCustomerRoom } from '../realtime/rooms.js';
import { createTaskQueues } from './createTaskQueues.js';
import { deliverMessages } from './deliverMessages.js';
import { findMessage, listReadMessageIds } from './queries.js';
import { listenForChatRequests } from './socketRequests.js';

/** Takes chat requests, and relays every process's chat events to this one's sockets. */
export default async function registerChatSocket({ io, events }, { context }) {
  const { pool } = context;
  const enqueueTask = createTaskQueues();
  const hasSockets = room => io.sockets.adapter.rooms.has(room);

  function listAudiences(customerId) {
    return [
      { customerId, reader: 'customer', room: getCustomerRoom(customerId) },
      { customerId, reader: 'agent', room: AGENTS_ROOM },
    ].filter(({ room }) => hasSockets(room));
  }

  async function emitMessage({ customerId, messageId }) {
    const message = await findMessage(pool, customerId, messageId);
    // The account may have been deleted since.
    if (!message) {
      return;
    }
    for (const audience of listAudiences(customerId)) {
      const [payload] = await deliverMessages(pool, audience, [message]);
      io.to(audience.room).emit('message:new', payload);
    }
  }

  async function emitReadReceipt(receipt) {
    const { customerId, readAt } = receipt;
    const messageIds = await listReadMessageIds(pool, receipt);
    io.to([getCustomerRoom(customerId), AGENTS_ROOM]).emit('message:read', {
      customerId,
      messageIds,
      readAt,
    });
  }

  async function emitConversation({ customerId }) {
    const conversation =
      hasSockets(AGENTS_ROOM) && (await findConversation(pool, customerId));
    if (conversation) {
      io.to(AGENTS_ROOM).emit('conversation:update', conversation);
    }
  }

  // Relaying takes a query, so without a queue one event could overtake another.
  function relayEvent(eventName, emitPayload) {
    events.on(eventName, async event => {
      if (listAudiences(event.customerId).length > 0) {
        await enqueueTask(event.customerId, () => emitPayload(event));
      }
    });
  }

  relayEvent('chat:message', emitMessage);
  relayEvent('chat:message', emitConversation);
  relayEvent('chat:read', emitReadReceipt);
  relayEvent('chat:read', emitConversation);
  relayEvent('chat:resolved', emitConversation);
  io.on('connection', socket => listenForChatRequests(context, socket));
}
