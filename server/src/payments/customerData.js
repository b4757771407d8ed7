import { executeStatement, queryRows } from '../database/query.js';
import { decryptText } from '../security/secrets.js';

export async function exportPaymentData(db, customerId, config) {
  const methods = await queryRows(
    db,
    `select type, last4, is_default, account_holder, encrypted_iban, mandate_reference,
       mandate_signed_on, created_at
     from payment_methods where customer_id = $1 order by created_at`,
    [customerId],
  );
  const payments = await queryRows(
    db,
    `select number as invoice_number, amount_eur, date, method, payments.status, failure_code
     from payments join invoices on invoices.id = invoice_id
     where payments.customer_id = $1 order by payments.sequence_number`,
    [customerId],
  );
  const paymentMethods = methods.map(({ encryptedIban, ...method }) => ({
    ...method,
    iban: encryptedIban && decryptText(config, encryptedIban),
  }));
  return { paymentMethods, payments };
}

/**
 * Deletes card tokens and unused methods. Payments stay, with their accounts and
 * mandates: they are accounting records (HGB §257) and the proof against a disputed debit.
 */
export async function deletePaymentData(db, customerId) {
  await executeStatement(
    db,
    `delete from payment_methods where customer_id = $1 and not exists (
       select from payments where customer_id = $1 and payment_method_id = payment_methods.id
     )`,
    [customerId],
  );
  await executeStatement(
    db,
    'update payment_methods set encrypted_card_token = null where customer_id = $1',
    [customerId],
  );
}
