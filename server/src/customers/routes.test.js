import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import { createEmailAddress } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

/** Resolves to the `{ email, code }` that confirms the change. */
async function requestEmailChange(customer, email = createEmailAddress()) {
  await requireSuccess(customer.post('/me/email/request', { email }));
  return { email, code: await server.getLoginCode(email) };
}

test('changes the name', async () => {
  const customer = await server.signUp();

  const { body } = await customer.put('/me/name', { name: ' Mara  Şahin ' });

  assert.equal(body.name, 'Mara Şahin');
});

test('refuses a blank name', async () => {
  const customer = await server.signUp();

  const { status, body } = await customer.put('/me/name', { name: ' ' });

  assert.deepEqual([status, body.field], [422, 'name']);
});

test('answers in the language that the customer has set', async () => {
  const customer = await server.logIn({ language: 'en' });
  await customer.put('/me/language', { language: 'de' });

  const { body } = await customer.get('/readings');

  assert.equal(body.message, 'Du hast noch keinen Vertrag bei uns.');
});

test('logs the same customer in under a verified new address', async () => {
  const customer = await server.logIn();
  const verification = await requestEmailChange(customer);

  await customer.post('/me/email/verify', verification);

  const { id } = await server.logIn({ email: verification.email });
  assert.equal(id, customer.id);
});

test('keeps the old address until the code is entered', async () => {
  const customer = await server.logIn();

  await requestEmailChange(customer);

  const { body } = await customer.get('/me');
  assert.equal(body.email, customer.email);
});

test('tells the old address about the change', async () => {
  const customer = await server.logIn();
  const verification = await requestEmailChange(customer);

  await customer.post('/me/email/verify', verification);

  const [email] = await findEmails(server, customer.email, /was changed/);
  assert.ok(email.text.includes(verification.email));
});

test('refuses a code that another customer requested', async () => {
  const verification = await requestEmailChange(await server.logIn());
  const otherCustomer = await server.logIn();

  const { status, body } = await otherCustomer.post(
    '/me/email/verify',
    verification,
  );

  assert.deepEqual([status, body.code], [422, 'CODE_INVALID']);
});

test('refuses the code of an address change for logging in', async () => {
  const verification = await requestEmailChange(await server.logIn());

  const { status } = await server.api.post('/auth/verify', verification);

  assert.equal(status, 422);
});

test("refuses another account's address only after its code is entered", async () => {
  const customer = await server.logIn();
  const otherCustomer = await server.logIn();
  const verification = await requestEmailChange(customer, otherCustomer.email);

  const { status, body } = await customer.post(
    '/me/email/verify',
    verification,
  );

  assert.deepEqual([status, body.code], [409, 'EMAIL_IN_USE']);
});

test('refuses a change to the current address in another letter case', async () => {
  const customer = await server.logIn();

  const { body } = await customer.post('/me/email/request', {
    email: customer.email.toUpperCase(),
  });

  assert.equal(body.code, 'EMAIL_UNCHANGED');
});

test('stores the notification settings', async () => {
  const customer = await server.signUp();

  await customer.put('/me/notifications', { readingReminderEnabled: true });

  const { body } = await customer.get('/me/notifications');
  assert.deepEqual(body, { readingReminderEnabled: true });
});
