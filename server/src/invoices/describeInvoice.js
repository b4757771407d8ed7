import { translateKey } from '../i18n/translateKey.js';

function getOutcome({ totalEur }) {
  if (totalEur === 0) {
    return 'balanced';
  }
  return totalEur > 0 ? 'charge' : 'refund';
}

/** The texts that an invoice's PDF and e-mail share, in the invoice's language. */
export function describeInvoice(invoice, company) {
  const { kind, periodStart, content } = invoice;
  const { language, paymentMethod, orderNumber } = content;
  const outcome = getOutcome(invoice);
  const paymentNoteKey = {
    charge: `deposit.collectionNote.${paymentMethod.type}`,
    refund: `invoice.refundNote.${paymentMethod.type}`,
    balanced: 'invoice.balancedNote',
  }[outcome];
  return {
    outcome,
    title: translateKey(language, `invoice.titles.${kind}`, {
      periodStart,
      orderNumber,
    }),
    paymentNote: translateKey(language, paymentNoteKey, {
      ...paymentMethod,
      company,
    }),
  };
}

function getLineKey({ type, tariff, priceCt }) {
  if (type !== 'energy') {
    return type;
  }
  return priceCt === null ? 'energy.unused' : `energy.${tariff}`;
}

/** The `{ description, detail }` of an InvoiceLine; detail gives quantity and price. */
export function describeInvoiceLine(line, language) {
  const key = `invoice.lines.${getLineKey(line)}`;
  const values = { ...line, count: line.dayCount };
  return {
    description: translateKey(language, `${key}.description`, values),
    detail: translateKey(language, `${key}.detail`, values),
  };
}

export function getInvoiceFileName({ number }) {
  return `Arnika-${number}.pdf`;
}
