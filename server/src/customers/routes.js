import { z } from 'zod';
import { languageSchema } from '../http/schemas.js';
import { findCustomer, updateCustomer } from './queries.js';
import { customerSchema } from './schemas.js';

export default async function registerCustomerRoutes(app, { context }) {
  app.get('/me', {
    schema: { response: { 200: customerSchema } },
    handler: ({ session }) => findCustomer(context.pool, session.customerId),
  });

  app.put('/me/language', {
    schema: {
      body: z.object({ language: languageSchema }),
      response: { 200: customerSchema },
    },
    handler: ({ session, body }) =>
      updateCustomer(context.pool, session.customerId, body),
  });
}
