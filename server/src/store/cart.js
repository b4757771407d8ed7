import { hash } from 'node:crypto';
import { findBestVoucher, priceStoreOrder, sumEur } from '@arnika/domain';
import { lockCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { getBalanceEur, listOpenVouchers } from '../wallet/queries.js';
import { closeVoucher, openVoucher } from '../wallet/vouchers.js';
import { listCartItems } from './queries.js';

/**
 * The domain's priced order for the customer's cart, with the applied `voucher`
 * and all valid `vouchers`. Without voucherCode the best one applies; with a
 * code that is not among them, none does.
 */
export async function loadCart(db, { customerId, voucherCode }, now) {
  const items = await listCartItems(db, customerId);
  const openVouchers = await listOpenVouchers(db, customerId);
  const balanceEur = await getBalanceEur(db, customerId);

  const vouchers = openVouchers.filter(({ expiresAt }) => expiresAt > now);
  const creditEur = sumEur([
    balanceEur,
    ...openVouchers.map(({ amountEur }) => amountEur),
  ]);
  const { subtotalEur } = priceStoreOrder(items);
  const voucher = voucherCode
    ? vouchers.find(({ code }) => code === voucherCode)
    : findBestVoucher(vouchers, subtotalEur);
  return {
    ...priceStoreOrder(items, voucher?.amountEur),
    totalQuantity: items.reduce((sum, item) => sum + item.quantity, 0),
    voucher,
    vouchers,
    creditEur,
    usableCreditEur: Math.min(creditEur, subtotalEur),
  };
}

/** Changes whenever what the customer would get or pay for the cart changes. */
export function getCartFingerprint({ lines, voucher }) {
  const terms = lines.map(line => [line.sku, line.quantity, line.unitPriceEur]);
  return hash('sha256', JSON.stringify([terms, voucher?.id]));
}

/**
 * Gives the customer one voucher for all the credit that the cart can use,
 * unless they have one. Smaller vouchers are cancelled if the balance is too low.
 */
export function issueCartVoucher({ pool, clock }, customerId) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    await lockCustomer(db, customerId);
    const cart = await loadCart(db, { customerId }, now);
    const amountEur = cart.usableCreditEur;
    if (cart.voucherEur >= amountEur) {
      return;
    }
    if ((await getBalanceEur(db, customerId)) < amountEur) {
      for (const voucher of await listOpenVouchers(db, customerId)) {
        await closeVoucher(db, voucher, { status: 'cancelled' }, now);
      }
    }
    await openVoucher(db, { customerId, amountEur }, now);
  });
}
