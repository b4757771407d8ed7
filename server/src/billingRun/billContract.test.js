import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  listInvoices,
} from '../../../test/helpers/invoiceFlows.js';
import { DYNAMIC_ORDER } from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { billContract } from './billContract.js';
import { listBillableContractIds } from './queries.js';

const server = setUpTestServer();

async function listTotalsEur(customer) {
  const invoices = await listInvoices(customer);
  return invoices.map(invoice => invoice.totalEur);
}

async function isBillable({ contract }, today) {
  const contractIds = await listBillableContractIds(server.context.pool, today);
  return contractIds.includes(contract.id);
}

test("invoices the month's deposit at midnight in Berlin on the 1st", async () => {
  const customer = await server.signUp();

  await server.setClock('2023-12-31T23:00:00Z');

  const [{ id, number, ...invoice }] = await listInvoices(customer);
  assert.match(number, /^RE-\d{9}$/);
  assert.deepEqual(invoice, {
    contractId: customer.contract.id,
    kind: 'deposit',
    periodStart: '2024-01-01',
    periodEnd: '2024-01-31',
    totalEur: 80,
    creditAppliedEur: 0,
    status: 'open',
    issuedOn: '2024-01-01',
    dueOn: '2024-01-01',
    pdfPath: `/invoices/${id}/pdf`,
  });
});

test('invoices nothing while the switch is unconfirmed', async () => {
  const customer = await server.signUp({ isConfirmed: false });

  await advanceToDate(server, customer, '2024-02-01');

  assert.deepEqual(await listInvoices(customer), []);
});

test('invoices nothing for a contract that was cancelled before supply', async () => {
  const customer = await server.signUp();
  await cancelContract(customer);

  await advanceToDate(server, customer, '2024-02-01');

  assert.deepEqual(await listInvoices(customer), []);
});

test('applies a deposit changed on the last day to the next 1st', async () => {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2024-01-31');
  await customer.put('/deposit', { amountEur: 96 });

  await advanceToDate(server, customer, '2024-02-01');

  assert.deepEqual(await listTotalsEur(customer), [80, 96]);
});

test("charges a cap's fee a month in arrears", async () => {
  const customer = await server.signUp({ ...DYNAMIC_ORDER, yearlyKwh: 3000 });
  await customer.put('/price-cap', { priceCapCt: 35 });

  await advanceToDate(server, customer, '2024-02-01');

  assert.deepEqual(await listTotalsEur(customer), [80, 82.9]);
});

test('issues each invoice once when workers bill one contract together', async () => {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2024-01-01');
  server.context.clock.set('2024-03-01T10:00:00Z');

  await Promise.all(
    Array.from({ length: 8 }, () =>
      billContract(server.context, { contractId: customer.contract.id }),
    ),
  );

  assert.deepEqual(await listTotalsEur(customer), [80, 80, 80]);
});

test('queues no job for a contract whose deposit is invoiced', async () => {
  const customer = await server.signUp();

  await advanceToDate(server, customer, '2024-01-01');

  assert.equal(await isBillable(customer, '2024-01-31'), false);
});

test('queues no job while a settlement waits for its closing reading', async () => {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2024-01-01');
  await addReadings(customer, { '2024-01-01': 1000 });
  await cancelContract(customer);

  await advanceToDate(server, customer, '2024-02-01');

  assert.equal(await isBillable(customer, '2024-02-14'), false);
});

test('catches up on deposits and the settlement in chronological order', async () => {
  const customer = await server.signUp({ startDate: '2024-01-15' });
  await advanceToDate(server, customer, '2024-01-15');
  await addReadings(customer, { '2024-01-15': 1000 });

  await advanceToDate(server, customer, '2025-02-10');

  const invoices = await listInvoices(customer);
  assert.equal(invoices.length, 14);
  assert.deepEqual(
    invoices.slice(-4).map(({ kind, periodStart }) => [kind, periodStart]),
    [
      ['deposit', '2024-12-01'],
      ['deposit', '2025-01-01'],
      ['annual', '2024-01-15'],
      ['deposit', '2025-02-01'],
    ],
  );
});
