import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { postIntervals } from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

function postCancellation(customer) {
  return customer.post(`/contracts/${customer.contract.id}/cancellation`, {});
}

function postWithdrawal(customer) {
  return customer.post(`/contracts/${customer.contract.id}/withdrawal`, {});
}

test("cancels an active contract to the end of Berlin's month", async () => {
  const customer = await server.signUp();
  await server.setClock('2024-01-31T23:30:00Z');

  const { body } = await postCancellation(customer);

  assert.deepEqual([body.status, body.endDate], ['cancelled', '2024-02-29']);
});

test('confirms a cancellation with its time and the last day of supply', async () => {
  const customer = await server.signUp();
  await server.setClock('2024-01-10T09:30:00Z');

  await postCancellation(customer);

  const [email] = await findEmails(server, customer.email, /your cancellation/);
  assert.match(
    email.text,
    /Received: 10 Jan 2024, 10:30\nLast day of supply: 31 January 2024/,
  );
});

test('deletes the consumption that is stored for days after the end', async () => {
  const customer = await server.signUp({ meterType: 'smart' });
  await server.setClock('2024-01-10T09:00:00Z');
  await postIntervals(
    server,
    customer,
    { start: '2024-01-31T22:45:00Z', valuesWh: [100] },
    { start: '2024-01-31T23:00:00Z', valuesWh: [200] },
  );

  await postCancellation(customer);

  const days = await server.queryRows(
    'select date from consumption_days where contract_id = $1',
    [customer.contract.id],
  );
  assert.deepEqual(days, [{ date: '2024-01-31' }]);
});

test('ends a pending switch at once', async () => {
  const customer = await server.signUp();

  const { body } = await postCancellation(customer);

  assert.deepEqual([body.status, body.endDate], ['ended', '2023-12-01']);
});

test('issues no invoice for a contract that ended before its supply', async () => {
  const customer = await server.signUp();
  await postCancellation(customer);

  await server.setClock('2024-02-20T09:00:00Z');

  const invoices = await server.queryRows(
    'select id from invoices where contract_id = $1',
    [customer.contract.id],
  );
  assert.deepEqual(invoices, []);
});

test('refuses a second cancellation', async () => {
  const customer = await server.signUp();
  await postCancellation(customer);

  const { status, body } = await postCancellation(customer);

  assert.deepEqual([status, body.code], [409, 'CONTRACT_ALREADY_TERMINATED']);
});

test("answers 404 for another customer's contract", async () => {
  const { contract } = await server.signUp();
  const otherCustomer = await server.signUp();

  const { status } = await postCancellation({ ...otherCustomer, contract });

  assert.equal(status, 404);
});

test('accepts a withdrawal until the end of the 14th day', async () => {
  const customer = await server.signUp();
  server.context.clock.set('2023-12-15T22:59:00Z');

  const { body } = await postWithdrawal(customer);

  assert.deepEqual(
    [body.status, body.terminationReason],
    ['ended', 'withdrawal'],
  );
});

test('refuses a withdrawal on the 15th day', async () => {
  const customer = await server.signUp();
  server.context.clock.set('2023-12-15T23:00:00Z');

  const { status, body } = await postWithdrawal(customer);

  assert.deepEqual([status, body.code], [409, 'WITHDRAWAL_PERIOD_OVER']);
});

test('ends supply on the day of a withdrawal that follows its start', async () => {
  const customer = await server.signUp({ startDate: '2023-12-15' });
  await server.setClock('2023-12-15T09:00:00Z');

  const { body } = await postWithdrawal(customer);

  assert.deepEqual([body.status, body.endDate], ['cancelled', '2023-12-15']);
});

test('confirms a withdrawal with its time', async () => {
  const customer = await server.signUp({ language: 'de' });

  await postWithdrawal(customer);

  const [email] = await findEmails(server, customer.email, /Widerrufs/);
  assert.match(email.text, /Eingegangen: 1\. Dez\. 2023, 10:00 Uhr/);
});
