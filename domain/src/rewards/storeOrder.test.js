import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { getDeliveryDayCount, priceStoreOrder } from './storeOrder.js';

const itemArbitrary = fc.record({
  priceCt: fc.integer({ min: 1, max: 100_000 }),
  quantity: fc.integer({ min: 1, max: 10 }),
});

test('totals an order as arithmetic in whole cents does', () => {
  assertProperty(
    fc.array(itemArbitrary, { maxLength: 5 }),
    fc.nat(500_000),
    (items, voucherCt) => {
      const subtotalCt = items.reduce(
        (sum, item) => sum + item.priceCt * item.quantity,
        0,
      );

      const { totalEur } = priceStoreOrder(
        items.map(item => ({ ...item, unitPriceEur: item.priceCt / 100 })),
        voucherCt / 100,
      );

      assert.equal(totalEur, Math.max(subtotalCt - voucherCt, 0) / 100);
    },
  );
});

test('uses no more of a voucher than the order costs', () => {
  const { voucherEur } = priceStoreOrder(
    [{ unitPriceEur: 14.9, quantity: 3 }],
    50,
  );

  assert.equal(voucherEur, 44.7);
});

test('delivers an order when its slowest product is ready', () => {
  assert.equal(
    getDeliveryDayCount([{ deliveryDayCount: 3 }, { deliveryDayCount: 7 }]),
    7,
  );
});
