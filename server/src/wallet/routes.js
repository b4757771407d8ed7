import { z } from 'zod';
import {
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentSchema,
  numericCursorQuerySchema,
} from '../http/schemas.js';
import { getWallet } from './getWallet.js';
import { cancelVoucher, issueVoucher } from './vouchers.js';

const voucherSchema = z.object({
  id: z.string(),
  code: z.string(),
  amountEur: z.number(),
  status: z.enum(['open', 'redeemed', 'cancelled', 'expired']),
  createdAt: z.date(),
  expiresAt: z.date(),
});

const entrySchema = z.object({
  id: z.string(),
  amountEur: z.number(),
  reason: z.enum([
    'referral',
    'voucher_issued',
    'voucher_cancelled',
    'voucher_expired',
    'voucher_remainder',
  ]),
  voucherCode: z.string().nullable(),
  createdAt: z.date(),
});

const walletSchema = createListSchema(entrySchema).extend({
  balanceEur: z.number(),
  vouchers: z.array(voucherSchema),
});

export default async function registerWalletRoutes(app, { context }) {
  app.get('/wallet', {
    schema: {
      querystring: numericCursorQuerySchema,
      response: { 200: walletSchema },
    },
    handler: ({ session, query }) =>
      getWallet(context, { ...query, customerId: session.customerId }),
  });

  app.post('/wallet/vouchers', {
    schema: {
      headers: idempotencyHeadersSchema,
      body: z.object({ amountEur: z.number('VOUCHER_AMOUNT_INVALID') }),
      response: { 201: voucherSchema },
    },
    handler: ({ session, headers, body }, reply) => {
      reply.code(201);
      return issueVoucher(context, {
        customerId: session.customerId,
        amountEur: body.amountEur,
        idempotencyKey: headers['idempotency-key'],
      });
    },
  });

  app.delete('/wallet/vouchers/:id', {
    schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    handler: async ({ session, params }, reply) => {
      await cancelVoucher(context, {
        customerId: session.customerId,
        voucherId: params.id,
      });
      return reply.code(204).send();
    },
  });
}
