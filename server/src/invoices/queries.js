import { executeStatement, queryRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/paging.js';

const SUMMARY_COLUMNS_SQL = `
  id, contract_id, kind, number, period_start, period_end, total_eur, credit_applied_eur,
  status, issued_on, due_on, '/invoices/' || id || '/pdf' as pdf_path`;

/** Takes the next invoice number, which blocks every other issue until the transaction ends. */
export function insertInvoice(db, invoice) {
  return queryRow(
    db,
    `insert into invoices (
       id, customer_id, contract_id, kind, period_start, period_end, total_eur,
       credit_applied_eur, status, issued_on, due_on, content
     )
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     returning ${SUMMARY_COLUMNS_SQL}, customer_id`,
    [
      invoice.id,
      invoice.customerId,
      invoice.contractId,
      invoice.kind,
      invoice.periodStart,
      invoice.periodEnd,
      invoice.totalEur,
      invoice.creditAppliedEur,
      invoice.status,
      invoice.issuedOn,
      invoice.dueOn,
      invoice.content,
    ],
  );
}

export function findInvoice(db, { customerId, invoiceId }) {
  return queryRow(
    db,
    `select ${SUMMARY_COLUMNS_SQL}, content from invoices where id = $1 and customer_id = $2`,
    [invoiceId, customerId],
  );
}

/** One page, newest first, after the invoice whose id is cursor. */
export function listInvoicePageRows(db, customerId, cursor) {
  return queryRows(
    db,
    `select ${SUMMARY_COLUMNS_SQL} from invoices
     where customer_id = $1
       and ($2::uuid is null or sequence_number < (
         select sequence_number from invoices where id = $2 and customer_id = $1
       ))
     order by sequence_number desc
     limit $3`,
    [customerId, cursor, PAGE_QUERY_LIMIT],
  );
}

export function listInvoices(db, customerId) {
  return queryRows(
    db,
    `select ${SUMMARY_COLUMNS_SQL}, content from invoices
     where customer_id = $1
     order by sequence_number`,
    [customerId],
  );
}

export async function findInvoicePdf(db, invoiceId) {
  const row = await queryRow(
    db,
    'select pdf from invoice_pdfs where invoice_id = $1',
    [invoiceId],
  );
  return row?.pdf ?? null;
}

/** Returns false if the invoice already has a PDF. */
export async function insertInvoicePdf(db, invoiceId, pdf) {
  const rowCount = await executeStatement(
    db,
    'insert into invoice_pdfs (invoice_id, pdf) values ($1, $2) on conflict do nothing',
    [invoiceId, pdf],
  );
  return rowCount === 1;
}
