import { revokeSessions } from '../auth/sessions.js';
import { runTransaction } from '../database/query.js';
import { OperatorError } from '../errors.js';
import { markAgentDisabled } from './queries.js';

/** Blocks an agent's log-in, ends their sessions and closes their sockets. */
export function disableAgent({ pool, clock }, email) {
  return runTransaction(pool, async db => {
    const agent = await markAgentDisabled(db, email, clock.now());
    if (!agent) {
      throw new OperatorError(`No agent has the e-mail address ${email}`);
    }
    await revokeSessions(db, { agentId: agent.id });
  });
}
