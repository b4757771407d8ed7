import { getDepositEur, getNextDebitDate, toBerlinDate } from '@arnika/domain';
import { findCurrentContract } from '../contracts/queries.js';
import { listDeposits } from '../deposit/queries.js';
import { requireConversation } from './conversations.js';
import { findLastReading, listOverdueInvoices } from './queries.js';

async function findNextDeposit(db, contract, now) {
  const debitDate = getNextDebitDate(contract, toBerlinDate(now));
  if (!debitDate) {
    return null;
  }
  const deposits = await listDeposits(db, contract.id);
  return { amountEur: getDepositEur(deposits, debitDate), debitDate };
}

/** What an agent sees beside a customer's thread. */
export async function getConversationDetails({ pool, clock }, customerId) {
  const now = clock.now();
  const conversation = await requireConversation(pool, customerId);
  const contract = await findCurrentContract(pool, customerId, now);
  return {
    conversation,
    contract,
    nextDeposit: contract && (await findNextDeposit(pool, contract, now)),
    lastReading: contract && (await findLastReading(pool, contract.id)),
    overdueInvoices: await listOverdueInvoices(pool, customerId),
  };
}
