import { formatDate, formatEur } from '@arnika/domain';
import { drawNote } from './blocks.js';
import { drawText, drawTextLines } from './drawText.js';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './theme.js';

// The address fits the window of a DIN 5008 envelope.
const ADDRESS_BOX = { x: CONTENT_LEFT, y: 128, width: 236 };
const REFERENCE_BOX = { x: CONTENT_LEFT + 263, width: CONTENT_WIDTH - 263 };
const TITLE_TOP = 226;
const AMOUNT_CARD_HEIGHT = 70;

function drawAddress(pdf, { invoice, t }) {
  const { name, street, postcode, city } = invoice.content.recipient;
  drawText(pdf, t('sender'), {
    ...ADDRESS_BOX,
    fontSize: 6.5,
    color: COLORS.secondaryText,
  });
  drawTextLines(pdf, [name, street, `${postcode} ${city}`], {
    ...ADDRESS_BOX,
    y: pdf.y + 8,
    fontSize: 10.5,
  });
}

function listReferences({ invoice, t }) {
  const { kind, number, issuedOn, content } = invoice;
  const issueDate = formatDate(issuedOn, content.language);
  const references = [
    ['number', number],
    ['issuedOn', issueDate],
    ['contractNumber', String(content.contractNumber)],
  ];
  if (kind === 'store') {
    return [...references, ['orderNumber', String(content.orderNumber)]];
  }
  if (kind === 'credit_note') {
    return references;
  }
  const { periodStart, periodEnd } = invoice;
  return [...references, ['period', t('period', { periodStart, periodEnd })]];
}

function drawReferences(pdf, view) {
  pdf.y = ADDRESS_BOX.y - 2;
  for (const [key, value] of listReferences(view)) {
    const box = { ...REFERENCE_BOX, y: pdf.y, fontSize: 8.5 };
    drawText(pdf, view.t(`references.${key}`), {
      ...box,
      color: COLORS.secondaryText,
    });
    drawText(pdf, value, { ...box, align: 'right', isBold: true });
    pdf.y += 4;
  }
}

// EnWG §40 (1): the amount and its due date stand out.
function drawAmountCard(pdf, { invoice, summary, t }) {
  const { totalEur, dueOn, content } = invoice;
  const top = pdf.y + 12;
  const box = { x: CONTENT_LEFT + 18, width: CONTENT_WIDTH - 36, isBold: true };
  const labelStyle = { ...box, y: top + 13, color: COLORS.gold };
  pdf
    .roundedRect(CONTENT_LEFT, top, CONTENT_WIDTH, AMOUNT_CARD_HEIGHT, 14)
    .fill(COLORS.navy);
  drawText(pdf, t(`totals.${summary.outcome}`), labelStyle);
  drawText(pdf, formatEur(Math.abs(totalEur), content.language), {
    ...box,
    y: top + 27,
    fontSize: 26,
    color: COLORS.white,
  });
  if (totalEur !== 0) {
    drawText(pdf, t(`dueLabels.${summary.outcome}`), {
      ...labelStyle,
      align: 'right',
    });
    drawText(pdf, formatDate(dueOn, content.language, 'longDate'), {
      ...box,
      y: top + 38,
      align: 'right',
      fontSize: 15,
      color: COLORS.white,
    });
  }
  pdf.y = top + AMOUNT_CARD_HEIGHT + 2;
}

/** Draws the top of the first page: both parties, the references and the amount. */
export function drawInvoiceSummary(pdf, view) {
  const { invoice, summary, t } = view;
  drawReferences(pdf, view);
  drawAddress(pdf, view);
  drawText(pdf, summary.title, {
    y: Math.max(pdf.y + 16, TITLE_TOP),
    fontSize: 20,
    isBold: true,
  });
  const { kind, periodStart, periodEnd, issuedOn, content } = invoice;
  const { energyKwh } = content.settlement ?? {};
  drawText(
    pdf,
    t(`introductions.${kind}`, { periodStart, periodEnd, issuedOn, energyKwh }),
    { y: pdf.y + 2, fontSize: 9.5 },
  );
  drawAmountCard(pdf, view);
  drawNote(pdf, summary.paymentNote);
}
