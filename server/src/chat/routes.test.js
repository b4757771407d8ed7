import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  IMAGE_BASE64,
  listMessageBodies,
} from '../../../test/helpers/chatFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { waitUntil } from '../../../test/helpers/waitUntil.js';
import { runTransaction } from '../database/query.js';
import { deleteChatData, exportChatData } from './customerData.js';
import { sendMessage } from './sendMessage.js';

const server = setUpTestServer();

/** A customer whose messages have the bodies '1' to messageCount. */
async function createThread(messageCount) {
  const customer = await server.logIn();
  for (let number = 1; number <= messageCount; number += 1) {
    await sendMessage(server.context, {
      customerId: customer.id,
      body: String(number),
    });
  }
  return customer;
}

async function countBlockedStatements() {
  const rows = await server.queryRows(
    `select pid from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

test('lists the messages after an id, oldest first', async () => {
  const customer = await createThread(3);
  const { body } = await customer.get('/chat');

  const bodies = await listMessageBodies(
    customer,
    `?after=${body.items[0].id}`,
  );

  assert.deepEqual(bodies, ['2', '3']);
});

test('starts at the first message when after is empty', async () => {
  const customer = await createThread(2);

  assert.deepEqual(await listMessageBodies(customer, '?after='), ['1', '2']);
});

for (const parameter of ['after', 'cursor']) {
  test(`continues after 50 messages with nextCursor as ${parameter}`, async () => {
    const customer = await createThread(52);
    const { body } = await customer.get('/chat');

    const bodies = await listMessageBodies(
      customer,
      `?${parameter}=${body.nextCursor}`,
    );

    assert.deepEqual(bodies, ['51', '52']);
  });
}

test('pages the history from the newest message backwards', async () => {
  const customer = await createThread(52);
  const { body } = await customer.get('/chat/history');

  const bodies = await listMessageBodies(
    customer,
    `/history?cursor=${body.nextCursor}`,
  );

  assert.deepEqual(bodies, ['2', '1']);
});

test("lists none of another customer's messages", async () => {
  await createThread(1);

  assert.deepEqual(await listMessageBodies(await server.logIn()), []);
});

test('does not skip a message whose transaction commits late', async () => {
  const customer = await server.logIn();
  const { body: photo } = await customer.post('/photos', {
    base64: IMAGE_BASE64,
  });
  const sendPromises = [];
  const startSend = message =>
    sendPromises.push(
      sendMessage(server.context, { ...message, customerId: customer.id }),
    );

  // The lock on the photo stalls the first insert after it has drawn its id.
  const firstPage = await runTransaction(server.context.pool, async db => {
    await db.query('select from photos for update');
    startSend({ body: 'Slow', imagePath: photo.photoPath });
    await waitUntil(async () => (await countBlockedStatements()) === 1);
    startSend({ body: 'Fast' });
    await waitUntil(
      async () =>
        (await countBlockedStatements()) === 2 ||
        (await listMessageBodies(customer)).length > 0,
    );
    return (await customer.get('/chat')).body;
  });
  await Promise.all(sendPromises);

  const after = firstPage.items.at(-1)?.id ?? 0;
  assert.deepEqual(await listMessageBodies(customer, `?after=${after}`), [
    'Slow',
    'Fast',
  ]);
});

for (const after of ['abc', '-1', '1.5', '1e308', '%00']) {
  test(`refuses after=${after}`, async () => {
    const customer = await server.logIn();

    const { status } = await customer.get(`/chat?after=${after}`);

    assert.equal(status, 422);
  });
}

test('exports more than one page of messages', async () => {
  const customer = await createThread(52);

  const { chatMessages } = await exportChatData(
    server.context.pool,
    customer.id,
  );

  assert.equal(chatMessages.length, 52);
});

test("deletes one customer's messages only", async () => {
  const customer = await createThread(1);
  const otherCustomer = await createThread(1);

  await deleteChatData(server.context.pool, customer.id);

  assert.deepEqual(await listMessageBodies(customer), []);
  assert.deepEqual(await listMessageBodies(otherCustomer), ['1']);
});
