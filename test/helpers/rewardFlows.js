import { requireSuccess } from './apiClient.js';

/** 30 days after the default start of supply. */
export const REFERRAL_SUCCESS_TIME = '2024-01-31T09:00:00Z';

/** Signs up a referrer, who gets `referredCustomer`: the one who used their code. */
export async function signUpReferrer(server, referredOrder) {
  const referrer = await server.signUp({ isConfirmed: false });
  const referredCustomer = await server.signUp({
    referralCode: referrer.referralCode,
    ...referredOrder,
  });
  return { ...referrer, referredCustomer };
}

export async function getNewestReferral(referrer) {
  const { items } = await requireSuccess(referrer.get('/referrals'));
  return items[0];
}

/** A referrer whose referral has just become successful. Moves the server's clock. */
export async function createSuccessfulReferrer(server) {
  const referrer = await signUpReferrer(server);
  await server.setClock(REFERRAL_SUCCESS_TIME);
  return referrer;
}

export async function chooseReward(referrer, reward) {
  const { id } = await getNewestReferral(referrer);
  return referrer.post(`/referrals/${id}/reward`, { reward });
}

/** Puts credit into a wallet without a referral. server is from startTestServer. */
export function creditWallet(server, customer, amountEur) {
  return server.queryRows(
    `insert into wallet_entries (customer_id, amount_eur, reason, created_at)
     values ($1, $2, 'referral', $3)`,
    [customer.id, amountEur, server.context.clock.now()],
  );
}

export function getWallet(customer) {
  return requireSuccess(customer.get('/wallet'));
}

export function createVoucher(customer, amountEur) {
  return requireSuccess(customer.post('/wallet/vouchers', { amountEur }));
}

/** The results of twenty concurrent calls of sendRequest(index). */
export function sendConcurrently(sendRequest) {
  return Promise.all(
    Array.from({ length: 20 }, (_, index) => sendRequest(index)),
  );
}
