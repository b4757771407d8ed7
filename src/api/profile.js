import { client } from './client';
import { fetchFileBase64 } from './files';

export function saveName(name) {
  return client.put('/me/name', { name });
}

export function requestEmailChange(email) {
  return client.post('/me/email/request', { email });
}

export function confirmEmailChange({ email, code }) {
  return client.post('/me/email/verify', { email, code });
}

export function fetchNotificationSettings() {
  return client.get('/me/notifications');
}

export function saveNotificationSettings(settings) {
  return client.put('/me/notifications', settings);
}

export function fetchDataExportBase64() {
  return fetchFileBase64('/me/export');
}

export function fetchDeletionStatus() {
  return client.get('/me/deletion');
}

export function deleteAccount() {
  return client.delete('/me');
}
