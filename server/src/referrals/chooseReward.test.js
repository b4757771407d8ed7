import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listInvoices } from '../../../test/helpers/invoiceFlows.js';
import {
  chooseReward,
  createSuccessfulReferrer,
  getNewestReferral,
  getWallet,
  REFERRAL_SUCCESS_TIME,
  sendConcurrently,
  signUpReferrer,
} from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { getInvoiceCreditEur } from '../invoices/invoiceCredits.js';

const server = setUpTestServer();

async function getCreditsEur(customer) {
  return {
    store: (await getWallet(customer)).balanceEur,
    invoice: await getInvoiceCreditEur(server.context.pool, customer.id),
  };
}

test('adds 50 € to the wallet for store credit', async () => {
  const referrer = await createSuccessfulReferrer(server);

  await chooseReward(referrer, 'store');

  assert.deepEqual(await getCreditsEur(referrer), { store: 50, invoice: 0 });
});

test('keeps the first choice', async () => {
  const referrer = await createSuccessfulReferrer(server);
  await chooseReward(referrer, 'invoice');

  const { status, body } = await chooseReward(referrer, 'store');

  assert.deepEqual([status, body.code], [409, 'REWARD_ALREADY_CHOSEN']);
  assert.deepEqual(await getCreditsEur(referrer), { store: 0, invoice: 35 });
});

test('credits once for twenty concurrent choices', async () => {
  const referrer = await createSuccessfulReferrer(server);

  const responses = await sendConcurrently(index =>
    chooseReward(referrer, index % 2 ? 'store' : 'invoice'),
  );

  const acceptedResponses = responses.filter(({ status }) => status === 200);
  const expectedCredits = {
    store: { store: 50, invoice: 0 },
    invoice: { store: 0, invoice: 35 },
  };
  assert.equal(acceptedResponses.length, 1);
  assert.deepEqual(
    await getCreditsEur(referrer),
    expectedCredits[acceptedResponses[0].body.reward],
  );
});

test('refuses a reward before the referral is successful', async () => {
  const referrer = await signUpReferrer(server);

  const { status, body } = await chooseReward(referrer, 'store');

  assert.deepEqual([status, body.code], [409, 'REFERRAL_NOT_SUCCESSFUL']);
});

test("refuses the reward of another customer's referral", async () => {
  const referrer = await createSuccessfulReferrer(server);
  const { id } = await getNewestReferral(referrer);

  const { status } = await referrer.referredCustomer.post(
    `/referrals/${id}/reward`,
    { reward: 'store' },
  );

  assert.equal(status, 404);
});

test('carries 15 € forward from 35 € of credit on a 20 € invoice', async () => {
  // 400 kWh at 30 ct and a base fee of 10 € give a deposit of 20 €.
  const referrer = await server.signUp({
    yearlyKwh: 400,
    startDate: '2024-02-01',
  });
  await server.signUp({ referralCode: referrer.referralCode });
  await server.setClock(REFERRAL_SUCCESS_TIME);

  await chooseReward(referrer, 'invoice');
  await server.setClock('2024-03-01T09:00:00Z');

  const invoices = await listInvoices(referrer);
  assert.deepEqual(
    invoices.map(invoice => [invoice.creditAppliedEur, invoice.totalEur]),
    [
      [20, 0],
      [15, 5],
    ],
  );
});
