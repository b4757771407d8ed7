import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { readImportFile } from '../../server/src/imports/importFile.js';
import { parsePriceFile } from '../../server/src/prices/parsePriceFile.js';
import { setUpTestServer } from '../helpers/testServer.js';

const server = setUpTestServer();

const SMARD_GERMAN = 'smard-de-2024-hourly.csv';
const QUARTER_HOURLY = 'prices-de-lu-2025-10-quarter-hourly.csv';

function getPath(fileName) {
  return join(process.env.REFERENCE_DATA_DIRECTORY, 'prices', fileName);
}

/** The file's `[start, wholesaleEurMwh]` pairs. */
async function readPrices(fileName) {
  const hours = parsePriceFile(await readImportFile(getPath(fileName)));
  return hours.map(hour => [hour.start.toISOString(), hour.wholesaleEurMwh]);
}

function sliceFrom(prices, firstStart, hourCount) {
  const index = prices.findIndex(([start]) => start === firstStart);
  return prices.slice(index, index + hourCount);
}

test("imports SMARD's 2024 with 8,784 hours, a mean of 78.51 and 457 negative hours", async () => {
  const output = await server.runCli('prices', 'import', getPath(SMARD_GERMAN));

  assert.match(output, /8784 hours .* mean 78\.51 €\/MWh, 457 negative/);
});

test('tells the two 02:00 hours of 27 October apart', async () => {
  assert.deepEqual(
    sliceFrom(await readPrices(SMARD_GERMAN), '2024-10-27T00:00:00.000Z', 2),
    [
      ['2024-10-27T00:00:00.000Z', 82.23],
      ['2024-10-27T01:00:00.000Z', 80.43],
    ],
  );
});

test("reads SMARD's English October as the German file's 745 hours", async () => {
  assert.deepEqual(
    await readPrices('smard-en-2024-10-hourly.csv'),
    sliceFrom(await readPrices(SMARD_GERMAN), '2024-09-30T22:00:00.000Z', 745),
  );
});

test("reads our format with the same prices as SMARD's", async () => {
  assert.deepEqual(
    await readPrices('prices-de-lu-2024.csv'),
    await readPrices(SMARD_GERMAN),
  );
});

test('averages quarter hours to 193 hours', async () => {
  const prices = new Map(await readPrices(QUARTER_HOURLY));

  assert.equal(prices.size, 193);
  assert.equal(prices.get('2025-10-30T23:00:00.000Z'), 87.74);
  assert.equal(prices.get('2025-10-31T17:00:00.000Z'), 107.28);
});

test("reads ENTSO-E's document as 48 hours of the quarter-hourly file", async () => {
  assert.deepEqual(
    await readPrices('entsoe-a44-de-lu-2025-10-31-pt15m.xml'),
    sliceFrom(await readPrices(QUARTER_HOURLY), '2025-10-30T23:00:00.000Z', 48),
  );
});

test("refuses Switzerland's prices", async () => {
  await assert.rejects(
    server.runCli(
      'prices',
      'import',
      getPath('entsoe-a44-ch-2025-11-26-pt60m.xml'),
    ),
    /Line 15: bidding zone 10YCH-SWISSGRIDZ is not DE-LU/,
  );
});
