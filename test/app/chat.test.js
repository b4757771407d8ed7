import { screen, waitFor, within } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import { connectAgent, connectCustomer } from '../helpers/chatClients';
import { listMessageBodies } from '../helpers/chatFlows';
import { fillField, pressButton, renderApp, setUpServer } from './helpers';

// Longer than the socket's maximum reconnection delay of 30 s.
const RECONNECT_TIMEOUT_MS = 40_000;

const server = setUpServer({ now: '2023-12-01T09:00:00Z' });

// The part of node:test's context that the socket helpers use.
const cleanups = [];
const testContext = { after: cleanUp => cleanups.push(cleanUp) };
afterEach(() => cleanups.splice(0).forEach(cleanUp => cleanUp()));

async function sendText(body) {
  await fillField('Message', body);
  await pressButton('Send');
}

async function openChat() {
  const customer = await server.signUp({ isConfirmed: false });
  const app = await renderApp(server, { customer });
  await pressButton(/^Support chat/);
  await screen.findByLabelText('Message');
  return { app, customer };
}

async function askQuestion() {
  const agent = await connectAgent(testContext, server);
  const { app, customer } = await openChat();
  await sendText('Question');
  await screen.findByText(/Sent$/);
  return { app, agent, customer };
}

async function queueTwoMessagesOffline(app) {
  await app.goOffline();
  await sendText('Text 1');
  await sendText('Text 2');
  await waitFor(() => expect(screen.queryAllByText('Queued')).toHaveLength(2));
}

async function expectTwoMessagesOnce(customer) {
  await waitFor(() => expect(screen.queryAllByText(/Sent$/)).toHaveLength(2), {
    timeout: RECONNECT_TIMEOUT_MS,
  });
  expect(screen.getAllByText(/^Text \d$/)).toHaveLength(2);
  expect(await listMessageBodies(customer)).toEqual(['Text 1', 'Text 2']);
}

function dropNextAcknowledgement() {
  const spy = jest.spyOn(Socket.prototype, 'emitWithAck');
  spy.mockImplementation(async function emitAndTimeOut(...values) {
    spy.mockRestore();
    await this.emitWithAck(...values);
    throw new Error('operation has timed out');
  });
}

test("acceptance check 8: an agent's reply appears in under 3 s without a refresh", async () => {
  const { agent, customer } = await askQuestion();

  await agent.sendReply(customer, '<b>Answer</b>');

  expect(
    await screen.findByText('<b>Answer</b>', {}, { timeout: 3000 }),
  ).toBeOnTheScreen();
});

test('shows a message as read that an agent read while the app was offline', async () => {
  const { app, agent, customer } = await askQuestion();
  await agent.waitForEvents('message:new');
  await app.goOffline();
  await agent.socket.emitWithAck('message:read', { customerId: customer.id });

  await app.goOnline();

  expect(await screen.findByText(/Read$/)).toBeOnTheScreen();
});

test('counts a missed reply as unread until the chat is opened', async () => {
  const { app, agent, customer } = await askQuestion();
  await pressButton('Back');
  await app.moveToBackground();
  const reply = await agent.sendReply(customer, 'Answer');
  await app.moveToForeground();

  await pressButton('Support chat, 1 unread message');

  expect(await agent.waitForEvents('message:read')).toMatchObject([
    { messageIds: [reply.id] },
  ]);
});

test('keeps one copy of each message, in order, after a lost acknowledgement', async () => {
  const { app, customer } = await openChat();
  await queueTwoMessagesOffline(app);

  dropNextAcknowledgement();
  await app.goOnline();

  await expectTwoMessagesOnce(customer);
});

test('keeps one copy of each message, in order, after an app restart', async () => {
  const { app, customer } = await openChat();
  await queueTwoMessagesOffline(app);

  await app.restart();
  await app.goOnline();
  await app.openScreen('Chat');

  await expectTwoMessagesOnce(customer);
});

test('keeps one copy of each message, in order, after a server restart', async () => {
  const { customer } = await openChat();
  await sendText('Text 1');

  await server.suspend();
  await sendText('Text 2');
  await server.resume();

  await expectTwoMessagesOnce(customer);
});

test('sends a photo from the camera and shows it in full screen', async () => {
  const { customer } = await openChat();
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await pressButton('Send');
  await screen.findByText(/Sent$/);

  await pressButton('View photo in full screen');

  const [{ imagePath }] = (await customer.get('/chat')).body.items;
  const image = within(screen.getByTestId('image-viewer')).getByTestId(
    'remote-image',
  );
  expect(image.props.source.uri).toContain(imagePath);
});

test('returns the text of a message with a refused photo to the composer', async () => {
  const { app } = await openChat();
  app.platform.choosePhoto.mockResolvedValue({
    status: 'picked',
    base64: 'AAAA',
  });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await sendText('My meter');

  await pressButton('Edit text');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My meter');
});

test('refuses 4,001 characters and keeps the draft, across a restart too', async () => {
  const { app } = await openChat();
  await fillField('Message', 'a'.repeat(4001));

  await app.restart();
  await app.openScreen('Chat');

  expect(await screen.findByText(/up to 4,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4001));
});

test('explains the rate limit and keeps the message queued', async () => {
  const { customer } = await openChat();
  const otherPhone = await connectCustomer(testContext, server, customer);
  await Promise.all(Array.from({ length: 60 }, () => otherPhone.sendText('')));

  await sendText('One more');

  expect(await screen.findByText(/a lot of messages/)).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});
