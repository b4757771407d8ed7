import { z } from 'zod';
import { contractSchema } from '../contracts/schemas.js';
import { customerSchema } from '../customers/schemas.js';
import { noContentSchema } from '../http/schemas.js';
import { deleteAccount } from './deleteAccount.js';
import { exportAccount } from './exportAccount.js';
import { getDeletionStatus } from './getDeletionStatus.js';

// Each feature adds its own lists.
const exportSchema = z.looseObject({
  exportedAt: z.date(),
  customer: customerSchema,
  contracts: z.array(contractSchema),
});

const deletionStatusSchema = z.object({
  blocker: z.string().nullable(),
  forfeitedCreditEur: z.number(),
});

export default async function registerAccountRoutes(app, { context }) {
  app.get('/me/export', {
    schema: { response: { 200: exportSchema } },
    handler: ({ session }) => exportAccount(context, session.customerId),
  });

  app.get('/me/deletion', {
    schema: { response: { 200: deletionStatusSchema } },
    handler: ({ session }) =>
      getDeletionStatus(context.pool, session.customerId, context.clock.now()),
  });

  app.delete('/me', {
    schema: { response: { 204: noContentSchema } },
    handler: async ({ session }, reply) => {
      await deleteAccount(context, session.customerId);
      return reply.code(204).send();
    },
  });
}
