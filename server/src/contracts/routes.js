import { idempotencyHeadersSchema, idParamsSchema } from '../http/schemas.js';
import { cancelContract, withdrawContract } from './cancelContract.js';
import { createContract } from './createContract.js';
import { createQuote } from './createQuote.js';
import {
  contractSchema,
  orderSchema,
  quoteRequestSchema,
  quoteSchema,
} from './schemas.js';

export default async function registerContractRoutes(app, { context }) {
  app.post('/quotes', {
    config: { auth: 'public' },
    schema: { body: quoteRequestSchema, response: { 200: quoteSchema } },
    handler: ({ body }) => createQuote(context, body),
  });

  app.post('/contracts', {
    schema: {
      headers: idempotencyHeadersSchema,
      body: orderSchema,
      response: { 201: contractSchema },
    },
    handler: ({ session, headers, body }, reply) => {
      reply.code(201);
      return createContract(context, {
        customerId: session.customerId,
        idempotencyKey: headers['idempotency-key'],
        order: body,
      });
    },
  });

  app.post('/contracts/:id/cancellation', {
    schema: { params: idParamsSchema, response: { 200: contractSchema } },
    handler: ({ session, params }) =>
      cancelContract(context, {
        customerId: session.customerId,
        contractId: params.id,
      }),
  });

  app.post('/contracts/:id/withdrawal', {
    schema: { params: idParamsSchema, response: { 200: contractSchema } },
    handler: ({ session, params }) =>
      withdrawContract(context, {
        customerId: session.customerId,
        contractId: params.id,
      }),
  });
}
