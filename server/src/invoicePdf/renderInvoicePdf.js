import { buffer } from 'node:stream/consumers';
import { getDayStart } from '@arnika/domain';
import PDFDocument from 'pdfkit';
import { describeInvoice } from '../invoices/describeInvoice.js';
import { translateKey } from '../i18n/translateKey.js';
import { drawInvoiceLines } from './drawInvoiceLines.js';
import { drawInvoiceSummary } from './drawInvoiceSummary.js';
import { drawSettlementDetails } from './drawSettlementDetails.js';
import { drawHeadersAndFooters } from './drawHeadersAndFooters.js';
import { getRegularFont } from './fonts.js';
import { CONTENT_TOP } from './theme.js';

/** The PDF of an invoice row with its `content`. supplier is `config.supplier`. */
export function renderInvoicePdf(invoice, supplier) {
  const { company } = supplier;
  const { language, settlement } = invoice.content;
  const view = {
    invoice,
    supplier,
    summary: describeInvoice(invoice, company),
    t: (key, values) =>
      translateKey(language, `invoicePdf.${key}`, { ...values, company }),
  };
  const pdf = new PDFDocument({
    size: 'A4',
    // reserveHeight breaks the pages, and the footer must not start another.
    margins: { top: CONTENT_TOP, bottom: 0, left: 0, right: 0 },
    bufferPages: true,
    font: getRegularFont(),
    lang: language,
    displayTitle: true,
    info: {
      Title: `${view.summary.title} · ${invoice.number}`,
      Author: company.name,
      CreationDate: getDayStart(invoice.issuedOn),
    },
  });
  drawInvoiceSummary(pdf, view);
  drawInvoiceLines(pdf, view);
  if (settlement) {
    drawSettlementDetails(pdf, view);
  }
  drawHeadersAndFooters(pdf, view);
  pdf.end();
  return buffer(pdf);
}
