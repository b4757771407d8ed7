import { sumEur } from '../money/money.js';
import { addDays } from '../time/calendar.js';
import { sumInvoiceLines } from './invoiceLines.js';

/**
 * An invoice before it has a number and before credit.
 * @typedef {object} InvoiceDraft
 * @property {'deposit'|'annual'|'final'|'store'|'credit_note'} kind
 * @property {{ start: string, end: string }} period
 * @property {import('./invoiceLines.js').InvoiceLine[]} lines
 */

export const INVOICE_KINDS = [
  'deposit',
  'annual',
  'final',
  'store',
  'credit_note',
];

const IMMEDIATELY_DUE_KINDS = ['deposit', 'store'];
const PAYOUT_KINDS = ['final', 'credit_note'];

// EnWG §40c (1).
const PAYMENT_TERM_DAY_COUNT = 14;

/**
 * The amounts, due date and initial status of an InvoiceDraft that is issued
 * today to a customer with creditEur of invoice credit.
 */
export function calculateInvoiceTerms({ kind, lines }, { creditEur, today }) {
  const { amountEur } = sumInvoiceLines(lines);
  const creditAppliedEur = PAYOUT_KINDS.includes(kind)
    ? creditEur
    : Math.min(creditEur, Math.max(amountEur, 0));
  const totalEur = sumEur([amountEur, -creditAppliedEur]);
  return {
    creditAppliedEur,
    totalEur,
    dueOn: IMMEDIATELY_DUE_KINDS.includes(kind)
      ? today
      : addDays(today, PAYMENT_TERM_DAY_COUNT),
    status: totalEur === 0 ? 'paid' : 'open',
  };
}
