import { client } from './client';

export function fetchConfig() {
  return client.get('/config');
}
