import { executeStatement, queryRows } from '../database/query.js';

export function listExportedPayments(db, endToEndIds) {
  return queryRows(
    db,
    `select payments.id, end_to_end_id, failure_code, batch_id, kind
     from payments join payment_batches on payment_batches.id = batch_id
     where end_to_end_id = any($1)`,
    [endToEndIds],
  );
}

export function listBatchesWithPaymentIds(db, batchIds) {
  return queryRows(
    db,
    `select *, array(select id from payments where batch_id = payment_batches.id) as payment_ids
     from payment_batches where id = any($1)`,
    [batchIds],
  );
}

export function saveBookedAmount(db, batchId, bookedEur) {
  return executeStatement(
    db,
    'update payment_batches set booked_eur = greatest(booked_eur, $2) where id = $1',
    [batchId, bookedEur],
  );
}

export function markBatchesOnStatement(db, batchIds) {
  return executeStatement(
    db,
    'update payment_batches set is_on_statement = true where id = any($1)',
    [batchIds],
  );
}
