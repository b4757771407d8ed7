import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grantCredit } from '../../../test/helpers/invoiceFlows.js';
import { readPdfText } from '../../../test/helpers/readPdfText.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { updateCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { issueStoreInvoice } from './issueStoreInvoice.js';

const server = setUpTestServer();

/** Invoices 129.80 €, then calls beforeCommit. */
function invoiceOrder(customer, beforeCommit = () => {}) {
  const { pool, clock } = server.context;
  const order = {
    customerId: customer.id,
    orderNumber: 'A-17',
    lines: [{ description: 'Thermostat', quantity: 2, unitPriceEur: 89.9 }],
    voucherEur: 50,
  };
  return runTransaction(pool, async db => {
    const invoice = await issueStoreInvoice(db, order, clock.now());
    beforeCommit();
    return invoice;
  });
}

function findInvoiceEmail({ email }) {
  return server.inbox
    .listEmails(email)
    .find(({ subject }) => subject.includes('A-17'));
}

function parseSequenceNumber({ number }) {
  return Number(number.slice('RE-'.length));
}

test('leaves no gap in the numbers when a transaction rolls back', async () => {
  const customer = await server.signUp();
  const first = await invoiceOrder(customer);
  await assert.rejects(invoiceOrder(customer, assert.fail));

  const second = await invoiceOrder(customer);

  assert.equal(parseSequenceNumber(second), parseSequenceNumber(first) + 1);
});

test('gives concurrent invoices consecutive numbers', async () => {
  const customer = await server.signUp();

  const invoices = await Promise.all(
    Array.from({ length: 8 }, () => invoiceOrder(customer)),
  );

  const numbers = invoices.map(parseSequenceNumber);
  assert.deepEqual(
    numbers.map(number => number - Math.min(...numbers)).sort(),
    [0, 1, 2, 3, 4, 5, 6, 7],
  );
});

test('applies credit to only one of several concurrent invoices', async () => {
  const customer = await server.signUp();
  await grantCredit(server, customer);

  const invoices = await Promise.all(
    Array.from({ length: 4 }, () => invoiceOrder(customer)),
  );

  assert.deepEqual(
    invoices.map(invoice => invoice.creditAppliedEur).sort(),
    [0, 0, 0, 35],
  );
});

for (const sql of [
  'update invoices set total_eur = 1',
  "update invoices set content = '{}'",
  'delete from invoices',
  'truncate invoices cascade',
  "update invoice_pdfs set pdf = ''",
  'delete from invoice_pdfs',
]) {
  test(`the database refuses "${sql}"`, async () => {
    await assert.rejects(server.queryRows(sql), /invoices are immutable/);
  });
}

test("shows the customer's name and language as at issue", async () => {
  const customer = await server.signUp({ language: 'de' });
  const { pdfPath } = await invoiceOrder(customer);
  await updateCustomer(server.context.pool, customer.id, {
    name: 'Mara Vogt',
    language: 'en',
  });

  const text = await readPdfText((await customer.get(pdfPath)).body);

  assert.match(text, /Mara Lindner .* Rechnung zur Bestellung A-17/);
});

test('e-mails the same PDF that a request rendered before the job ran', async () => {
  const customer = await server.signUp();
  const { pdfPath, number } = await invoiceOrder(customer);
  const { body: pdf } = await customer.get(pdfPath);

  await server.runQueuedJobs();

  const [{ filename, content }] = findInvoiceEmail(customer).attachments;
  assert.deepEqual([filename, content], [`Arnika-${number}.pdf`, pdf]);
});

test('announces amount, due date and mandate of a direct debit by e-mail', async () => {
  const customer = await server.signUp();
  await invoiceOrder(customer);

  await server.runQueuedJobs();

  const { subject, text } = findInvoiceEmail(customer);
  assert.equal(subject, 'Invoice for order A-17: €129.80');
  assert.match(text, /Due on: 1 December 2023/);
  assert.match(text, /ending in 3000, under mandate ARNIKA-\w+ and creditor/);
});
