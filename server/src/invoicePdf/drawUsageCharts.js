import {
  countDays,
  formatDate,
  formatKwh,
  formatNumber,
  PROJECTION_DAY_COUNT,
} from '@arnika/domain';
import { drawNote, drawSectionTitle, INSET_BOX } from './blocks.js';
import { drawText } from './drawText.js';
import { COLORS } from './theme.js';

const ROW_HEIGHT = 17;
const LABEL_WIDTH = 130;
const MAX_BAR_WIDTH = INSET_BOX.width - LABEL_WIDTH - 66;
const MAX_COLUMN_HEIGHT = 60;

function toYearlyKwh({ energyKwh, dayCount }) {
  return dayCount >= PROJECTION_DAY_COUNT
    ? energyKwh
    : (energyKwh * PROJECTION_DAY_COUNT) / dayCount;
}

function drawComparisonBar(pdf, { label, caption, color, widthRatio }) {
  const top = pdf.y;
  const x = INSET_BOX.x + LABEL_WIDTH;
  const width = Math.max(widthRatio, 0) * MAX_BAR_WIDTH;
  drawText(pdf, label, { ...INSET_BOX, fontSize: 8.5 });
  if (width > 0) {
    pdf.roundedRect(x, top, width, 11, Math.min(3, width / 2)).fill(color);
  }
  drawText(pdf, caption, {
    x: width > 0 ? x + width + 6 : x,
    y: top,
    fontSize: 8.5,
    color: COLORS.secondaryText,
  });
  pdf.y = top + ROW_HEIGHT;
}

/** Draws the year against the previous one and other households (EnWG §40 (2) nos. 7 and 8). */
export function drawUsageComparison(pdf, { invoice, supplier, t }) {
  const { settlement, language } = invoice.content;
  const { energyKwh, previousUsage } = settlement;
  const dayCount = countDays(invoice.periodStart, invoice.periodEnd) + 1;
  const bars = [
    {
      label: t('comparison.current'),
      color: COLORS.navy,
      yearlyKwh: toYearlyKwh({ energyKwh, dayCount }),
    },
    {
      label: t('comparison.previous'),
      color: COLORS.gold,
      yearlyKwh: previousUsage && toYearlyKwh(previousUsage),
    },
    ...supplier.disclosures.comparableHouseholds.map(household => ({
      label: t('comparison.household', { count: household.personCount }),
      color: COLORS.grey,
      yearlyKwh: household.yearlyKwh,
    })),
  ];
  const maxKwh = Math.max(...bars.map(bar => bar.yearlyKwh));

  drawSectionTitle(pdf, t('comparison.title'), (bars.length + 1) * ROW_HEIGHT);
  pdf.y += 10;
  for (const { yearlyKwh, ...bar } of bars) {
    const caption =
      yearlyKwh === null
        ? t('comparison.unknown')
        : formatKwh(yearlyKwh, language, 0);
    drawComparisonBar(pdf, { ...bar, caption, widthRatio: yearlyKwh / maxKwh });
  }
  pdf.y -= 4;
  if (dayCount < PROJECTION_DAY_COUNT) {
    drawNote(pdf, t('comparison.scaled', { energyKwh, count: dayCount }));
  }
}

/** Draws a dynamic tariff's energy and average price per month. */
export function drawMonthlyUsage(pdf, { invoice, t }) {
  const { settlement, language } = invoice.content;
  const { months, capSavingsEur } = settlement;
  const maxKwh = Math.max(1, ...months.map(month => month.energyKwh));
  const width = INSET_BOX.width / Math.max(months.length, 12);

  drawSectionTitle(pdf, t('months.title'), MAX_COLUMN_HEIGHT + 70);
  const baseline = pdf.y + MAX_COLUMN_HEIGHT + 20;
  months.forEach(({ start, energyKwh, averagePriceCt }, index) => {
    const x = INSET_BOX.x + index * width;
    const style = { x, width, align: 'center', fontSize: 7.5 };
    const height = (Math.max(energyKwh, 0) / maxKwh) * MAX_COLUMN_HEIGHT;
    const radius = Math.min(3, height / 2);
    pdf
      .roundedRect(x + 7, baseline - height, width - 14, height, radius)
      .fill(COLORS.navy);
    drawText(pdf, formatNumber(energyKwh, language), {
      ...style,
      y: baseline - height - 12,
    });
    drawText(pdf, formatDate(start, language, 'shortMonth'), {
      ...style,
      y: baseline + 3,
      color: COLORS.secondaryText,
    });
    drawText(
      pdf,
      averagePriceCt === null ? '–' : formatNumber(averagePriceCt, language, 2),
      { ...style, isBold: true, color: COLORS.darkGold },
    );
  });
  drawNote(pdf, t('months.legend'));
  if (capSavingsEur > 0) {
    drawNote(pdf, t('months.capSavings', { capSavingsEur }));
  }
}
