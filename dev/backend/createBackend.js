import { buildApp } from '../../server/src/app.js';
import { loadConfig } from '../../server/src/config/loadConfig.js';
import { createLogger } from '../../server/src/createLogger.js';
import { createPool } from '../../server/src/database/createPool.js';
import { migrateDatabase } from '../../server/src/database/migrateDatabase.js';
import { createMailer } from '../../server/src/email/createMailer.js';
import { ALL_JOBS } from '../../server/src/allJobs.js';
import { closeContext } from '../../server/src/productionContext.js';
import { createFakeBilling } from '../billing/createFakeBilling.js';
import registerControlRoutes from '../controls/routes.js';
import { seedCatalog } from '../demo/seedCatalog.js';
import { seedTariffs } from '../demo/seedTariffs.js';
import { createFakeDeviceProvider } from '../devices/createFakeDeviceProvider.js';
import registerFakeVendorRoutes from '../devices/routes.js';
import { startInbox } from '../inbox/startInbox.js';
import { createDevSchema, readDevState, writeDevState } from './devState.js';

async function createDevContext({ env, loadClock, logDestination }) {
  const config = loadConfig(env);
  const logger = createLogger(config, logDestination);
  const pool = createPool(config, logger);
  await migrateDatabase(pool);
  await createDevSchema(pool);
  const clock = await loadClock(pool);

  // Like the services that they stand for, the fakes do not compete with the
  // server for its connections.
  const fakesPool = createPool({ ...config, databasePoolSize: 3 }, logger);
  return {
    config,
    logger,
    pool,
    fakesPool,
    clock,
    mailer: createMailer(config),
    billing: await createFakeBilling({ pool: fakesPool, clock }),
    deviceProviders: [
      await createFakeDeviceProvider({ pool: fakesPool, clock }),
    ],
  };
}

async function seedOperatorDataOnce(context) {
  if (!(await readDevState(context.pool, 'hasOperatorData'))) {
    await seedTariffs(context);
    await seedCatalog(context);
    await writeDevState(context.pool, 'hasOperatorData', true);
  }
}

/**
 * Migrates the database and builds the API with the stand-ins handed in and the
 * /dev controls added. listen() serves it on loopback. It starts no worker.
 */
export async function createBackend({
  env,
  loadClock,
  extraJobs = [],
  logDestination,
}) {
  const inbox = await startInbox();
  const context = await createDevContext({
    env: {
      ...env,
      SMTP_URL: inbox.smtpUrl,
      PUBLIC_URL: `http://localhost:${env.PORT}`,
    },
    loadClock,
    logDestination,
  });
  await seedOperatorDataOnce(context);

  const jobs = [...extraJobs, ...ALL_JOBS];
  const app = await buildApp(context);
  app.register(registerControlRoutes, { context, jobs, inbox });
  app.register(registerFakeVendorRoutes, { context });

  return {
    app,
    context,
    jobs,
    inbox,
    listen: () => app.listen({ host: '127.0.0.1', port: context.config.port }),
    async stop() {
      await app.close();
      await closeContext(context);
      await context.fakesPool.end();
      await inbox.stop();
    },
  };
}
