import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listDates } from '@arnika/domain';
import fc from 'fast-check';
import { assertProperty } from '../../test/helpers/assertProperty.js';
import { DYNAMIC_ORDER } from '../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../test/helpers/testServer.js';
import feedJobs from './jobs.js';
import { createFakePrices } from './priceFeed.js';
import { getNextWatts, startWattFeed } from './startWattFeed.js';

const server = setUpTestServer({ extraJobs: feedJobs });

beforeEach(() =>
  server.context.pool.query(
    "truncate hourly_prices; delete from dev.state where key = 'priceFeedEnd'",
  ),
);

const yearPrices = listDates({ start: '2025-01-01', end: '2026-01-01' })
  .flatMap(createFakePrices)
  .map(hour => hour.wholesaleEurMwh);

test('has hundreds of negative hours in a year', () => {
  assert.ok(yearPrices.filter(price => price < 0).length > 200);
});

test('has dozens of hours above the highest cap in a year', () => {
  assert.ok(yearPrices.filter(price => price > 250).length > 24);
});

for (const [time, expectedCount] of [
  ['12:59', 24],
  ['13:00', 48],
]) {
  test(`has published ${expectedCount} hours at ${time}`, async () => {
    const customer = await server.signUp(DYNAMIC_ORDER);

    await server.setClock(`2023-12-01T${time}+01:00`);

    assert.equal(
      (await customer.get('/prices')).body.hourlyPrices.length,
      expectedCount,
    );
  });
}

test('catches up on priced consumption after a clock jump', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await server.setClock('2024-01-01T10:20:00Z');

  await server.setClock('2024-02-02T10:00:00Z');

  const { body } = await customer.get('/usage?range=month&date=2024-01-01');
  assert.equal(body.missingIntervalCount, 0);
  assert.ok(body.energyCostEur > 0);
});

test('sends register values that agree with its intervals', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await server.setClock('2024-01-20T10:20:00Z');
  await server.setClock('2024-02-02T10:00:00Z');

  const [february, january] = (await customer.get('/readings')).body.items;

  const { totalKwh } = (
    await customer.get('/usage?range=month&date=2024-01-01')
  ).body;
  assert.equal(
    (february.valueKwh - january.valueKwh).toFixed(3),
    totalKwh.toFixed(3),
  );
});

test('delivers only completed quarter hours', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);

  await server.setClock('2024-01-01T00:44+01:00');

  const { buckets } = (await customer.get('/usage?range=day')).body;
  assert.equal(buckets.filter(bucket => bucket.kwh !== null).length, 2);
});

test('keeps the random walk between 200 and 900 W', () => {
  assertProperty(
    fc.integer({ min: 200, max: 900 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (watts, noise) => {
      const nextWatts = getNextWatts(watts, noise);
      return nextWatts >= 200 && nextWatts <= 900;
    },
  );
});

test('sends watts as soon as it starts', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  server.context.clock.set('2024-01-02T10:00:00Z');

  await startWattFeed(server.context).stop();

  assert.equal(
    (await customer.get('/live-watts')).body.measuredAt,
    '2024-01-02T10:00:00.000Z',
  );
});
