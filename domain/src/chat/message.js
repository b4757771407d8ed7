export const MAX_MESSAGE_LENGTH = 4000;

const LENGTH_WARNING_THRESHOLD = 3600;

/** A message's text as it is stored. PostgreSQL cannot store NUL. */
export function normalizeMessageBody(body) {
  return body.replaceAll('\0', '').replaceAll('\r\n', '\n').trim();
}

/** The length of the stored text in code points, so that an emoji counts once. */
export function getMessageLength(body) {
  return [...normalizeMessageBody(body)].length;
}

/** Whether a composer should show its character count. */
export function isNearMessageLimit(body) {
  return getMessageLength(body) >= LENGTH_WARNING_THRESHOLD;
}

/** A violation unless the message has an image or text, of at most 4,000 characters. */
export function validateMessage({ body, hasImage }) {
  const length = getMessageLength(body);
  if (length > MAX_MESSAGE_LENGTH) {
    return {
      code: 'MESSAGE_TOO_LONG',
      field: 'body',
      values: { maximum: MAX_MESSAGE_LENGTH },
    };
  }
  return length > 0 || hasImage
    ? null
    : { code: 'MESSAGE_EMPTY', field: 'body' };
}
