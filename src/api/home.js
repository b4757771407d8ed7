import { client } from './client';

export function fetchHome() {
  return client.get('/home');
}
