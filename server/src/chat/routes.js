import { getCatchUpPage, getHistoryPage } from './deliverMessages.js';
import {
  catchUpQuerySchema,
  historyQuerySchema,
  messageListSchema,
} from './schemas.js';

function getPageRequest({ session, query }) {
  return { ...query, customerId: session.customerId, reader: 'customer' };
}

export default async function registerChatRoutes(app, { context }) {
  app.get('/chat', {
    schema: {
      querystring: catchUpQuerySchema,
      response: { 200: messageListSchema },
    },
    handler: request => getCatchUpPage(context, getPageRequest(request)),
  });

  app.get('/chat/history', {
    schema: {
      querystring: historyQuerySchema,
      response: { 200: messageListSchema },
    },
    handler: request => getHistoryPage(context, getPageRequest(request)),
  });
}
