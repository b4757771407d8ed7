import { executeStatement, queryRow } from '../database/query.js';
import { UnauthorizedError } from '../errors.js';
import { createReadableCode } from '../security/secrets.js';

const REFERRAL_CODE_LENGTH = 8;

export function findCustomer(db, customerId) {
  return queryRow(db, 'select * from customers where id = $1', [customerId]);
}

/** Returns the customer and serializes transactions that change their data. */
export function lockCustomer(db, customerId) {
  return queryRow(
    db,
    'select * from customers where id = $1 for no key update',
    [customerId],
  );
}

/** Like lockCustomer. Throws a 401 if the account was deleted during the request. */
export async function lockLoggedInCustomer(db, customerId) {
  const customer = await lockCustomer(db, customerId);
  if (customer.deletedAt) {
    throw new UnauthorizedError();
  }
  return customer;
}

export function findCustomerByEmail(db, email) {
  return queryRow(db, 'select * from customers where email = $1', [email]);
}

export async function findOrCreateCustomer(db, { email, language }, now) {
  await executeStatement(
    db,
    `insert into customers (email, language, referral_code, created_at)
     values ($1, $2, $3, $4)
     on conflict do nothing`,
    [email, language, createReadableCode(REFERRAL_CODE_LENGTH), now],
  );
  const customer = await findCustomerByEmail(db, email);
  // No row means that the random referral code was taken.
  return customer ?? findOrCreateCustomer(db, { email, language }, now);
}

/** Changes the fields that are given and returns the customer. */
export function updateCustomer(db, customerId, { name, language }) {
  return queryRow(
    db,
    `update customers set name = coalesce($2, name), language = coalesce($3, language)
     where id = $1
     returning *`,
    [customerId, name, language],
  );
}

/** Empties the row that invoices refer to. A code that the customer has shared stops working. */
export function markCustomerDeleted(db, customerId, now) {
  return executeStatement(
    db,
    `update customers set email = null, name = null, referral_code = $2, deleted_at = $3
     where id = $1`,
    [customerId, createReadableCode(REFERRAL_CODE_LENGTH), now],
  );
}
