import { idempotencyHeadersSchema } from '../http/schemas.js';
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
}
