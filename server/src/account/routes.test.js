import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import { connectCustomer } from '../../../test/helpers/chatClients.js';
import { emitMessage, IMAGE_BASE64 } from '../../../test/helpers/chatFlows.js';
import {
  addReadings,
  CARD_DETAILS,
  createOrder,
} from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

function cancelContract(customer) {
  return requireSuccess(
    customer.post(`/contracts/${customer.contract.id}/cancellation`, {}),
  );
}

/** A card customer whose one month of supply, with an 80 € deposit, has just ended. */
async function createFormerCustomer() {
  const customer = await server.signUp({ paymentMethod: CARD_DETAILS });
  await server.setClock('2024-01-01T09:00:00Z');
  await addReadings(customer, { '2024-01-01': 1000 });
  await cancelContract(customer);
  await server.setClock('2024-02-01T09:00:00Z');
  return customer;
}

async function createSettledCustomer({ closingKwh, now }) {
  const customer = await createFormerCustomer();
  await addReadings(customer, { '2024-02-01': closingKwh });
  await server.setClock('2024-02-01T10:00:00Z');
  await server.setClock(now);
  return customer;
}

async function getRefusal(customer) {
  const { status, body } = await customer.delete('/me');
  return [status, body.code];
}

test("exports the customer's own readings only", async () => {
  const customer = await server.signUp();
  await addReadings(customer, { '2023-12-01': 1000 });
  await addReadings(await server.signUp(), { '2023-12-01': 2000 });

  const { body } = await customer.get('/me/export');

  assert.deepEqual(
    body.readings.map(reading => reading.valueKwh),
    [1000],
  );
});

test('exports the IBAN in readable form', async () => {
  const customer = await server.signUp();

  const { body } = await customer.get('/me/export');

  assert.equal(body.paymentMethods[0].iban, 'DE89370400440532013000');
});

test('exports an account without a contract', async () => {
  const customer = await server.logIn();

  const { body } = await customer.get('/me/export');

  assert.deepEqual([body.customer.email, body.contracts], [customer.email, []]);
});

test('refuses deletion while a contract is running', async () => {
  const customer = await server.signUp();

  assert.deepEqual(await getRefusal(customer), [
    409,
    'DELETION_CONTRACT_RUNNING',
  ]);
});

test('refuses deletion before the final invoice', async () => {
  const customer = await createFormerCustomer();

  assert.deepEqual(await getRefusal(customer), [
    409,
    'DELETION_FINAL_INVOICE_PENDING',
  ]);
});

test('refuses deletion while the customer owes money', async () => {
  const customer = await createSettledCustomer({
    closingKwh: 1300,
    now: '2024-02-02T09:00:00Z',
  });

  assert.deepEqual(await getRefusal(customer), [
    409,
    'DELETION_INVOICE_UNPAID',
  ]);
});

test('refuses deletion while a refund is unpaid', async () => {
  const customer = await createSettledCustomer({
    closingKwh: 1100,
    now: '2024-02-20T09:00:00Z',
  });

  assert.deepEqual(await getRefusal(customer), [
    409,
    'DELETION_REFUND_PENDING',
  ]);
});

test('retains the invoices of a deleted account', async () => {
  const customer = await createSettledCustomer({
    closingKwh: 1300,
    now: '2024-02-20T09:00:00Z',
  });

  await requireSuccess(customer.delete('/me'));

  const invoices = await server.queryRows(
    'select kind from invoices where customer_id = $1 order by kind',
    [customer.id],
  );
  assert.deepEqual(invoices, [{ kind: 'deposit' }, { kind: 'final' }]);
});

test('deletes the readings with the account', async () => {
  const customer = await server.signUp();
  await addReadings(customer, { '2023-12-01': 1000 });
  await cancelContract(customer);

  await customer.delete('/me');

  const readings = await server.queryRows(
    'select id from meter_readings where contract_id = $1',
    [customer.contract.id],
  );
  assert.deepEqual(readings, []);
});

test('deletes a photo that a chat message refers to', async t => {
  const customer = await connectCustomer(t, server);
  const { photoPath } = await requireSuccess(
    customer.post('/photos', { base64: IMAGE_BASE64 }),
  );
  await emitMessage(customer.socket, { imagePath: photoPath });

  await customer.delete('/me');

  const photos = await server.queryRows(
    'select id from photos where customer_id = $1',
    [customer.id],
  );
  assert.deepEqual(photos, []);
});

test('ends the sessions on other devices', async () => {
  const customer = await server.logIn();
  const otherDevice = await server.logIn({ email: customer.email });

  await customer.delete('/me');

  assert.equal((await otherDevice.get('/me')).status, 401);
});

test('frees the address for a new account', async () => {
  const customer = await server.logIn();
  await customer.delete('/me');

  const { id } = await server.logIn({ email: customer.email });

  assert.notEqual(id, customer.id);
});

test("refuses a deleted customer's referral code", async () => {
  const referrer = await server.signUp();
  await cancelContract(referrer);
  await referrer.delete('/me');
  const referredCustomer = await server.logIn();

  const { body } = await referredCustomer.post(
    '/contracts',
    createOrder({ referralCode: referrer.referralCode }),
  );

  assert.equal(body.code, 'REFERRAL_CODE_UNKNOWN');
});

test('confirms the deletion by e-mail', async () => {
  const customer = await server.logIn();

  await customer.delete('/me');

  const [email] = await findEmails(server, customer.email, /is deleted/);
  assert.match(email.text, /on 1 December 2023/);
});
