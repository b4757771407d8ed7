import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { AGENTS_ROOM } from '../../server/src/realtime/rooms.js';
import { connectAgent, connectCustomer } from '../helpers/chatClients.js';
import { IMAGE_BASE64, listMessageBodies } from '../helpers/chatFlows.js';
import { sendReply, setUpConsole } from './helpers/consolePage.js';
import { listAccessibilityViolations } from './helpers/listAccessibilityViolations.js';

const { server, openLogInPage, openConsole } = await setUpConsole();

beforeEach(() => server.queryRows('delete from conversations'));

async function askQuestion(t, { body = 'Question', ...order } = {}) {
  const customer = await connectCustomer(t, server, await server.signUp(order));
  await customer.sendText(body);
  return customer;
}

function attachImage(page, buffer) {
  return page
    .locator('input[type=file]')
    .setInputFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

function createImageTransfer(page) {
  return page.evaluateHandle(
    bytes => {
      const transfer = new window.DataTransfer();
      transfer.items.add(
        new window.File([new Uint8Array(bytes)], 'image.png', {
          type: 'image/png',
        }),
      );
      return transfer;
    },
    [...Buffer.from(IMAGE_BASE64, 'base64')],
  );
}

test('an agent logs in and replies by keyboard', async t => {
  const customer = await askQuestion(t);
  const { page } = await openConsole(t);
  await page.getByRole('link').waitFor();

  for (const keys of ['Control+k', 'ArrowDown', 'Enter']) {
    await page.keyboard.press(keys);
  }
  await page.getByRole('article').waitFor();
  await page.keyboard.type('Answer\n');

  const [, reply] = await customer.waitForEvents('message:new', 2);
  assert.deepEqual([reply.sender, reply.body], ['agent', 'Answer']);
});

test('Control+J reaches the third waiting conversation', async t => {
  const names = ['Mara Lindner', 'Jonas Weber', 'Selin Aydın'];
  for (const name of names) {
    await askQuestion(t, { name });
  }
  const { page } = await openConsole(t);
  await page.getByText('3 waiting').waitFor();

  for (const name of names) {
    await page.keyboard.press('Control+j');
    await page.getByRole('heading', { name }).waitFor();
  }

  assert.match(
    await page.locator('[aria-current=true]').textContent(),
    /Selin/,
  );
});

test('Escape closes a conversation, and Enter returns to its composer', async t => {
  const { page } = await openConsole(t, await askQuestion(t));

  await page.keyboard.press('Escape');
  await page.getByRole('log').waitFor({ state: 'detached' });
  await page.keyboard.press('Enter');
  await page.getByRole('log').waitFor();
  await page.keyboard.type('Draft');

  assert.equal(await page.getByRole('textbox').inputValue(), 'Draft');
});

test('lists a new conversation without a reload', async t => {
  const { page } = await openConsole(t);
  await page.getByText('No conversations yet').waitFor();

  await askQuestion(t);

  await page.getByRole('link', { name: /Mara.*1 unread message/ }).waitFor();
  assert.equal(await page.title(), '(1) Arnika Support');
});

test('tells the customer that an opened message was read', async t => {
  const customer = await askQuestion(t);

  await openConsole(t, customer);

  const [receipt] = await customer.waitForEvents('message:read');
  assert.equal(receipt.messageIds.length, 1);
});

test("shows a colleague's reply with their address", async t => {
  const customer = await askQuestion(t);
  const otherAgent = await connectAgent(t, server);
  const { page } = await openConsole(t, customer);

  await otherAgent.sendReply(customer, 'Answer');

  assert.equal(
    await page.getByRole('article').nth(1).textContent(),
    `Answer${otherAgent.email} · 10:00 · Sent`,
  );
});

test('shows markup as text', async t => {
  const customer = await askQuestion(t, { body: '<b>bold</b> <img src=x>' });

  const { page } = await openConsole(t, customer);

  assert.equal(
    await page.locator('article p').textContent(),
    '<b>bold</b> <img src=x>',
  );
});

test('sends an image and shows it enlarged', async t => {
  const { page } = await openConsole(t, await askQuestion(t));
  await attachImage(page, Buffer.from(IMAGE_BASE64, 'base64'));
  await page.getByAltText('Attached image').waitFor();

  await sendReply(page, '');
  await page.getByLabel('Enlarge the image').click();

  const image = page.getByRole('dialog').getByRole('img');
  assert.equal(await image.evaluate(element => element.naturalWidth), 1);
});

test('attaches an image that is dropped on the thread', async t => {
  const { page } = await openConsole(t, await askQuestion(t));
  const dataTransfer = await createImageTransfer(page);

  await page.getByRole('log').dispatchEvent('drop', { dataTransfer });

  assert.equal(
    await page.getByAltText('Attached image').getAttribute('src'),
    `data:image/png;base64,${IMAGE_BASE64}`,
  );
});

test('attaches a pasted image', async t => {
  const { page } = await openConsole(t, await askQuestion(t));

  await page
    .getByRole('textbox')
    .evaluate(
      (element, clipboardData) =>
        element.dispatchEvent(
          new window.ClipboardEvent('paste', { clipboardData, bubbles: true }),
        ),
      await createImageTransfer(page),
    );

  assert.equal(
    await page.getByAltText('Attached image').getAttribute('src'),
    `data:image/png;base64,${IMAGE_BASE64}`,
  );
});

test('refuses an oversized image and keeps the draft', async t => {
  const { page } = await openConsole(t, await askQuestion(t));
  await page.getByRole('textbox').fill('Draft');

  await attachImage(page, Buffer.alloc(6_000_001));

  assert.match(await page.getByRole('alert').textContent(), /up to 6 MB/);
  assert.equal(await page.getByRole('textbox').inputValue(), 'Draft');
});

test('refuses 4,001 characters and keeps the draft', async t => {
  const { page } = await openConsole(t, await askQuestion(t));

  await sendReply(page, 'a'.repeat(4001));

  assert.match(await page.getByRole('alert').textContent(), /4,000 characters/);
  assert.equal(await page.getByRole('textbox').inputValue(), 'a'.repeat(4001));
});

test('sends replies written during an outage once and in order', async t => {
  const customer = await askQuestion(t);
  const { page } = await openConsole(t, customer);
  server.app.io.sockets.sockets.forEach(socket => socket.conn.close());

  await sendReply(page, 'First');
  await sendReply(page, 'Second');

  await page.getByText(/Sent$/).nth(1).waitFor();
  assert.deepEqual(await listMessageBodies(customer), [
    'Question',
    'First',
    'Second',
  ]);
});

test('keeps the order of replies after a server error', async t => {
  const customer = await askQuestion(t);
  const { page } = await openConsole(t, customer);
  await customer.waitForEvents('message:read');
  const [socket] = await server.app.io.in(AGENTS_ROOM).fetchSockets();
  const middleware = t.mock.fn((packet, next) => next());
  middleware.mock.mockImplementationOnce(([, , acknowledge]) =>
    acknowledge({ code: 'SERVER_ERROR' }),
  );
  socket.use(middleware);

  await sendReply(page, 'First');
  await sendReply(page, 'Second');

  await page.getByText(/Sent$/).nth(1).waitFor();
  assert.deepEqual(await listMessageBodies(customer), [
    'Question',
    'First',
    'Second',
  ]);
});

test('loads older messages on scroll', async t => {
  const customer = await askQuestion(t, { body: 'Oldest' });
  await Promise.all(
    Array.from({ length: 50 }, () => customer.sendText('More')),
  );
  const { page } = await openConsole(t, customer);

  await page.getByRole('article').first().scrollIntoViewIfNeeded();

  await page.getByText('Oldest').waitFor();
  assert.equal(await page.getByRole('article').count(), 51);
});

test('narrows the list to the search', async t => {
  await askQuestion(t, { name: 'Mara Lindner' });
  await askQuestion(t, { name: 'Jonas Weber' });
  const { page } = await openConsole(t);
  await page.getByText('Mara Lindner').waitFor();

  await page.getByRole('searchbox').fill('weber');

  await page.getByText('Mara Lindner').waitFor({ state: 'detached' });
  assert.match(await page.getByRole('link').textContent(), /Jonas Weber/);
});

test('takes a conversation that is marked as done off the waiting ones', async t => {
  const { page } = await openConsole(t, await askQuestion(t));

  await page.keyboard.press('Alt+Enter');

  await page.getByText('All answered').waitFor();
  assert.equal(await page.title(), 'Arnika Support');
});

test('returns a disabled agent to the log-in', async t => {
  const { page, email } = await openConsole(t, await askQuestion(t));

  await server.runCli('agents', 'disable', email);

  await page.getByText('Your session has ended').waitFor();
  assert.equal(await page.getByText('Mara').count(), 0);
});

test("shows the customer's deposit in German", async t => {
  const { page } = await openConsole(
    t,
    await askQuestion(t, { startDate: '2024-03-01' }),
  );

  await page.getByRole('button', { name: 'DE', exact: true }).click();

  assert.equal(
    await page.getByText(/80\s€/).textContent(),
    '80\u00a0€ am 1. März 2024',
  );
});

test('the log-in page passes axe-core', async t => {
  const page = await openLogInPage(t);

  assert.deepEqual(await listAccessibilityViolations(page), []);
});

test('the inbox passes axe-core', async t => {
  await askQuestion(t);
  const { page } = await openConsole(t);
  await page.getByRole('link').waitFor();

  assert.deepEqual(await listAccessibilityViolations(page), []);
});

test('a conversation passes axe-core', async t => {
  const { page } = await openConsole(t, await askQuestion(t));
  await sendReply(page, 'Answer');
  await page.getByText(/Sent$/).waitFor();

  assert.deepEqual(await listAccessibilityViolations(page), []);
});
