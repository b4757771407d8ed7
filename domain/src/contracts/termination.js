import { toBerlinDate } from '../time/berlinTime.js';
import {
  addDays,
  getEarlierDate,
  getLastDayOfMonth,
} from '../time/calendar.js';

// BGB §355. The day of the order does not count (BGB §187).
const WITHDRAWAL_DAY_COUNT = 14;

/** The last day on which the customer can withdraw from the contract. */
export function getWithdrawalDeadline({ createdAt }) {
  return addDays(toBerlinDate(createdAt), WITHDRAWAL_DAY_COUNT);
}

/** Whether the contract has no end date yet. */
export function isCancellable({ endDate }) {
  return endDate === null;
}

/** Whether the customer can withdraw today. A cancellation does not waive that right. */
export function isWithdrawable(contract, today) {
  return (
    contract.status !== 'ended' &&
    (contract.endDate === null || contract.endDate > today) &&
    today <= getWithdrawalDeadline(contract)
  );
}

/**
 * Whether the first supplied day has come. It goes by the dates, because the
 * status follows them only with the next run of a job.
 */
export function hasSupplyBegun({ confirmedAt, startDate, endDate }, today) {
  return (
    confirmedAt !== null && startDate <= getEarlierDate(today, endDate ?? today)
  );
}

/**
 * The `{ status, endDate }` that a 'cancellation', 'withdrawal' or 'rejection'
 * gives the contract today. Without supply, endDate is before startDate.
 */
export function getTermination(contract, reason, today) {
  if (!hasSupplyBegun(contract, today)) {
    return {
      status: 'ended',
      endDate: getEarlierDate(today, addDays(contract.startDate, -1)),
    };
  }
  return {
    status: 'cancelled',
    endDate: reason === 'cancellation' ? getLastDayOfMonth(today) : today,
  };
}
