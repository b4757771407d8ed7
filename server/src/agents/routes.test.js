import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '../../../test/helpers/apiClient.js';
import { connectAgent } from '../../../test/helpers/chatClients.js';
import { addAgent, logInAgent } from '../../../test/helpers/chatFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function requestCode(pathPrefix, email) {
  await server.api.post(`${pathPrefix}/auth/request`, { email });
  return { email, code: await server.getLoginCode(email) };
}

function waitForDisconnect(socket) {
  return new Promise(resolve => socket.once('disconnect', resolve));
}

test('answers an unknown address with 204 and sends it no code', async () => {
  const email = 'unknown@example.com';

  const { status } = await server.api.post('/console/api/auth/request', {
    email,
  });

  assert.equal(status, 204);
  assert.deepEqual(await server.listEmails(email), []);
});

test('sends the code in the language of the console', async () => {
  const email = await addAgent(server);

  await server.api.post('/console/api/auth/request', { email, language: 'de' });

  const [{ subject }] = await server.listEmails(email);
  assert.match(subject, /^\d{6} ist dein Code für die Arnika-Support-Konsole$/);
});

test("refuses a customer's code for the same address", async () => {
  const credentials = await requestCode('', await addAgent(server));

  const { status } = await server.api.post(
    '/console/api/auth/verify',
    credentials,
  );

  assert.equal(status, 422);
});

test("refuses an agent's code in the app", async () => {
  const credentials = await requestCode('/console/api', await addAgent(server));

  const { status } = await server.api.post('/auth/verify', credentials);

  assert.equal(status, 422);
});

test("refuses a customer's session in the console", async () => {
  const customer = await server.logIn({ email: await addAgent(server) });

  const { status } = await customer.get('/console/api/conversations');

  assert.equal(status, 401);
});

test("refuses an agent's session on a customer's route", async () => {
  const { token } = await logInAgent(server);

  const { status } = await createApiClient(server.url, token).get('/chat');

  assert.equal(status, 401);
});

test('closes the socket at log-out', async t => {
  const agent = await connectAgent(t, server);
  const disconnection = waitForDisconnect(agent.socket);

  await agent.post('/auth/logout');

  assert.equal(await disconnection, 'io server disconnect');
});

test('agents disable closes open sockets', async t => {
  const agent = await connectAgent(t, server);
  const disconnection = waitForDisconnect(agent.socket);

  await server.runCli('agents', 'disable', agent.email);

  assert.equal(await disconnection, 'io server disconnect');
});

test('agents disable ends the sessions', async () => {
  const agent = await logInAgent(server);

  await server.runCli('agents', 'disable', agent.email);

  assert.equal((await agent.get('/conversations')).status, 401);
});

test('agents disable voids a code that was already sent', async () => {
  const credentials = await requestCode('/console/api', await addAgent(server));
  await server.runCli('agents', 'disable', credentials.email);

  const { status } = await server.api.post(
    '/console/api/auth/verify',
    credentials,
  );

  assert.equal(status, 422);
});

test('agents disable refuses an unknown address', async () => {
  await assert.rejects(
    server.runCli('agents', 'disable', 'nobody@example.com'),
    {
      message: 'No agent has the e-mail address nobody@example.com',
    },
  );
});

test('agents add enables a disabled agent again', async () => {
  const email = await addAgent(server);
  await server.runCli('agents', 'disable', email);

  await server.runCli('agents', 'add', email);

  const agent = await logInAgent(server, email);
  assert.equal((await agent.get('/conversations')).status, 200);
});

test('agents add ignores letter case and stray spaces', async () => {
  await server.runCli('agents', 'add', 'nora@example.com');

  const output = await server.runCli('agents', 'add', ' Nora@Example.com ');

  assert.equal(output, 'nora@example.com is already an agent.');
});

test('agents add refuses text that is no address', async () => {
  await assert.rejects(server.runCli('agents', 'add', 'nora'), {
    message: '"nora" is not an e-mail address',
  });
});

test('agents list marks disabled agents', async () => {
  await server.runCli('agents', 'add', 'former@example.com');
  await server.runCli('agents', 'disable', 'former@example.com');

  const output = await server.runCli('agents', 'list');

  assert.match(output, /^former@example\.com \(disabled\)$/m);
});
