import { z } from 'zod';
import { getDeviceKey } from '../devices/deviceAccess.js';
import { deviceSchema } from '../devices/schemas.js';
import { idParamsSchema } from '../http/schemas.js';
import { getSchedule, saveSchedule, setClimate } from './controlHvacUnit.js';
import {
  climateSchema,
  scheduleEntriesSchema,
  scheduleSchema,
} from './schemas.js';

const climateChangeSchema = climateSchema
  .partial()
  .refine(change => Object.keys(change).length > 0, 'VALUE_REQUIRED');

export default async function registerHeatingRoutes(app, { context }) {
  app.put('/devices/:id/state', {
    schema: {
      params: idParamsSchema,
      body: climateChangeSchema,
      response: { 200: deviceSchema },
    },
    handler: request =>
      setClimate(context, getDeviceKey(request), request.body),
  });

  app.get('/devices/:id/schedule', {
    schema: { params: idParamsSchema, response: { 200: scheduleSchema } },
    handler: request => getSchedule(context, getDeviceKey(request)),
  });

  app.put('/devices/:id/schedule', {
    schema: {
      params: idParamsSchema,
      body: z.object({ entries: scheduleEntriesSchema }),
      response: { 200: scheduleSchema },
    },
    handler: request =>
      saveSchedule(context, getDeviceKey(request), request.body.entries),
  });
}
