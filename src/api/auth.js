import i18n from '../i18n';
import { client, getAuthorizationHeaders } from './client';

export function requestLoginCode(email) {
  return client.post('/auth/request', { email, language: i18n.language });
}

/** Resolves to { token, customer, hasContract }. */
export function verifyLoginCode({ email, code }) {
  return client.post('/auth/verify', { email, code });
}

export function revokeToken(token) {
  return client.post(
    '/auth/logout',
    {},
    { headers: getAuthorizationHeaders(token) },
  );
}

export function saveLanguage(language) {
  return client.put('/me/language', { language });
}
