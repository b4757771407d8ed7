import { formatEur, getLastDayOfMonth } from '@arnika/domain';
import { drawNote, drawSectionTitle, INSET_BOX } from './blocks.js';
import { drawFuelMix } from './drawFuelMix.js';
import { drawMeterSections } from './drawMeterSections.js';
import { drawTable } from './drawTable.js';
import { drawText, drawTextLines } from './drawText.js';
import { drawMonthlyUsage, drawUsageComparison } from './drawUsageCharts.js';

function drawContractTerms(pdf, { invoice, t }) {
  const { settlement, recipient, vatRatePct } = invoice.content;
  const { tariff, endDate, marketLocationId } = settlement;
  const nextEndDate = getLastDayOfMonth(invoice.issuedOn);
  const values = { ...settlement, ...recipient, vatRatePct, nextEndDate };
  const rows = [
    ...t(`contract.tariffRows.${tariff}`, values),
    ...t(`contract.termRows.${endDate ? 'cancelled' : 'running'}`, values),
    ...t('contract.supplyRows', values),
  ];
  if (marketLocationId) {
    rows.push([t('contract.marketLocationId'), marketLocationId]);
  }
  drawSectionTitle(pdf, t('contract.title'), 120);
  drawTable(
    pdf,
    [{ widthPct: 28 }, { widthPct: 72 }],
    rows.map(cells => ({ cells })),
  );
}

function drawContainedCharges(pdf, { invoice, t }) {
  const { settlement, language } = invoice.content;
  drawSectionTitle(pdf, t('charges.title'), 200);
  drawTable(
    pdf,
    [{ widthPct: 80 }, { widthPct: 20, align: 'right' }],
    settlement.charges.map(({ type, amountEur }) => ({
      cells: [t(`charges.types.${type}`), formatEur(amountEur, language)],
    })),
  );
  drawNote(pdf, t('charges.note'));
}

function drawConsumerRights(pdf, { supplier, t }) {
  const { arbitrationBoard, consumerService } = supplier.disclosures;
  drawSectionTitle(pdf, t('rights.title'), 170);
  t('rights.paragraphs').forEach(paragraph => drawNote(pdf, paragraph));
  const top = pdf.y + 10;
  const width = INSET_BOX.width / 2;
  [arbitrationBoard, consumerService].forEach((contact, index) => {
    const { name, address, phone, email, website } = contact;
    const style = { x: INSET_BOX.x + index * width, width, fontSize: 8 };
    drawText(pdf, name, { ...style, y: top, isBold: true });
    drawTextLines(pdf, [address, phone, email, website], style);
  });
}

/** Draws the pages that EnWG §40 and §42 add to an annual or final invoice. */
export function drawSettlementDetails(pdf, view) {
  if (pdf.bufferedPageRange().count === 1) {
    pdf.addPage();
  }
  drawMeterSections(pdf, view);
  if (view.invoice.content.settlement.tariff === 'dynamic') {
    drawMonthlyUsage(pdf, view);
  }
  drawUsageComparison(pdf, view);
  drawContractTerms(pdf, view);
  drawContainedCharges(pdf, view);
  drawFuelMix(pdf, view);
  drawConsumerRights(pdf, view);
}
