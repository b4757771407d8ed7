import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectAgent,
  connectCustomer,
} from '../../../test/helpers/chatClients.js';
import {
  emitMessage,
  IMAGE_BASE64,
  listMessageBodies,
} from '../../../test/helpers/chatFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { buildApp } from '../app.js';
import { sendMessage } from './sendMessage.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

const getBody = message => message.body;

function sendNumberedMessages(customer, messageCount) {
  return Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      customer.sendText(String(index + 1)),
    ),
  );
}

test('acknowledges a message with its stored fields', async t => {
  const customer = await connectCustomer(t, server);

  const { id, ...message } = await emitMessage(customer.socket, {
    body: 'Hello',
    idempotencyKey: 'key-1',
  });

  assert.ok(Number.isInteger(id));
  assert.deepEqual(message, {
    customerId: customer.id,
    sender: 'customer',
    body: 'Hello',
    imagePath: null,
    sentAt: '2023-12-01T09:00:00.000Z',
    readAt: null,
    idempotencyKey: 'key-1',
  });
});

test('stores a message once when two sockets send it at the same time', async t => {
  const customer = await connectCustomer(t, server);
  const reconnectedCustomer = await connectCustomer(t, server, customer);
  const message = { body: 'Hello', idempotencyKey: 'key-1' };

  const [first, second] = await Promise.all([
    emitMessage(customer.socket, message),
    emitMessage(reconnectedCustomer.socket, message),
  ]);

  assert.deepEqual(second, first);
  assert.deepEqual(await listMessageBodies(customer), ['Hello']);
});

test('delivers messages in the order they were emitted', async t => {
  const customer = await connectCustomer(t, server);

  await sendNumberedMessages(customer, 9);

  const messages = await customer.waitForEvents('message:new', 9);
  assert.equal(messages.map(getBody).join(''), '123456789');
});

test('delivers a reply that another API process received', async t => {
  const otherApp = await buildApp(server.context);
  t.after(() => otherApp.close());
  const url = await otherApp.listen({ host: '127.0.0.1', port: 0 });
  const customer = await connectCustomer(t, server);
  const agent = await connectAgent(t, { ...server, url });
  await customer.sendText('Question');

  await agent.sendReply(customer, 'Answer');

  const messages = await customer.waitForEvents('message:new', 2);
  assert.deepEqual(messages.map(getBody), ['Question', 'Answer']);
});

test("shows an agent's reply to other agents with its author", async t => {
  const customer = await connectCustomer(t, server);
  const author = await connectAgent(t, server);
  const otherAgent = await connectAgent(t, server);
  await customer.sendText('Question');

  await author.sendReply(customer, 'Answer');

  const [, reply] = await otherAgent.waitForEvents('message:new', 2);
  assert.equal(reply.agentEmail, author.email);
});

test("keeps the agent's address from the customer", async t => {
  const customer = await connectCustomer(t, server);
  const agent = await connectAgent(t, server);
  await customer.sendText('Question');

  await agent.sendReply(customer, 'Answer');

  const events = await customer.waitForEvents('message:new', 2);
  const { body } = await customer.get('/chat');
  assert.doesNotMatch(JSON.stringify([events, body]), /@example\.com/);
});

test("sends a customer none of another customer's events", async t => {
  const customer = await connectCustomer(t, server);
  const otherCustomer = await connectCustomer(t, server);
  const agent = await connectAgent(t, server);
  await customer.sendText('Private');
  await agent.waitForEvents('message:new');
  await agent.socket.emitWithAck('message:read', { customerId: customer.id });
  await customer.waitForEvents('message:read');

  const ownMessage = await otherCustomer.sendText('Own');

  await otherCustomer.waitForEvents('message:new');
  assert.deepEqual(otherCustomer.socket.received, {
    'message:new': [ownMessage],
  });
});

test("ignores the customerId and sender in a customer's message", async t => {
  const targetCustomer = await server.logIn();
  const customer = await connectCustomer(t, server);

  const message = await emitMessage(customer.socket, {
    body: 'Hello',
    customerId: targetCustomer.id,
    sender: 'agent',
  });

  assert.deepEqual(
    [message.customerId, message.sender],
    [customer.id, 'customer'],
  );
});

test('refuses a reply to a customer who has not written', async t => {
  const agent = await connectAgent(t, server);

  const { code } = await agent.sendReply(await server.logIn(), 'Hello');

  assert.equal(code, 'NOT_FOUND');
});

test('accepts an image without text', async t => {
  const customer = await connectCustomer(t, server);
  const { body } = await customer.post('/photos', { base64: IMAGE_BASE64 });

  const message = await emitMessage(customer.socket, {
    imagePath: body.photoPath,
  });

  assert.equal(message.imagePath, body.photoPath);
});

test("refuses another customer's image", async t => {
  const owner = await server.logIn();
  const { body } = await owner.post('/photos', { base64: IMAGE_BASE64 });
  const customer = await connectCustomer(t, server);

  const { code, field } = await emitMessage(customer.socket, {
    imagePath: body.photoPath,
  });

  assert.deepEqual([code, field], ['PHOTO_NOT_FOUND', 'imagePath']);
});

test('stores markup unchanged', async t => {
  const customer = await connectCustomer(t, server);

  await customer.sendText('<b>1 & 2</b> {{name}}');

  assert.deepEqual(await listMessageBodies(customer), [
    '<b>1 & 2</b> {{name}}',
  ]);
});

test('accepts 4,000 emoji', async t => {
  const customer = await connectCustomer(t, server);

  const { body } = await customer.sendText('🌻'.repeat(4000));

  assert.equal(body, '🌻'.repeat(4000));
});

test("refuses 4,001 characters in the customer's current language", async t => {
  const customer = await connectCustomer(t, server);
  await customer.put('/me/language', { language: 'de' });

  const refusal = await customer.sendText('a'.repeat(4001));

  assert.deepEqual(refusal, {
    code: 'MESSAGE_TOO_LONG',
    field: 'body',
    message:
      'Eine Nachricht darf bis zu 4.000 Zeichen haben. Kürze sie oder sende sie in Teilen.',
  });
});

test('refuses every message of a flood after the 60th', async t => {
  const customer = await connectCustomer(t, server);

  const results = await sendNumberedMessages(customer, 200);

  assert.equal(results[59].body, '60');
  assert.deepEqual(
    new Set(results.slice(60).map(result => result.code)),
    new Set(['TOO_MANY_REQUESTS']),
  );
});

test('accepts messages again a minute after a flood', async t => {
  const customer = await connectCustomer(t, server);
  await sendNumberedMessages(customer, 61);

  server.context.clock.set('2023-12-01T09:01:00Z');

  assert.equal((await customer.sendText('Hello')).body, 'Hello');
});

test('stores a message that has no callback', async t => {
  const customer = await connectCustomer(t, server);

  customer.socket.emit('message:send', { body: 'Hello' });

  const [message] = await customer.waitForEvents('message:new');
  assert.equal(message.body, 'Hello');
});

test('stores text with a NUL and a lone surrogate', async t => {
  const customer = await connectCustomer(t, server);

  const { body } = await customer.sendText('a\0b\ud800');

  assert.equal(body, 'ab\ufffd');
});

for (const [description, values, expectedCode] of [
  ['no payload', [], 'MESSAGE_EMPTY'],
  ['null', [null], 'MESSAGE_EMPTY'],
  ['a string', ['Hello'], 'VALUE_INVALID'],
  ['a binary body', [{ body: Buffer.from('Hello') }], 'VALUE_INVALID'],
  ['a NUL in the key', [{ body: 'a', idempotencyKey: '\0' }], 'VALUE_INVALID'],
  ['a NUL in imagePath', [{ imagePath: '/photos/\0' }], 'PHOTO_NOT_FOUND'],
]) {
  test(`refuses message:send with ${description}`, async t => {
    const { socket } = await connectCustomer(t, server);

    const { code } = await socket.emitWithAck('message:send', ...values);

    assert.equal(code, expectedCode);
  });
}

test('keeps serving after malformed packets without callbacks', async t => {
  const customer = await connectCustomer(t, server);

  customer.socket.emit('message:send');
  customer.socket.emit('message:send', 1, 2);
  customer.socket.emit('message:read', { upToId: 1e308 }, 'not a function');
  customer.socket.emit('error', 'unexpected');

  assert.equal((await customer.sendText('Hello')).body, 'Hello');
});

test('refuses a message that was in flight while its account was deleted', async () => {
  const customer = await server.logIn();
  await customer.delete('/me');

  await assert.rejects(
    sendMessage(server.context, { customerId: customer.id, body: 'Goodbye' }),
    { code: 'NOT_FOUND' },
  );
});
