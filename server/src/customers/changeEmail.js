import {
  enforceCodeRateLimits,
  issueCode,
  redeemCode,
} from '../auth/verificationCodes.js';
import { queryRow, runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError, ValidationError } from '../errors.js';
import { findCustomer, lockLoggedInCustomer } from './queries.js';

// A code works only for the customer who asked for it, and never as a log-in code.
function getCodePurpose(customerId) {
  return `email-change:${customerId}`;
}

/** Sends a code to the new address, whether or not another account uses it. */
export async function requestEmailChange(
  context,
  { customerId, email, clientAddress },
) {
  const customer = await findCustomer(context.pool, customerId);
  if (email === customer.email) {
    throw new ValidationError({ code: 'EMAIL_UNCHANGED', field: 'email' });
  }
  await enforceCodeRateLimits(context, { email, clientAddress });
  await issueCode(context, {
    email,
    purpose: getCodePurpose(customerId),
    language: customer.language,
    composeEmail: code => ({
      template: 'account.emailChangeCodeEmail',
      values: { code },
    }),
  });
}

async function updateEmail(db, customerId, email) {
  try {
    return await queryRow(
      db,
      'update customers set email = $2 where id = $1 returning *',
      [customerId, email],
    );
  } catch (error) {
    if (error.constraint === 'customers_email_key') {
      throw new ConflictError({ code: 'EMAIL_IN_USE', field: 'email' });
    }
    throw error;
  }
}

/** Moves the account to the new address, tells the old one, and returns the customer. */
export async function confirmEmailChange(context, { customerId, email, code }) {
  await redeemCode(context, {
    email,
    purpose: getCodePurpose(customerId),
    code,
  });
  return runTransaction(context.pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    await enqueueCustomerEmail(db, customerId, {
      template: 'account.emailChangedEmail',
      values: { newEmail: email },
    });
    return updateEmail(db, customerId, email);
  });
}
