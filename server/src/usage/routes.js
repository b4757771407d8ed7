import { z } from 'zod';
import { dateSchema } from '../http/schemas.js';
import { getUsage } from './getUsage.js';

const rangeSchema = z.enum(['day', 'month', 'year']);

const bucketSchema = z.object({
  start: z.date(),
  kwh: z.number().nullable(),
  energyCostEur: z.number().nullable(),
  costEur: z.number().nullable(),
  isEstimated: z.boolean(),
  priceCt: z.number().nullish(),
  depositEur: z.number().nullish(),
  missingIntervalCount: z.number().optional(),
});

const usageSchema = z.object({
  range: rangeSchema,
  start: z.string(),
  totalKwh: z.number().nullable(),
  energyCostEur: z.number().nullable(),
  costEur: z.number().nullable(),
  depositEur: z.number().nullable(),
  isEstimated: z.boolean(),
  missingIntervalCount: z.number(),
  resolution: z.enum(['interval', 'hour', 'day', 'month']),
  buckets: z.array(bucketSchema),
});

export default async function registerUsageRoutes(app, { context }) {
  app.get('/usage', {
    schema: {
      querystring: z.object({
        range: rangeSchema.default('month'),
        date: dateSchema.optional(),
      }),
      response: { 200: usageSchema },
    },
    handler: ({ session, query }) =>
      getUsage(context, { ...query, customerId: session.customerId }),
  });
}
