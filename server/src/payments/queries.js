import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/paging.js';

const SELECT_PAYMENTS_SQL = `
  select payments.*, invoices.number as invoice_number, invoices.kind as invoice_kind,
    invoices.period_start, methods.last4, methods.encrypted_card_token, batches.execution_date
  from payments
  join invoices on invoices.id = invoice_id
  left join payment_methods as methods on methods.id = payment_method_id
  left join payment_batches as batches on batches.id = batch_id`;

const SELECT_INVOICES_SQL =
  'select id, customer_id, number, total_eur, status from invoices';

export function findPayment(db, paymentId) {
  return queryRow(db, `${SELECT_PAYMENTS_SQL} where payments.id = $1`, [
    paymentId,
  ]);
}

/** One page, newest first, after the payment whose id is cursor. */
export function listPaymentPageRows(db, customerId, cursor) {
  return queryRows(
    db,
    `${SELECT_PAYMENTS_SQL}
     where payments.customer_id = $1
       and ($2::uuid is null or (date, invoices.number, payments.sequence_number) < (
         select date, number, payments.sequence_number
         from payments join invoices on invoices.id = invoice_id
         where payments.id = $2 and payments.customer_id = $1
       ))
     order by date desc, invoices.number desc, payments.sequence_number desc
     limit $3`,
    [customerId, cursor, PAGE_QUERY_LIMIT],
  );
}

/** The latest payment of each overdue invoice, oldest invoice first. */
export function listOverduePayments(db, customerId) {
  return queryRows(
    db,
    `select distinct on (invoice_number) * from (
       ${SELECT_PAYMENTS_SQL}
       where payments.customer_id = $1 and payments.status = 'failed'
         and invoices.status = 'overdue'
     ) as failed_payments
     order by invoice_number, sequence_number desc`,
    [customerId],
  );
}

/**
 * Adds a pending payment of an invoice's total, so that the invoice is no longer
 * overdue. Returns null if the invoice has a pending or succeeded payment.
 */
export function insertPayment(
  db,
  { invoiceId, method, paymentMethodId, date },
) {
  return queryRow(
    db,
    `with payment as (
       insert into payments (
         invoice_id, customer_id, amount_eur, method, payment_method_id, date, status
       )
       select id, customer_id, total_eur, $2, $3, $4, 'pending' from invoices where id = $1
       on conflict (invoice_id) where status <> 'failed' do nothing
       returning *
     ), reopened_invoice as (
       update invoices set status = 'open'
       where id = (select invoice_id from payment) and status = 'overdue'
     )
     select * from payment`,
    [invoiceId, method, paymentMethodId, date],
  );
}

export function saveChargeId(db, paymentId, chargeId) {
  return executeStatement(
    db,
    'update payments set charge_id = $2 where id = $1',
    [paymentId, chargeId],
  );
}

export function listPendingCardPayments(db) {
  return queryRows(
    db,
    "select id from payments where status = 'pending' and method = 'card'",
  );
}

export function findInvoiceById(db, invoiceId) {
  return queryRow(db, `${SELECT_INVOICES_SQL} where id = $1`, [invoiceId]);
}

export function findInvoiceByNumber(db, number) {
  return queryRow(db, `${SELECT_INVOICES_SQL} where number = $1`, [number]);
}

export function listOverdueInvoices(db, customerId) {
  return queryRows(
    db,
    `${SELECT_INVOICES_SQL} where customer_id = $1 and status = 'overdue' order by number`,
    [customerId],
  );
}

export function listAllOverdueInvoices(db) {
  return queryRows(
    db,
    `select number, due_on, total_eur, email
     from invoices join customers on customers.id = customer_id
     where status = 'overdue' order by due_on, number`,
  );
}

/** The open invoices that are due and have no payment under way. */
export function listUncollectedInvoices(db, today) {
  return queryRows(
    db,
    `select id from invoices
     where status = 'open' and due_on <= $1 and not exists (
       select from payments where invoice_id = invoices.id and status <> 'failed'
     )`,
    [today],
  );
}

/**
 * Deletes a customer's debits that no file contains, and returns their invoices.
 * A locked debit is being exported, and stays.
 */
export function deleteUnexportedDebits(db, customerId) {
  return queryRows(
    db,
    `with deleted_debits as (
       delete from payments where id in (
         select id from payments
         where customer_id = $1 and method = 'sepa' and status = 'pending' and batch_id is null
         for update skip locked
       )
       returning invoice_id
     )
     ${SELECT_INVOICES_SQL} where id in (select invoice_id from deleted_debits) order by number`,
    [customerId],
  );
}
