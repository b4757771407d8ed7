import { z } from 'zod';
import { customerSchema } from '../customers/schemas.js';
import { noContentSchema } from '../http/schemas.js';
import { sendPage } from '../http/sendPage.js';
import { logInCustomer, requestLoginCode } from './customerLogin.js';
import { codeRequestSchema, codeVerificationSchema } from './schemas.js';
import { revokeSessions } from './sessions.js';

const loginSchema = z.object({
  token: z.string(),
  customer: customerSchema,
  hasContract: z.boolean(),
});

export default async function registerAuthRoutes(app, { context }) {
  app.post('/auth/request', {
    config: { auth: 'public' },
    schema: { body: codeRequestSchema, response: { 204: noContentSchema } },
    handler: async ({ body, ip }, reply) => {
      await requestLoginCode(context, { ...body, clientAddress: ip });
      return reply.code(204).send();
    },
  });

  app.post('/auth/verify', {
    config: { auth: 'public' },
    schema: { body: codeVerificationSchema, response: { 200: loginSchema } },
    handler: ({ body }) => logInCustomer(context, body),
  });

  // The page only hands the code to the app, so a mail scanner cannot use it up.
  app.get('/auth/link', {
    config: { auth: 'public' },
    schema: {
      querystring: codeVerificationSchema.extend(codeRequestSchema.shape),
    },
    handler: ({ query: { email, code } }, reply) =>
      sendPage(reply, 'auth/link', {
        code,
        appUrl: `arnika://login?${new URLSearchParams({ email, code })}`,
      }),
  });

  app.post('/auth/logout', {
    schema: { response: { 204: noContentSchema } },
    handler: async ({ session }, reply) => {
      await revokeSessions(context.pool, { sessionId: session.id });
      return reply.code(204).send();
    },
  });
}
