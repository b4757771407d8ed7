import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  STATE_SCHEMAS,
  vendorDeviceSchema,
} from '../../server/src/deviceVendors/deviceProvider.js';

const REDIRECT_URI = 'https://api.example.com/device-links/callback';

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

const UNAUTHORIZED = { reason: 'unauthorized' };

/**
 * Declares the tests that every DeviceProvider must pass.
 *
 * @param {object} subject
 * @param {() => object} subject.getProvider
 * @param {(authorizationUrl: string) => Promise<{ code: string, state: string }>} subject.signIn
 *   Signs in to a test account, and returns the callback's query parameters.
 * @param {('hvac'|'ev')[]} subject.kinds The account has an online device of
 *   each. A car is plugged in and below 90%.
 */
export function testDeviceProvider({ getProvider, signIn, kinds }) {
  const callMethod = (methodName, request) =>
    getProvider()[methodName]({
      signal: AbortSignal.timeout(30_000),
      ...request,
    });

  const requestGrant = () =>
    signIn(
      getProvider().getAuthorizationUrl({
        state: 'state-1',
        redirectUri: REDIRECT_URI,
        codeChallenge: CODE_CHALLENGE,
        language: 'en',
      }),
    );

  const exchangeCode = ({ code }, codeVerifier = CODE_VERIFIER) =>
    callMethod('exchangeCode', {
      code,
      codeVerifier,
      redirectUri: REDIRECT_URI,
    });

  const requestTokens = async () => exchangeCode(await requestGrant());

  async function createDeviceRequest(kind) {
    const { accessToken } = await requestTokens();
    const devices = await callMethod('listDevices', { accessToken });
    const { externalId } = devices.find(device => device.kind === kind);
    return { accessToken, externalId };
  }

  test('returns the state parameter unchanged', async () => {
    assert.equal((await requestGrant()).state, 'state-1');
  });

  test('refuses a code the second time', async () => {
    const grant = await requestGrant();
    await exchangeCode(grant);

    await assert.rejects(exchangeCode(grant), UNAUTHORIZED);
  });

  test('refuses a code with the wrong verifier', async () => {
    const grant = await requestGrant();

    await assert.rejects(exchangeCode(grant, 'x'.repeat(43)), UNAUTHORIZED);
  });

  test('refuses an unknown access token', async () => {
    await assert.rejects(
      callMethod('listDevices', { accessToken: 'unknown' }),
      UNAUTHORIZED,
    );
  });

  test('lists valid devices of each kind with a refreshed token', async () => {
    const tokens = await callMethod('refreshTokens', await requestTokens());

    const devices = await callMethod('listDevices', tokens);

    const listedKinds = devices.map(
      device => vendorDeviceSchema.parse(device).kind,
    );
    assert.deepEqual(new Set(listedKinds), new Set(kinds));
  });

  test('refuses to refresh revoked tokens', async () => {
    const tokens = await requestTokens();

    await callMethod('revokeTokens', tokens);

    await assert.rejects(callMethod('refreshTokens', tokens), UNAUTHORIZED);
  });

  test('accepts the revocation of an unknown token', async () => {
    await assert.doesNotReject(
      callMethod('revokeTokens', { refreshToken: 'unknown' }),
    );
  });

  const nextHour = new Date(new Date().setMinutes(60, 0, 0)).toISOString();
  const commands = [
    ['hvac', 'setClimate', { mode: 'heat', targetC: 21.5 }],
    [
      'ev',
      'setCharging',
      { isCharging: true, limitPct: 90, timerStartAt: null },
    ],
    [
      'ev',
      'setCharging',
      { isCharging: false, limitPct: 90, timerStartAt: nextHour },
    ],
  ].filter(([kind]) => kinds.includes(kind));

  for (const [kind, methodName, command] of commands) {
    test(`reports the state after ${methodName} with ${JSON.stringify(command)}`, async () => {
      const request = await createDeviceRequest(kind);

      const states = [
        await callMethod(methodName, { ...request, ...command }),
        await callMethod('getState', request),
      ];

      for (const state of STATE_SCHEMAS[kind].array().parse(states)) {
        assert.deepEqual(state, { ...state, ...command });
      }
    });
  }
}
