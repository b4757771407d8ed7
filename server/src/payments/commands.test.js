import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARD_DETAILS } from '../../../test/helpers/customerFlows.js';
import { setUpPaymentServer } from '../../../test/helpers/paymentFlows.js';

const server = setUpPaymentServer();

test("mark-paid settles an overdue invoice with the customer's transfer", async () => {
  const { invoice } = await server.signUpWithFailedCard();

  await server.runCli('payments', 'mark-paid', invoice.number.toLowerCase());

  assert.equal(await server.getInvoiceStatus(invoice), 'paid');
});

test('mark-paid refuses an invoice that is being collected', async () => {
  const { invoice } = await server.signUpWithInvoice();

  await assert.rejects(
    server.runCli('payments', 'mark-paid', invoice.number),
    /pays it twice/,
  );
});

test('mark-paid names an unknown invoice number', async () => {
  await assert.rejects(
    server.runCli('payments', 'mark-paid', 'RE-0'),
    /No invoice has the number "RE-0"/,
  );
});

test('mark-failed makes an invoice overdue after a chargeback', async () => {
  const { invoice } = await server.signUpWithInvoice({
    paymentMethod: CARD_DETAILS,
  });

  await server.runCli('payments', 'mark-failed', invoice.number);

  assert.equal(await server.getInvoiceStatus(invoice), 'overdue');
});

test('mark-failed refuses a debit that has not been exported', async () => {
  const { invoice } = await server.signUpWithInvoice();

  await assert.rejects(
    server.runCli('payments', 'mark-failed', invoice.number),
    /no exported or succeeded payment/,
  );
});

test('mark-paid settles a refund that waits for an IBAN', async () => {
  const { invoice } = await server.signUpWithInvoice({
    totalEur: -20,
    paymentMethod: CARD_DETAILS,
  });

  await server.runCli('payments', 'mark-paid', invoice.number);

  assert.equal(await server.getInvoiceStatus(invoice), 'paid');
});

test('lists an overdue invoice with its customer', async () => {
  const { invoice, email } = await server.signUpWithFailedCard();

  const output = await server.runCli('payments', 'overdue');

  assert.ok(
    output.includes(`${invoice.number}  due 2023-12-01  €80.00  ${email}`),
  );
});
