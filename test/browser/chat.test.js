import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emitMessage } from '../helpers/chatFlows.js';
import { connectSocket } from '../helpers/sockets.js';
import { waitUntil } from '../helpers/waitUntil.js';
import { openScreen } from './helpers/previewBrowser.js';
import { setUpBrowser } from './helpers/setUpBrowser.js';

const { server, openApp } = await setUpBrowser();

async function openThread(testContext, messageCount) {
  const customer = await server.signUp({ isConfirmed: false });
  const socket = await connectSocket(testContext, server.url, customer.token);
  for (let number = 1; number <= messageCount; number++) {
    await emitMessage(socket, { body: `Message ${number}` });
  }
  const page = await openApp({ customer, height: 844 });
  await openScreen(page, 'Chat');
  return page;
}

async function isAboveComposer(page, text) {
  const message = await page.getByText(text, { exact: true }).boundingBox();
  const composer = await page.getByRole('textbox').boundingBox();
  return message.y + message.height <= composer.y;
}

test('keeps the message at the lower edge in view when the keyboard opens', async t => {
  const page = await openThread(t, 30);
  await waitUntil(() => isAboveComposer(page, 'Message 30'));
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -400);
  await waitUntil(async () => !(await isAboveComposer(page, 'Message 27')));

  await page.setViewportSize({ width: 390, height: 500 });

  await assert.doesNotReject(
    waitUntil(() => isAboveComposer(page, 'Message 23')),
  );
});
