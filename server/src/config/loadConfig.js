import { z } from 'zod';
import { OperatorError } from '../errors.js';
import { loadSupplier } from './loadSupplier.js';

const positiveInteger = z.coerce.number().int().positive();

const proxyList = z
  .string()
  .transform(text => text.split(',').map(entry => entry.trim()))
  .pipe(
    z.array(
      z.union(
        [
          z.enum(['loopback', 'linklocal', 'uniquelocal']),
          z.ipv4(),
          z.ipv6(),
          z.cidrv4(),
          z.cidrv6(),
        ],
        'expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
      ),
    ),
  );

const SETTINGS = {
  databaseUrl: ['DATABASE_URL', z.url({ protocol: /^postgres(ql)?$/ })],
  databasePoolSize: ['DATABASE_POOL_SIZE', positiveInteger.default(10)],
  secretKey: ['SECRET_KEY', z.string().min(32)],
  publicUrl: [
    'PUBLIC_URL',
    z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin),
  ],
  smtpUrl: ['SMTP_URL', z.url({ protocol: /^smtps?$/ })],
  supplier: ['SUPPLIER_DIRECTORY', z.string().transform(loadSupplier)],
  meteringApiKey: ['METERING_API_KEY', z.string().min(32)],
  host: ['HOST', z.string().default('127.0.0.1')],
  port: ['PORT', z.coerce.number().int().min(0).max(65535).default(3000)],
  trustedProxies: ['TRUSTED_PROXIES', proxyList.prefault('loopback')],
  requestsPerMinute: ['REQUESTS_PER_MINUTE', positiveInteger.default(1200)],
  codeRequestsPerHour: ['CODE_REQUESTS_PER_HOUR', positiveInteger.default(100)],
  logLevel: [
    'LOG_LEVEL',
    z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  ],
};

/**
 * Reads the settings named in keys from the environment variables in env.
 * Throws one error that names every missing or invalid variable.
 */
export function loadConfig(env, keys = Object.keys(SETTINGS)) {
  const config = {};
  const errorMessages = [];
  for (const key of keys) {
    const [variable, schema] = SETTINGS[key];
    const result = schema.safeParse(env[variable] || undefined);
    if (result.success) {
      config[key] = result.data;
    } else if (env[variable]) {
      errorMessages.push(
        `${variable} is invalid: ${result.error.issues[0].message}`,
      );
    } else {
      errorMessages.push(`${variable} is not set`);
    }
  }
  if (errorMessages.length > 0) {
    throw new OperatorError(
      `Invalid settings (see docs/operations.md):\n  ${errorMessages.join('\n  ')}`,
    );
  }
  return config;
}
