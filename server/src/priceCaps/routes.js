import { TARIFFS } from '@arnika/domain';
import { z } from 'zod';
import { orderPriceCap, removePriceCap } from './changePriceCap.js';
import { getPriceCapStatus } from './getPriceCapStatus.js';

const termsSchema = z.object({
  priceCapCt: z.number(),
  monthlyFeeEur: z.number(),
  startsAt: z.date(),
});

const historySchema = z.object({
  dayCount: z.number(),
  savingEur: z.number(),
  feesEur: z.number(),
});

const response = {
  200: z.object({
    tariff: z.enum(TARIFFS),
    workPriceCt: z.number(),
    priceCapEnabled: z.boolean(),
    priceCapCt: z.number().nullable(),
    priceCaps: z.array(termsSchema.extend({ endsAt: z.date().nullable() })),
    offers: z.array(termsSchema.extend({ history: historySchema.nullable() })),
  }),
};

export default async function registerPriceCapRoutes(app, { context }) {
  app.get('/price-cap', {
    schema: { response },
    handler: ({ session }) => getPriceCapStatus(context, session.customerId),
  });

  app.put('/price-cap', {
    schema: { body: z.object({ priceCapCt: z.number().nullable() }), response },
    handler: ({ session: { customerId }, body: { priceCapCt } }) =>
      priceCapCt === null
        ? removePriceCap(context, { customerId })
        : orderPriceCap(context, { customerId, priceCapCt }),
  });
}
