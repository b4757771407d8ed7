import { HVAC_MODES } from '@arnika/domain';
import { z } from 'zod';

/**
 * The adapter for one vendor's cloud API. Each asynchronous method also gets a
 * `signal` that aborts at the timeout, and rejects with a DeviceProviderError.
 * test/helpers/testDeviceProvider.js checks an implementation.
 *
 * @typedef {object} DeviceProvider
 * @property {string} id Stored with each device, so it must never change.
 * @property {string} name Shown to customers.
 * @property {number} [timeoutMs] For each call; 8 seconds by default.
 * @property {(request: { state: string, redirectUri: string, codeChallenge: string, language: string }) => string} getAuthorizationUrl
 *   The OAuth 2 authorization endpoint. codeChallenge is PKCE's, with method S256.
 * @property {(request: { code: string, redirectUri: string, codeVerifier: string }) => Promise<Tokens>} exchangeCode
 * @property {(request: { refreshToken: string }) => Promise<Tokens>} refreshTokens
 * @property {(request: { refreshToken: string }) => Promise<void>} revokeTokens
 *   Also resolves for a token that is already invalid.
 * @property {(request: { accessToken: string }) => Promise<object[]>} listDevices
 *   Each fits vendorDeviceSchema. An offline device has its last known state.
 * @property {(request: DeviceRequest) => Promise<object>} getState Must not wake a car.
 * @property {(request: DeviceRequest & { mode: string, targetC: number }) => Promise<object>} setClimate
 *   Resolves to the new state.
 * @property {(request: DeviceRequest & { isCharging: boolean, limitPct: number, timerStartAt: ?string }) => Promise<object>} setCharging
 *   Resolves to the new state. The car starts by itself at timerStartAt and
 *   stops by itself at limitPct.
 */

/** @typedef {{ accessToken: string, refreshToken: string, expiresAt: Date }} Tokens */
/** @typedef {{ accessToken: string, externalId: string }} DeviceRequest */

export class DeviceProviderError extends Error {
  /**
   * @param {'unauthorized'|'offline'|'asleep'|'refused'|'unavailable'} reason
   *   'unauthorized': the code or token is invalid. 'offline': the vendor cannot
   *   reach the device. 'asleep': the provider has begun to wake the car.
   *   'refused': the device rejected the command. 'unavailable': the vendor failed.
   * @param {string} [detail] Is logged, so it must hold no token.
   */
  constructor(reason, detail = 'no detail') {
    super(`Device provider call failed with reason ${reason}: ${detail}`);
    this.reason = reason;
  }
}

const percentSchema = z.int().min(0).max(100);

export const STATE_SCHEMAS = {
  hvac: z.object({
    mode: z.enum(HVAC_MODES),
    targetC: z.number(),
    roomC: z.number().nullable(),
  }),
  ev: z.object({
    batteryPct: percentSchema,
    batteryKwh: z.number().positive().max(1000),
    // What reaches the battery from the home charger.
    powerKw: z.number().min(1),
    // At home only, so that charging elsewhere is never stopped.
    pluggedIn: z.boolean(),
    isCharging: z.boolean(),
    limitPct: percentSchema,
    // As Date.prototype.toISOString writes it.
    timerStartAt: z.iso.datetime({ precision: 3 }).nullable(),
  }),
};

export const vendorDeviceSchema = z.discriminatedUnion(
  'kind',
  Object.entries(STATE_SCHEMAS).map(([kind, stateSchema]) =>
    z.object({
      kind: z.literal(kind),
      externalId: z.string().min(1),
      name: z.string().min(1),
      online: z.boolean(),
      state: stateSchema,
    }),
  ),
);
