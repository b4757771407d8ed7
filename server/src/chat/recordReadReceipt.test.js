import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  connectAgent,
  connectCustomer,
} from '../../../test/helpers/chatClients.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { sendMessage } from './sendMessage.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

/** A customer who connects after an agent has sent them the replies. */
async function connectAfterReplies(t, bodies) {
  const client = await server.logIn();
  const agent = await connectAgent(t, server);
  await sendMessage(server.context, {
    customerId: client.id,
    body: 'Question',
  });
  const replies = await Promise.all(
    bodies.map(body => agent.sendReply(client, body)),
  );
  await agent.waitForEvents('message:new', bodies.length + 1);
  return { agent, replies, customer: await connectCustomer(t, server, client) };
}

async function listReadBodies(customer) {
  const { body } = await customer.get('/chat');
  return body.items
    .filter(message => message.readAt)
    .map(message => message.body);
}

async function countUnreadEmails(customer) {
  const emails = await server.listEmails(customer.email);
  return emails.filter(
    ({ subject }) => subject === 'We have answered your message',
  ).length;
}

test("marks the fetched replies, and not the reader's own messages", async t => {
  const { customer } = await connectAfterReplies(t, ['First', 'Second']);
  await customer.get('/chat');

  await customer.socket.emitWithAck('message:read');

  assert.deepEqual(await listReadBodies(customer), ['First', 'Second']);
});

test('leaves a reply unread that the customer has not been sent', async t => {
  const { customer, agent } = await connectAfterReplies(t, ['Missed']);
  await agent.sendReply(customer, 'Received');
  await customer.waitForEvents('message:new');

  await customer.socket.emitWithAck('message:read');

  assert.deepEqual(await listReadBodies(customer), ['Received']);
});

test('marks no reply after upToId', async t => {
  const { customer, replies } = await connectAfterReplies(t, [
    'First',
    'Second',
  ]);
  await customer.get('/chat/history');

  await customer.socket.emitWithAck('message:read', { upToId: replies[0].id });

  assert.deepEqual(await listReadBodies(customer), ['First']);
});

test('tells agents which replies the customer read', async t => {
  const { customer, agent, replies } = await connectAfterReplies(t, ['Answer']);
  await customer.get('/chat');

  customer.socket.emit('message:read');

  assert.deepEqual(await agent.waitForEvents('message:read'), [
    {
      customerId: customer.id,
      messageIds: [replies[0].id],
      readAt: '2023-12-01T09:00:00.000Z',
    },
  ]);
});

test("ignores the customerId in a customer's receipt", async t => {
  const { customer } = await connectAfterReplies(t, ['Answer']);
  await customer.get('/chat');
  const otherCustomer = await connectCustomer(t, server);

  await otherCustomer.socket.emitWithAck('message:read', {
    customerId: customer.id,
  });

  assert.deepEqual(await listReadBodies(customer), []);
});

test('sends one e-mail for replies that stay unread for 15 minutes', async t => {
  const { customer } = await connectAfterReplies(t, ['First', 'Second']);

  await server.setClock('2023-12-01T09:15:00Z');
  await server.setClock('2023-12-01T10:00:00Z');

  assert.equal(await countUnreadEmails(customer), 1);
});

test('sends no e-mail for a reply that was read within 15 minutes', async t => {
  const { customer } = await connectAfterReplies(t, ['Answer']);
  await server.setClock('2023-12-01T09:14:00Z');
  await customer.get('/chat');
  await customer.socket.emitWithAck('message:read');

  await server.setClock('2023-12-01T10:00:00Z');

  assert.equal(await countUnreadEmails(customer), 0);
});
