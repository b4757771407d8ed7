import { executeStatement, queryRow, queryRows } from '../database/query.js';

/** In a transaction, the agent cannot be disabled until it ends. */
export function findEnabledAgent(db, email) {
  return queryRow(
    db,
    'select id, email from agents where email = $1 and disabled_at is null for share',
    [email],
  );
}

/** Creates or re-enables an agent. False if the agent was enabled already. */
export async function enableAgent(db, email, now) {
  const rowCount = await executeStatement(
    db,
    `insert into agents (email, created_at) values ($1, $2)
     on conflict (email) do update set disabled_at = null where agents.disabled_at is not null`,
    [email, now],
  );
  return rowCount === 1;
}

export function markAgentDisabled(db, email, now) {
  return queryRow(
    db,
    'update agents set disabled_at = coalesce(disabled_at, $2) where email = $1 returning id',
    [email, now],
  );
}

export function listAgents(db) {
  return queryRows(db, 'select email, disabled_at from agents order by email');
}
