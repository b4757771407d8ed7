import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function terminateByCommand(customer, commandName) {
  const { contractNumber } = customer.contract;
  await server.runCli('contracts', commandName, String(contractNumber));
  return (await customer.get('/home')).body.contract;
}

test("cancel ends supply with the month's last day", async () => {
  const customer = await server.signUp();
  server.context.clock.set('2024-01-10T09:00:00Z');

  const { status, endDate } = await terminateByCommand(customer, 'cancel');

  assert.deepEqual([status, endDate], ['cancelled', '2024-01-31']);
});

test('withdraw ends a pending switch as a withdrawal', async () => {
  const customer = await server.signUp();

  const contract = await terminateByCommand(customer, 'withdraw');

  assert.deepEqual(
    [contract.status, contract.terminationReason],
    ['ended', 'withdrawal'],
  );
});

test('set-market-location stores the ID of a confirmed contract', async () => {
  const customer = await server.signUp();

  await server.runCli(
    'contracts',
    'set-market-location',
    customer.contract.id,
    '41373559241',
  );

  const { body } = await customer.get('/home');
  assert.equal(body.contract.marketLocationId, '41373559241');
});

test('names an argument that is neither an id nor a contract number', async () => {
  await assert.rejects(
    server.runCli('contracts', 'cancel', 'RE-1'),
    /No contract has the id or number "RE-1"/,
  );
});
