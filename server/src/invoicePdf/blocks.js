import { drawText, measureTextHeight } from './drawText.js';
import {
  CELL_PADDING,
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_TOP,
  CONTENT_WIDTH,
} from './theme.js';

// Each function draws at pdf.y and leaves pdf.y below what it drew.

const SECTION_GAP = 15;
const TITLE_STRIP_HEIGHT = 22;

/** The content's box, less the padding of a table's cells. */
export const INSET_BOX = {
  x: CONTENT_LEFT + CELL_PADDING,
  width: CONTENT_WIDTH - 2 * CELL_PADDING,
};

const NOTE_STYLE = { ...INSET_BOX, fontSize: 8, color: COLORS.secondaryText };

/** Starts a new page unless height is left on this one. */
export function reserveHeight(pdf, height) {
  if (pdf.y + height > CONTENT_BOTTOM) {
    pdf.addPage();
  }
}

/** A section's title, on a page that has room for bodyHeight below it. */
export function drawSectionTitle(pdf, title, bodyHeight) {
  pdf.y += pdf.y > CONTENT_TOP ? SECTION_GAP : 0;
  reserveHeight(pdf, TITLE_STRIP_HEIGHT + bodyHeight);
  const top = pdf.y;
  pdf
    .roundedRect(CONTENT_LEFT, top, CONTENT_WIDTH, TITLE_STRIP_HEIGHT, 6)
    .fill(COLORS.charcoal);
  drawText(pdf, title.toUpperCase(), {
    ...INSET_BOX,
    y: top + 6,
    fontSize: 8,
    isBold: true,
    color: COLORS.gold,
  });
  pdf.y = top + TITLE_STRIP_HEIGHT + 2;
}

export function drawNote(pdf, text) {
  pdf.y += 6;
  reserveHeight(pdf, measureTextHeight(pdf, text, NOTE_STYLE));
  drawText(pdf, text, NOTE_STYLE);
}

export function drawWarning(pdf, text) {
  const height = measureTextHeight(pdf, text, NOTE_STYLE) + 14;
  pdf.y += 10;
  reserveHeight(pdf, height);
  const top = pdf.y;
  pdf
    .roundedRect(CONTENT_LEFT, top, CONTENT_WIDTH, height, 6)
    .fill(COLORS.warningSurface);
  drawText(pdf, text, {
    ...NOTE_STYLE,
    y: top + 7.5,
    color: COLORS.warningText,
  });
  pdf.y = top + height;
}
