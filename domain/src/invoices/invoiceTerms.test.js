import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLineAmounts } from '../../../test/helpers/settlements.js';
import { createInvoiceLine } from './invoiceLines.js';
import { calculateInvoiceTerms } from './invoiceTerms.js';
import { draftStoreInvoice } from './storeInvoice.js';

function calculateTerms(kind, amountEur, creditEur = 0) {
  return calculateInvoiceTerms(
    { kind, lines: [createInvoiceLine({ amountEur })] },
    { creditEur, today: '2025-01-20' },
  );
}

for (const [amountEur, netEur, vatEur] of [
  [119, 100, 19],
  [80, 67.23, 12.77],
  [-50, -42.02, -7.98],
]) {
  test(`${amountEur} € contains ${vatEur} € of VAT`, () => {
    assert.deepEqual(createInvoiceLine({ amountEur }), {
      amountEur,
      netEur,
      vatEur,
    });
  });
}

for (const [title, kind, amountEur, expectedAmountsEur] of [
  ['reduces a larger invoice', 'deposit', 80, [35, 45]],
  ['covers a smaller invoice and no more', 'deposit', 20, [20, 0]],
  ['does not raise an annual refund', 'annual', -10, [0, -10]],
  ['is paid out with the final invoice', 'final', 20.1, [35, -14.9]],
]) {
  test(`35 € of credit ${title}`, () => {
    const { creditAppliedEur, totalEur } = calculateTerms(kind, amountEur, 35);

    assert.deepEqual([creditAppliedEur, totalEur], expectedAmountsEur);
  });
}

for (const [kind, expectedDueOn] of [
  ['deposit', '2025-01-20'],
  ['store', '2025-01-20'],
  ['annual', '2025-02-03'],
  ['final', '2025-02-03'],
  ['credit_note', '2025-02-03'],
]) {
  test(`an invoice of kind ${kind} issued on 20 January is due on ${expectedDueOn}`, () => {
    assert.equal(calculateTerms(kind, 80).dueOn, expectedDueOn);
  });
}

test('an invoice with nothing to pay is paid at once', () => {
  assert.equal(calculateTerms('deposit', 20, 20).status, 'paid');
});

test('a store invoice takes the voucher off its products', () => {
  const draft = draftStoreInvoice(
    { lines: [{ quantity: 3, unitPriceEur: 19.9 }], voucherEur: 50 },
    '2025-01-20',
  );

  assert.deepEqual(listLineAmounts(draft), [
    ['product', 59.7],
    ['voucher', -50],
  ]);
});
