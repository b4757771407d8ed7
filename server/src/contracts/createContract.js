import {
  toBerlinDate,
  validateMeterNumber,
  validateStartDate,
} from '@arnika/domain';
import { lockCustomer, updateCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { saveDeposit } from '../deposit/queries.js';
import { ConflictError, throwIfInvalid } from '../errors.js';
import {
  savePaymentMethod,
  verifyPaymentDetails,
} from '../payments/paymentMethods.js';
import { createQuote } from './createQuote.js';
import {
  findContractByIdempotencyKey,
  findCurrentContract,
  insertContract,
} from './queries.js';

export async function createContract(
  context,
  { customerId, idempotencyKey, order },
) {
  const now = context.clock.now();
  const today = toBerlinDate(now);
  if (
    await findContractByIdempotencyKey(context.pool, customerId, idempotencyKey)
  ) {
    return findCurrentContract(context.pool, customerId, now);
  }
  const quote = await createQuote(context, order);
  throwIfInvalid(
    validateMeterNumber(order.meterNumber) ??
      validateStartDate(order.startDate, today),
  );
  const paymentMethod = await verifyPaymentDetails(
    context,
    customerId,
    order.paymentMethod,
  );

  return runTransaction(context.pool, async db => {
    await lockCustomer(db, customerId);
    const existingContract = await findCurrentContract(db, customerId, now);
    if (idempotencyKey && existingContract?.idempotencyKey === idempotencyKey) {
      return existingContract;
    }
    if (existingContract && existingContract.status !== 'ended') {
      throw new ConflictError({ code: 'CONTRACT_EXISTS' });
    }
    await updateCustomer(db, customerId, { name: order.name });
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
    return findCurrentContract(db, customerId, now);
  });
}
