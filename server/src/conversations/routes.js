import { z } from 'zod';
import { getCatchUpPage, getHistoryPage } from '../chat/deliverMessages.js';
import { findMessageJpeg } from '../chat/queries.js';
import { catchUpQuerySchema, messageIdSchema } from '../chat/schemas.js';
import { NotFoundError } from '../errors.js';
import {
  createListSchema,
  idParamsSchema,
  numericCursorQuerySchema,
} from '../http/schemas.js';
import { storePhoto } from '../photos/photos.js';
import { photoUploadOptions } from '../photos/schemas.js';
import {
  getConversationPage,
  requireConversation,
  resolveConversation,
} from './conversations.js';
import { getConversationDetails } from './getConversationDetails.js';
import {
  agentMessageListSchema,
  conversationDetailsSchema,
  conversationQuerySchema,
  conversationSchema,
} from './schemas.js';

function getPageRequest({ params, query }) {
  return { ...query, customerId: params.id, reader: 'agent' };
}

/** A conversation's id is that of its customer. */
export default async function registerConversationRoutes(app, { context }) {
  app.get('/console/api/conversations', {
    config: { auth: 'agent' },
    schema: {
      querystring: conversationQuerySchema,
      response: { 200: createListSchema(conversationSchema) },
    },
    handler: ({ query }) => getConversationPage(context, query),
  });

  app.get('/console/api/conversations/:id', {
    config: { auth: 'agent' },
    schema: {
      params: idParamsSchema,
      response: { 200: conversationDetailsSchema },
    },
    handler: ({ params }) => getConversationDetails(context, params.id),
  });

  app.get('/console/api/conversations/:id/chat', {
    config: { auth: 'agent' },
    schema: {
      params: idParamsSchema,
      querystring: catchUpQuerySchema,
      response: { 200: agentMessageListSchema },
    },
    handler: request => getCatchUpPage(context, getPageRequest(request)),
  });

  app.get('/console/api/conversations/:id/chat/history', {
    config: { auth: 'agent' },
    schema: {
      params: idParamsSchema,
      querystring: numericCursorQuerySchema,
      response: { 200: agentMessageListSchema },
    },
    handler: request => getHistoryPage(context, getPageRequest(request)),
  });

  app.post('/console/api/conversations/:id/resolution', {
    config: { auth: 'agent' },
    schema: {
      params: idParamsSchema,
      body: z.object({ lastMessageId: messageIdSchema }),
      response: { 200: conversationSchema },
    },
    handler: ({ params, body }) =>
      resolveConversation(context, { ...body, customerId: params.id }),
  });

  app.post('/console/api/conversations/:id/photos', {
    ...photoUploadOptions,
    config: { auth: 'agent' },
    schema: { ...photoUploadOptions.schema, params: idParamsSchema },
    handler: async ({ params, body }, reply) => {
      const { customerId } = await requireConversation(context.pool, params.id);
      reply.code(201);
      return storePhoto(context, customerId, body.base64);
    },
  });

  app.get('/console/api/photos/:id', {
    config: { auth: 'agent' },
    schema: { params: idParamsSchema },
    handler: async ({ params }, reply) => {
      const jpeg = await findMessageJpeg(context.pool, params.id);
      if (!jpeg) {
        throw new NotFoundError();
      }
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
