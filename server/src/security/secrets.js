import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

// Without 0, O, 1, I and L, which look alike.
const READABLE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** 256 random bits, safe to put in a URL. */
export function createRandomToken() {
  return randomBytes(32).toString('base64url');
}

/** A random code that a person can read out and type. */
export function createReadableCode(length) {
  const pickCharacter = () =>
    READABLE_CHARACTERS[randomInt(READABLE_CHARACTERS.length)];
  return Array.from({ length }, pickCharacter).join('');
}

/** The stored form of a random token. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** A keyed hash, for text that could be guessed. Each purpose has its own key. */
export function hashWithKey({ secretKey }, purpose, text) {
  const key = createHmac('sha256', secretKey).update(purpose).digest();
  return createHmac('sha256', key).update(text).digest();
}

/** Compares two strings in constant time. */
export function isSameSecret(first, second) {
  return timingSafeEqual(hashToken(first), hashToken(second));
}

function getEncryptionKey(config) {
  return hashWithKey(config, 'encryption', 'aes-256-gcm');
}

/** Encrypts text for storage, as "iv.ciphertext.tag" in base64url. */
export function encryptText(config, text) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', getEncryptionKey(config), iv);
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
  return [iv, ciphertext, cipher.getAuthTag()]
    .map(part => part.toString('base64url'))
    .join('.');
}

/** Reverses encryptText. Throws if encryptedText was altered. */
export function decryptText(config, encryptedText) {
  const [iv, ciphertext, tag] = encryptedText
    .split('.')
    .map(part => Buffer.from(part, 'base64url'));
  const key = getEncryptionKey(config);
  const decipher = createDecipheriv('aes-256-gcm', key, iv, {
    authTagLength: 16,
  });
  decipher.setAuthTag(tag);
  return String(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
