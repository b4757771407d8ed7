import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARD_DETAILS } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import {
  listPayments,
  listPaymentStates,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';
import { collectInvoice } from './collection.js';

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

test('starts a pending debit for a due invoice', async () => {
  const customer = await server.signUpWithInvoice({ totalEur: 82.9 });

  const [{ id, ...payment }] = await listPayments(customer);

  assert.deepEqual(payment, {
    invoiceId: customer.invoice.id,
    invoiceNumber: customer.invoice.number,
    invoiceKind: 'store',
    periodStart: '2023-12-01',
    amountEur: 82.9,
    date: '2023-12-01',
    executionDate: null,
    method: 'sepa',
    last4: '3000',
    status: 'pending',
    failureCause: null,
  });
});

test('a succeeded card charge pays the invoice', async () => {
  const { invoice } = await server.signUpWithInvoice({
    paymentMethod: CARD_DETAILS,
  });

  assert.equal(await server.getInvoiceStatus(invoice), 'paid');
});

for (const outcome of ['fail', 'cancel']) {
  test(`the card outcome "${outcome}" makes the invoice overdue`, async () => {
    const { invoice } = await server.signUpWithFailedCard({ outcome });

    assert.equal(await server.getInvoiceStatus(invoice), 'overdue');
  });
}

test("reports a failed payment by e-mail, in the customer's language", async () => {
  const { email } = await server.signUpWithFailedCard({ language: 'de' });

  const [{ text }] = await findEmails(server, email, /ist überfällig/);

  assert.match(text, /80,00\s€[^]*Deine Karte wurde abgelehnt/);
});

for (const [description, now, expectedStates] of [
  ['waits until the due date', '2023-12-14T22:59:00Z', []],
  [
    'collects once the due date has begun in Berlin',
    '2023-12-14T23:00:00Z',
    ['sepa pending'],
  ],
  [
    'catches up on a due date that passed during downtime',
    '2023-12-20T09:00:00Z',
    ['sepa pending'],
  ],
]) {
  test(description, async () => {
    const customer = await server.signUp({ isConfirmed: false });
    await server.addInvoice(customer, 120, '2023-12-15');

    await server.setClock(now);

    assert.deepEqual(await listPaymentStates(customer), expectedStates);
  });
}

test('concurrent jobs start one payment', async () => {
  const customer = await server.signUp({ isConfirmed: false });
  const { id: invoiceId } = await server.insertInvoice(customer);

  await Promise.all([
    collectInvoice(server.context, { invoiceId }),
    collectInvoice(server.context, { invoiceId }),
    server.runQueuedJobs(),
  ]);

  assert.deepEqual(await listPaymentStates(customer), ['sepa pending']);
});

test('a repeated job does not retry a failed payment', async () => {
  const customer = await server.signUpWithFailedCard();

  await collectInvoice(server.context, { invoiceId: customer.invoice.id });

  assert.deepEqual(await listPaymentStates(customer), ['card failed']);
});

test('the database refuses a second active payment of an invoice', async () => {
  const { id, invoice } = await server.signUpWithInvoice();

  await assert.rejects(
    server.queryRows(
      `insert into payments (customer_id, invoice_id, method, amount_eur, date, status)
       values ($1, $2, 'transfer', 80, '2023-12-01', 'succeeded')`,
      [id, invoice.id],
    ),
    { constraint: 'payments_one_active_per_invoice' },
  );
});
