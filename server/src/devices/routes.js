import { MAX_DEVICE_NAME_LENGTH } from '@arnika/domain';
import { z } from 'zod';
import {
  createTextSchema,
  idParamsSchema,
  noContentSchema,
} from '../http/schemas.js';
import { getDeviceKey } from './deviceAccess.js';
import { getDeviceList, getDeviceView } from './deviceViews.js';
import { refreshDevice, removeDevice, renameDevice } from './manageDevices.js';
import { deviceListSchema, deviceSchema } from './schemas.js';

export default async function registerDeviceRoutes(app, { context }) {
  app.get('/devices', {
    schema: { response: { 200: deviceListSchema } },
    handler: ({ session }) => getDeviceList(context, session.customerId),
  });

  app.get('/devices/:id', {
    schema: { params: idParamsSchema, response: { 200: deviceSchema } },
    handler: request => getDeviceView(context, getDeviceKey(request)),
  });

  app.post('/devices/:id/refresh', {
    schema: { params: idParamsSchema, response: { 200: deviceSchema } },
    handler: request => refreshDevice(context, getDeviceKey(request)),
  });

  app.patch('/devices/:id', {
    schema: {
      params: idParamsSchema,
      body: z.object({ name: createTextSchema(MAX_DEVICE_NAME_LENGTH) }),
      response: { 200: deviceSchema },
    },
    handler: request =>
      renameDevice(context, getDeviceKey(request), request.body.name),
  });

  app.delete('/devices/:id', {
    schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    handler: async (request, reply) => {
      await removeDevice(context, getDeviceKey(request));
      return reply.code(204).send();
    },
  });
}
