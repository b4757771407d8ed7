import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { listInvoices } from '../../../test/helpers/invoiceFlows.js';
import {
  createVoucher,
  creditWallet,
  getWallet,
  sendConcurrently,
} from '../../../test/helpers/rewardFlows.js';
import { openStore } from '../../../test/helpers/storeClient.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

// 19.90 € and 59.90 € in the demo catalogue.
const PLUG = 'SMART-PLUG';
const THERMOSTAT = 'RADIATOR-THERMOSTAT';

/** A customer in the store, with one voucher of 50 €. */
async function enterWithVoucher(createCustomer = server.signUp) {
  const customer = await createCustomer({ isConfirmed: false });
  await creditWallet(server, customer, 50);
  const voucher = await createVoucher(customer, 50);
  return { customer, voucher, store: await openStore(server, customer) };
}

/** Like enterWithVoucher, with the checkout's `form` for one thermostat. */
async function enterCheckout(createCustomer) {
  const visit = await enterWithVoucher(createCustomer);
  await visit.store.setQuantity(THERMOSTAT, 1);
  return { ...visit, form: await visit.store.getCheckoutForm() };
}

function listOrders(customer) {
  return server.queryRows(
    'select voucher_eur, total_eur from store_orders where customer_id = $1 order by sequence_number',
    [customer.id],
  );
}

test('invoices the rest of an order after its voucher', async () => {
  const { customer, store } = await enterWithVoucher();

  await store.orderProduct(THERMOSTAT, 3);

  const [{ kind, totalEur }] = await listInvoices(customer);
  assert.deepEqual([kind, totalEur], ['store', 129.7]);
});

test('issues no invoice for an order that the voucher covers', async () => {
  const { customer, store } = await enterWithVoucher();

  await store.orderProduct(PLUG);

  assert.deepEqual(await listOrders(customer), [
    { voucherEur: 19.9, totalEur: 0 },
  ]);
  assert.deepEqual(await listInvoices(customer), []);
});

test('returns the unused part of a voucher to the wallet', async () => {
  const { customer, store } = await enterWithVoucher();

  await store.orderProduct(PLUG);

  assert.equal((await getWallet(customer)).balanceEur, 30.1);
});

test('redeems a voucher once', async () => {
  const { customer, store, form } = await enterCheckout();
  await store.submitOrder(form);
  await store.setQuantity(THERMOSTAT, 1);

  await store.submitOrder({ ...form, idempotencyKey: 'second-order' });

  assert.equal((await listOrders(customer)).length, 1);
});

test('refuses to cancel a redeemed voucher', async () => {
  const { customer, voucher, store, form } = await enterCheckout();
  await store.submitOrder(form);

  const { body } = await customer.delete(`/wallet/vouchers/${voucher.id}`);

  assert.equal(body.code, 'VOUCHER_REDEEMED');
});

test('leads twenty submissions of one form to the same order', async () => {
  const { customer, store, form } = await enterCheckout();

  const responses = await sendConcurrently(() => store.submitOrder(form));

  assert.equal(new Set(responses.map(({ location }) => location)).size, 1);
  assert.equal((await listOrders(customer)).length, 1);
});

test('asks again instead of charging a price that has changed', async () => {
  const { customer, store } = await enterWithVoucher();
  await store.setQuantity('WALLBOX', 1);
  const form = await store.getCheckoutForm();
  await server.queryRows(
    "update products set price_eur = 700 where sku = 'WALLBOX'",
  );

  const { html } = await store.submitOrder(form);

  assert.match(html, /nothing was ordered.*€650\.00/s);
  assert.deepEqual(await listOrders(customer), []);
});

test('asks again if the voucher expires during checkout', async () => {
  const { customer } = await enterCheckout();
  server.context.clock.set('2023-12-31T08:59:00Z');
  const store = await openStore(server, customer);
  const form = await store.getCheckoutForm();
  server.context.clock.set('2023-12-31T09:00:00Z');

  const { html } = await store.submitOrder(form);

  assert.match(html, /nothing was ordered/);
});

test("ignores another customer's voucher", async () => {
  const { voucher } = await enterWithVoucher();
  const { customer, store } = await enterCheckout();

  await store.submitOrder(
    await store.getCheckoutForm(`?voucherCode=${voucher.code}`),
  );

  assert.deepEqual(await listOrders(customer), [
    { voucherEur: 0, totalEur: 59.9 },
  ]);
});

test('shows an invalid address as typed, with its error', async () => {
  const { store, form } = await enterCheckout();

  const { status, html } = await store.submitOrder({
    ...form,
    postcode: '"><b>1',
  });

  assert.equal(status, 200);
  assert.match(
    html,
    /value="&quot;&gt;&lt;b&gt;1".*A postcode has five digits/s,
  );
});

const ADDRESS = {
  name: 'Łukasz Öztürk',
  street: 'Ring 1',
  postcode: '04229',
  city: 'Leipzig',
};

test('accepts a covered order from a customer without a contract', async () => {
  const { customer, store } = await enterWithVoucher(server.logIn);
  await store.setQuantity(PLUG, 1);

  await store.submitOrder({ ...(await store.getCheckoutForm()), ...ADDRESS });

  assert.equal((await listOrders(customer)).length, 1);
});

test('refuses an order with a rest from a customer without a contract', async () => {
  const { customer, store, form } = await enterCheckout(server.logIn);

  const { html } = await store.submitOrder({ ...form, ...ADDRESS });

  assert.match(html, /only order what your voucher covers/);
  assert.deepEqual(await listOrders(customer), []);
});

test('confirms the goods, the voucher and the total by e-mail', async () => {
  const { customer, store, form } = await enterCheckout();

  await store.submitOrder(form);
  await server.runQueuedJobs();

  const [{ text }] = await findEmails(
    server,
    customer.email,
    /Your store order/,
  );
  assert.match(
    text,
    /1 × Radiator thermostat.*€59\.90\nVoucher: −€50\.00.*€9\.90/s,
  );
});

test('sends the goods and the delivery address to fulfilment', async () => {
  const { store, form } = await enterCheckout();
  await server.runQueuedJobs();

  await store.submitOrder({ ...form, ...ADDRESS });
  await server.runQueuedJobs();

  const [{ text }] = await server.listEmails('versand@arnika.example');
  assert.match(
    text,
    /1 × .*RADIATOR-THERMOSTAT.*Łukasz Öztürk.*Ring 1, 04229 Leipzig/s,
  );
});

test("hides another customer's order", async () => {
  const { store, form } = await enterCheckout();
  const { location } = await store.submitOrder(form);
  const otherStore = await openStore(server, await server.logIn());

  const { status } = await otherStore.requestPage(location);

  assert.equal(status, 404);
});
