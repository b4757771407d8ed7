import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { activateContracts } from './statusChanges.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

async function getStatusAt(customer, instant) {
  await server.setClock(instant);
  const { body } = await customer.get('/home');
  return body.contract.status;
}

test('activates a confirmed contract at midnight in Berlin', async () => {
  const customer = await server.signUp({ startDate: '2024-01-01' });

  assert.equal(
    await getStatusAt(customer, '2023-12-31T22:59:00Z'),
    'pending_switch',
  );
  assert.equal(await getStatusAt(customer, '2023-12-31T23:00:00Z'), 'active');
});

test('leaves an unconfirmed contract pending after its start date', async () => {
  const customer = await server.signUp({ isConfirmed: false });

  assert.equal(
    await getStatusAt(customer, '2024-01-10T09:00:00Z'),
    'pending_switch',
  );
});

test('announces the start of supply once when workers run concurrently', async () => {
  const customer = await server.signUp();
  server.context.clock.set('2024-01-01T09:00:00Z');

  await Promise.all([
    activateContracts(server.context),
    activateContracts(server.context),
  ]);

  const emails = await findEmails(server, customer.email, /is flowing/);
  assert.equal(emails.length, 1);
});

test('ends a cancelled contract after its last day', async () => {
  const customer = await server.signUp();
  await server.setClock('2024-01-10T09:00:00Z');
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});

  assert.equal(
    await getStatusAt(customer, '2024-01-31T22:59:00Z'),
    'cancelled',
  );
  assert.equal(await getStatusAt(customer, '2024-01-31T23:00:00Z'), 'ended');
});
