import { z } from 'zod';
import { RequestError } from '../errors.js';
import {
  createListSchema,
  idParamsSchema,
  numericCursorQuerySchema,
} from '../http/schemas.js';
import { sendPage } from '../http/sendPage.js';
import { chooseReward } from './chooseReward.js';
import { getReferralPage } from './customerReferrals.js';
import { findReferrer } from './queries.js';
import { referralCodeSchema, referralSchema, rewardSchema } from './schemas.js';

const referralPageSchema = createListSchema(referralSchema).extend({
  referralCode: z.string(),
  referralUrl: z.string(),
});

export default async function registerReferralRoutes(app, { context }) {
  app.get('/referrals', {
    schema: {
      querystring: numericCursorQuerySchema,
      response: { 200: referralPageSchema },
    },
    handler: ({ session, query }) =>
      getReferralPage(context, { ...query, customerId: session.customerId }),
  });

  app.post('/referrals/:id/reward', {
    schema: {
      params: idParamsSchema,
      body: z.object({ reward: rewardSchema }),
      response: { 200: referralSchema },
    },
    handler: ({ session, params, body }) =>
      chooseReward(context, {
        customerId: session.customerId,
        referralId: params.id,
        reward: body.reward,
      }),
  });

  // Messengers make only HTTPS links tappable, so this page hands the code to the app.
  app.get('/invite/:referralCode', {
    config: { auth: 'public' },
    schema: { params: z.object({ referralCode: referralCodeSchema }) },
    handler: async ({ params: { referralCode } }, reply) => {
      if (!(await findReferrer(context.pool, referralCode))) {
        throw new RequestError(404, { code: 'INVITATION_UNKNOWN' });
      }
      return sendPage(reply, 'referrals/invitation', {
        referralCode,
        appUrl: `arnika://sign-up?referralCode=${referralCode}`,
      });
    },
  });
}
