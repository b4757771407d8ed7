import { join } from 'node:path';
import fastifyStatic from '@fastify/static';

/** The app's fonts and logo, which pages and PDFs share. */
export const BRAND_ASSETS_DIRECTORY = join(
  import.meta.dirname,
  '../../../src/assets',
);

/** Serves a directory to everyone. options are those of @fastify/static. */
export function servePublicFiles(app, options) {
  return app.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = { ...route.config, auth: 'public' };
    });
    await scope.register(fastifyStatic, options);
  });
}

export function registerAssets(app) {
  return servePublicFiles(app, {
    prefix: '/assets/',
    root: [join(import.meta.dirname, '../../public'), BRAND_ASSETS_DIRECTORY],
  });
}
