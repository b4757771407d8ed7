import { Command } from 'commander';
import { loadConfig } from '../config/loadConfig.js';
import { createLogger } from '../createLogger.js';
import { createPool } from '../database/createPool.js';
import { OperatorError, RequestError } from '../errors.js';
import { ALL_COMMANDS } from '../allCommands.js';
import { translateKey } from '../i18n/translateKey.js';

function toOperatorError({ code, field, values }) {
  const message = translateKey('en', `errors.${code}`, values);
  return new OperatorError([code, field, message].filter(Boolean).join(': '));
}

/**
 * Builds the operator's command line. loadClock(pool) gives the clock; print
 * takes result lines and printProgress takes progress lines.
 */
export function buildCli({
  env,
  loadClock,
  print = console.log,
  printProgress = console.error,
}) {
  /**
   * Wraps handler(context, ...arguments, options) as a commander action.
   * settingKeys names the settings that it needs besides databaseUrl.
   */
  function createAction(handler, settingKeys = []) {
    return async (...commandArguments) => {
      const config = loadConfig(env, ['databaseUrl', ...settingKeys]);
      const logger = createLogger({ logLevel: 'warn' }, process.stderr);
      const pool = createPool(config, logger);
      try {
        const clock = await loadClock(pool);
        const context = { config, pool, clock, logger, print, printProgress };
        await handler(context, ...commandArguments);
      } catch (error) {
        throw error instanceof RequestError ? toOperatorError(error) : error;
      } finally {
        await pool.end();
      }
    };
  }

  const program = new Command('npm run cli --').description(
    "Commands for Arnika's operator",
  );
  for (const addCommands of ALL_COMMANDS) {
    addCommands(program, createAction);
  }
  return program;
}
