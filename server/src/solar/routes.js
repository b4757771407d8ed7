import { z } from 'zod';
import { catalogIdSchema } from '../catalog/schemas.js';
import { createListSchema } from '../http/schemas.js';
import { createSolarLead, getSolarPartners } from './solarPartners.js';

const partnerSchema = z.object({
  id: z.string(),
  name: z.string(),
  regions: z.array(z.string()),
  description: z.string(),
  servesPostcode: z.boolean(),
  requestedAt: z.date().nullable(),
});

const partnerListSchema = createListSchema(partnerSchema).extend({
  postcode: z.string().nullable(),
});

const newLeadSchema = z.object({
  partnerId: catalogIdSchema,
  phonePreferred: z.boolean(),
  phone: z.string().max(40, 'PHONE_INVALID').nullish(),
  hasConsented: z.boolean('LEAD_CONSENT_REQUIRED'),
});

const leadSchema = z.object({
  id: z.string(),
  partnerId: z.string(),
  phonePreferred: z.boolean(),
  createdAt: z.date(),
});

export default async function registerSolarRoutes(app, { context }) {
  app.get('/solar-partners', {
    schema: { response: { 200: partnerListSchema } },
    handler: ({ session }) => getSolarPartners(context, session),
  });

  app.post('/solar-leads', {
    schema: { body: newLeadSchema, response: { 201: leadSchema } },
    handler: ({ session, body }, reply) => {
      reply.code(201);
      return createSolarLead(context, {
        ...body,
        customerId: session.customerId,
      });
    },
  });
}
