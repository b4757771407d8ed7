import { client } from './client';
import { fetchFileBase64 } from './files';

export function fetchLiveWatts() {
  return client.get('/live-watts');
}

export function fetchTariffComparison(range, date) {
  return client.get('/usage/comparison', { params: { range, date } });
}

export function fetchUsageCsvBase64(range, date) {
  return fetchFileBase64('/usage/export', { range, date });
}
