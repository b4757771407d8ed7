import { TARIFFS } from '@arnika/domain';
import { z } from 'zod';
import { dateSchema } from '../http/schemas.js';
import { getCustomerPrices } from './customerPrices.js';

const pricesSchema = z.object({
  tariff: z.enum(TARIFFS),
  dynamicComponentCt: z.number().nullable(),
  hourlyPrices: z.array(
    z.object({
      start: z.date(),
      priceCt: z.number(),
      wholesaleEurMwh: z.number(),
      co2gPerKwh: z.number().nullable(),
      priceCapCt: z.number().nullable(),
    }),
  ),
});

export default async function registerPriceRoutes(app, { context }) {
  app.get('/prices', {
    schema: {
      querystring: z.object({ date: dateSchema.optional() }),
      response: { 200: pricesSchema },
    },
    handler: ({ session, query }) =>
      getCustomerPrices(context, { ...query, customerId: session.customerId }),
  });
}
