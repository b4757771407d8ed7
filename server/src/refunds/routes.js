import { z } from 'zod';
import { accountDetailsSchema } from '../payments/schemas.js';
import { setRefundAccount } from './setRefundAccount.js';

const accountSchema = z.object({
  last4: z.string(),
  accountHolder: z.string(),
});

export default async function registerRefundRoutes(app, { context }) {
  app.put('/refund-account', {
    schema: { body: accountDetailsSchema, response: { 200: accountSchema } },
    handler: ({ session, body }) =>
      setRefundAccount(context, { ...body, customerId: session.customerId }),
  });
}
