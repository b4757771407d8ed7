import { MINUTE_MS } from '@arnika/domain';
import { hashWithKey, isSameSecret } from '../security/secrets.js';
import { findSessionById } from './sessions.js';

// A web view cannot send the bearer header with every request, and the session
// token must not appear in a URL. A link token stands for the session on one
// path and the paths below it, until it expires or the session ends.

function createSignature(config, payload) {
  return hashWithKey(config, 'signed-link', payload).toString('base64url');
}

/** A token for the `access` query parameter of routes with `allowsSignedLink`. */
export function createLinkToken(
  { config, clock },
  { sessionId, path, lifetimeMs = 10 * MINUTE_MS },
) {
  const expiresAtMs = clock.now().getTime() + lifetimeMs;
  const claims = JSON.stringify({ sessionId, path, expiresAtMs });
  const payload = Buffer.from(claims).toString('base64url');
  return `${payload}.${createSignature(config, payload)}`;
}

/** The session that linkToken stands for on requestPath, or null. */
export async function findLinkSession(
  { config, clock, pool },
  linkToken,
  requestPath,
) {
  const [payload, signature = ''] = linkToken.split('.');
  if (!isSameSecret(signature, createSignature(config, payload))) {
    return null;
  }
  const { sessionId, path, expiresAtMs } = JSON.parse(
    Buffer.from(payload, 'base64url'),
  );
  const isInScope = `${requestPath}/`.startsWith(`${path}/`);
  return isInScope && clock.now() < expiresAtMs
    ? findSessionById(pool, sessionId)
    : null;
}
