import { formatEur, sumInvoiceLines } from '@arnika/domain';
import { describeInvoiceLine } from '../invoices/describeInvoice.js';
import { drawNote, drawWarning } from './blocks.js';
import { drawTable } from './drawTable.js';

const COLUMNS = [
  { widthPct: 55 },
  { widthPct: 14, align: 'right' },
  { widthPct: 14, align: 'right' },
  { widthPct: 17, align: 'right' },
];

function listAmountCells({ netEur, vatEur, amountEur }, language) {
  return [netEur, vatEur, amountEur].map(eur => formatEur(eur, language));
}

function createLineRow(line, language) {
  const { description, detail } = describeInvoiceLine(line, language);
  return {
    cells: [[description, detail], ...listAmountCells(line, language)],
  };
}

function createSubtotalRow(label, lines, language) {
  return {
    variant: 'subtotal',
    cells: [label, ...listAmountCells(sumInvoiceLines(lines), language)],
  };
}

function listLineRows({ invoice, t }) {
  const { lines, language, vatRatePct } = invoice.content;
  if (lines.length === 0) {
    return [];
  }
  const deductions = lines.filter(({ type }) => type === 'deducted_deposits');
  const charges = lines.filter(line => !deductions.includes(line));
  return [
    { variant: 'header', cells: t('lineColumns', { vatRatePct }) },
    ...charges.map(line => createLineRow(line, language)),
    ...(deductions.length > 0
      ? [createSubtotalRow(t('costSubtotal'), charges, language)]
      : []),
    ...deductions.map(line => createLineRow(line, language)),
    ...(lines.length > 1
      ? [createSubtotalRow(t('invoiceSubtotal'), lines, language)]
      : []),
  ];
}

function listTotalRows({ invoice, summary, t }) {
  const { totalEur, creditAppliedEur, content } = invoice;
  const listCells = (label, amountEur) => [
    label,
    '',
    '',
    formatEur(amountEur, content.language),
  ];
  return [
    ...(creditAppliedEur > 0
      ? [{ cells: listCells(t('creditApplied'), -creditAppliedEur) }]
      : []),
    {
      variant: 'total',
      cells: listCells(t(`totals.${summary.outcome}`), Math.abs(totalEur)),
    },
  ];
}

/** Draws the lines with net, VAT and gross (UStG §14 (4)), and the notes on them. */
export function drawInvoiceLines(pdf, view) {
  const { invoice, t } = view;
  const { remainingCreditEur, settlement } = invoice.content;
  pdf.y += 12;
  drawTable(pdf, COLUMNS, [...listLineRows(view), ...listTotalRows(view)]);
  if (settlement?.isEstimated) {
    drawWarning(pdf, t('estimateWarning'));
  }
  pdf.y += 2;
  if (remainingCreditEur > 0) {
    drawNote(pdf, t('remainingCredit', { remainingCreditEur }));
  }
  if (settlement?.nextDeposit) {
    drawNote(pdf, t('nextDeposit', settlement.nextDeposit));
  }
  drawNote(pdf, t(`closingNotes.${settlement ? 'settlement' : invoice.kind}`));
}
