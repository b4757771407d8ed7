import { hasUnsettledSupply } from '@arnika/domain';

/** 'neverSupplied', 'unsettled' until the final invoice is issued, or 'settled'. */
export function getSettlementState(contract) {
  const { startDate, endDate } = contract;
  if (endDate !== null && endDate < startDate) {
    return 'neverSupplied';
  }
  return hasUnsettledSupply(contract) ? 'unsettled' : 'settled';
}
