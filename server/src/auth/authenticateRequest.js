import { UnauthorizedError } from '../errors.js';
import { isSameSecret } from '../security/secrets.js';
import { resumeSession } from './sessions.js';
import { findLinkSession } from './signedLinks.js';

function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function findRequestSession(context, request) {
  const token = getBearerToken(request);
  if (token) {
    return resumeSession(context, token);
  }
  const { access } = request.query;
  if (
    request.routeOptions.config.allowsSignedLink &&
    typeof access === 'string'
  ) {
    return findLinkSession(context, access, request.url.split('?')[0]);
  }
  return null;
}

/**
 * Enforces a route's `config.auth` and sets `request.session`. The kinds are
 * 'customer' (the default), 'agent', 'metering' and 'public'.
 */
export async function authenticateRequest(context, request) {
  const { auth = 'customer' } = request.routeOptions.config;
  if (auth === 'public' || request.is404) {
    return;
  }
  if (auth === 'metering') {
    if (
      !isSameSecret(
        getBearerToken(request) ?? '',
        context.config.meteringApiKey,
      )
    ) {
      throw new UnauthorizedError();
    }
    return;
  }
  const session = await findRequestSession(context, request);
  const ownerId = auth === 'agent' ? session?.agentId : session?.customerId;
  if (!ownerId) {
    throw new UnauthorizedError();
  }
  request.session = session;
}
