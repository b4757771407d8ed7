import Big from 'big.js';
import { roundToCent, sumEur } from '../money/money.js';

export const PRODUCT_CATEGORIES = [
  'smart_home',
  'heating',
  'e_mobility',
  'solar',
  'other',
];

/** The highest quantity of one product in an order. */
export const MAX_PRODUCT_QUANTITY = 10;

/**
 * Prices items of `{ quantity, unitPriceEur }`. Each of `lines` is an item with
 * its `amountEur`, and `voucherEur` is the part of the voucher that they use.
 */
export function priceStoreOrder(items, voucherAmountEur = 0) {
  const lines = items.map(item => ({
    ...item,
    amountEur: roundToCent(new Big(item.unitPriceEur).times(item.quantity)),
  }));
  const subtotalEur = sumEur(lines.map(line => line.amountEur));
  const voucherEur = Math.min(voucherAmountEur, subtotalEur);
  const totalEur = sumEur([subtotalEur, -voucherEur]);
  return { lines, subtotalEur, voucherEur, totalEur };
}

/** The working days until an order arrives, which ships as one parcel. */
export function getDeliveryDayCount(lines) {
  return Math.max(...lines.map(line => line.deliveryDayCount));
}
