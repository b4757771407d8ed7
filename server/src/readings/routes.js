import { z } from 'zod';
import {
  createListSchema,
  dateSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
} from '../http/schemas.js';
import {
  addCustomerReading,
  deleteCustomerReading,
  getReadingPage,
} from './customerReadings.js';

const newReadingSchema = z.object({
  valueKwh: z.number('READING_VALUE_INVALID'),
  readAt: dateSchema,
  photoPath: z.string().nullish(),
  confirmed: z.boolean().optional(),
});

const readingSchema = z.object({
  id: z.string(),
  contractId: z.string(),
  valueKwh: z.number(),
  readAt: z.string(),
  photoPath: z.string().nullable(),
  source: z.enum(['manual', 'smart']),
  origin: z.enum(['customer', 'operator', 'meter_exchange', 'smart_meter']),
  meterIndex: z.number(),
  isDeletable: z.boolean(),
});

export default async function registerReadingRoutes(app, { context }) {
  app.get('/readings', {
    schema: {
      querystring: z.object({ cursor: z.guid().optional() }),
      response: { 200: createListSchema(readingSchema) },
    },
    handler: ({ session, query }) =>
      getReadingPage(context, { ...query, customerId: session.customerId }),
  });

  app.post('/readings', {
    schema: {
      headers: idempotencyHeadersSchema,
      body: newReadingSchema,
      response: { 201: readingSchema },
    },
    handler: ({ session, headers, body }, reply) => {
      reply.code(201);
      return addCustomerReading(context, {
        ...body,
        customerId: session.customerId,
        idempotencyKey: headers['idempotency-key'],
      });
    },
  });

  app.delete('/readings/:id', {
    schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    handler: async ({ session, params }, reply) => {
      await deleteCustomerReading(context, {
        customerId: session.customerId,
        readingId: params.id,
      });
      return reply.code(204).send();
    },
  });
}
