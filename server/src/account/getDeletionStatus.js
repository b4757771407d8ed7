import { getDeletionBlocker, sumEur } from '@arnika/domain';
import { listContracts } from '../contracts/queries.js';
import { getInvoiceCreditEur } from '../invoices/invoiceCredits.js';
import { getUnspentRewards } from '../rewards/customerData.js';
import { listUnpaidTotalsEur } from './queries.js';

/** What blocks the deletion of an account, and the credit that it would forfeit. */
export async function getDeletionStatus(db, customerId, now) {
  const contracts = await listContracts(db, customerId, now);
  const invoiceCreditEur = await getInvoiceCreditEur(db, customerId);
  const { walletEur, unchosenRewardCount } = await getUnspentRewards(
    db,
    customerId,
    now,
  );
  // Invoice credit is paid out only to a customer who has had a settlement.
  const isCreditPayable = contracts.some(contract => contract.settledUntil);
  return {
    blocker: getDeletionBlocker({
      contracts,
      unpaidTotalsEur: await listUnpaidTotalsEur(db, customerId),
      payableCreditEur: isCreditPayable ? invoiceCreditEur : 0,
      unchosenRewardCount,
    }),
    forfeitedCreditEur: sumEur([
      walletEur,
      isCreditPayable ? 0 : invoiceCreditEur,
    ]),
  };
}
