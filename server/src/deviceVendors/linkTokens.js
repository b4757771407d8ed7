import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@arnika/domain';
import { decryptText, encryptText } from '../security/secrets.js';
import { callProvider } from './callProvider.js';
import { DeviceProviderError } from './deviceProvider.js';
import {
  acquireRefreshLease,
  findLink,
  releaseRefreshLease,
  saveLinkTokens,
} from './queries.js';

const EXPIRY_MARGIN_MS = MINUTE_MS;
const LEASE_POLL_INTERVAL_MS = 100;
const LEASE_WAIT_TIMEOUT_MS = 8000;

/** A provider's Tokens as the fields of a link. */
export function encryptTokens(config, tokens) {
  return {
    encryptedAccessToken: encryptText(config, tokens.accessToken),
    encryptedRefreshToken: encryptText(config, tokens.refreshToken),
    tokenExpiresAt: tokens.expiresAt,
  };
}

async function requireActiveLink(db, linkId) {
  const link = await findLink(db, linkId);
  if (!link || link.isRevoked) {
    throw new DeviceProviderError('unauthorized', `link ${linkId} is revoked`);
  }
  return link;
}

async function requestNewTokens(context, link) {
  const { config, pool } = context;
  try {
    const tokens = await callProvider(context, link.vendor, 'refreshTokens', {
      refreshToken: decryptText(config, link.encryptedRefreshToken),
    });
    await saveLinkTokens(pool, link.id, encryptTokens(config, tokens));
  } catch (error) {
    const isRevoked = error.reason === 'unauthorized';
    await releaseRefreshLease(pool, link.id, isRevoked);
    throw error;
  }
}

// A refresh token works once, so one caller refreshes and the others wait for
// its result. Unlike a row lock, the lease holds no database connection.
async function refreshLink(context, staleLink) {
  const deadlineMs = performance.now() + LEASE_WAIT_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    if (await acquireRefreshLease(context.pool, staleLink)) {
      await requestNewTokens(context, staleLink);
    } else {
      await setTimeout(LEASE_POLL_INTERVAL_MS);
    }
    const link = await requireActiveLink(context.pool, staleLink.id);
    if (link.encryptedAccessToken !== staleLink.encryptedAccessToken) {
      return link;
    }
  }
  throw new DeviceProviderError(
    'unavailable',
    `token refresh of link ${staleLink.id} is still running`,
  );
}

/** Like callProvider, with the link's access token, which it refreshes when needed. */
export async function callLinkedProvider(context, linkId, methodName, request) {
  const callWithToken = ({ vendor, encryptedAccessToken }) =>
    callProvider(context, vendor, methodName, {
      ...request,
      accessToken: decryptText(context.config, encryptedAccessToken),
    });

  const link = await requireActiveLink(context.pool, linkId);
  if (link.tokenExpiresAt - context.clock.now() > EXPIRY_MARGIN_MS) {
    try {
      return await callWithToken(link);
    } catch (error) {
      if (error.reason !== 'unauthorized') {
        throw error;
      }
    }
  }
  return callWithToken(await refreshLink(context, link));
}
