import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createVoucher,
  creditWallet,
  getWallet,
  sendConcurrently,
} from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function logInWithCredit() {
  const customer = await server.logIn();
  await creditWallet(server, customer, 50);
  return customer;
}

async function listEntries(customer) {
  const { items } = await getWallet(customer);
  return items.map(entry => [entry.reason, entry.amountEur]);
}

test('moves the amount of a voucher from the balance to the open vouchers', async () => {
  const customer = await logInWithCredit();

  const voucher = await createVoucher(customer, 19.99);

  const { balanceEur, vouchers } = await getWallet(customer);
  assert.equal(balanceEur, 30.01);
  assert.deepEqual(vouchers, [voucher]);
});

for (const amountEur of [50.01, 1e308, 0, -1, 0.005, '20']) {
  test(`rejects a voucher of ${JSON.stringify(amountEur)}`, async () => {
    const customer = await logInWithCredit();

    const { status, body } = await customer.post('/wallet/vouchers', {
      amountEur,
    });

    assert.deepEqual([status, body.field], [422, 'amountEur']);
  });
}

test('never overdraws the wallet with twenty concurrent vouchers', async () => {
  const customer = await logInWithCredit();

  const responses = await sendConcurrently(() =>
    customer.post('/wallet/vouchers', { amountEur: 15 }),
  );

  assert.equal(responses.filter(({ status }) => status === 422).length, 17);
  assert.equal((await getWallet(customer)).balanceEur, 5);
});

test('issues one voucher for a repeated Idempotency-Key', async () => {
  const customer = await logInWithCredit();
  const headers = { 'idempotency-key': 'key-1' };

  const responses = await sendConcurrently(() =>
    customer.post('/wallet/vouchers', { amountEur: 30 }, headers),
  );

  assert.equal(new Set(responses.map(({ body }) => body.code)).size, 1);
  assert.equal((await getWallet(customer)).balanceEur, 20);
});

test('returns a voucher once however often it is cancelled', async () => {
  const customer = await logInWithCredit();
  const { id } = await createVoucher(customer, 20);

  await sendConcurrently(() => customer.delete(`/wallet/vouchers/${id}`));

  assert.deepEqual(await listEntries(customer), [
    ['voucher_cancelled', 20],
    ['voucher_issued', -20],
    ['referral', 50],
  ]);
});

test("refuses to cancel another customer's voucher", async () => {
  const { id } = await createVoucher(await logInWithCredit(), 20);
  const otherCustomer = await server.logIn();

  const { status } = await otherCustomer.delete(`/wallet/vouchers/${id}`);

  assert.equal(status, 404);
});

test('keeps a voucher open until its 30 days are over', async () => {
  const customer = await logInWithCredit();
  await createVoucher(customer, 20);

  await server.setClock('2023-12-31T08:59:00Z');

  assert.equal((await getWallet(customer)).vouchers.length, 1);
});

test('returns a voucher to the wallet after 30 days', async () => {
  const customer = await logInWithCredit();
  await createVoucher(customer, 20);

  await server.setClock('2023-12-31T09:00:00Z');

  assert.deepEqual(await listEntries(customer), [
    ['voucher_expired', 20],
    ['voucher_issued', -20],
    ['referral', 50],
  ]);
});

test('refuses a 51st open voucher', async () => {
  const customer = await logInWithCredit();
  await Promise.all(
    Array.from({ length: 50 }, () => createVoucher(customer, 0.5)),
  );

  const { body } = await customer.post('/wallet/vouchers', { amountEur: 0.5 });

  assert.equal(body.code, 'TOO_MANY_VOUCHERS');
});

test('continues the history after 50 entries', async () => {
  const customer = await logInWithCredit();
  await Promise.all(
    Array.from({ length: 50 }, () => creditWallet(server, customer, 1)),
  );
  const { nextCursor } = await getWallet(customer);

  const { body } = await customer.get(`/wallet?cursor=${nextCursor}`);

  assert.deepEqual(
    body.items.map(entry => entry.amountEur),
    [50],
  );
  assert.equal(body.balanceEur, 100);
});

test('has a ledger that refuses an overdraft', async () => {
  const customer = await logInWithCredit();

  await assert.rejects(creditWallet(server, customer, -50.01), {
    constraint: 'wallet_never_negative',
  });
});

for (const sql of [
  'update wallet_entries set amount_eur = 1',
  'delete from wallet_entries',
  'truncate wallet_entries',
]) {
  test(`has a ledger that refuses "${sql}"`, async () => {
    await assert.rejects(server.queryRows(sql), /append-only/);
  });
}

test('lists the first page for an empty cursor', async () => {
  const customer = await server.logIn();
  await creditWallet(server, customer, 50);

  const { body } = await customer.get('/wallet?cursor=');

  assert.equal(body.items.length, 1);
});
