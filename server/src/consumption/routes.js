import { TARIFFS } from '@arnika/domain';
import { z } from 'zod';
import { dateSchema } from '../http/schemas.js';
import { compareTariffs } from './compareTariffs.js';
import { exportUsage } from './exportUsage.js';

const periodQuerySchema = z.object({
  range: z.enum(['day', 'month', 'year']).default('month'),
  date: dateSchema.optional(),
});

const comparisonSchema = z.object({
  tariff: z.enum(TARIFFS),
  kwh: z.number().nullable(),
  fixedPriceCt: z.number(),
  fixedCostEur: z.number().nullable(),
  dynamicPriceCt: z.number().nullable(),
  dynamicCostEur: z.number().nullable(),
});

export default async function registerConsumptionRoutes(app, { context }) {
  app.get('/usage/comparison', {
    schema: {
      querystring: periodQuerySchema,
      response: { 200: comparisonSchema },
    },
    handler: ({ session, query }) =>
      compareTariffs(context, { ...query, customerId: session.customerId }),
  });

  app.get('/usage/export', {
    schema: {
      querystring: periodQuerySchema,
      produces: ['text/csv'],
      response: { 200: z.string() },
    },
    handler: async ({ session: { customerId, language }, query }, reply) => {
      const csv = await exportUsage(context, {
        ...query,
        customerId,
        language,
      });
      return reply.type('text/csv; charset=utf-8').send(csv);
    },
  });
}
