import { z } from 'zod';
import { createListSchema, idParamsSchema } from '../http/schemas.js';
import { changePaymentMethod } from './changePaymentMethod.js';
import {
  getPaymentAlerts,
  getPaymentMethod,
  getPaymentPage,
} from './customerPayments.js';
import { payOverdueInvoice } from './retryPayments.js';
import {
  paymentDetailsSchema,
  paymentMethodSchema,
  paymentSchema,
} from './schemas.js';

const alertsSchema = z.object({
  overduePayments: z.array(paymentSchema),
  refundWithoutAccountEur: z.number(),
});

const changedMethodSchema = paymentMethodSchema.extend({
  payments: z.array(paymentSchema),
});

export default async function registerPaymentRoutes(app, { context }) {
  app.get('/payments', {
    schema: {
      querystring: z.object({ cursor: z.guid().optional() }),
      response: { 200: createListSchema(paymentSchema) },
    },
    handler: ({ session, query }) =>
      getPaymentPage(context, { ...query, customerId: session.customerId }),
  });

  app.get('/payment-alerts', {
    schema: { response: { 200: alertsSchema } },
    handler: ({ session }) => getPaymentAlerts(context, session.customerId),
  });

  app.get('/payment-method', {
    schema: { response: { 200: paymentMethodSchema } },
    handler: ({ session }) => getPaymentMethod(context, session.customerId),
  });

  app.put('/payment-method', {
    schema: {
      body: paymentDetailsSchema,
      response: { 200: changedMethodSchema },
    },
    handler: ({ session, body }) =>
      changePaymentMethod(context, {
        customerId: session.customerId,
        details: body,
      }),
  });

  app.post('/invoices/:id/payment', {
    schema: { params: idParamsSchema, response: { 201: paymentSchema } },
    handler: ({ session, params }, reply) => {
      reply.code(201);
      return payOverdueInvoice(context, {
        customerId: session.customerId,
        invoiceId: params.id,
      });
    },
  });
}
