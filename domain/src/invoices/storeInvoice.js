import Big from 'big.js';
import { roundToCent } from '../money/money.js';
import { getCalendarPeriod } from '../time/calendar.js';
import { createInvoiceLine } from './invoiceLines.js';

function createProductLine({ description, quantity, unitPriceEur }) {
  return createInvoiceLine({
    type: 'product',
    description,
    quantity,
    unitPriceEur,
    amountEur: roundToCent(new Big(unitPriceEur).times(quantity)),
  });
}

/** The InvoiceDraft of a store order that was placed today. */
export function draftStoreInvoice({ orderNumber, lines, voucherEur }, today) {
  const voucherLines = voucherEur
    ? [createInvoiceLine({ type: 'voucher', amountEur: -voucherEur })]
    : [];
  return {
    kind: 'store',
    period: getCalendarPeriod('day', today),
    lines: [...lines.map(createProductLine), ...voucherLines],
    orderNumber,
  };
}
