import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addReadings,
  createOrder,
} from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  findInvoice,
  grantCredit,
  listInvoices,
} from '../../../test/helpers/invoiceFlows.js';
import { readPdfText } from '../../../test/helpers/readPdfText.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { issueCreditNotes } from '../billingRun/issueCreditNotes.js';

const server = setUpTestServer();

/** A customer with a deposit of 20 € and 35 € of credit. */
async function signUpWithCredit() {
  const customer = await server.signUp({ yearlyKwh: 400 });
  await grantCredit(server, customer);
  return customer;
}

/** Supplies 100 kWh in January, which cost 40 € with the base fee, and settles them. */
async function settleJanuary(customer) {
  await advanceToDate(server, customer, '2024-01-01');
  await cancelContract(customer);
  await advanceToDate(server, customer, '2024-02-01');
  await addReadings(customer, { '2024-01-01': 0, '2024-02-01': 100 });
  await server.setClock('2024-02-01T11:00:00Z');
}

async function listAmountsEur(customer) {
  const invoices = await listInvoices(customer);
  return invoices.map(({ kind, creditAppliedEur, totalEur }) => [
    kind,
    creditAppliedEur,
    totalEur,
  ]);
}

test('carries 15 € of 35 € forward from a 20 € invoice', async () => {
  const customer = await signUpWithCredit();

  await advanceToDate(server, customer, '2024-03-01');

  assert.deepEqual(await listAmountsEur(customer), [
    ['deposit', 20, 0],
    ['deposit', 15, 5],
    ['deposit', 0, 20],
  ]);
});

test('lists what is left of several credits with the invoices', async () => {
  const customer = await signUpWithCredit();
  await grantCredit(server, customer);

  await advanceToDate(server, customer, '2024-02-01');

  assert.equal((await customer.get('/invoices')).body.creditEur, 30);
});

test('shows the applied and the remaining credit on the PDF', async () => {
  const customer = await signUpWithCredit();
  await advanceToDate(server, customer, '2024-01-01');
  const { pdfPath } = await findInvoice(customer, 'deposit');

  const text = await readPdfText((await customer.get(pdfPath)).body);

  assert.match(text, /Less invoice credit −€20\.00 Amount due €0\.00/);
  assert.match(text, /You have €15\.00 of invoice credit left/);
});

test('sets all remaining credit against the final invoice', async () => {
  const customer = await signUpWithCredit();
  await grantCredit(server, customer);

  await settleJanuary(customer);

  assert.deepEqual((await listAmountsEur(customer))[1], ['final', 50, -30]);
});

test('pays out credit that arrives after the final invoice, once', async () => {
  const customer = await server.signUp();
  await settleJanuary(customer);
  await grantCredit(server, customer);

  await Promise.all(
    Array.from({ length: 5 }, () => issueCreditNotes(server.context)),
  );

  assert.deepEqual((await listAmountsEur(customer)).slice(2), [
    ['credit_note', 35, -35],
  ]);
});

test('refunds a credit note by transfer', async () => {
  const customer = await server.signUp();
  await settleJanuary(customer);
  await grantCredit(server, customer);

  await server.setClock('2024-02-01T12:00:00Z');

  const [{ method, amountEur }] = (await customer.get('/payments')).body.items;
  assert.deepEqual([method, amountEur], ['transfer', -35]);
});

test('keeps late credit for the invoices of a new contract', async () => {
  const customer = await server.signUp();
  await settleJanuary(customer);
  await customer.post('/contracts', createOrder({ startDate: '2024-03-01' }));
  await grantCredit(server, customer);

  await server.setClock('2024-02-01T12:00:00Z');

  assert.equal((await customer.get('/invoices')).body.creditEur, 35);
});
