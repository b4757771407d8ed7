import { client } from './client';

export function fetchUsage(range, date) {
  return client.get('/usage', { params: { range, date } });
}
