import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARD_DETAILS } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

async function getOrderEmailText(order) {
  const customer = await server.signUp(order);
  const [email] = await findEmails(
    server,
    customer.email,
    /order confirmation|Vertragsbestätigung/,
  );
  return email.text;
}

test('states the deposit plan of a mid-month start', async () => {
  const text = await getOrderEmailText({ startDate: '2024-01-15' });

  assert.match(
    text,
    /Deposit: €80\.00 on the 1st of each month\nFirst deposit: 1 February 2024\nFirst billing year ends: 14 January 2025/,
  );
});

test('names the mandate and the creditor of a direct debit', async () => {
  const text = await getOrderEmailText();

  assert.match(
    text,
    /ending in 3000, under mandate ARNIKA-\w+ and creditor ID DE98ZZZ09999999999/,
  );
});

test('names a card by its last four digits only', async () => {
  const text = await getOrderEmailText({ paymentMethod: CARD_DETAILS });

  assert.match(text, /card ending in 4242\./);
  assert.doesNotMatch(text, /4242424242424242/);
});

test('states the last day of the withdrawal period', async () => {
  const text = await getOrderEmailText({ language: 'de' });

  assert.match(
    text,
    /bis zum 15\. Dezember 2023, ohne Angabe von Gründen widerrufen/,
  );
});

test('states the price risk of the dynamic tariff', async () => {
  const text = await getOrderEmailText({
    meterType: 'smart',
    tariff: 'dynamic',
  });

  assert.match(text, /far above or below the expected average of 28\sct\/kWh/);
});

test("leaves template syntax in the customer's text as it is", async () => {
  const text = await getOrderEmailText({
    street: '{{company.iban}} $t(email.footer) 1',
  });

  assert.ok(
    text.includes(
      'Supply address: {{company.iban}} $t(email.footer) 1, 10115 Berlin',
    ),
  );
});

test('attaches the terms and the withdrawal notice', async t => {
  const sendMail = t.mock.method(server.context.mailer, 'sendMail');

  await getOrderEmailText();

  const fileNames = sendMail.mock.calls
    .flatMap(call => call.arguments[0].attachments ?? [])
    .map(attachment => attachment.filename);
  assert.deepEqual(fileNames, [
    'Terms and conditions.html',
    'Withdrawal notice.html',
  ]);
});
