import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CARD_DETAILS,
  createEmailAddress,
  SEPA_DETAILS,
} from '../helpers/customerFlows.js';
import { setUpTestServer } from '../helpers/testServer.js';

let log = '';
const server = setUpTestServer({
  env: { LOG_LEVEL: 'debug' },
  logDestination: { write: line => (log += line) },
});

function assertLoggedWithout(path, secret) {
  assert.ok(log.includes(`"path":"${path}"`));
  assert.ok(!log.includes(secret));
}

test("logs a request under the id in its response's header", async () => {
  const { headers } = await server.api.get('/config');

  assert.ok(log.includes(`"reqId":"${headers.get('x-request-id')}"`));
});

test('logs no session token', async () => {
  const customer = await server.logIn();

  await customer.get('/home');

  assertLoggedWithout('/home', customer.token);
});

test('logs no log-in code', async () => {
  const email = createEmailAddress();
  await server.api.post('/auth/request', { email });
  const code = await server.getLoginCode(email);

  await server.api.get(`/auth/link?code=${code}&email=${email}`);
  await server.api.post('/auth/verify', { email, code });

  // Six digits can also occur inside a timestamp or an id.
  assert.doesNotMatch(log, new RegExp(`["= ]${code}\\b`));
});

test('logs no IBAN', async () => {
  await server.signUp({ paymentMethod: SEPA_DETAILS });

  assertLoggedWithout('/contracts', SEPA_DETAILS.iban);
});

test('logs no card number', async () => {
  await server.signUp({ paymentMethod: CARD_DETAILS });

  assertLoggedWithout('/contracts', CARD_DETAILS.cardNumber);
});

test('logs no signed URL', async () => {
  const customer = await server.logIn();
  const { path } = (await customer.post('/store-links')).body;

  await server.api.get(path);

  assertLoggedWithout('/store-entry', path.split('=')[1]);
});
