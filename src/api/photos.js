import { client } from './client';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Resolves to { photoPath }. */
export function uploadPhoto(base64) {
  return client.post('/photos', { base64 }, { timeout: UPLOAD_TIMEOUT_MS });
}
