import { FAILURE_CODE } from '@arnika/domain';

// How the supplier's account shows a payment that went through.
const SUCCESS_DIRECTIONS = { debit: 'CRDT', refund: 'DBIT' };

// A bank's fee can quote the payment or batch that it is for.
const FEE_CODES = ['CHRG', 'COMM', 'FEES'];

/** The ids of a booking or transaction that may name one of our payments or batches. */
export function listReferences({
  endToEndId,
  paymentInformationId,
  messageId,
}) {
  return [endToEndId, paymentInformationId, messageId]
    .filter(Boolean)
    .map(reference => reference.toUpperCase());
}

/** `{ failureCode }`, which is null for a success; or null if only a person can tell. */
function getResult(kind, booking, { returnReason } = {}) {
  if (FEE_CODES.includes(booking.transactionCode) && !returnReason) {
    return null;
  }
  if (booking.direction !== SUCCESS_DIRECTIONS[kind]) {
    return { failureCode: returnReason ?? FAILURE_CODE.unspecified };
  }
  const isReversedReturn = ['true', '1'].includes(booking.reversalIndicator);
  return isReversedReturn ? null : { failureCode: returnReason ?? null };
}

function findWholeBatch(booking, batchesById) {
  const namesSinglePayments = booking.transactions.some(
    ({ endToEndId = 'NOTPROVIDED' }) =>
      endToEndId !== 'NOTPROVIDED' && !batchesById.has(endToEndId),
  );
  if (namesSinglePayments) {
    return null;
  }
  return [booking, ...booking.transactions]
    .flatMap(listReferences)
    .map(reference => batchesById.get(reference))
    .find(Boolean);
}

function matchBatch(booking, batch) {
  const result = getResult(batch.kind, booking, booking.transactions[0]);
  const bookedEur = Number(booking.amount);
  // A return that names only the batch may be that of any one of its payments.
  const isAmbiguous =
    result?.failureCode &&
    batch.paymentCount > 1 &&
    bookedEur !== batch.totalEur;
  return result && !isAmbiguous
    ? { ...result, batch, bookedEur }
    : { unmatched: booking };
}

function matchTransaction(booking, transaction, paymentsByEndToEndId) {
  const payment = paymentsByEndToEndId.get(
    transaction.endToEndId?.toUpperCase(),
  );
  const result = payment && getResult(payment.kind, booking, transaction);
  const contradictsOperator =
    payment?.failureCode === FAILURE_CODE.markedByOperator &&
    !result?.failureCode;
  return result && !contradictsOperator
    ? { ...result, paymentId: payment.id, batchId: payment.batchId }
    : { unmatched: { ...booking, ...transaction } };
}

/**
 * Matches by reference and never by amount, because a return is booked with the
 * banks' charges. Each match is `{ paymentId, batchId, failureCode }`,
 * `{ batch, bookedEur, failureCode }` or `{ unmatched }`.
 */
export function matchBookings(bookings, { payments, batches }) {
  const batchesById = new Map(batches.map(batch => [batch.id, batch]));
  const paymentsByEndToEndId = new Map(
    payments.map(payment => [payment.endToEndId, payment]),
  );
  return bookings.flatMap(booking => {
    const batch = findWholeBatch(booking, batchesById);
    if (batch) {
      return matchBatch(booking, batch);
    }
    if (booking.transactions.length === 0) {
      return { unmatched: booking };
    }
    return booking.transactions.map(transaction =>
      matchTransaction(booking, transaction, paymentsByEndToEndId),
    );
  });
}
