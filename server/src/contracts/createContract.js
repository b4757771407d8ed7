import {
  DAY_MS,
  toBerlinDate,
  validateMeterNumber,
  validateQuotedPrices,
  validateStartDate,
} from '@arnika/domain';
import { lockLoggedInCustomer, updateCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { saveDeposit } from '../deposit/queries.js';
import { ConflictError, throwIfInvalid } from '../errors.js';
import {
  savePaymentMethod,
  verifyPaymentDetails,
} from '../payments/paymentMethods.js';
import { recordReferral } from '../referrals/recordReferral.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { enqueueSupplierNotice } from '../switches/supplierNotice.js';
import { createQuote } from './createQuote.js';
import { enqueueOrderEmail } from './orderEmail.js';
import {
  findContractByIdempotencyKey,
  findCurrentContract,
  insertContract,
} from './queries.js';

// Each order can verify a card and sends e-mail to another supplier.
const MAX_DAILY_ORDER_COUNT = 50;

async function validateOrder(context, { customerId, order }, today) {
  const quote = await createQuote(context, order);
  throwIfInvalid(
    validateQuotedPrices(order.quotedPrices ?? {}, quote) ??
      validateMeterNumber(order.meterNumber) ??
      validateStartDate(order.startDate, today),
  );
  await enforceRateLimit(context, {
    key: `orders:${customerId}`,
    maxCount: MAX_DAILY_ORDER_COUNT,
    windowMs: DAY_MS,
  });
  const paymentMethod = await verifyPaymentDetails(
    context,
    customerId,
    order.paymentMethod,
  );
  return { quote, paymentMethod };
}

/**
 * Turns the order of request `{ customerId, idempotencyKey?, order }` into a
 * contract in pending_switch. A repeated idempotencyKey returns its contract.
 */
export async function createContract(context, request) {
  const { customerId, idempotencyKey, order } = request;
  const now = context.clock.now();
  const today = toBerlinDate(now);

  // A repeated order is not validated again: its start date may have become too early.
  const storedContract = await findContractByIdempotencyKey(
    context.pool,
    request,
    now,
  );
  if (storedContract) {
    return storedContract;
  }
  const { quote, paymentMethod } = await validateOrder(context, request, today);

  return runTransaction(context.pool, async db => {
    await lockLoggedInCustomer(db, customerId);
    const currentContract = await findCurrentContract(db, customerId, now);
    if (idempotencyKey && currentContract?.idempotencyKey === idempotencyKey) {
      return currentContract;
    }
    if (currentContract && currentContract.status !== 'ended') {
      throw new ConflictError({ code: 'CONTRACT_EXISTS' });
    }

    const customer = await updateCustomer(db, customerId, { name: order.name });
    await savePaymentMethod(db, customerId, paymentMethod, now);
    const contract = await insertContract(db, {
      ...order,
      ...quote,
      customerId,
      idempotencyKey,
      createdAt: now,
    });
    await saveDeposit(db, {
      contractId: contract.id,
      effectiveFrom: today,
      amountEur: quote.depositEur,
      recommendedEur: quote.recommendedEur,
    });
    await recordReferral(
      db,
      context.config,
      { referralCode: order.referralCode, customer, contract },
      now,
    );
    await enqueueOrderEmail(db, { customer, contract, quote, paymentMethod });
    await enqueueSupplierNotice(db, contract, 'cancellation');
    return findCurrentContract(db, customerId, now);
  });
}
