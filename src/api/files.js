import { client } from './client';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a file from the backend as base64, which platform.shareFile takes. */
export async function fetchFileBase64(path, params) {
  const content = await client.get(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const characters = Array.from(new Uint8Array(content), byte =>
    String.fromCharCode(byte),
  );
  return globalThis.btoa(characters.join(''));
}
