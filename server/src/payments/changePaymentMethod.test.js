import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import {
  listPaymentStates,
  OTHER_SEPA_DETAILS,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';
import { changePaymentMethod } from './changePaymentMethod.js';

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

test('stores an IBAN as people type it, with a dated mandate', async () => {
  const customer = await server.signUp({ paymentMethod: CARD_DETAILS });

  await customer.put('/payment-method', {
    ...OTHER_SEPA_DETAILS,
    iban: ' de02 1005 0000 0054 5404 02',
  });

  const { id, mandateReference, ...method } = (
    await customer.get('/payment-method')
  ).body;
  assert.match(mandateReference, /^ARNIKA-[A-Z0-9]{12}$/);
  assert.deepEqual(method, {
    customerId: customer.id,
    type: 'sepa',
    last4: '0402',
    isDefault: true,
    accountHolder: 'Jonas Weber',
    mandateSignedOn: '2023-12-01',
  });
});

test('confirms a new mandate by e-mail', async () => {
  const customer = await server.signUp();

  const { body } = await customer.put('/payment-method', OTHER_SEPA_DETAILS);

  const [{ text }] = await findEmails(
    server,
    customer.email,
    /new payment method/,
  );
  assert.ok(text.includes(`Mandate reference: ${body.mandateReference}`));
});

for (const [details, field, value, code] of [
  [SEPA_DETAILS, 'iban', 'DE89370400440532013001', 'IBAN_INVALID'],
  [SEPA_DETAILS, 'accountHolder', 'Mara\0', 'VALUE_INVALID'],
  [SEPA_DETAILS, 'type', 'transfer', 'VALUE_INVALID'],
  [CARD_DETAILS, 'expiry', '11/23', 'CARD_EXPIRED'],
]) {
  test(`rejects ${field} ${JSON.stringify(value)} at its field`, async () => {
    const customer = await server.signUp();

    const { status, body } = await customer.put('/payment-method', {
      ...details,
      [field]: value,
    });

    assert.deepEqual([status, body.code, body.field], [422, code, field]);
  });
}

for (const [outcome, expectedCode] of [
  ['fail', 'CARD_DECLINED'],
  ['cancel', 'CARD_CHECK_CANCELLED'],
]) {
  test(`keeps the old method after ${expectedCode}`, async () => {
    const customer = await server.signUp();
    await server.api.put('/dev/billing', { outcome });

    const { body } = await customer.put('/payment-method', CARD_DETAILS);

    assert.equal(body.code, expectedCode);
    assert.equal((await customer.get('/payment-method')).body.type, 'sepa');
  });
}

test('refuses a card if there is no processor', async () => {
  const { id: customerId } = await server.signUp();

  await assert.rejects(
    changePaymentMethod(
      { ...server.context, billing: null },
      { customerId, details: CARD_DETAILS },
    ),
    { code: 'CARD_NOT_OFFERED' },
  );
});

test('refuses the 21st card verification of a day', async () => {
  const customer = await server.signUp();
  await server.context.billing.setOutcome('fail');
  await Promise.all(
    Array.from({ length: 20 }, () =>
      customer.put('/payment-method', CARD_DETAILS),
    ),
  );

  const { status } = await customer.put('/payment-method', CARD_DETAILS);

  assert.equal(status, 429);
});

test('a new card pays every overdue invoice before the response', async () => {
  const customer = await server.signUpWithFailedCard();
  await server.context.billing.setOutcome('fail');
  await server.addInvoice(customer, 19.99);
  await server.context.billing.setOutcome('succeed');

  const { body } = await customer.put('/payment-method', CARD_DETAILS);

  assert.deepEqual(
    body.payments.map(({ amountEur, status }) => [amountEur, status]),
    [
      [80, 'succeeded'],
      [19.99, 'succeeded'],
    ],
  );
});

test('a new mandate makes an overdue invoice open again', async () => {
  const customer = await server.signUpWithFailedCard();

  await customer.put('/payment-method', SEPA_DETAILS);

  assert.equal(await server.getInvoiceStatus(customer.invoice), 'open');
  assert.deepEqual(await listPaymentStates(customer), [
    'sepa pending',
    'card failed',
  ]);
});

test('pre-notifies a retried debit with date, amount, mandate and creditor', async () => {
  const customer = await server.signUpWithFailedCard();

  const { body } = await customer.put('/payment-method', SEPA_DETAILS);

  const [{ text }] = await findEmails(server, customer.email, /We will debit/);
  const expectedPatterns = [
    '4 December 2023',
    '€80.00',
    body.mandateReference,
    'DE98ZZZ09999999999',
  ];
  assert.match(text, new RegExp(expectedPatterns.join('[^]*')));
});

test('moves an unexported debit to the new account', async () => {
  const customer = await server.signUpWithInvoice();

  await customer.put('/payment-method', OTHER_SEPA_DETAILS);

  const { debits } = await server.exportDebits();
  assert.deepEqual(
    debits.map(debit => debit.iban),
    ['DE02100500000054540402'],
  );
});

test('charges a new card instead of an unexported debit', async () => {
  const customer = await server.signUpWithInvoice();

  await customer.put('/payment-method', CARD_DETAILS);

  assert.deepEqual(await server.listChargedAmountsEur(customer), [80]);
  assert.equal(await server.exportDebits(), null);
});

test('leaves an exported debit to the bank', async () => {
  const customer = await server.signUpWithInvoice();
  await server.exportDebits();

  await customer.put('/payment-method', CARD_DETAILS);

  assert.deepEqual(await listPaymentStates(customer), ['sepa pending']);
});
