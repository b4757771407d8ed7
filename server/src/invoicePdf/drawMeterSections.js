import { addDays, formatKwh } from '@arnika/domain';
import { drawNote, drawSectionTitle, drawWarning } from './blocks.js';
import { drawTable } from './drawTable.js';

const COLUMNS = [
  { widthPct: 31 },
  { widthPct: 24, align: 'right' },
  { widthPct: 24, align: 'right' },
  { widthPct: 21, align: 'right' },
];

function createSectionRow({ invoice, t }, section) {
  const { language } = invoice.content;
  const createValueCell = value =>
    value
      ? [
          formatKwh(value.valueKwh, language),
          t(`meter.methods.${value.method}`),
        ]
      : '–';
  const period = t('period', {
    periodStart: section.start,
    periodEnd: addDays(section.end, -1),
  });
  return {
    cells: [
      [section.meterNumber, period],
      createValueCell(section.opening),
      createValueCell(section.closing),
      [
        formatKwh(section.energyKwh, language),
        t(`meter.sources.${section.source}`),
      ],
    ],
  };
}

/** Draws each meter's readings and how they were obtained (EnWG §40 (2) no. 6). */
export function drawMeterSections(pdf, view) {
  const { invoice, t } = view;
  const { meterSections, missingIntervalCount, filledKwh, correctionKwh } =
    invoice.content.settlement;
  const methods = meterSections.flatMap(({ opening, closing }) => [
    opening?.method,
    closing?.method,
  ]);
  drawSectionTitle(pdf, t('meter.title'), 80);
  drawTable(pdf, COLUMNS, [
    { variant: 'header', cells: t('meter.columns') },
    ...meterSections.map(section => createSectionRow(view, section)),
  ]);
  if (methods.includes('estimated')) {
    drawWarning(pdf, t('meter.estimatedReading'));
  }
  if (missingIntervalCount > 0) {
    drawWarning(
      pdf,
      t('meter.filledIntervals', { count: missingIntervalCount, filledKwh }),
    );
  }
  if (invoice.kind === 'annual' && methods.at(-1) === 'estimated') {
    drawNote(pdf, t('meter.estimateEvensOut'));
  }
  if (correctionKwh !== 0) {
    drawNote(pdf, t('meter.correction', { correctionKwh }));
  }
}
