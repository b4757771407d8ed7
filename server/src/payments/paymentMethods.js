import { toBerlinDate, validatePaymentMethod } from '@arnika/domain';
import { executeStatement, queryRow } from '../database/query.js';
import { throwIfInvalid } from '../errors.js';
import { createReadableCode, encryptText } from '../security/secrets.js';
import { verifyCard } from './cards.js';

/** The stored form of a bank account. */
export function encryptAccount(config, { iban, accountHolder }) {
  return {
    accountHolder,
    last4: iban.slice(-4),
    encryptedIban: encryptText(config, iban),
  };
}

/** Checks what the customer entered and returns the payment method to store. */
export async function verifyPaymentDetails(context, customerId, details) {
  const today = toBerlinDate(context.clock.now());
  throwIfInvalid(validatePaymentMethod(details, today));
  const { type, ...fields } = details;
  if (type === 'card') {
    const cardToken = await verifyCard(context, customerId, fields);
    return {
      type,
      last4: fields.cardNumber.slice(-4),
      encryptedCardToken: encryptText(context.config, cardToken),
    };
  }
  return {
    type,
    ...encryptAccount(context.config, fields),
    mandateReference: `ARNIKA-${createReadableCode(12)}`,
    mandateSignedOn: today,
  };
}

export function insertPaymentMethod(db, method, now) {
  return queryRow(
    db,
    `insert into payment_methods (
       customer_id, type, last4, account_holder, encrypted_iban, mandate_reference,
       mandate_signed_on, encrypted_card_token, is_default, created_at
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     returning *`,
    [
      method.customerId,
      method.type,
      method.last4,
      method.accountHolder,
      method.encryptedIban,
      method.mandateReference,
      method.mandateSignedOn,
      method.encryptedCardToken,
      method.isDefault,
      now,
    ],
  );
}

/** Stores the result of verifyPaymentDetails as the default, and returns it. */
export async function savePaymentMethod(db, customerId, method, now) {
  await executeStatement(
    db,
    'update payment_methods set is_default = false where customer_id = $1 and is_default',
    [customerId],
  );
  return insertPaymentMethod(
    db,
    { ...method, customerId, isDefault: true },
    now,
  );
}

export function findDefaultPaymentMethod(db, customerId) {
  return queryRow(
    db,
    'select * from payment_methods where customer_id = $1 and is_default',
    [customerId],
  );
}
