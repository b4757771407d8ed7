import { z } from 'zod';

const appConfigSchema = z.object({
  paymentTypes: z.array(z.enum(['sepa', 'card'])),
  deviceVendors: z.array(z.object({ id: z.string(), name: z.string() })),
  supplier: z.object({
    name: z.string(),
    creditorId: z.string(),
    serviceEmail: z.string(),
    phone: z.string(),
  }),
});

export default async function registerConfigRoutes(app, { context }) {
  app.get('/config', {
    config: { auth: 'public' },
    schema: { response: { 200: appConfigSchema } },
    handler: () => ({
      paymentTypes: context.billing ? ['sepa', 'card'] : ['sepa'],
      deviceVendors: context.deviceProviders,
      supplier: context.config.supplier.company,
    }),
  });
}
