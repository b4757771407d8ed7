import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { createEmailAddress } from '../../../test/helpers/customerFlows.js';
import { connectSocket } from '../../../test/helpers/sockets.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';

const server = setUpTestServer({ now: '2024-01-01T09:00:00Z' });

async function requestCode(email = createEmailAddress()) {
  await server.api.post('/auth/request', { email });
  return { email, code: await server.getLoginCode(email) };
}

function verifyCode(credentials) {
  return server.api.post('/auth/verify', credentials);
}

function verifyWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      verifyCode({ email, code: wrongCode }),
    ),
  );
}

describe('log-in codes', () => {
  test('creates the customer on first use', async () => {
    const credentials = await requestCode();

    const { body } = await verifyCode(credentials);

    assert.equal(body.customer.email, credentials.email);
    assert.equal(body.hasContract, false);
  });

  test('ignores letter case and spaces in the address', async () => {
    const { email, code } = await requestCode();

    const { body } = await verifyCode({
      email: ` ${email.toUpperCase()} `,
      code,
    });

    assert.equal(body.customer.email, email);
  });

  test('sends the e-mail in the requested language', async () => {
    const email = createEmailAddress();

    await server.api.post('/auth/request', { email, language: 'de' });

    const [{ subject }] = await server.listEmails(email);
    assert.match(subject, /^\d{6} ist dein Arnika-Code$/);
  });

  test('rejects a wrong code at its field', async () => {
    const [{ status, body }] = await verifyWrongCodes(await requestCode(), 1);

    assert.equal(status, 422);
    assert.equal(body.field, 'code');
  });

  test('accepts a code once under concurrent attempts', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all(
      [1, 2, 3].map(() => verifyCode(credentials)),
    );

    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [200, 422, 422],
    );
  });

  test('accepts a code after four wrong attempts', async () => {
    const credentials = await requestCode();
    await verifyWrongCodes(credentials, 4);

    assert.equal((await verifyCode(credentials)).status, 200);
  });

  test('rejects a code after five wrong attempts', async () => {
    const credentials = await requestCode();
    await verifyWrongCodes(credentials, 5);

    assert.equal((await verifyCode(credentials)).status, 422);
  });

  test('rejects a code after ten minutes', async () => {
    const credentials = await requestCode();
    server.context.clock.set('2024-01-01T09:10:00Z');

    assert.equal((await verifyCode(credentials)).status, 422);
  });

  test('sends no e-mail for a code that expired in the queue', async () => {
    const email = createEmailAddress();
    await server.api.post('/auth/request', { email });

    server.context.clock.set('2024-01-01T09:10:00Z');

    assert.deepEqual(await server.listEmails(email), []);
  });

  test('sends no e-mail for a code that was replaced in the queue', async () => {
    const email = createEmailAddress();
    await server.api.post('/auth/request', { email });

    const credentials = await requestCode(email);

    assert.equal((await server.listEmails(email)).length, 1);
    assert.equal((await verifyCode(credentials)).status, 200);
  });

  test('refuses the sixth request for one address', async () => {
    const email = createEmailAddress();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () =>
        server.api.post('/auth/request', { email }),
      ),
    );

    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [204, 204, 204, 204, 204, 429],
    );
  });

  test('keeps the code usable after its link was opened', async () => {
    const credentials = await requestCode();
    const [{ text }] = await server.listEmails(credentials.email);

    const page = await fetch(/http\S+/.exec(text)[0]);

    assert.match(await page.text(), /href="arnika:\/\/login\?email=/);
    assert.equal((await verifyCode(credentials)).status, 200);
  });
});

describe('sessions', () => {
  test('stores only the SHA-256 hash of a token', async () => {
    const customer = await server.logIn();

    const rows = await server.queryRows(
      "select customer_id from sessions where token_hash = sha256(convert_to($1, 'utf8'))",
      [customer.token],
    );

    assert.deepEqual(rows, [{ customerId: customer.id }]);
  });

  test('expires after 90 days without use', async () => {
    const customer = await server.logIn();
    server.context.clock.set('2024-03-31T09:00:00Z');

    assert.equal((await customer.get('/me')).status, 401);
  });

  test('lasts beyond 90 days while it is used', async () => {
    const customer = await server.logIn();
    server.context.clock.set('2024-03-30T09:00:00Z');
    await customer.get('/me');
    server.context.clock.set('2024-06-01T09:00:00Z');

    assert.equal((await customer.get('/me')).status, 200);
  });

  test('is revoked by a log-out', async () => {
    const customer = await server.logIn();

    await customer.post('/auth/logout');

    assert.equal((await customer.get('/me')).status, 401);
  });

  test('has its socket closed by a log-out', async t => {
    const customer = await server.logIn();
    const socket = await connectSocket(t, server.url, customer.token);

    await customer.post('/auth/logout');

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  test('has its socket closed by a log-out during the handshake', async t => {
    const customer = await server.logIn();
    server.app.io.use(async (socket, next) => {
      if (socket.data.session.customerId === customer.id) {
        const revocation = once(server.app.events, 'session:revoked');
        await customer.post('/auth/logout');
        await revocation;
      }
      next();
    });

    const socket = await connectSocket(t, server.url, customer.token);

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  test('has its socket closed when it expires', async t => {
    const customer = await server.logIn();
    const socket = await connectSocket(t, server.url, customer.token);

    await server.setClock('2024-03-31T09:00:00Z');

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  test('is required for a socket', async t => {
    await assert.rejects(
      connectSocket(t, server.url, 'unknown-token'),
      /UNAUTHORIZED/,
    );
  });
});
