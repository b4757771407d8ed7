import { join } from 'node:path';
import { servePublicFiles } from '../http/registerAssets.js';

/** Serves the output of `npm run build`. Without it /console is a 404. */
export default async function registerConsoleRoutes(app) {
  await servePublicFiles(app, {
    prefix: '/console',
    root: join(import.meta.dirname, '../../../console/dist'),
    redirect: true,
  });
}
