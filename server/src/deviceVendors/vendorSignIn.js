import { addMilliseconds, MINUTE_MS } from '@arnika/domain';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { requireDeviceContract } from '../devices/deviceAccess.js';
import { publishDeviceChanges } from '../devices/deviceEvents.js';
import {
  deleteDeviceOfOtherCustomer,
  listCustomerDevices,
  saveLinkedDevice,
} from '../devices/queries.js';
import { ConflictError, ValidationError } from '../errors.js';
import {
  createRandomToken,
  hashToken,
  hashWithKey,
} from '../security/secrets.js';
import { callProvider, toConflictError, findProvider } from './callProvider.js';
import { vendorDeviceSchema } from './deviceProvider.js';
import { encryptTokens } from './linkTokens.js';
import {
  consumeAuthorization,
  deleteUnusedLinks,
  insertLink,
  saveAuthorization,
} from './queries.js';

export const CALLBACK_PATH = '/device-links/callback';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_DEVICE_COUNT = 30;

// PKCE (RFC 7636). Deriving the verifier from state saves storing it.
function getCodeVerifier(config, state) {
  return hashWithKey(config, 'pkce', state).toString('base64url');
}

/** Begins a vendor's OAuth 2 authorization-code flow. */
export async function startVendorSignIn(
  context,
  { customerId, language, vendor },
) {
  const { config, pool, clock } = context;
  const provider = findProvider(context, vendor);
  if (!provider) {
    throw new ValidationError({ code: 'VALUE_INVALID', field: 'vendor' });
  }
  await requireDeviceContract(context, customerId);
  const state = createRandomToken();
  await saveAuthorization(pool, {
    customerId,
    vendor,
    stateHash: hashToken(state),
    expiresAt: addMilliseconds(clock.now(), AUTHORIZATION_LIFETIME_MS),
  });
  const codeVerifier = getCodeVerifier(config, state);
  return {
    authorizationUrl: provider.getAuthorizationUrl({
      state,
      redirectUri: config.publicUrl + CALLBACK_PATH,
      codeChallenge: hashToken(codeVerifier).toString('base64url'),
      language,
    }),
  };
}

async function fetchVendorAccount(context, vendor, { state, code }) {
  try {
    const tokens = await callProvider(context, vendor, 'exchangeCode', {
      code,
      redirectUri: context.config.publicUrl + CALLBACK_PATH,
      codeVerifier: getCodeVerifier(context.config, state),
    });
    const devices = await callProvider(context, vendor, 'listDevices', {
      accessToken: tokens.accessToken,
    });
    return { tokens, devices: vendorDeviceSchema.array().parse(devices) };
  } catch (error) {
    throw error.reason === 'unauthorized'
      ? new ValidationError({ code: 'DEVICE_SIGN_IN_EXPIRED', field: 'code' })
      : toConflictError(error);
  }
}

// Another customer who had the device, such as a car's previous owner, loses it.
async function connectDevice(db, link, device, now) {
  const deletedDevice = await deleteDeviceOfOtherCustomer(
    db,
    link,
    device.externalId,
  );
  if (deletedDevice) {
    await deleteUnusedLinks(db, deletedDevice.customerId);
  }
  await saveLinkedDevice(db, link, device, now);
}

/**
 * Ends the flow and stores the account's devices. It needs the session of the
 * customer who began it, so a sign-in link sent to someone else connects nothing.
 */
export async function finishVendorSignIn(context, { customerId, state, code }) {
  const { config, pool, clock } = context;
  const now = clock.now();
  const authorization = await consumeAuthorization(
    pool,
    { customerId, stateHash: hashToken(state) },
    now,
  );
  if (!authorization) {
    throw new ValidationError({
      code: 'DEVICE_SIGN_IN_EXPIRED',
      field: 'state',
    });
  }
  const { vendor } = authorization;
  const { tokens, devices } = await fetchVendorAccount(context, vendor, {
    state,
    code,
  });
  if (devices.length === 0) {
    throw new ConflictError({ code: 'NO_DEVICES_FOUND' });
  }
  await runTransaction(pool, async db => {
    await lockCustomer(db, customerId);
    const link = await insertLink(
      db,
      { customerId, vendor, ...encryptTokens(config, tokens) },
      now,
    );
    for (const device of devices) {
      await connectDevice(db, link, device, now);
    }
    if ((await listCustomerDevices(db, customerId)).length > MAX_DEVICE_COUNT) {
      throw new ConflictError({
        code: 'TOO_MANY_DEVICES',
        values: { maximum: MAX_DEVICE_COUNT },
      });
    }
    // A replaced link is not revoked: the vendor may treat it and the new one as one grant.
    await deleteUnusedLinks(db, customerId);
    await publishDeviceChanges(db, [customerId]);
  });
}
