import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import { connectCustomer } from '../../../test/helpers/chatClients.js';
import { emitMessage, IMAGE_BASE64 } from '../../../test/helpers/chatFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });
const RETENTION_END = '2023-12-31T09:00:00Z';

async function uploadPhoto(customer) {
  const { photoPath } = await requireSuccess(
    customer.post('/photos', { base64: IMAGE_BASE64 }),
  );
  return photoPath;
}

test('keeps an unattached photo for 30 days', async () => {
  const customer = await server.logIn();
  const photoPath = await uploadPhoto(customer);

  await server.setClock('2023-12-31T08:59:00Z');

  assert.equal((await customer.get(photoPath)).status, 200);
});

test('deletes an unattached photo after 30 days', async () => {
  const customer = await server.logIn();
  const photoPath = await uploadPhoto(customer);

  await server.setClock(RETENTION_END);

  assert.equal((await customer.get(photoPath)).status, 404);
});

test("keeps a reading's photo", async () => {
  const customer = await server.signUp();
  const photoPath = await uploadPhoto(customer);
  await customer.post('/readings', {
    valueKwh: 1,
    readAt: '2023-12-01',
    photoPath,
  });

  await server.setClock(RETENTION_END);

  assert.equal((await customer.get(photoPath)).status, 200);
});

test("keeps a message's photo", async t => {
  const customer = await connectCustomer(t, server);
  const imagePath = await uploadPhoto(customer);
  await emitMessage(customer.socket, { imagePath });

  await server.setClock(RETENTION_END);

  assert.equal((await customer.get(imagePath)).status, 200);
});
