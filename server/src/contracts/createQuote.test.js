import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

function requestQuote(overrides) {
  return server.api.post('/quotes', {
    postcode: '10115',
    yearlyKwh: 2800,
    meterType: 'standard',
    tariff: 'fixed',
    ...overrides,
  });
}

test('quotes 80 € for 2,800 kWh on the fixed tariff', async () => {
  const { body } = await requestQuote();

  assert.deepEqual(body, {
    depositEur: 80,
    recommendedEur: 80,
    workPriceCt: 30,
    baseFeeEur: 10,
    dynamicComponentCt: null,
  });
});

test('quotes the dynamic tariff at its expected average, rounded up', async () => {
  const { body } = await requestQuote({
    meterType: 'smart',
    tariff: 'dynamic',
  });

  // (2,800 × 0.28 + 120) / 12 = 75.33
  assert.deepEqual(body, {
    depositEur: 76,
    recommendedEur: 76,
    workPriceCt: 28,
    baseFeeEur: 10,
    dynamicComponentCt: 20,
  });
});

for (const [yearlyKwh, expectedEur] of [
  [1, 11],
  [13_600, 300],
  [100_000, 2510],
]) {
  test(`quotes a deposit of ${expectedEur} € for ${yearlyKwh} kWh`, async () => {
    const { body } = await requestQuote({ yearlyKwh });

    assert.equal(body.depositEur, expectedEur);
  });
}

test('ignores spaces in the postcode', async () => {
  const { status } = await requestQuote({ postcode: ' 10 115 ' });

  assert.equal(status, 200);
});

test('refuses a postcode that has no tariff', async () => {
  server.context.clock.set('2019-12-31T09:00:00Z');

  const { status, body } = await requestQuote();

  assert.deepEqual(
    [status, body.code, body.field],
    [422, 'POSTCODE_NOT_SUPPLIED', 'postcode'],
  );
});
