import { sumInvoiceLines } from '@arnika/domain';
import { createLinkToken } from '../auth/signedLinks.js';
import { NotFoundError } from '../errors.js';
import { createPage } from '../http/paging.js';
import { describeInvoiceLine, getInvoiceFileName } from './describeInvoice.js';
import { getInvoiceCreditEur } from './invoiceCredits.js';
import { loadInvoicePdf } from './loadInvoicePdf.js';
import { findInvoice, listInvoicePageRows } from './queries.js';

/** One of the customer's invoices, with its `content`. Throws a 404 for any other. */
export async function requireInvoice({ pool }, { customerId, invoiceId }) {
  const invoice = await findInvoice(pool, { customerId, invoiceId });
  if (!invoice) {
    throw new NotFoundError();
  }
  return invoice;
}

export async function getInvoicePage({ pool }, { customerId, cursor }) {
  const [rows, creditEur] = await Promise.all([
    listInvoicePageRows(pool, customerId, cursor),
    getInvoiceCreditEur(pool, customerId),
  ]);
  return { ...createPage(rows, invoice => invoice.id), creditEur };
}

export async function getInvoiceDetails(context, { language, ...reference }) {
  const { content, ...invoice } = await requireInvoice(context, reference);
  return {
    ...invoice,
    fileName: getInvoiceFileName(invoice),
    lines: content.lines.map(line => ({
      ...line,
      ...describeInvoiceLine(line, language),
    })),
    vatRatePct: content.vatRatePct,
    vatEur: sumInvoiceLines(content.lines).vatEur,
    energyKwh: content.settlement?.energyKwh ?? null,
    isEstimated: content.settlement?.isEstimated ?? false,
  };
}

export async function getInvoiceFile(context, reference) {
  const invoice = await requireInvoice(context, reference);
  return {
    fileName: getInvoiceFileName(invoice),
    pdf: await loadInvoicePdf(context, invoice),
  };
}

/** A short-lived link to the viewer page, which also opens this invoice's PDF. */
export async function createViewerLink(context, { sessionId, ...reference }) {
  const { id } = await requireInvoice(context, reference);
  const path = `/invoices/${id}`;
  const linkToken = createLinkToken(context, { sessionId, path });
  return { path: `${path}/viewer?access=${linkToken}` };
}
