import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { connectAgent } from '../../../test/helpers/chatClients.js';
import {
  emitMessage,
  IMAGE_BASE64,
  logInAgent,
} from '../../../test/helpers/chatFlows.js';
import {
  addReadings,
  CARD_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import checkChat from '../chat/checks.js';
import { sendMessage } from '../chat/sendMessage.js';
import { findOrCreateCustomer } from '../customers/queries.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

beforeEach(() => server.queryRows('delete from conversations'));

function writeAs(customer, message = { body: 'Hello' }) {
  return sendMessage(server.context, { ...message, customerId: customer.id });
}

async function startConversation(email) {
  const { pool, clock } = server.context;
  const customer = await findOrCreateCustomer(
    pool,
    { email, language: 'en' },
    clock.now(),
  );
  return { ...customer, firstMessage: await writeAs(customer) };
}

async function listEmailAddresses(agent, query) {
  const { body } = await agent.get(
    `/conversations?${new URLSearchParams(query)}`,
  );
  return body.items.map(conversation => conversation.email);
}

async function getDetails(agent, customer) {
  return (await agent.get(`/conversations/${customer.id}`)).body;
}

test('lists the longest wait first, then the latest answered conversations', async t => {
  const agent = await connectAgent(t, server);
  await agent.sendReply(
    await startConversation('answered-first@example.com'),
    'Answer',
  );
  const waitingLongest = await startConversation('waiting-longest@example.com');
  await startConversation('waiting@example.com');
  await agent.sendReply(
    await startConversation('answered-last@example.com'),
    'Answer',
  );
  await writeAs(waitingLongest);

  assert.deepEqual(await listEmailAddresses(agent), [
    'waiting-longest@example.com',
    'waiting@example.com',
    'answered-last@example.com',
    'answered-first@example.com',
  ]);
});

for (const search of ['', 'hello']) {
  test(`pages from unanswered into answered conversations with search "${search}"`, async t => {
    const agent = await connectAgent(t, server);
    await agent.sendReply(
      await startConversation('answered@example.com'),
      'Answer',
    );
    for (let number = 1; number <= 51; number += 1) {
      await startConversation(`waiting-${number}@example.com`);
    }
    const { body } = await agent.get(`/conversations?search=${search}`);

    const addresses = await listEmailAddresses(agent, {
      search,
      cursor: body.nextCursor,
    });

    assert.deepEqual(addresses, [
      'waiting-51@example.com',
      'answered@example.com',
    ]);
  });
}

test('counts the wait from the first unanswered message', async () => {
  const customer = await startConversation('twice@example.com');
  server.context.clock.set('2023-12-01T09:30:00Z');
  await writeAs(customer);

  const { conversation } = await getDetails(await logInAgent(server), customer);

  assert.equal(conversation.waitingSince, '2023-12-01T09:00:00.000Z');
});

test('pushes the unread count as messages arrive and are read', async t => {
  const agent = await connectAgent(t, server);
  const customer = await startConversation('unread@example.com');
  await agent.waitForEvents('conversation:update');

  agent.socket.emit('message:read', { customerId: customer.id });

  const updates = await agent.waitForEvents('conversation:update', 2);
  assert.deepEqual(
    updates.map(update => update.unreadCount),
    [1, 0],
  );
});

test('ends the wait of a conversation that is resolved without a reply', async () => {
  const agent = await logInAgent(server);
  const { id, firstMessage } = await startConversation('thanks@example.com');

  const { body } = await agent.post(`/conversations/${id}/resolution`, {
    lastMessageId: firstMessage.id,
  });

  assert.equal(body.waitingSince, null);
});

test('refuses to resolve a conversation that has a newer message', async () => {
  const agent = await logInAgent(server);
  const customer = await startConversation('one-more@example.com');
  await writeAs(customer);

  const { status } = await agent.post(
    `/conversations/${customer.id}/resolution`,
    { lastMessageId: customer.firstMessage.id },
  );

  assert.equal(status, 409);
});

test('reports a conversation that has waited for over 24 hours', async () => {
  await startConversation('yesterday@example.com');
  server.context.clock.set('2023-12-02T09:01:00Z');
  await startConversation('today@example.com');

  assert.deepEqual(await checkChat(server.context), [
    'Conversations unanswered for over 24 hours: 1',
  ]);
});

test('shows the next deposit and the last reading', async () => {
  const customer = await server.signUp();
  await addReadings(customer, { '2023-11-01': 1000, '2023-12-01': 1200.5 });
  await writeAs(customer);

  const details = await getDetails(await logInAgent(server), customer);

  assert.deepEqual(details.nextDeposit, {
    amountEur: 80,
    debitDate: '2024-01-01',
  });
  assert.deepEqual(details.lastReading, {
    valueKwh: 1200.5,
    readAt: '2023-12-01',
  });
});

test('shows overdue invoices, and not paid ones', async () => {
  const customer = await server.signUp({ paymentMethod: CARD_DETAILS });
  await server.setClock('2024-01-01T12:00:00Z');
  await server.api.put('/dev/billing', { outcome: 'fail' });
  await server.setClock('2024-02-01T12:00:00Z');
  await writeAs(customer);

  const { overdueInvoices } = await getDetails(
    await logInAgent(server),
    customer,
  );

  assert.deepEqual(
    overdueInvoices.map(({ totalEur, dueOn }) => [totalEur, dueOn]),
    [[80, '2024-02-01']],
  );
});

test('shows a customer without a contract', async () => {
  const customer = await startConversation('prospect@example.com');

  const { conversation, ...details } = await getDetails(
    await logInAgent(server),
    customer,
  );

  assert.deepEqual(details, {
    contract: null,
    nextDeposit: null,
    lastReading: null,
    overdueInvoices: [],
  });
});

test('hides a customer who has not written', async () => {
  const details = await getDetails(
    await logInAgent(server),
    await server.signUp(),
  );

  assert.equal(details.code, 'NOT_FOUND');
});

test("serves an agent the image of a customer's message", async () => {
  const agent = await logInAgent(server);
  const customer = await server.logIn();
  const { body } = await customer.post('/photos', { base64: IMAGE_BASE64 });
  await writeAs(customer, { imagePath: body.photoPath });

  const { headers } = await agent.get(body.photoPath);

  assert.equal(headers.get('content-type'), 'image/jpeg');
});

test('hides a photo that is in no message from agents', async () => {
  const agent = await logInAgent(server);
  const customer = await server.logIn();
  const { body } = await customer.post('/photos', { base64: IMAGE_BASE64 });

  assert.equal((await agent.get(body.photoPath)).status, 404);
});

test("serves an agent's image to its addressee only", async t => {
  const agent = await connectAgent(t, server);
  const customer = await server.logIn();
  const otherCustomer = await server.logIn();
  await writeAs(customer);
  const { body } = await agent.post(`/conversations/${customer.id}/photos`, {
    base64: IMAGE_BASE64,
  });

  const { imagePath } = await emitMessage(agent.socket, {
    customerId: customer.id,
    imagePath: body.photoPath,
  });

  assert.equal((await customer.get(imagePath)).status, 200);
  assert.equal((await otherCustomer.get(imagePath)).status, 404);
});
