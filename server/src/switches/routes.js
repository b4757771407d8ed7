import { z } from 'zod';
import { createListSchema } from '../http/schemas.js';
import { listOtherSuppliers } from './otherSuppliers.js';

export default async function registerSwitchRoutes(app, { context }) {
  app.get('/suppliers', {
    config: { auth: 'public' },
    schema: {
      response: { 200: createListSchema(z.object({ name: z.string() })) },
    },
    handler: async () => ({
      items: await listOtherSuppliers(context.pool),
      nextCursor: null,
    }),
  });
}
