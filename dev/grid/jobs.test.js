import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../test/helpers/testServer.js';
import gridJobs from './jobs.js';

const server = setUpTestServer({
  now: '2023-12-01T09:00:00Z',
  extraJobs: gridJobs,
});

async function getContractAt(customer, instant) {
  await server.setClock(instant);
  const { body } = await customer.get('/home');
  return body.contract;
}

test('confirms a switch two minutes after the order', async () => {
  const customer = await server.signUp({ isConfirmed: false });
  await server.setClock('2023-12-01T09:01:00Z');

  const contract = await getContractAt(customer, '2023-12-01T09:02:00Z');

  assert.equal(contract.confirmedAt, '2023-12-01T09:02:00.000Z');
});

test("rejects a switch for another contract's meter", async () => {
  const {
    contract: { meterNumber },
  } = await server.signUp();
  const customer = await server.signUp({ isConfirmed: false, meterNumber });

  const contract = await getContractAt(customer, '2023-12-01T09:02:00Z');

  assert.equal(contract.terminationReason, 'rejection');
});
