import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSuccessfulReferrer,
  createVoucher,
  creditWallet,
} from '../../../test/helpers/rewardFlows.js';
import { openStore } from '../../../test/helpers/storeClient.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import {
  deleteRewardData,
  exportRewardData,
  getUnspentRewards,
} from './customerData.js';

const server = setUpTestServer();

test('counts the balance, open vouchers and unchosen rewards as unspent', async () => {
  const { pool, clock } = server.context;
  const referrer = await createSuccessfulReferrer(server);
  await creditWallet(server, referrer, 30);
  await createVoucher(referrer, 12.5);

  const unspentRewards = await getUnspentRewards(
    pool,
    referrer.id,
    clock.now(),
  );

  assert.deepEqual(unspentRewards, { walletEur: 30, unchosenRewardCount: 1 });
});

test('exports nothing about a referred customer', async () => {
  const referrer = await createSuccessfulReferrer(server);

  const { referrals } = await exportRewardData(
    server.context.pool,
    referrer.id,
  );

  assert.deepEqual(Object.keys(referrals[0]), [
    'status',
    'reward',
    'createdAt',
  ]);
});

test('deletes the cart and solar leads but keeps orders', async () => {
  const { pool } = server.context;
  const customer = await server.signUp();
  const store = await openStore(server, customer);
  await store.orderProduct('SMART-PLUG');
  await store.setQuantity('WALLBOX', 1);
  await customer.post('/solar-leads', {
    partnerId: 'DACHLICHT',
    phonePreferred: false,
    hasConsented: true,
  });

  await deleteRewardData(pool, customer.id);

  const { cartItems, solarLeads, storeOrders } = await exportRewardData(
    pool,
    customer.id,
  );
  assert.deepEqual(
    [cartItems.length, solarLeads.length, storeOrders.length],
    [0, 0, 1],
  );
});
