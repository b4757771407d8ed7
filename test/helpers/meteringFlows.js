import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from './apiClient.js';

// server is from startTestServer or startDevServer.

const DEV_METERING_API_KEY = 'development-only-metering-key-00000';
const HOUR_MS = 3_600_000;

/** The order fields of a dynamic contract, for server.signUp. */
export const DYNAMIC_ORDER = { meterType: 'smart', tariff: 'dynamic' };

/** Runs `KIND import FILE ...options` on a temporary file that holds text. */
export async function importText(server, kind, text, ...options) {
  const directory = await mkdtemp(join(tmpdir(), 'arnika-import-'));
  try {
    const path = join(directory, kind);
    await writeFile(path, text);
    return await server.runCli(kind, 'import', path, ...options);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports consecutive hours from the instant start, with co2gPerKwh if given. */
export function importPrices(server, start, pricesEurMwh, co2gPerKwh = '') {
  const lines = pricesEurMwh.map((priceEurMwh, index) => {
    const hourStart = new Date(new Date(start).getTime() + index * HOUR_MS);
    return `${hourStart.toISOString()},${priceEurMwh},${co2gPerKwh}`;
  });
  return importText(
    server,
    'prices',
    ['start,wholesaleEurMwh,co2gPerKwh', ...lines].join('\n'),
  );
}

/** An API client of the metering operator. */
export function createMeteringClient(server) {
  return createApiClient(
    server.url,
    server.env.METERING_API_KEY ?? DEV_METERING_API_KEY,
  );
}

/** Posts `{ start, valuesWh, registerKwh? }` items for the meter of a signed-up customer. */
export function postIntervals(server, { contract: { meterNumber } }, ...items) {
  return createMeteringClient(server).post(
    '/metering/intervals',
    items.map(item => ({ meterNumber, ...item })),
  );
}

export function postWatts(server, { contract: { meterNumber } }, watts) {
  return createMeteringClient(server).post('/metering/watts', [
    { meterNumber, watts },
  ]);
}
