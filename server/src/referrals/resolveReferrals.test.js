import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { cancelContract } from '../../../test/helpers/invoiceFlows.js';
import {
  getNewestReferral,
  signUpReferrer,
} from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

// Supply starts on 1 January. These are 23:59 and 00:00 in Berlin.
const END_OF_DAY_29 = '2024-01-30T22:59:00Z';
const START_OF_DAY_30 = '2024-01-30T23:00:00Z';
const LATER_TIME = '2024-02-20T09:00:00Z';

async function getOutcome(referrer) {
  const { status } = await getNewestReferral(referrer);
  const emails = await findEmails(server, referrer.email, /choose your reward/);
  return { status, emailCount: emails.length };
}

test('is not successful on day 29', async () => {
  const referrer = await signUpReferrer(server);

  await server.setClock(END_OF_DAY_29);

  assert.deepEqual(await getOutcome(referrer), {
    status: 'signed_up',
    emailCount: 0,
  });
});

test('is successful on day 30, and tells the referrer once', async () => {
  const referrer = await signUpReferrer(server);

  await server.setClock(START_OF_DAY_30);

  assert.deepEqual(await getOutcome(referrer), {
    status: 'successful',
    emailCount: 1,
  });
});

test('is cancelled by a cancellation on day 29, although supply goes on', async () => {
  const referrer = await signUpReferrer(server);
  await server.setClock(END_OF_DAY_29);

  await cancelContract(referrer.referredCustomer);
  await server.setClock(LATER_TIME);

  assert.deepEqual(await getOutcome(referrer), {
    status: 'cancelled',
    emailCount: 0,
  });
});

test('survives a cancellation on day 30 that comes before the job', async () => {
  const referrer = await signUpReferrer(server);
  server.context.clock.set(START_OF_DAY_30);

  await cancelContract(referrer.referredCustomer);
  await server.setClock(LATER_TIME);

  assert.deepEqual(await getOutcome(referrer), {
    status: 'successful',
    emailCount: 1,
  });
});

test('waits while the switch is not confirmed', async () => {
  const referrer = await signUpReferrer(server, { isConfirmed: false });

  await server.setClock(LATER_TIME);

  assert.deepEqual(await getOutcome(referrer), {
    status: 'signed_up',
    emailCount: 0,
  });
});
