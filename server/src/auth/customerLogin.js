import { findCurrentContract } from '../contracts/queries.js';
import {
  findCustomerByEmail,
  findOrCreateCustomer,
} from '../customers/queries.js';
import { createSession } from './sessions.js';
import {
  enforceCodeRateLimits,
  issueCode,
  redeemCode,
} from './verificationCodes.js';

const PURPOSE = 'customer-login';

export async function requestLoginCode(
  context,
  { email, language, clientAddress },
) {
  await enforceCodeRateLimits(context, { email, clientAddress });
  const customer = await findCustomerByEmail(context.pool, email);
  const emailLanguage = language ?? customer?.language ?? 'en';
  await issueCode(context, {
    email,
    purpose: PURPOSE,
    language: emailLanguage,
    composeEmail: code => ({
      template: 'auth.codeEmail',
      values: { code },
      buttonPath: `/auth/link?${new URLSearchParams({ code, email, language: emailLanguage })}`,
    }),
  });
}

export async function logInCustomer(context, { email, code }) {
  const { pool, clock } = context;
  const now = clock.now();
  const { language } = await redeemCode(context, {
    email,
    purpose: PURPOSE,
    code,
  });
  const customer = await findOrCreateCustomer(pool, { email, language }, now);
  const contract = await findCurrentContract(pool, customer.id, now);
  const token = await createSession(pool, { customerId: customer.id }, now);
  return { token, customer, hasContract: contract !== null };
}
