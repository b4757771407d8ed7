import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const OPENING_SUBJECT = /opening meter reading/;
const CLOSING_SUBJECT = /closing meter reading/;
const REMINDER_SUBJECT = /Time to read your meter/;

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

async function runJobsOn(...dates) {
  for (const date of dates) {
    await server.setClock(`${date}T09:00:00Z`);
  }
}

async function countEmails(customer, subject) {
  return (await findEmails(server, customer.email, subject)).length;
}

function setReminder(customer, readingReminderEnabled) {
  return customer.put('/me/notifications', { readingReminderEnabled });
}

test('requests a missing opening reading once', async () => {
  const customer = await server.signUp();

  await runJobsOn('2024-01-01', '2024-01-02', '2025-01-01');

  assert.equal(await countEmails(customer, OPENING_SUBJECT), 1);
});

test('requests no opening reading if one was entered before the start', async () => {
  const customer = await server.signUp({ startDate: '2023-12-15' });
  await addReadings(customer, { '2023-12-01': 1000 });

  await runJobsOn('2023-12-15');

  assert.equal(await countEmails(customer, OPENING_SUBJECT), 0);
});

test('requests no reading while the switch is unconfirmed', async () => {
  const customer = await server.signUp({ isConfirmed: false });

  await runJobsOn('2024-01-01');

  assert.equal(await countEmails(customer, /meter reading/), 0);
});

test('requests no reading after a withdrawal', async () => {
  const customer = await server.signUp();
  await customer.post(`/contracts/${customer.contract.id}/withdrawal`, {});

  await runJobsOn('2024-01-01');

  assert.equal(await countEmails(customer, /meter reading/), 0);
});

test('gives a smart meter five days to deliver before it requests a reading', async () => {
  const customer = await server.signUp({ meterType: 'smart' });

  await runJobsOn('2024-01-05');
  assert.equal(await countEmails(customer, OPENING_SUBJECT), 0);

  await runJobsOn('2024-01-06');
  assert.equal(await countEmails(customer, OPENING_SUBJECT), 1);
});

test("requests the closing reading once at the billing year's end", async () => {
  const customer = await server.signUp();
  await runJobsOn('2024-01-01');
  await addReadings(customer, { '2024-01-01': 1000 });

  await runJobsOn('2024-12-31', '2025-01-01', '2025-01-02');

  assert.equal(await countEmails(customer, CLOSING_SUBJECT), 1);
});

test('requests the closing reading of the day after a cancelled contract ends', async () => {
  const customer = await server.signUp();
  await runJobsOn('2024-01-10');
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});

  await runJobsOn('2024-02-03');

  const [email] = await findEmails(server, customer.email, CLOSING_SUBJECT);
  assert.match(email.text, /meter reading of 1 February 2024/);
});

test('catches up on both requests after a year without jobs', async () => {
  const customer = await server.signUp();

  await runJobsOn('2025-01-01');

  assert.equal(await countEmails(customer, OPENING_SUBJECT), 1);
  assert.equal(await countEmails(customer, CLOSING_SUBJECT), 1);
});

test('reminds a subscriber once in each month after the start', async () => {
  const customer = await server.signUp();
  await setReminder(customer, true);

  await runJobsOn('2024-01-01', '2024-02-01', '2024-02-02', '2024-03-05');

  assert.equal(await countEmails(customer, REMINDER_SUBJECT), 2);
});

test('sends no reminder after it is turned off', async () => {
  const customer = await server.signUp();
  await setReminder(customer, true);
  await setReminder(customer, false);

  await runJobsOn('2024-02-01');

  assert.equal(await countEmails(customer, REMINDER_SUBJECT), 0);
});
