import { MAX_DETAIL_LENGTH } from '@arnika/domain';
import { z } from 'zod';
import { codeVerificationSchema } from '../auth/schemas.js';
import {
  createTextSchema,
  emailSchema,
  languageSchema,
  noContentSchema,
} from '../http/schemas.js';
import { confirmEmailChange, requestEmailChange } from './changeEmail.js';
import {
  getNotificationSettings,
  saveNotificationSettings,
} from './notificationSettings.js';
import { findCustomer, updateCustomer } from './queries.js';
import { customerSchema } from './schemas.js';

const notificationSettingsSchema = z.object({
  readingReminderEnabled: z.boolean(),
});

export default async function registerCustomerRoutes(app, { context }) {
  app.get('/me', {
    schema: { response: { 200: customerSchema } },
    handler: ({ session }) => findCustomer(context.pool, session.customerId),
  });

  app.put('/me/name', {
    schema: {
      body: z.object({ name: createTextSchema(MAX_DETAIL_LENGTH) }),
      response: { 200: customerSchema },
    },
    handler: ({ session, body }) =>
      updateCustomer(context.pool, session.customerId, body),
  });

  app.put('/me/language', {
    schema: {
      body: z.object({ language: languageSchema }),
      response: { 200: customerSchema },
    },
    handler: ({ session, body }) =>
      updateCustomer(context.pool, session.customerId, body),
  });

  app.post('/me/email/request', {
    schema: {
      body: z.object({ email: emailSchema }),
      response: { 204: noContentSchema },
    },
    handler: async ({ session, body, ip }, reply) => {
      await requestEmailChange(context, {
        ...body,
        customerId: session.customerId,
        clientAddress: ip,
      });
      return reply.code(204).send();
    },
  });

  app.post('/me/email/verify', {
    schema: { body: codeVerificationSchema, response: { 200: customerSchema } },
    handler: ({ session, body }) =>
      confirmEmailChange(context, { ...body, customerId: session.customerId }),
  });

  app.get('/me/notifications', {
    schema: { response: { 200: notificationSettingsSchema } },
    handler: ({ session }) =>
      getNotificationSettings(context.pool, session.customerId),
  });

  app.put('/me/notifications', {
    schema: {
      body: notificationSettingsSchema,
      response: { 200: notificationSettingsSchema },
    },
    handler: ({ session, body }) =>
      saveNotificationSettings(context, session.customerId, body),
  });
}
