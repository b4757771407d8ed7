import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' };

function describeRoute(input) {
  const { schema, url } = jsonSchemaTransform(input);
  const { auth = 'customer' } = input.route.config ?? {};
  const security = auth === 'public' ? [] : [{ [auth]: [] }];
  return { schema: { ...schema, security }, url };
}

/** Serves /openapi.json, generated from the schemas of later routes. */
export async function registerOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Arnika API', version: '1.0.0' },
      components: {
        securitySchemes: {
          customer: BEARER_SCHEME,
          agent: BEARER_SCHEME,
          metering: BEARER_SCHEME,
        },
      },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { auth: 'public' } }, () => app.swagger());
}
