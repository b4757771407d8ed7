import { roundToCent } from '../money/money.js';
import { addMilliseconds } from '../time/berlinTime.js';
import { DAY_MS } from '../time/calendar.js';

export const VOUCHER_VALID_DAY_COUNT = 30;

/** The instant from which a voucher that is issued now is no longer valid. */
export function getVoucherExpiry(now) {
  return addMilliseconds(now, VOUCHER_VALID_DAY_COUNT * DAY_MS);
}

/** A violation unless amountEur is whole cents, above 0 and within the balance. */
export function validateVoucherAmount(amountEur, balanceEur) {
  const field = 'amountEur';
  const isPositive = Number.isFinite(amountEur) && amountEur > 0;
  if (!isPositive || roundToCent(amountEur) !== amountEur) {
    return { code: 'VOUCHER_AMOUNT_INVALID', field };
  }
  if (amountEur > balanceEur) {
    return { code: 'VOUCHER_EXCEEDS_BALANCE', field, values: { balanceEur } };
  }
  return null;
}

/** The voucher that takes most off subtotalEur and, among equals, expires first. Null without any. */
export function findBestVoucher(vouchers, subtotalEur) {
  const getDiscountEur = voucher => Math.min(voucher.amountEur, subtotalEur);
  const rankedVouchers = [...vouchers].sort(
    (first, second) =>
      getDiscountEur(second) - getDiscountEur(first) ||
      first.expiresAt - second.expiresAt,
  );
  return rankedVouchers[0] ?? null;
}
