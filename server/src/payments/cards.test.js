import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import {
  listPayments,
  listPaymentStates,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';
import { chargeCard } from './cards.js';
import checkPayments from './checks.js';
import { collectInvoice } from './collection.js';

const logLines = [];
const server = setUpPaymentServer({
  now: '2023-12-01T09:00:00Z',
  env: { LOG_LEVEL: 'debug' },
  logDestination: { write: line => logLines.push(line) },
});

async function startCardPayment() {
  const customer = await server.signUp({
    isConfirmed: false,
    paymentMethod: CARD_DETAILS,
  });
  const invoice = await server.insertInvoice(customer);
  await collectInvoice(server.context, { invoiceId: invoice.id });
  const [{ id: paymentId }] = await listPayments(customer);
  return { customer, invoice, paymentId };
}

function chargeWith(billingOverrides, paymentId) {
  const billing = { ...server.context.billing, ...billingOverrides };
  return chargeCard({ ...server.context, billing }, { paymentId });
}

async function crashAfterCharge(paymentId) {
  async function purchase(request) {
    await server.context.billing.purchase(request);
    throw new Error('Process killed');
  }
  await assert.rejects(chargeWith({ purchase }, paymentId), /Process killed/);
}

async function dumpSchema(name) {
  const [{ dump }] = await server.queryRows(
    "select schema_to_xml($1, true, false, '')::text as dump",
    [name],
  );
  return dump;
}

test('the worker records a charge whose commit was lost', async () => {
  const { customer, paymentId } = await startCardPayment();
  await crashAfterCharge(paymentId);

  await server.runQueuedJobs();

  assert.deepEqual(await listPaymentStates(customer), ['card succeeded']);
});

test('charges once after a crash, even if the processor has forgotten the idempotency key', async () => {
  const { customer, paymentId } = await startCardPayment();
  await crashAfterCharge(paymentId);
  const purchase = request =>
    server.context.billing.purchase({
      ...request,
      idempotencyKey: 'forgotten',
    });

  await chargeWith({ purchase }, paymentId);

  assert.deepEqual(await server.listChargedAmountsEur(customer), [80]);
});

test('concurrent jobs charge once', async () => {
  const { customer, paymentId } = await startCardPayment();

  await Promise.all(
    [1, 2, 3].map(() => chargeCard(server.context, { paymentId })),
  );

  assert.deepEqual(await server.listChargedAmountsEur(customer), [80]);
});

test('reads the result of a charge that the processor left pending', async () => {
  const { invoice, paymentId } = await startCardPayment();
  await chargeWith(
    { purchase: () => ({ id: 'charge-1', status: 'pending' }) },
    paymentId,
  );
  const statusesById = { 'charge-1': 'failed' };

  await chargeWith(
    { getStatus: id => ({ id, status: statusesById[id] }) },
    paymentId,
  );

  assert.equal(await server.getInvoiceStatus(invoice), 'overdue');
});

test('completes a "Pay now" later if the processor timed out', async t => {
  const customer = await server.signUpWithFailedCard();
  t.mock.method(
    server.context.billing,
    'purchase',
    () => Promise.reject(new Error('Timeout')),
    { times: 1 },
  );

  const { body } = await customer.post(
    `/invoices/${customer.invoice.id}/payment`,
  );
  await server.setClock('2023-12-01T09:05:00Z');

  assert.equal(body.status, 'pending');
  assert.equal(await server.getInvoiceStatus(customer.invoice), 'paid');
});

test('reports a card payment that has had no result for two days', async () => {
  const { invoice } = await startCardPayment();
  server.context.clock.set('2023-12-03T09:00:00Z');

  assert.deepEqual(await checkPayments(server.context), [
    `Card payments without a result from the processor: 1 since 2023-12-01, starting with invoices ${invoice.number}`,
  ]);
});

test('a card number reaches neither the database nor the log', async () => {
  await server.signUpWithFailedCard();

  const texts = [
    await dumpSchema('public'),
    await dumpSchema('dev'),
    ...logLines,
  ];

  assert.match(texts.join(), /<last4>4242<[^]*"path":"\/contracts"/);
  assert.ok(!texts.join().includes(CARD_DETAILS.cardNumber));
});

test('stores IBANs and card tokens encrypted', async () => {
  const customer = await server.signUp({ isConfirmed: false });
  await customer.put('/payment-method', CARD_DETAILS);
  const [{ cardToken }] = await server.context.billing.restore(customer.id);

  const dump = await dumpSchema('public');

  assert.ok(!dump.includes(SEPA_DETAILS.iban));
  assert.ok(!dump.includes(cardToken));
});
