import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { ALL_ROUTES } from './allRoutes.js';
import { authenticateRequest } from './auth/authenticateRequest.js';
import { createLogger } from './createLogger.js';
import { NotFoundError, RateLimitError } from './errors.js';
import { acceptEmptyJsonBodies } from './http/acceptEmptyJsonBodies.js';
import { addResponseHeaders } from './http/addResponseHeaders.js';
import { compileValidator } from './http/compileValidator.js';
import { handleError } from './http/handleError.js';
import { registerAssets } from './http/registerAssets.js';
import { registerOpenApi } from './http/registerOpenApi.js';
import { RequestLogController } from './http/RequestLogController.js';
import { attachSocketServer } from './realtime/attachSocketServer.js';

const MAX_BODY_BYTES = 64 * 1024;

/**
 * What an entry point hands in. Every use case takes it as its first parameter.
 * @typedef {object} Context
 * @property {object} config From loadConfig.
 * @property {import('pg').Pool} pool
 * @property {{ now: () => Date }} clock The source of business time.
 * @property {import('nodemailer').Transporter} mailer
 * @property {object|null} billing The card processor; null offers SEPA only.
 * @property {object[]} deviceProviders The device vendors.
 * @property {import('pino').Logger} logger
 */

/** Builds the API from a Context, without listening. */
export async function buildApp(dependencies) {
  const { config, clock, logger = createLogger(config) } = dependencies;
  const context = { ...dependencies, logger };
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
  });

  acceptEmptyJsonBodies(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError();
  });

  addResponseHeaders(app, clock);
  await app.register(rateLimit, {
    max: config.requestsPerMinute,
    errorResponseBuilder: (request, { ttl }) => new RateLimitError(ttl),
  });

  // preParsing runs after the rate limit and before the body is read.
  app.decorateRequest('session', null);
  app.addHook('preParsing', request => authenticateRequest(context, request));

  // A connection that finishes its request during shutdown must not stay open.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await attachSocketServer(app, context);
  await registerOpenApi(app);
  await registerAssets(app);
  for (const plugin of ALL_ROUTES) {
    app.register(plugin, { context });
  }
  return app;
}
