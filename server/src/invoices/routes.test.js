import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { advanceToDate } from '../../../test/helpers/invoiceFlows.js';
import { startTestServer } from '../../../test/helpers/testServer.js';

const server = await startTestServer({ now: '2020-01-10T10:00:00Z' });
after(() => server.stop());

// 52 deposit invoices, and a viewer link to the newest.
const customer = await server.signUp({ startDate: '2020-02-01' });
await advanceToDate(server, customer, '2024-05-01');
const { body: firstPage } = await customer.get('/invoices');
const [invoice, otherInvoice] = firstPage.items;
const { body: link } = await customer.post(
  `/invoices/${invoice.id}/viewer-link`,
);
const { search } = new URL(link.path, server.url);

beforeEach(() => server.context.clock.set('2024-05-01T10:00:00Z'));

test('serves pdfPath to the bearer token', async () => {
  const { headers, body } = await customer.get(invoice.pdfPath);

  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(body.subarray(0, 5).toString(), '%PDF-');
});

test("describes an invoice's lines", async () => {
  const { body } = await customer.get(`/invoices/${invoice.id}`);

  assert.deepEqual(body.lines, [
    {
      type: 'deposit',
      description: 'Deposit for green electricity',
      detail: '1 month: May 2024',
      netEur: 67.23,
      vatEur: 12.77,
      amountEur: 80,
    },
  ]);
});

test("answers 404 on every route of another customer's invoice", async () => {
  const otherCustomer = await server.logIn();
  const path = `/invoices/${invoice.id}`;

  const responses = await Promise.all([
    otherCustomer.get(path),
    otherCustomer.get(`${path}/pdf`),
    otherCustomer.get(`${path}/viewer`),
    otherCustomer.post(`${path}/viewer-link`),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404, 404, 404],
  );
});

test("a viewer link opens its invoice's PDF without the bearer token", async () => {
  const { status } = await server.api.get(invoice.pdfPath + search);

  assert.equal(status, 200);
});

test('a viewer link opens no other invoice', async () => {
  const { status } = await server.api.get(otherInvoice.pdfPath + search);

  assert.equal(status, 401);
});

test('a viewer link expires after ten minutes', async () => {
  server.context.clock.set('2024-05-01T10:10:00Z');

  const { status } = await server.api.get(link.path);

  assert.equal(status, 401);
});

test('refuses a cursor that is no id', async () => {
  const { status } = await customer.get('/invoices?cursor=1e308');

  assert.equal(status, 422);
});

test('pages invoices by 50, newest first', async () => {
  const { body: secondPage } = await customer.get(
    `/invoices?cursor=${firstPage.nextCursor}`,
  );

  assert.equal(firstPage.items[0].periodStart, '2024-05-01');
  assert.deepEqual(
    secondPage.items.map(item => item.periodStart),
    ['2020-03-01', '2020-02-01'],
  );
});
