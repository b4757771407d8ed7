import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { readAccessCookie, registerAccessRoutes } from './access.js';
import { registerCartRoutes } from './cartRoutes.js';
import { registerOrderRoutes } from './orderRoutes.js';
import { registerProductRoutes } from './productRoutes.js';

export default async function registerStoreRoutes(app, { context }) {
  await app.register(cookie);
  await app.register(formbody);
  app.addHook('onRequest', readAccessCookie);

  app.register(registerAccessRoutes, { context });
  app.register(registerProductRoutes, { context });
  app.register(registerCartRoutes, { context });
  app.register(registerOrderRoutes, { context });
}
