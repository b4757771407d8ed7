import {
  draftDepositInvoice,
  getDueDebitDate,
  getDueSettlementPeriod,
  toBerlinDate,
} from '@arnika/domain';
import { lockContract } from '../contracts/queries.js';
import { runTransaction } from '../database/query.js';
import { listDeposits } from '../deposit/queries.js';
import { issueInvoice } from '../invoices/issueInvoice.js';
import { listPriceCaps } from '../prices/queries.js';
import { markDepositInvoiced } from './queries.js';
import { settlePeriod } from './settlePeriod.js';

async function invoiceDeposit(db, contract, debitDate, now) {
  const deposits = await listDeposits(db, contract.id);
  const priceCaps = await listPriceCaps(db, contract.id);
  const draft = draftDepositInvoice(
    { contract, deposits, priceCaps },
    debitDate,
  );
  const billedContract = await markDepositInvoiced(db, contract.id, debitDate);
  await issueInvoice(db, contract, draft, now);
  return billedContract;
}

/** Issues the oldest due invoice and returns the updated contract, or null. */
async function issueNextInvoice(db, { config, clock }, contractId) {
  const contract = await lockContract(db, contractId);
  const now = clock.now();
  const debitDate = getDueDebitDate(contract, toBerlinDate(now));
  const period = getDueSettlementPeriod(contract, toBerlinDate(now));

  // A settlement follows its period's deposits. Later ones don't wait for it.
  if (period && (debitDate === null || debitDate >= period.end)) {
    const settledContract = await settlePeriod(
      db,
      config,
      { contract, period },
      now,
    );
    if (settledContract) {
      return settledContract;
    }
  }
  return debitDate && invoiceDeposit(db, contract, debitDate, now);
}

function hasDueInvoice(contract, today) {
  return Boolean(
    getDueDebitDate(contract, today) ?? getDueSettlementPeriod(contract, today),
  );
}

/** Issues a contract's due invoices in chronological order, one per transaction. */
export async function billContract(context, { contractId }) {
  const { pool, clock } = context;
  let contract;
  do {
    contract = await runTransaction(pool, db =>
      issueNextInvoice(db, context, contractId),
    );
  } while (contract && hasDueInvoice(contract, toBerlinDate(clock.now())));
}
