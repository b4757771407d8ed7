import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@arnika/domain';
import { findCurrentContract } from '../contracts/queries.js';
import { findCustomer, lockLoggedInCustomer } from '../customers/queries.js';
import { runTransaction } from '../database/query.js';
import { getInvoiceCreditEur } from '../invoices/invoiceCredits.js';
import { issueStoreInvoice } from '../invoices/issueStoreInvoice.js';
import { findDefaultPaymentMethod } from '../payments/paymentMethods.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { closeVoucher } from '../wallet/vouchers.js';
import { getCartFingerprint, loadCart } from './cart.js';
import { enqueueOrderEmails } from './orderEmails.js';
import {
  deleteCartItems,
  findOrderByIdempotencyKey,
  insertOrder,
  setOrderInvoice,
} from './queries.js';

const MAX_DAILY_SUBMISSION_COUNT = 50;

/** What the checkout page shows, and the hidden values that placeOrder needs back. */
export async function getCheckout(
  { pool, clock },
  { customerId, voucherCode },
) {
  const now = clock.now();
  const [cart, { name }, contract, paymentMethod, invoiceCreditEur] =
    await Promise.all([
      loadCart(pool, { customerId, voucherCode }, now),
      findCustomer(pool, customerId),
      findCurrentContract(pool, customerId, now),
      findDefaultPaymentMethod(pool, customerId),
      getInvoiceCreditEur(pool, customerId),
    ]);
  const { street, postcode, city } = contract ?? {};
  return {
    cart,
    address: { name, street, postcode, city },
    // An invoice needs a contract.
    paymentMethod: contract && paymentMethod,
    invoiceCreditEur: Math.min(invoiceCreditEur, cart.totalEur),
    cartFingerprint: getCartFingerprint(cart),
    idempotencyKey: randomUUID(),
  };
}

async function isInvoiceable(db, customerId, now) {
  const contract = await findCurrentContract(db, customerId, now);
  const paymentMethod = await findDefaultPaymentMethod(db, customerId);
  return contract !== null && paymentMethod !== null;
}

async function invoiceOrder(db, order, language, now) {
  const { customerId, number: orderNumber, voucherEur } = order;
  const lines = order.lines.map(({ name, quantity, unitPriceEur }) => ({
    description: name[language],
    quantity,
    unitPriceEur,
  }));
  const invoice = await issueStoreInvoice(
    db,
    { customerId, orderNumber, lines, voucherEur },
    now,
  );
  await setOrderInvoice(db, order.id, invoice.id);
}

/**
 * Orders the cart for `{ customerId, idempotencyKey, cartFingerprint,
 * voucherCode, deliveryAddress }`. A repeated idempotencyKey returns its order.
 * Returns null, and changes nothing, if the cart is no longer the one that the
 * customer saw or its total cannot be invoiced.
 */
export async function placeOrder(context, request) {
  const { customerId } = request;
  const now = context.clock.now();
  await enforceRateLimit(context, {
    key: `store-orders:${customerId}`,
    maxCount: MAX_DAILY_SUBMISSION_COUNT,
    windowMs: DAY_MS,
  });

  return runTransaction(context.pool, async db => {
    const customer = await lockLoggedInCustomer(db, customerId);
    const storedOrder = await findOrderByIdempotencyKey(db, request);
    if (storedOrder) {
      return storedOrder;
    }
    const cart = await loadCart(db, request, now);
    if (
      cart.lines.length === 0 ||
      getCartFingerprint(cart) !== request.cartFingerprint
    ) {
      return null;
    }
    if (cart.totalEur > 0 && !(await isInvoiceable(db, customerId, now))) {
      return null;
    }

    const order = await insertOrder(db, request, cart, now);
    await deleteCartItems(db, customerId);
    if (cart.voucher) {
      await closeVoucher(
        db,
        cart.voucher,
        { status: 'redeemed', usedEur: cart.voucherEur },
        now,
      );
    }
    await enqueueOrderEmails(db, context.config, { order, customer });
    if (order.totalEur > 0) {
      await invoiceOrder(db, order, customer.language, now);
    }
    return order;
  });
}
