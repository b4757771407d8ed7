import { addMilliseconds, HOUR_MS } from '@arnika/domain';
import { executeStatement, queryRow } from '../../server/src/database/query.js';
import { DeviceProviderError } from '../../server/src/deviceVendors/deviceProvider.js';
import {
  createRandomToken,
  hashToken,
} from '../../server/src/security/secrets.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;

/** The fake vendor's OAuth 2 server. A code and a refresh token each work once. */
export async function createAuthorizationServer({ pool, clock }) {
  await pool.query(`
    create table if not exists dev.vendor_grants (
      account text not null,
      code text unique,
      code_challenge text not null,
      redirect_uri text not null,
      access_token text unique,
      refresh_token text unique,
      expires_at timestamptz
    )
  `);

  /** Gives new tokens to the grant that matches conditionSql, whose values start at $4. */
  async function issueTokens(conditionSql, values) {
    const tokens = {
      accessToken: createRandomToken(),
      refreshToken: createRandomToken(),
      expiresAt: addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS),
    };
    const rowCount = await executeStatement(
      pool,
      `update dev.vendor_grants
       set code = null, access_token = $1, refresh_token = $2, expires_at = $3
       where ${conditionSql}`,
      [tokens.accessToken, tokens.refreshToken, tokens.expiresAt, ...values],
    );
    if (rowCount === 0) {
      throw new DeviceProviderError('unauthorized', 'invalid_grant');
    }
    return tokens;
  }

  return {
    async issueCode({ account, codeChallenge, redirectUri }) {
      const code = createRandomToken();
      await executeStatement(
        pool,
        `insert into dev.vendor_grants (account, code, code_challenge, redirect_uri)
         values ($1, $2, $3, $4)`,
        [account, code, codeChallenge, redirectUri],
      );
      return code;
    },

    exchangeCode: ({ code, codeVerifier, redirectUri }) =>
      issueTokens('code = $4 and code_challenge = $5 and redirect_uri = $6', [
        code,
        hashToken(codeVerifier).toString('base64url'),
        redirectUri,
      ]),

    refreshTokens: ({ refreshToken }) =>
      issueTokens('refresh_token = $4', [refreshToken]),

    async revokeTokens({ refreshToken }) {
      await executeStatement(
        pool,
        'delete from dev.vendor_grants where refresh_token = $1',
        [refreshToken],
      );
    },

    /** What the owner does by withdrawing Arnika's access in the vendor's own app. */
    revokeAccount: account =>
      executeStatement(
        pool,
        'delete from dev.vendor_grants where account = $1',
        [account],
      ),

    async requireAccount(accessToken) {
      const grant = await queryRow(
        pool,
        'select account from dev.vendor_grants where access_token = $1 and expires_at > $2',
        [accessToken, clock.now()],
      );
      if (!grant) {
        throw new DeviceProviderError('unauthorized', 'invalid_token');
      }
      return grant.account;
    },
  };
}
