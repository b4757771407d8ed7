import pino from 'pino';

/**
 * A JSON logger. Query strings hold log-in codes and signed links, and an
 * error's other properties can hold a row or a request, so neither is logged.
 */
export function createLogger({ logLevel }, destination) {
  const serializers = {
    req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }),
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  };
  return pino({ level: logLevel, serializers }, destination);
}
