import { addMilliseconds } from '@arnika/domain';
import { executeStatement, queryRow } from '../database/query.js';
import { RateLimitError } from '../errors.js';

/**
 * Counts one request under key, across all processes. Throws a 429 for each
 * request after the first maxCount in a window of windowMs.
 */
export async function enforceRateLimit(
  { pool, clock },
  { key, maxCount, windowMs },
) {
  const now = clock.now();
  const { requestCount, expiresAt } = await queryRow(
    pool,
    `insert into rate_limits as stored (key, request_count, expires_at)
     values ($1, 1, $3)
     on conflict (key) do update set
       request_count = case when stored.expires_at > $2 then stored.request_count + 1 else 1 end,
       expires_at = case when stored.expires_at > $2 then stored.expires_at else $3 end
     returning request_count, expires_at`,
    [key, now, addMilliseconds(now, windowMs)],
  );
  if (requestCount > maxCount) {
    throw new RateLimitError(expiresAt - now);
  }
}

export function deleteExpiredRateLimits(db, now) {
  return executeStatement(
    db,
    'delete from rate_limits where expires_at <= $1',
    [now],
  );
}
