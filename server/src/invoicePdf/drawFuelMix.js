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
const COLUMN_GAP = 12;
const LEGEND_OFFSET = 34;

function drawLegend(pdf, t, top) {
  [...ENERGY_SOURCES, 'co2', 'radioactiveWaste'].forEach((key, index) => {
    const y = top + LEGEND_OFFSET + index * ROW_HEIGHT;
    if (SOURCE_COLORS[key]) {
      pdf.roundedRect(INSET_BOX.x, y + 1.5, 7, 7, 2).fill(SOURCE_COLORS[key]);
    }
    drawText(pdf, t(`fuelMix.rows.${key}`), {
      x: INSET_BOX.x + 12,
      y,
      fontSize: 8,
    });
  });
}

function drawMixColumn(pdf, { invoice, t }, { title, mix, x, top }) {
  const { language } = invoice.content;
  const style = { x, width: COLUMN_WIDTH, align: 'right', fontSize: 8 };
  drawText(pdf, title, { ...style, y: top, isBold: true });
  let segmentLeft = x;
  for (const source of ENERGY_SOURCES.filter(key => mix.sharesPct[key] > 0)) {
    const width = (mix.sharesPct[source] / 100) * COLUMN_WIDTH;
    pdf
      .rect(segmentLeft, top + 15, width, BAR_HEIGHT)
      .fill(SOURCE_COLORS[source]);
    segmentLeft += width;
  }
  const values = [
    ...ENERGY_SOURCES.map(source =>
      t('fuelMix.share', { sharePct: mix.sharesPct[source] }),
    ),
    ...[mix.co2gPerKwh, mix.radioactiveWasteGPerKwh].map(
      gramCount => `${formatNumber(gramCount, language, 0, 4)} g/kWh`,
    ),
  ];
  values.forEach((value, index) =>
    drawText(pdf, value, {
      ...style,
      y: top + LEGEND_OFFSET + index * ROW_HEIGHT,
    }),
  );
}

/** Draws the supplier's fuel mix beside Germany's (EnWG §42). */
export function drawFuelMix(pdf, view) {
  const { invoice, supplier, t } = view;
  const { fuelMix } = supplier.disclosures;
  drawSectionTitle(pdf, t('fuelMix.title', { year: fuelMix.year }), 170);
  const top = pdf.y + 8;
  const lastColumnLeft = INSET_BOX.x + INSET_BOX.width - COLUMN_WIDTH;
  drawLegend(pdf, t, top);
  drawMixColumn(pdf, view, {
    title: 'Arnika',
    mix: fuelMix.supplier,
    x: lastColumnLeft - COLUMN_GAP - COLUMN_WIDTH,
    top,
  });
  drawMixColumn(pdf, view, {
    title: t('fuelMix.germany'),
    mix: fuelMix.germany,
    x: lastColumnLeft,
    top,
  });
  const countries = fuelMix.originCountries[invoice.content.language];
  drawNote(pdf, t('fuelMix.origin', { countries }));
}
