import { z } from 'zod';
import { getImpact } from './getImpact.js';

const monthSchema = z.object({
  start: z.string(),
  co2SavedKg: z.number().nullable(),
  cumulativeCo2SavedKg: z.number(),
  isEstimated: z.boolean(),
});

const impactSchema = z.object({
  startDate: z.string().nullable(),
  kwh: z.number().nullable(),
  co2SavedKg: z.number().nullable(),
  months: z.array(monthSchema),
  referralCount: z.number(),
  referredCo2SavedKg: z.number(),
});

export default async function registerImpactRoutes(app, { context }) {
  app.get('/impact', {
    schema: { response: { 200: impactSchema } },
    handler: ({ session }) => getImpact(context, session.customerId),
  });
}
