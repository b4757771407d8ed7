import { drawText, drawTextLines } from './drawText.js';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  PAGE_WIDTH,
} from './theme.js';

// The flower of src/assets/logo.svg, whose view box is 100 wide.
const PETAL_PATH = 'M0-11C-7-17-6.5-28 3-36C8-27 7-18 0-11Z';
const PETAL_COUNT = 9;

const HEADER_RADIUS = 18;
const FIRST_HEADER_HEIGHT = 84;
const LATER_HEADER_HEIGHT = 52;
const FOOTER_TOP = CONTENT_BOTTOM + 14;

function drawLogo(pdf, { x, y, size }) {
  pdf
    .save()
    .translate(x, y)
    .scale(size / 100);
  for (let index = 0; index < PETAL_COUNT; index++) {
    pdf
      .rotate(360 / PETAL_COUNT)
      .path(PETAL_PATH)
      .fill(COLORS.gold);
  }
  pdf.circle(0, 0, 7.5).fill(COLORS.lightGreen).restore();
}

function drawHeader(pdf, height, caption) {
  const logoSize = height * 0.66;
  const fontSize = height * 0.29;
  pdf
    .roundedRect(
      0,
      -HEADER_RADIUS,
      PAGE_WIDTH,
      height + HEADER_RADIUS,
      HEADER_RADIUS,
    )
    .fill(COLORS.navy);
  drawLogo(pdf, {
    x: CONTENT_LEFT + logoSize * 0.36,
    y: height / 2,
    size: logoSize,
  });
  drawText(pdf, 'Arnika', {
    x: CONTENT_LEFT + logoSize * 0.9,
    y: height / 2 - fontSize * 0.64,
    fontSize,
    isBold: true,
    color: COLORS.white,
  });
  drawText(pdf, caption, {
    y: height / 2 - 6,
    align: 'right',
    isBold: true,
    color: COLORS.gold,
  });
}

function drawFooter(pdf, columns) {
  const width = CONTENT_WIDTH / columns.length;
  pdf.rect(CONTENT_LEFT, FOOTER_TOP, CONTENT_WIDTH, 0.5).fill(COLORS.gold);
  columns.forEach((texts, index) =>
    drawTextLines(pdf, texts, {
      x: CONTENT_LEFT + index * width,
      y: FOOTER_TOP + 7,
      width,
      fontSize: 6.5,
      color: COLORS.secondaryText,
    }),
  );
}

/** Draws the header and footer of every page, once the page count is known. */
export function drawHeadersAndFooters(pdf, { invoice, t }) {
  const pageCount = pdf.bufferedPageRange().count;
  const footerColumns = t('footer');
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    if (pageIndex === 0) {
      drawHeader(pdf, FIRST_HEADER_HEIGHT, t('tagline'));
    } else {
      const { number } = invoice;
      const pageNumber = pageIndex + 1;
      const caption = t('pageCaption', { number, pageNumber, pageCount });
      drawHeader(pdf, LATER_HEADER_HEIGHT, caption);
    }
    drawFooter(pdf, footerColumns);
  }
}
