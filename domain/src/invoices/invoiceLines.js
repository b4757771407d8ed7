import Big from 'big.js';
import { roundToCent, sumEur } from '../money/money.js';

/** UStG §12 (1). */
export const VAT_RATE_PCT = 19;

/**
 * @typedef {object} InvoiceLine
 * @property {'deposit'|'price_cap'|'energy'|'base_fee'|'deducted_deposits'|'product'|'voucher'} type
 *   Each type has further properties that describe its quantity and price.
 * @property {number} amountEur Gross; negative for a deduction.
 * @property {number} vatEur The VAT that amountEur contains.
 * @property {number} netEur
 */

/** Completes `{ type, amountEur }` to an InvoiceLine. */
export function createInvoiceLine(line) {
  const vatEur = roundToCent(
    new Big(line.amountEur).times(VAT_RATE_PCT).div(100 + VAT_RATE_PCT),
  );
  return { ...line, vatEur, netEur: sumEur([line.amountEur, -vatEur]) };
}

/** The sums `{ netEur, vatEur, amountEur }` of a list of InvoiceLine. */
export function sumInvoiceLines(lines) {
  return {
    netEur: sumEur(lines.map(line => line.netEur)),
    vatEur: sumEur(lines.map(line => line.vatEur)),
    amountEur: sumEur(lines.map(line => line.amountEur)),
  };
}
