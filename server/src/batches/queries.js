import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { IS_WITHHELD_REFUND_SQL } from '../refunds/queries.js';

const METHODS_BY_KIND = { debit: 'sepa', refund: 'transfer' };

/** For a query with a `payments` row: whether the next export of its kind contains it. */
export const IS_EXPORTABLE_SQL = `(
  status = 'pending' and method <> 'card' and batch_id is null
  and payment_method_id is not null and not ${IS_WITHHELD_REFUND_SQL}
)`;

/** Makes exports and imports of bank files run one after another. */
export function lockBankFiles(db) {
  return executeStatement(
    db,
    "select pg_advisory_xact_lock(hashtext('bank_files'))",
  );
}

/** The same lock, held beyond a commit until the connection closes. */
export function lockBankFilesForSession(db) {
  return executeStatement(
    db,
    "select pg_advisory_lock(hashtext('bank_files'))",
  );
}

/** Puts every exportable payment of a kind into a new batch. Returns null if there is none. */
export function insertBatch(db, { id, kind, executionDate }, now) {
  return queryRow(
    db,
    `with exported as (
       update payments set batch_id = $1
       where method = $5 and ${IS_EXPORTABLE_SQL}
       returning amount_eur
     )
     insert into payment_batches (id, kind, execution_date, created_at, payment_count, total_eur)
     select $1, $2, $3, $4, count(*), abs(sum(amount_eur)) from exported having count(*) > 0
     returning *`,
    [id, kind, executionDate, now, METHODS_BY_KIND[kind]],
  );
}

/** The batch, with `isProcessed` if the bank has booked or rejected any of it. */
export function findBatch(db, batchId) {
  return queryRow(
    db,
    `select *, is_on_statement or exists (
       select from payments where batch_id = $1 and status = 'failed'
     ) as is_processed
     from payment_batches where id = $1`,
    [batchId],
  );
}

export function listLatestBatches(db, kind) {
  return queryRows(
    db,
    'select * from payment_batches where kind = $1 order by created_at desc limit 20',
    [kind],
  );
}

export function listUnwrittenBatches(db) {
  return queryRows(
    db,
    'select * from payment_batches where written_at is null order by created_at',
  );
}

export function listBatchPayments(db, batchId) {
  return queryRows(
    db,
    `select payments.id, end_to_end_id, amount_eur, invoices.number as invoice_number,
       account_holder, encrypted_iban, mandate_reference, mandate_signed_on,
       contract_number, street, postcode, city
     from payments
     join payment_methods on payment_methods.id = payment_method_id
     join invoices on invoices.id = invoice_id
     join contracts on contracts.id = contract_id
     where batch_id = $1
     order by payments.sequence_number`,
    [batchId],
  );
}

export function markBatchWritten(db, batchId, now) {
  return executeStatement(
    db,
    'update payment_batches set written_at = $2 where id = $1',
    [batchId, now],
  );
}
