import { loadConfig } from './config/loadConfig.js';
import { createLogger } from './createLogger.js';
import { createPool } from './database/createPool.js';
import { createMailer } from './email/createMailer.js';
import { systemClock } from './systemClock.js';

/** The Context of the API and the worker. Pass a card processor and device vendors in here. */
export function createProductionContext() {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  return {
    config,
    logger,
    pool: createPool(config, logger),
    clock: systemClock,
    mailer: createMailer(config),
    billing: null,
    deviceProviders: [],
  };
}

export async function closeContext({ mailer, pool }) {
  mailer.close();
  await pool.end();
}
