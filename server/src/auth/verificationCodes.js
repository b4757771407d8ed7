import { randomInt } from 'node:crypto';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@arnika/domain';
import {
  executeStatement,
  queryRow,
  runTransaction,
} from '../database/query.js';
import { sendEmail } from '../email/sendEmail.js';
import { ValidationError } from '../errors.js';
import { enqueueJob, JOB_PRIORITY } from '../jobs/queue.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { decryptText, encryptText, hashWithKey } from '../security/secrets.js';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(config, { email, purpose, code }) {
  return hashWithKey(
    config,
    'verification-code',
    `${purpose}:${email}:${code}`,
  );
}

/** Counts a request for a code against the limits per client and per address. */
export async function enforceCodeRateLimits(context, { email, clientAddress }) {
  const limits = [
    {
      key: `code-client:${clientAddress}`,
      maxCount: context.config.codeRequestsPerHour,
      windowMs: HOUR_MS,
    },
    { key: `code-burst:${email}`, maxCount: 5, windowMs: CODE_LIFETIME_MS },
    { key: `code-daily:${email}`, maxCount: 20, windowMs: DAY_MS },
  ];
  for (const limit of limits) {
    await enforceRateLimit(context, limit);
  }
}

/**
 * Stores a new 6-digit code for email and purpose, and queues the Email that
 * composeEmail(code) returns, without `to` and `language`.
 */
export function issueCode(
  { config, pool, clock },
  { email, purpose, language, composeEmail },
) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(config, { email, purpose, code });
  const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MS);
  const message = { ...composeEmail(code), to: email, language };
  const payload = JSON.stringify({ email, purpose, code, message });
  return runTransaction(pool, async db => {
    await executeStatement(
      db,
      `insert into verification_codes (email, purpose, code_hash, language, expires_at)
       values ($1, $2, $3, $4, $5)
       on conflict (email, purpose) do update
       set code_hash = $3, language = $4, expires_at = $5, attempt_count = 0`,
      [email, purpose, codeHash, language, expiresAt],
    );
    await enqueueJob(
      db,
      'sendCodeEmail',
      { encryptedPayload: encryptText(config, payload) },
      { priority: JOB_PRIORITY.urgent },
    );
  });
}

/** The job behind issueCode. Its payload is encrypted, so no table holds a code. */
export async function sendCodeEmail(context, { encryptedPayload }) {
  const { config, pool, clock } = context;
  const { email, purpose, code, message } = JSON.parse(
    decryptText(config, encryptedPayload),
  );
  // During an SMTP outage the code can expire, or a newer one can replace it.
  const validCode = await queryRow(
    pool,
    `select from verification_codes
     where email = $1 and purpose = $2 and code_hash = $3 and expires_at > $4`,
    [email, purpose, hashCode(config, { email, purpose, code }), clock.now()],
  );
  if (validCode) {
    await sendEmail(context, message);
  }
}

/** Consumes a code and returns the language it was issued in, or throws a 422. */
export async function redeemCode(
  { config, pool, clock },
  { email, purpose, code },
) {
  // Counting first keeps concurrent attempts within the limit.
  const attempt = await queryRow(
    pool,
    `update verification_codes set attempt_count = attempt_count + 1
     where email = $1 and purpose = $2 and expires_at > $3 and attempt_count < $4
     returning attempt_count`,
    [email, purpose, clock.now(), MAX_ATTEMPT_COUNT],
  );
  const redeemedCode =
    attempt &&
    (await queryRow(
      pool,
      `delete from verification_codes
       where email = $1 and purpose = $2 and code_hash = $3
       returning language`,
      [email, purpose, hashCode(config, { email, purpose, code })],
    ));
  if (!redeemedCode) {
    throw new ValidationError({ code: 'CODE_INVALID', field: 'code' });
  }
  return redeemedCode;
}

export function deleteExpiredCodes(db, now) {
  return executeStatement(
    db,
    'delete from verification_codes where expires_at <= $1',
    [now],
  );
}
