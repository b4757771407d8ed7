import {
  getVoucherExpiry,
  sumEur,
  validateVoucherAmount,
} from '@arnika/domain';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { ConflictError, NotFoundError, throwIfInvalid } from '../errors.js';
import { enqueueJobs } from '../jobs/queue.js';
import { createReadableCode } from '../security/secrets.js';
import {
  addWalletEntry,
  findVoucher,
  findVoucherByIdempotencyKey,
  getBalanceEur,
  insertVoucher,
  listExpiredVouchers,
  listOpenVouchers,
  updateVoucherStatus,
} from './queries.js';

// Every change to a customer's vouchers happens under lockCustomer.

const MAX_OPEN_VOUCHER_COUNT = 50;

const RETURN_REASONS = {
  redeemed: 'voucher_remainder',
  cancelled: 'voucher_cancelled',
  expired: 'voucher_expired',
};

function createVoucherCode() {
  return Array.from({ length: 3 }, () => createReadableCode(4)).join('-');
}

/** Debits the wallet for `{ customerId, amountEur, idempotencyKey? }` and returns the voucher. */
export async function openVoucher(db, request, now) {
  const { customerId, amountEur } = request;
  const balanceEur = await getBalanceEur(db, customerId);
  throwIfInvalid(validateVoucherAmount(amountEur, balanceEur));
  const openVouchers = await listOpenVouchers(db, customerId);
  if (openVouchers.length >= MAX_OPEN_VOUCHER_COUNT) {
    throw new ConflictError({ code: 'TOO_MANY_VOUCHERS' });
  }

  const voucher = await insertVoucher(
    db,
    { ...request, code: createVoucherCode(), expiresAt: getVoucherExpiry(now) },
    now,
  );
  await addWalletEntry(
    db,
    {
      customerId,
      amountEur: -amountEur,
      reason: 'voucher_issued',
      voucherId: voucher.id,
    },
    now,
  );
  return voucher;
}

/** openVoucher in a transaction of its own. A repeated idempotencyKey returns its voucher. */
export function issueVoucher({ pool, clock }, request) {
  return runTransaction(pool, async db => {
    await lockCustomer(db, request.customerId);
    const storedVoucher = await findVoucherByIdempotencyKey(db, request);
    return storedVoucher ?? openVoucher(db, request, clock.now());
  });
}

/** Gives an open voucher its final status, and returns what is not used to the wallet. */
export async function closeVoucher(db, voucher, { status, usedEur = 0 }, now) {
  await updateVoucherStatus(db, voucher.id, status);
  const unusedEur = sumEur([voucher.amountEur, -usedEur]);
  if (unusedEur > 0) {
    await addWalletEntry(
      db,
      {
        customerId: voucher.customerId,
        amountEur: unusedEur,
        reason: RETURN_REASONS[status],
        voucherId: voucher.id,
      },
      now,
    );
  }
}

/** Returns a voucher to the wallet. Does nothing if it has been returned before. */
export function cancelVoucher({ pool, clock }, request) {
  return runTransaction(pool, async db => {
    await lockCustomer(db, request.customerId);
    const voucher = await findVoucher(db, request);
    if (!voucher) {
      throw new NotFoundError();
    }
    if (voucher.status === 'redeemed') {
      throw new ConflictError({ code: 'VOUCHER_REDEEMED' });
    }
    if (voucher.status === 'open') {
      await closeVoucher(db, voucher, { status: 'cancelled' }, clock.now());
    }
  });
}

export async function enqueueVoucherExpiries({ pool, clock }) {
  const vouchers = await listExpiredVouchers(pool, clock.now());
  const jobs = vouchers.map(({ id, customerId }) => ({
    payload: { customerId, voucherId: id },
    key: `expireVoucher:${id}`,
  }));
  await enqueueJobs(pool, 'expireVoucher', jobs);
}

/** Returns an expired voucher to the wallet, dated at its expiry however late the job runs. */
export function expireVoucher({ pool }, payload) {
  return runTransaction(pool, async db => {
    await lockCustomer(db, payload.customerId);
    const voucher = await findVoucher(db, payload);
    if (voucher.status === 'open') {
      await closeVoucher(db, voucher, { status: 'expired' }, voucher.expiresAt);
    }
  });
}
