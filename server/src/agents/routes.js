import { z } from 'zod';
import { codeRequestSchema, codeVerificationSchema } from '../auth/schemas.js';
import { revokeSessions } from '../auth/sessions.js';
import { noContentSchema } from '../http/schemas.js';
import { logInAgent, requestAgentCode } from './agentLogin.js';

const agentLoginSchema = z.object({
  token: z.string(),
  agent: z.object({ id: z.string(), email: z.string() }),
});

export default async function registerAgentRoutes(app, { context }) {
  app.post('/console/api/auth/request', {
    config: { auth: 'public' },
    schema: { body: codeRequestSchema, response: { 204: noContentSchema } },
    handler: async ({ body, ip }, reply) => {
      await requestAgentCode(context, { ...body, clientAddress: ip });
      return reply.code(204).send();
    },
  });

  app.post('/console/api/auth/verify', {
    config: { auth: 'public' },
    schema: {
      body: codeVerificationSchema,
      response: { 200: agentLoginSchema },
    },
    handler: ({ body }) => logInAgent(context, body),
  });

  app.post('/console/api/auth/logout', {
    config: { auth: 'agent' },
    schema: { response: { 204: noContentSchema } },
    handler: async ({ session }, reply) => {
      await revokeSessions(context.pool, { sessionId: session.id });
      return reply.code(204).send();
    },
  });
}
