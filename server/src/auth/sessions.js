import { addMilliseconds, DAY_MS, HOUR_MS } from '@arnika/domain';
import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { publishEvent } from '../realtime/events.js';
import { createRandomToken, hashToken } from '../security/secrets.js';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;

// Recording every use would turn each read into a write.
const LAST_USE_PRECISION_MS = HOUR_MS;

const SELECT_SESSION_SQL = `
  select sessions.id, customer_id, agent_id, last_used_at, email, name, language
  from sessions left join customers on customers.id = customer_id`;

/** Starts a session for a customer or an agent and returns its token. */
export async function createSession(db, { customerId, agentId }, now) {
  const token = createRandomToken();
  await executeStatement(
    db,
    `insert into sessions (token_hash, customer_id, agent_id, last_used_at)
     values ($1, $2, $3, $4)`,
    [hashToken(token), customerId, agentId, now],
  );
  return token;
}

/** The unexpired session of a token, or null. Counts as a use. */
export async function resumeSession({ pool, clock }, token) {
  const now = clock.now();
  const session = await queryRow(
    pool,
    `${SELECT_SESSION_SQL} where token_hash = $1`,
    [hashToken(token)],
  );
  if (!session || now - session.lastUsedAt >= IDLE_TIMEOUT_MS) {
    return null;
  }
  if (now - session.lastUsedAt >= LAST_USE_PRECISION_MS) {
    await executeStatement(
      pool,
      'update sessions set last_used_at = $2 where id = $1',
      [session.id, now],
    );
  }
  return session;
}

export function findSessionById(db, sessionId) {
  return queryRow(db, `${SELECT_SESSION_SQL} where sessions.id = $1`, [
    sessionId,
  ]);
}

async function closeSessionSockets(db, sessions) {
  for (const session of sessions) {
    await publishEvent(db, 'session:revoked', { sessionId: session.id });
  }
}

/** Ends one session, or all of a customer or an agent, and closes their sockets. */
export async function revokeSessions(db, { sessionId, customerId, agentId }) {
  const sessions = await queryRows(
    db,
    'delete from sessions where id = $1 or customer_id = $2 or agent_id = $3 returning id',
    [sessionId, customerId, agentId],
  );
  await closeSessionSockets(db, sessions);
}

export async function deleteExpiredSessions(db, now) {
  const sessions = await queryRows(
    db,
    'delete from sessions where last_used_at <= $1 returning id',
    [addMilliseconds(now, -IDLE_TIMEOUT_MS)],
  );
  await closeSessionSockets(db, sessions);
}
