import { numericCursorQuerySchema } from '../http/schemas.js';
import { getCatchUpPage, getHistoryPage } from './deliverMessages.js';
import { catchUpQuerySchema, messageListSchema } from './schemas.js';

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
      querystring: numericCursorQuerySchema,
      response: { 200: messageListSchema },
    },
    handler: request => getHistoryPage(context, getPageRequest(request)),
  });
}
