import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listPaymentStates,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';

const server = setUpPaymentServer();

function payNow(customer, invoice = customer.invoice) {
  return customer.post(`/invoices/${invoice.id}/payment`);
}

test('pages through payments, newest first', async () => {
  const customer = await server.signUp();
  for (let totalEur = 1; totalEur <= 52; totalEur++) {
    await server.insertInvoice(customer, totalEur);
  }
  await server.runQueuedJobs();

  const { body: firstPage } = await customer.get('/payments');
  const { body: lastPage } = await customer.get(
    `/payments?cursor=${firstPage.nextCursor}`,
  );

  assert.equal(firstPage.items[0].amountEur, 52);
  assert.deepEqual(
    lastPage.items.map(payment => payment.amountEur),
    [2, 1],
  );
  assert.equal(lastPage.nextCursor, null);
});

test("lists no other customer's payments", async () => {
  await server.signUpWithInvoice();

  assert.deepEqual(await listPaymentStates(await server.signUp()), []);
});

test('a customer without a contract has no payment method', async () => {
  const customer = await server.logIn();

  assert.equal((await customer.get('/payment-method')).status, 404);
});

test('"Pay now" pays an overdue invoice at once', async () => {
  const customer = await server.signUpWithFailedCard();

  const { body } = await payNow(customer);

  assert.equal(body.status, 'succeeded');
  assert.equal(await server.getInvoiceStatus(customer.invoice), 'paid');
});

test('two "Pay now" at the same time charge once', async () => {
  const customer = await server.signUpWithFailedCard();

  const responses = await Promise.all([payNow(customer), payNow(customer)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  assert.deepEqual(await server.listChargedAmountsEur(customer), [80]);
});

test('"Pay now" is refused while a debit is pending', async () => {
  const { body } = await payNow(await server.signUpWithInvoice());

  assert.equal(body.code, 'INVOICE_NOT_OVERDUE');
});

test('"Pay now" does not find another customer\'s invoice', async () => {
  const { invoice } = await server.signUpWithFailedCard();

  const { status } = await payNow(await server.signUp(), invoice);

  assert.equal(status, 404);
});

test('alerts once per overdue invoice, with the latest cause', async () => {
  const customer = await server.signUpWithFailedCard();
  await server.context.billing.setOutcome('cancel');
  await payNow(customer);

  const { body } = await customer.get('/payment-alerts');

  assert.deepEqual(
    body.overduePayments.map(payment => payment.failureCause),
    ['card_cancelled'],
  );
});

test('has no alert once the invoice is paid', async () => {
  const customer = await server.signUpWithFailedCard();
  await payNow(customer);

  const { body } = await customer.get('/payment-alerts');

  assert.deepEqual(body, { overduePayments: [], refundWithoutAccountEur: 0 });
});
