import {
  calculateRecommendedDepositEur,
  DAY_MS,
  getDepositLimits,
  getNextDebitDate,
  validateDeposit,
} from '@arnika/domain';
import { lockCurrentContract } from '../contracts/currentContract.js';
import { runTransaction } from '../database/query.js';
import { enqueueCustomerEmail } from '../email/sendEmail.js';
import { ConflictError, throwIfInvalid } from '../errors.js';
import { findDefaultPaymentMethod } from '../payments/paymentMethods.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { loadReportModel } from '../usage/loadUsageModel.js';
import { saveDeposit } from './queries.js';

const MAX_DAILY_CHANGE_COUNT = 50;

// For a direct debit, this e-mail is the SEPA pre-notification.
async function enqueueConfirmation(db, customerId, deposit) {
  const { type, last4, mandateReference } = await findDefaultPaymentMethod(
    db,
    customerId,
  );
  await enqueueCustomerEmail(db, customerId, {
    template: 'deposit.changedEmail',
    values: { ...deposit, last4, mandateReference },
    noteKeys: [`deposit.collectionNote.${type}`],
  });
}

/** Sets the deposit from the next debit on. */
export async function changeDeposit(context, { customerId, amountEur }) {
  await enforceRateLimit(context, {
    key: `deposit:${customerId}`,
    maxCount: MAX_DAILY_CHANGE_COUNT,
    windowMs: DAY_MS,
  });
  const now = context.clock.now();
  return runTransaction(context.pool, async db => {
    const contract = await lockCurrentContract(db, customerId, now);
    const { today, projection } = await loadReportModel(db, contract, now);
    const effectiveFrom = getNextDebitDate(contract, today);
    if (!effectiveFrom) {
      throw new ConflictError({ code: 'NO_DEPOSIT_LEFT' });
    }
    const recommendedEur = calculateRecommendedDepositEur(contract, projection);
    throwIfInvalid(
      validateDeposit(amountEur, getDepositLimits(recommendedEur)),
    );

    const deposit = {
      contractId: contract.id,
      effectiveFrom,
      amountEur,
      recommendedEur,
    };
    await saveDeposit(db, deposit);
    await enqueueConfirmation(db, customerId, deposit);
    return deposit;
  });
}
