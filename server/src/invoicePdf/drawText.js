import { getRegularFont, splitIntoFontRuns } from './fonts.js';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH } from './theme.js';

const LINE_HEIGHT_RATIO = 1.42;

function getLineGap(pdf, fontSize) {
  return fontSize * LINE_HEIGHT_RATIO - pdf.currentLineHeight(true);
}

/** The height of a paragraph in the regular font. */
export function measureTextHeight(pdf, text, { width, fontSize }) {
  pdf.font(getRegularFont()).fontSize(fontSize);
  return pdf.heightOfString(text, {
    width,
    lineGap: getLineGap(pdf, fontSize),
  });
}

/** Draws one wrapped paragraph and leaves pdf.y below it. */
export function drawText(pdf, text, style = {}) {
  const {
    x = CONTENT_LEFT,
    y = pdf.y,
    width = CONTENT_WIDTH,
    align = 'left',
    fontSize = 9,
    isBold = false,
    color = COLORS.navy,
  } = style;
  const runs = splitIntoFontRuns(text, isBold);
  pdf.x = x;
  pdf.y = y;
  pdf.fontSize(fontSize).fillColor(color);
  runs.forEach((run, index) =>
    pdf.font(run.font).text(run.text, {
      width,
      align,
      lineGap: getLineGap(pdf, fontSize),
      // The same baseline for fonts of different heights.
      baseline: -fontSize,
      continued: index < runs.length - 1,
      // Without features, PDFKit lays out word by word, from left to right.
      features: run.isRightToLeft ? [] : undefined,
    }),
  );
}

/** Draws paragraphs one below the other, from style.y on. */
export function drawTextLines(pdf, texts, { y = pdf.y, ...style }) {
  pdf.y = y;
  texts.forEach(text => drawText(pdf, text, style));
}
