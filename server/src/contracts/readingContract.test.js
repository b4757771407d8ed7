import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import {
  addReadings,
  createOrder,
} from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  findInvoice,
} from '../../../test/helpers/invoiceFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

/** Supplied in January from 1,000 kWh, and with a `newContract` ordered on 2 February. */
async function createReturningCustomer() {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2024-01-01');
  await addReadings(customer, { '2024-01-01': 1000 });
  await cancelContract(customer);
  await advanceToDate(server, customer, '2024-02-02');
  const newContract = await requireSuccess(
    customer.post('/contracts', createOrder({ startDate: '2024-03-01' })),
  );
  return { ...customer, newContract };
}

test('bills the closing reading that follows a new order', async () => {
  const customer = await createReturningCustomer();

  await addReadings(customer, { '2024-02-01': 1400 });
  await advanceToDate(server, customer, '2024-02-03');

  // 400 kWh × 30 ct + 10 € − 80 €.
  const { totalEur, isEstimated } = await findInvoice(customer, 'final');
  assert.deepEqual([totalEur, isEstimated], [50, false]);
});

test("asks on Home for the previous meter's closing reading", async () => {
  const customer = await createReturningCustomer();

  const { body } = await customer.get('/home');

  assert.deepEqual(
    [body.readingContract.meterNumber, body.readingRequest],
    [customer.contract.meterNumber, { reason: 'closing', date: '2024-02-01' }],
  );
});

test('stores readings on the new contract after the final invoice', async () => {
  const customer = await createReturningCustomer();
  await advanceToDate(server, customer, '2024-02-20');

  const { body } = await customer.post('/readings', {
    readAt: '2024-02-20',
    valueKwh: 50,
  });

  assert.equal(body.contractId, customer.newContract.id);
});

test('stores a closing reading once if it is repeated after the final invoice', async () => {
  const customer = await createReturningCustomer();
  const postClosingReading = () =>
    customer.post(
      '/readings',
      { readAt: '2024-02-01', valueKwh: 1400 },
      { 'Idempotency-Key': 'closing-reading' },
    );
  const firstResponse = await postClosingReading();
  await advanceToDate(server, customer, '2024-02-03');

  const secondResponse = await postClosingReading();

  assert.equal(secondResponse.body.id, firstResponse.body.id);
});
