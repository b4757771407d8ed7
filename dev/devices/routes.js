import formBody from '@fastify/formbody';
import { Eta } from 'eta';
import { z } from 'zod';
import { queryRows } from '../../server/src/database/query.js';
import { findDevice } from '../../server/src/devices/queries.js';
import { syncDevice } from '../../server/src/devices/syncDevices.js';
import { NotFoundError } from '../../server/src/errors.js';
import {
  createTextSchema,
  idParamsSchema,
  languageSchema,
} from '../../server/src/http/schemas.js';
import { createReadableCode } from '../../server/src/security/secrets.js';
import { SIGN_IN_PATH } from './createFakeDeviceProvider.js';
import { SIGN_IN_TEXTS } from './signInTexts.js';

const eta = new Eta({ views: import.meta.dirname });
const config = { auth: 'public' };

const authorizationRequestSchema = z.object({
  state: createTextSchema(200),
  redirectUri: z.url(),
  codeChallenge: createTextSchema(200),
  language: languageSchema,
});

const deviceChangesSchema = z
  .object({
    online: z.boolean(),
    pluggedIn: z.boolean(),
    batteryPct: z.number().min(0).max(100),
    actualPowerKw: z.number().min(0).max(22),
    isAsleep: z.boolean(),
    isFailing: z.boolean(),
    responseDelayMs: z.int().min(0).max(600_000),
    isRevoked: z.boolean(),
  })
  .partial();

function sendHtml(reply, templateName, data) {
  return reply
    .type('text/html; charset=utf-8')
    .send(eta.render(templateName, data));
}

/** The fake vendor's sign-in page, and the controls of its devices. */
export default async function registerFakeVendorRoutes(app, { context }) {
  const [{ authorizationServer, deviceStore }] = context.deviceProviders;
  await app.register(formBody);

  app.get(SIGN_IN_PATH, {
    config,
    schema: { querystring: authorizationRequestSchema },
    handler: ({ query: { language } }, reply) =>
      sendHtml(reply, 'signIn', {
        language,
        texts: SIGN_IN_TEXTS[language],
        account: `home-${createReadableCode(6).toLowerCase()}`,
      }),
  });

  app.post(SIGN_IN_PATH, {
    config,
    schema: {
      querystring: authorizationRequestSchema,
      body: z.discriminatedUnion('decision', [
        z.object({
          decision: z.literal('allow'),
          account: createTextSchema(100),
        }),
        z.object({ decision: z.literal('deny') }),
      ]),
    },
    handler: async ({ query, body: { decision, account } }, reply) => {
      const callbackQuery = new URLSearchParams({ state: query.state });
      if (decision === 'allow') {
        await deviceStore.addAccountDevices(account);
        const code = await authorizationServer.issueCode({ ...query, account });
        callbackQuery.set('code', code);
      } else {
        callbackQuery.set('error', 'access_denied');
      }
      const { pathname } = new URL(query.redirectUri);
      return reply.redirect(`${pathname}?${callbackQuery}`, 303);
    },
  });

  app.get('/dev/devices', { config }, async (request, reply) => {
    const devices = await queryRows(
      context.pool,
      `select devices.*, email from devices
       join customers on customers.id = customer_id
       order by device_number
       limit 60`,
    );
    for (const device of devices) {
      device.simulation = await deviceStore.findDevice(device.externalId);
    }
    return sendHtml(reply, 'controls', { devices });
  });

  app.patch('/dev/devices/:id', {
    config,
    schema: { params: idParamsSchema, body: deviceChangesSchema },
    handler: async ({ params, body: { isRevoked, ...changes } }) => {
      const device = await findDevice(context.pool, params.id);
      if (!device) {
        throw new NotFoundError();
      }
      const simulation = await deviceStore.updateDevice(
        device.externalId,
        changes,
      );
      if (isRevoked) {
        await authorizationServer.revokeAccount(simulation.account);
      }
      await syncDevice(context, device);
      return simulation;
    },
  });
}
