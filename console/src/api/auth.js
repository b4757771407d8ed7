import { client } from './client.js';

export function requestLoginCode({ email, language }) {
  return client.post('/auth/request', { email, language });
}

/** Resolves to { token, agent }. */
export function verifyLoginCode({ email, code }) {
  return client.post('/auth/verify', { email, code });
}

export function revokeSession() {
  return client.post('/auth/logout', {});
}
