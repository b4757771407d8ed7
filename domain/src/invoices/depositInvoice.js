import { getDepositEur, getNextDebitDate } from '../deposit/depositHistory.js';
import { getSupplyPeriod } from '../time/billingYear.js';
import {
  addDays,
  getCalendarPeriod,
  intersectPeriods,
} from '../time/calendar.js';
import { createInvoiceLine } from './invoiceLines.js';
import { listPriceCapLines } from './priceCapFee.js';

/** The first debit date after contract.lastDebitDate if it has come, or null. */
export function getDueDebitDate(contract, today) {
  const debitDate = getNextDebitDate(
    contract,
    contract.lastDebitDate ?? addDays(contract.startDate, -1),
  );
  return debitDate !== null && debitDate <= today ? debitDate : null;
}

/** The InvoiceDraft of debitDate: its month's deposit and the previous month's cap fee. */
export function draftDepositInvoice(
  { contract, deposits, priceCaps },
  debitDate,
) {
  return {
    kind: 'deposit',
    period: intersectPeriods(
      getCalendarPeriod('month', debitDate),
      getSupplyPeriod(contract),
    ),
    lines: [
      createInvoiceLine({
        type: 'deposit',
        month: debitDate,
        amountEur: getDepositEur(deposits, debitDate),
      }),
      ...listPriceCapLines({ contract, priceCaps }, addDays(debitDate, -1)),
    ],
  };
}
