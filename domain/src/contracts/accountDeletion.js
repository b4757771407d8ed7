import { hasUnsettledSupply } from '../readings/readingRules.js';

/**
 * The error code of what keeps a customer from deleting their account, or null.
 * unpaidTotalsEur holds the total of each invoice that is not paid, negative
 * for a refund; payableCreditEur is credit that waits to be paid out.
 */
export function getDeletionBlocker({
  contracts,
  unpaidTotalsEur,
  payableCreditEur,
  unchosenRewardCount,
}) {
  if (contracts.some(contract => contract.status !== 'ended')) {
    return 'DELETION_CONTRACT_RUNNING';
  }
  if (contracts.some(hasUnsettledSupply)) {
    return 'DELETION_FINAL_INVOICE_PENDING';
  }
  if (unpaidTotalsEur.some(totalEur => totalEur > 0)) {
    return 'DELETION_INVOICE_UNPAID';
  }
  if (unpaidTotalsEur.length > 0 || payableCreditEur > 0) {
    return 'DELETION_REFUND_PENDING';
  }
  return unchosenRewardCount > 0 ? 'DELETION_REWARD_UNCHOSEN' : null;
}
