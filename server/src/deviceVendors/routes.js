import { z } from 'zod';
import { getDeviceList } from '../devices/deviceViews.js';
import { deviceListSchema } from '../devices/schemas.js';
import { sendPage } from '../http/sendPage.js';
import {
  CALLBACK_PATH,
  finishVendorSignIn,
  startVendorSignIn,
} from './vendorSignIn.js';

// RFC 6749 allows printable ASCII.
const oauthValueSchema = z.string().regex(/^[ -~]{1,4096}$/);

const grantSchema = z.object({
  state: oauthValueSchema,
  code: oauthValueSchema,
});

export default async function registerDeviceLinkRoutes(app, { context }) {
  app.post('/device-links/authorizations', {
    schema: {
      body: z.object({ vendor: z.string() }),
      response: { 201: z.object({ authorizationUrl: z.string() }) },
    },
    handler: ({ session: { customerId, language }, body }, reply) => {
      reply.code(201);
      return startVendorSignIn(context, { ...body, customerId, language });
    },
  });

  // The page changes nothing: it passes the authorization response to the app.
  app.get(CALLBACK_PATH, {
    config: { auth: 'public' },
    schema: {
      querystring: grantSchema.extend({ error: oauthValueSchema }).partial(),
    },
    handler: ({ query }, reply) =>
      sendPage(reply, 'devices/callback', { message: JSON.stringify(query) }),
  });

  app.post('/device-links', {
    schema: { body: grantSchema, response: { 201: deviceListSchema } },
    handler: async ({ session: { customerId }, body }, reply) => {
      await finishVendorSignIn(context, { ...body, customerId });
      reply.code(201);
      return getDeviceList(context, customerId);
    },
  });
}
