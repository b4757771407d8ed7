import { client, resolveApiUrl } from './client';
import { getIdempotencyOptions } from './idempotency';

export function fetchReferrals(cursor) {
  return client.get('/referrals', { params: { cursor } });
}

export function chooseReward(referralId, reward) {
  return client.post(`/referrals/${referralId}/reward`, { reward });
}

export function fetchWallet(cursor) {
  return client.get('/wallet', { params: { cursor } });
}

export function createVoucher(amountEur, idempotencyKey) {
  return client.post(
    '/wallet/vouchers',
    { amountEur },
    getIdempotencyOptions(idempotencyKey),
  );
}

export function cancelVoucher(voucherId) {
  return client.delete(`/wallet/vouchers/${voucherId}`);
}

export async function createStoreUrl() {
  const { path } = await client.post('/store-links', {});
  return resolveApiUrl(path);
}

export function fetchPerks() {
  return client.get('/perks');
}

export function fetchSolarPartners() {
  return client.get('/solar-partners');
}

export function createSolarLead(lead) {
  return client.post('/solar-leads', lead);
}

export function fetchImpact() {
  return client.get('/impact');
}
