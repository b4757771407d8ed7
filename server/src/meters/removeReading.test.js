import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  findInvoice,
} from '../../../test/helpers/invoiceFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

function removeReading({ contract }, date) {
  return server.runCli('readings', 'remove', contract.id, '--date', date);
}

/** The annual invoice for 2024 has billed the readings 1,000 and 5,000 kWh. */
async function createSettledCustomer() {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2025-01-01');
  await addReadings(customer, { '2024-01-01': 1000, '2025-01-01': 5000 });
  await advanceToDate(server, customer, '2025-01-02');
  return customer;
}

test('the next settlement corrects a removed closing reading', async () => {
  const customer = await createSettledCustomer();
  await cancelContract(customer);

  await removeReading(customer, '2025-01-01');
  await advanceToDate(server, customer, '2025-02-01');
  await addReadings(customer, { '2025-02-01': 4300 });
  await advanceToDate(server, customer, '2025-02-02');

  // (4,300 − 5,000) kWh × 30 ct + 10 € − 80 €.
  assert.equal((await findInvoice(customer, 'final')).totalEur, -280);
});

test('refuses a reading inside a settled period', async () => {
  const customer = await createSettledCustomer();

  await assert.rejects(
    removeReading(customer, '2024-01-01'),
    /is settled for 2024-01-01/,
  );
});

test('refuses the readings of a meter exchange', async () => {
  const customer = await server.signUp();
  const options = ['--old-value', '100', '--new-value', '0', '--meter', 'NEW1'];
  await server.runCli('meters', 'exchange', customer.contract.id, ...options);

  await assert.rejects(
    removeReading(customer, '2023-12-01'),
    /no customer or operator reading on 2023-12-01/,
  );
});
