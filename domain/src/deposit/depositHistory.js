import { getSupplyPeriod } from '../time/billingYear.js';
import {
  addDays,
  getLaterDate,
  getMonthStart,
  getNextMonthStart,
} from '../time/calendar.js';

// A deposit history is a list of { effectiveFrom, amountEur }, oldest first.
// A deposit is debited on each 1st during supply.

function getFirstDebitDate(start) {
  return start === getMonthStart(start) ? start : getNextMonthStart(start);
}

/** The deposit that is debited on debitDate. */
export function getDepositEur(deposits, debitDate) {
  return deposits.findLast(({ effectiveFrom }) => effectiveFrom <= debitDate)
    .amountEur;
}

/** The deposit of date's month, or null if its 1st is not a supplied day. */
export function getMonthDepositEur(contract, deposits, date) {
  const debitDate = getMonthStart(date);
  const { start, end } = getSupplyPeriod(contract);
  return debitDate >= start && debitDate < end
    ? getDepositEur(deposits, debitDate)
    : null;
}

/** Each 1st of a month within a period. */
export function listDebitDates({ start, end }) {
  const debitDates = [];
  for (
    let date = getFirstDebitDate(start);
    date < end;
    date = getNextMonthStart(date)
  ) {
    debitDates.push(date);
  }
  return debitDates;
}

/** The first debit after today, or null if supply ends before it. */
export function getNextDebitDate(contract, today) {
  const { start, end } = getSupplyPeriod(contract);
  const debitDate = getFirstDebitDate(getLaterDate(start, addDays(today, 1)));
  return debitDate < end ? debitDate : null;
}
