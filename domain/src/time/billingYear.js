import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
} from './calendar.js';

const OPEN_END = '9999-12-31';

/** The supplied days. contract.endDate is the last of them, or null. */
export function getSupplyPeriod({ startDate, endDate }) {
  return { start: startDate, end: endDate ? addDays(endDate, 1) : OPEN_END };
}

// BGB §188 (3): a year from 29 February runs through the last day of February.
function getAnniversary(startDate, yearCount) {
  const date = addMonths(startDate, 12 * yearCount);
  return date.slice(5) === startDate.slice(5) ? date : addDays(date, 1);
}

/**
 * The billing year that contains date: twelve months counted from
 * contract.startDate, cut short by the end of supply. A date outside the
 * supply period gives the nearest billing year.
 */
export function getBillingYear(contract, date) {
  const { startDate, endDate } = contract;
  const suppliedDate = getLaterDate(
    getEarlierDate(date, endDate ?? date),
    startDate,
  );
  let yearIndex = parseInt(suppliedDate, 10) - parseInt(startDate, 10);
  if (getAnniversary(startDate, yearIndex) > suppliedDate) {
    yearIndex -= 1;
  }
  return {
    start: getAnniversary(startDate, yearIndex),
    end: getEarlierDate(
      getAnniversary(startDate, yearIndex + 1),
      getSupplyPeriod(contract).end,
    ),
  };
}
