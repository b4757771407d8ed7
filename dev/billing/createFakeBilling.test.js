import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../test/helpers/testServer.js';
import { createFakeBilling } from './createFakeBilling.js';

const server = setUpTestServer();

function makePurchase(idempotencyKey) {
  return server.context.billing.purchase({
    idempotencyKey,
    customerId: 'customer-1',
    amountEur: 80,
    cardToken: 'card_1',
  });
}

test('a charge survives a restart', async () => {
  const charge = await makePurchase('restart');

  const restartedBilling = await createFakeBilling(server.context);

  assert.deepEqual(await restartedBilling.getStatus(charge.id), charge);
});

test('a repeated key gives the first charge, whatever the outcome is by then', async () => {
  const charge = await makePurchase('repeat');

  await server.api.put('/dev/billing', { outcome: 'fail' });

  assert.deepEqual(await makePurchase('repeat'), charge);
});
