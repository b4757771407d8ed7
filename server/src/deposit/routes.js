import { z } from 'zod';
import { changeDeposit } from './changeDeposit.js';

const depositSchema = z.object({
  contractId: z.string(),
  amountEur: z.number(),
  recommendedEur: z.number(),
  effectiveFrom: z.string(),
});

export default async function registerDepositRoutes(app, { context }) {
  app.put('/deposit', {
    schema: {
      body: z.object({ amountEur: z.number() }),
      response: { 200: depositSchema },
    },
    handler: ({ session, body }) =>
      changeDeposit(context, { ...body, customerId: session.customerId }),
  });
}
