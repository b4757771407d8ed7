import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createVoucher,
  creditWallet,
  getWallet,
  sendConcurrently,
} from '../../../test/helpers/rewardFlows.js';
import { openStore } from '../../../test/helpers/storeClient.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function createLinkPath() {
  const customer = await server.logIn();
  const { body } = await customer.post('/store-links', {});
  return body.path;
}

test('swaps the link for a cookie that scripts and other sites cannot use', async () => {
  const { headers } = await server.api.get(await createLinkPath());

  assert.equal(headers.get('location'), '/store');
  assert.match(
    headers.get('set-cookie'),
    /Path=\/store; HttpOnly; SameSite=Lax/,
  );
});

test('refuses the link after two minutes', async () => {
  const path = await createLinkPath();
  server.context.clock.set('2023-12-01T09:02:00Z');

  assert.equal((await server.api.get(path)).status, 401);
});

test('ends a visit after two hours', async () => {
  const store = await openStore(server, await server.logIn());
  server.context.clock.set('2023-12-01T11:00:00Z');

  assert.equal((await store.requestPage('/store')).status, 401);
});

test('ends a visit when the customer logs out', async () => {
  const customer = await server.logIn();
  const store = await openStore(server, customer);

  await customer.post('/auth/logout', {});

  assert.equal((await store.requestPage('/store')).status, 401);
});

test("does not let a visit's cookie create a new link", async () => {
  const store = await openStore(server, await server.logIn());

  assert.equal((await store.requestPage('/store-links', {})).status, 401);
});

test("lists one category in the customer's language", async () => {
  const store = await openStore(server, await server.logIn({ language: 'de' }));

  const { html } = await store.requestPage('/store?category=solar');

  const names = [...html.matchAll(/<h2>(.*)<\/h2>/g)].map(([, name]) => name);
  assert.deepEqual(names, ['Balkon-Solarset', 'Mobiler Speicher']);
});

test("lists each of a product's features", async () => {
  const store = await openStore(server, await server.logIn());

  const { html } = await store.requestPage('/store/products/WALLBOX');

  assert.equal(html.match(/<li>/g).length, 3);
});

test('leads from a withdrawn product back to the catalogue', async () => {
  const store = await openStore(server, await server.logIn());

  const { location } = await store.requestPage('/store/products/WITHDRAWN');

  assert.equal(location, '/store');
});

test('serves artwork in a sandbox', async () => {
  const store = await openStore(server, await server.logIn());
  const { html } = await store.requestPage('/store');

  const { headers } = await server.api.get(
    /\/store\/artwork\/\w+/.exec(html)[0],
  );

  assert.equal(headers.get('content-type'), 'image/svg+xml');
  assert.match(
    headers.get('content-security-policy'),
    /^sandbox; default-src 'none'/,
  );
});

test('rejects a quantity above ten', async () => {
  const store = await openStore(server, await server.logIn());

  assert.equal((await store.setQuantity('SMART-PLUG', 11)).status, 422);
});

async function getCreditAmounts(customer) {
  const { balanceEur, vouchers } = await getWallet(customer);
  return {
    balanceEur,
    vouchersEur: vouchers.map(voucher => voucher.amountEur),
  };
}

test("issues one voucher of the cart's value however often it is asked for", async () => {
  const customer = await server.logIn();
  await creditWallet(server, customer, 50);
  const store = await openStore(server, customer);
  await store.setQuantity('SMART-PLUG', 1);

  await sendConcurrently(() => store.requestPage('/store/cart/voucher', {}));

  assert.deepEqual(await getCreditAmounts(customer), {
    balanceEur: 30.1,
    vouchersEur: [19.9],
  });
});

test('combines the balance and a smaller voucher for a larger cart', async () => {
  const customer = await server.logIn();
  await creditWallet(server, customer, 50);
  await createVoucher(customer, 20);
  const store = await openStore(server, customer);
  await store.setQuantity('WALLBOX', 1);

  await store.requestPage('/store/cart/voucher', {});

  assert.deepEqual(await getCreditAmounts(customer), {
    balanceEur: 0,
    vouchersEur: [50],
  });
});
