import { createSession } from '../auth/sessions.js';
import {
  enforceCodeRateLimits,
  issueCode,
  redeemCode,
} from '../auth/verificationCodes.js';
import { runTransaction } from '../database/query.js';
import { ValidationError } from '../errors.js';
import { findEnabledAgent } from './queries.js';

const PURPOSE = 'agent-login';

/** Answers alike for every address, but only an enabled agent gets a code. */
export async function requestAgentCode(
  context,
  { email, language = 'en', clientAddress },
) {
  await enforceCodeRateLimits(context, { email, clientAddress });
  if (await findEnabledAgent(context.pool, email)) {
    await issueCode(context, {
      email,
      purpose: PURPOSE,
      language,
      composeEmail: code => ({
        template: 'chat.agentCodeEmail',
        values: { code },
      }),
    });
  }
}

export async function logInAgent(context, { email, code }) {
  await redeemCode(context, { email, purpose: PURPOSE, code });
  return runTransaction(context.pool, async db => {
    const agent = await findEnabledAgent(db, email);
    if (!agent) {
      throw new ValidationError({ code: 'CODE_INVALID', field: 'code' });
    }
    const now = context.clock.now();
    const token = await createSession(db, { agentId: agent.id }, now);
    return { token, agent };
  });
}
