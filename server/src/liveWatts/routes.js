import { z } from 'zod';
import { BATCH_ROUTE_OPTIONS, meterNumberSchema } from '../metering/batches.js';
import { listLiveWatts } from './queries.js';
import { saveWatts } from './saveWatts.js';

const MAX_WATTS = 1_000_000;

const NO_LIVE_WATTS = { watts: null, measuredAt: null, recentWatts: [] };

const itemSchema = z.object({
  meterNumber: meterNumberSchema,
  watts: z.number().min(0).max(MAX_WATTS),
});

const resultSchema = z.object({
  storedCount: z.number(),
  outsideSupplyCount: z.number(),
});

const liveWattsSchema = z.object({
  watts: z.number().nullable(),
  measuredAt: z.date().nullable(),
  recentWatts: z.array(z.number()),
});

export default async function registerLiveWattsRoutes(app, { context }) {
  app.post('/metering/watts', {
    ...BATCH_ROUTE_OPTIONS,
    schema: {
      body: z.object({ items: z.array(itemSchema) }),
      response: { 200: resultSchema },
    },
    handler: ({ body }) => saveWatts(context, body.items),
  });

  app.get('/live-watts', {
    schema: { response: { 200: liveWattsSchema } },
    handler: async ({ session }) => {
      const [liveWatts] = await listLiveWatts(context.pool, [
        session.customerId,
      ]);
      return liveWatts ?? NO_LIVE_WATTS;
    },
  });
}
