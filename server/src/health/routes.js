import { z } from 'zod';
import { executeStatement } from '../database/query.js';
import { RequestError } from '../errors.js';

const routeOptions = {
  config: { auth: 'public' },
  logLevel: 'warn',
  schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
};

export default async function registerHealthRoutes(app, { context }) {
  app.get('/health', routeOptions, () => ({ status: 'ok' }));

  app.get('/ready', routeOptions, async request => {
    try {
      await executeStatement(context.pool, 'select from migrations limit 1');
      return { status: 'ok' };
    } catch (error) {
      request.log.warn(`Readiness check failed: ${error.message}`);
      throw new RequestError(503, { code: 'SERVER_ERROR' });
    }
  });
}
