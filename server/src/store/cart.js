import { hash } from 'node:crypto';
import { findBestVoucher, priceStoreOrder, sumEur } from '@arnika/domain';
import { getBalanceEur, listOpenVouchers } from '../wallet/queries.js';
import { issueVoucher } from '../wallet/vouchers.js';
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
  const { subtotalEur } = priceStoreOrder(items);
  const voucher = voucherCode
    ? vouchers.find(({ code }) => code === voucherCode)
    : findBestVoucher(vouchers, subtotalEur);
  return {
    ...priceStoreOrder(items, voucher?.amountEur),
    pieceCount: items.reduce((sum, item) => sum + item.quantity, 0),
    voucher,
    vouchers,
    // What a new voucher from the wallet's balance would take off.
    walletDiscountEur: Math.min(balanceEur, subtotalEur),
    creditEur: sumEur([
      balanceEur,
      ...openVouchers.map(({ amountEur }) => amountEur),
    ]),
  };
}

/** Changes whenever what the customer would get or pay for the cart changes. */
export function getCartFingerprint({ lines, voucher }) {
  const terms = lines.map(line => [line.sku, line.quantity, line.unitPriceEur]);
  return hash('sha256', JSON.stringify([terms, voucher?.id]));
}

/** Turns as much of the wallet's balance as the cart can use into a voucher. */
export async function issueCartVoucher(
  context,
  { customerId, idempotencyKey },
) {
  const { walletDiscountEur } = await loadCart(
    context.pool,
    { customerId },
    context.clock.now(),
  );
  if (walletDiscountEur > 0) {
    await issueVoucher(context, {
      customerId,
      idempotencyKey,
      amountEur: walletDiscountEur,
    });
  }
}
