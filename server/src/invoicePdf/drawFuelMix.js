import { formatNumber } from '@arnika/domain';
import { ENERGY_SOURCES } from '../invoices/loadDisclosures.js';
import { drawNote, drawSectionTitle, INSET_BOX } from './blocks.js';
import { drawText } from './drawText.js';
import { COLORS } from './theme.js';

const SOURCE_COLORS = {
  subsidizedRenewables: COLORS.green,
  certifiedRenewables: COLORS.lightGreen,
  naturalGas: COLORS.gold,
  coal: COLORS.charcoal,
  otherFossil: COLORS.grey,
  nuclear: COLORS.warningText,
};

const ROW_HEIGHT = 13;
const BAR_HEIGHT = 12;
const COLUMN_WIDTH = 92;
const LAST_COLUMN_LEFT = INSET_BOX.x + INSET_BOX.width - COLUMN_WIDTH;
const COLUMN_LEFTS = [LAST_COLUMN_LEFT - COLUMN_WIDTH - 12, LAST_COLUMN_LEFT];

function drawMixRow(pdf, { label = '', swatchColor, values, isBold }) {
  const style = { y: pdf.y, fontSize: 8, isBold };
  if (swatchColor) {
    pdf.roundedRect(INSET_BOX.x, style.y + 1.5, 7, 7, 2).fill(swatchColor);
  }
  drawText(pdf, label, { ...style, x: INSET_BOX.x + 12 });
  values.forEach((value, index) =>
    drawText(pdf, value, {
      ...style,
      x: COLUMN_LEFTS[index],
      width: COLUMN_WIDTH,
      align: 'right',
    }),
  );
  pdf.y = style.y + ROW_HEIGHT;
}

function drawMixBar(pdf, { sharesPct }, x) {
  let segmentLeft = x;
  for (const source of ENERGY_SOURCES.filter(key => sharesPct[key] > 0)) {
    const width = (sharesPct[source] / 100) * COLUMN_WIDTH;
    pdf.rect(segmentLeft, pdf.y, width, BAR_HEIGHT).fill(SOURCE_COLORS[source]);
    segmentLeft += width;
  }
}

/** Draws the supplier's fuel mix beside Germany's (EnWG §42). */
export function drawFuelMix(pdf, { invoice, supplier, t }) {
  const { language } = invoice.content;
  const { fuelMix } = supplier.disclosures;
  const mixes = [fuelMix.supplier, fuelMix.germany];

  drawSectionTitle(pdf, t('fuelMix.title', { year: fuelMix.year }), 170);
  pdf.y += 8;
  drawMixRow(pdf, { values: ['Arnika', t('fuelMix.germany')], isBold: true });
  mixes.forEach((mix, index) => drawMixBar(pdf, mix, COLUMN_LEFTS[index]));
  pdf.y += BAR_HEIGHT + 7;
  for (const source of ENERGY_SOURCES) {
    drawMixRow(pdf, {
      label: t(`fuelMix.rows.${source}`),
      swatchColor: SOURCE_COLORS[source],
      values: mixes.map(mix =>
        t('fuelMix.share', { sharePct: mix.sharesPct[source] }),
      ),
    });
  }
  for (const key of ['co2gPerKwh', 'radioactiveWasteGPerKwh']) {
    drawMixRow(pdf, {
      label: t(`fuelMix.rows.${key}`),
      values: mixes.map(
        mix => `${formatNumber(mix[key], language, 0, 4)} g/kWh`,
      ),
    });
  }
  const countries = fuelMix.originCountries[language];
  drawNote(pdf, t('fuelMix.origin', { countries }));
}
