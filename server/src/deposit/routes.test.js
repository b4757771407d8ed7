import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

test('takes effect from the next debit', async () => {
  const customer = await server.signUp();
  await server.setClock('2024-02-01T09:00:00Z');

  const { body } = await customer.put('/deposit', { amountEur: 56 });

  assert.equal(body.effectiveFrom, '2024-03-01');
});

test('keeps the last of several changes', async () => {
  const customer = await server.signUp();
  await customer.put('/deposit', { amountEur: 300 });

  await customer.put('/deposit', { amountEur: 90 });

  assert.equal((await customer.get('/home')).body.deposit.amountEur, 90);
});

for (const amountEur of [55, 301, 80.5]) {
  test(`rejects ${amountEur} € when 80 € is recommended`, async () => {
    const customer = await server.signUp();

    const { status, body } = await customer.put('/deposit', { amountEur });

    assert.equal(status, 422);
    assert.equal(body.message, 'Choose whole euros between €56 and €300.');
  });
}

test('announces the new direct debit by e-mail', async () => {
  const customer = await server.signUp();
  await server.runQueuedJobs();

  await customer.put('/deposit', { amountEur: 95 });

  const [{ text }] = await server.listEmails(customer.email);
  assert.match(
    text,
    /From 1 January 2024.*€95\.00.*mandate ARNIKA-\w+ and creditor ID DE98ZZZ09999999999/s,
  );
});
