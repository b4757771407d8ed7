import { toBerlinDate } from '@arnika/domain';
import { z } from 'zod';
import { createListSchema } from '../http/schemas.js';
import { listValidPerks } from './queries.js';

const perkSchema = z.object({
  id: z.string(),
  partner: z.string(),
  category: z.string(),
  title: z.string(),
  description: z.string(),
  code: z.string(),
  validUntil: z.string(),
});

export default async function registerPerkRoutes(app, { context }) {
  app.get('/perks', {
    schema: { response: { 200: createListSchema(perkSchema) } },
    handler: async ({ session }) => {
      const today = toBerlinDate(context.clock.now());
      const items = await listValidPerks(context.pool, session.language, today);
      return { items, nextCursor: null };
    },
  });
}
