import { z } from 'zod';
import { getDeviceKey } from '../devices/deviceAccess.js';
import {
  idParamsSchema,
  instantSchema,
  noContentSchema,
} from '../http/schemas.js';
import {
  getChargePage,
  getPlan,
  returnToPlan,
  saveChargeSettings,
  startImmediateCharging,
  stopSmartCharging,
} from './controlCar.js';
import { chargePageSchema, planSchema } from './schemas.js';

const planRouteSchema = {
  params: idParamsSchema,
  response: { 200: planSchema },
};

export default async function registerChargingRoutes(app, { context }) {
  app.get('/devices/:id/plan', {
    schema: planRouteSchema,
    handler: request => getPlan(context, getDeviceKey(request)),
  });

  app.put('/devices/:id/plan', {
    schema: {
      ...planRouteSchema,
      body: z.object({ readyBy: instantSchema, targetPct: z.number() }),
    },
    handler: request =>
      saveChargeSettings(context, getDeviceKey(request), request.body),
  });

  app.delete('/devices/:id/plan', {
    schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    handler: async (request, reply) => {
      await stopSmartCharging(context, getDeviceKey(request));
      return reply.code(204).send();
    },
  });

  app.put('/devices/:id/plan/override', {
    schema: planRouteSchema,
    handler: request => startImmediateCharging(context, getDeviceKey(request)),
  });

  app.delete('/devices/:id/plan/override', {
    schema: planRouteSchema,
    handler: request => returnToPlan(context, getDeviceKey(request)),
  });

  app.get('/devices/:id/charges', {
    schema: {
      params: idParamsSchema,
      querystring: z.object({ cursor: z.guid().optional() }),
      response: { 200: chargePageSchema },
    },
    handler: request =>
      getChargePage(context, getDeviceKey(request), request.query.cursor),
  });
}
