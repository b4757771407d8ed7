export const IMAGE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
];

// As base64 this stays within the server's limit of 8 MiB.
const MAX_IMAGE_BYTES = 6_000_000;

/** A violation unless the server accepts file's type and size. */
export function validateImageFile(file) {
  if (!IMAGE_TYPES.includes(file.type)) {
    return { code: 'IMAGE_UNSUPPORTED' };
  }
  return file.size > MAX_IMAGE_BYTES ? { code: 'PAYLOAD_TOO_LARGE' } : null;
}
