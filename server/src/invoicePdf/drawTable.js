import { INSET_BOX, reserveHeight } from './blocks.js';
import { drawText } from './drawText.js';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './theme.js';

/**
 * @typedef {object} TableRow
 * @property {Array<string|[string, string]>} cells A pair is a text and its caption.
 * @property {'header'|'subtotal'|'total'} [variant]
 */

const ROW_PADDING = 5;
const MAX_ROW_HEIGHT = 36;
const TOTAL_ROW_HEIGHT = 24;

const TEXT_STYLES = {
  header: { fontSize: 7.5, isBold: true, color: COLORS.secondaryText },
  body: {},
  subtotal: { isBold: true },
  total: { fontSize: 10, isBold: true },
};
const CAPTION_STYLE = { fontSize: 7.5, color: COLORS.secondaryText };

function listCellBoxes(columns) {
  let x = INSET_BOX.x;
  return columns.map(({ widthPct, align }) => {
    const box = { x, width: (INSET_BOX.width * widthPct) / 100, align };
    x += box.width;
    return box;
  });
}

function drawRow(pdf, boxes, { cells, variant = 'body' }) {
  reserveHeight(pdf, MAX_ROW_HEIGHT);
  const top = pdf.y;
  if (variant === 'total') {
    pdf
      .rect(CONTENT_LEFT, top, CONTENT_WIDTH, TOTAL_ROW_HEIGHT)
      .fill(COLORS.cream);
  }
  const cellBottoms = cells.map((cell, index) => {
    const [text, caption = ''] = [cell].flat();
    const y = top + ROW_PADDING + 0.5;
    drawText(pdf, text, { ...boxes[index], ...TEXT_STYLES[variant], y });
    drawText(pdf, caption, { ...boxes[index], ...CAPTION_STYLE });
    return pdf.y;
  });
  pdf.y = Math.max(...cellBottoms) + ROW_PADDING - 0.5;
  pdf
    .rect(CONTENT_LEFT, pdf.y - 0.5, CONTENT_WIDTH, 0.5)
    .fill(variant === 'header' ? COLORS.gold : COLORS.wheat);
}

/** Draws a list of TableRow under columns `{ widthPct, align? }`, across pages. */
export function drawTable(pdf, columns, rows) {
  const boxes = listCellBoxes(columns);
  rows.forEach(row => drawRow(pdf, boxes, row));
}
