import { renderInvoicePdf } from '../invoicePdf/renderInvoicePdf.js';
import { findInvoicePdf, insertInvoicePdf } from './queries.js';

/**
 * An invoice's stored PDF. Whoever needs it first renders it, the e-mail job or
 * a request, so it can be read as soon as the invoice is listed.
 */
export async function loadInvoicePdf({ pool, config }, invoice) {
  const storedPdf = await findInvoicePdf(pool, invoice.id);
  if (storedPdf) {
    return storedPdf;
  }
  const pdf = await renderInvoicePdf(invoice, config.supplier);
  const isFirst = await insertInvoicePdf(pool, invoice.id, pdf);
  return isFirst ? pdf : findInvoicePdf(pool, invoice.id);
}
