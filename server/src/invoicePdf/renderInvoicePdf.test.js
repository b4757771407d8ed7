import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInvoiceLine, LANGUAGES } from '@arnika/domain';
import { devEnvironment } from '../../../dev/backend/devEnvironment.js';
import { readPdfText } from '../../../test/helpers/readPdfText.js';
import {
  createHourlyPrices,
  settleContract,
} from '../../../test/helpers/settlements.js';
import { loadSupplier } from '../config/loadSupplier.js';
import { renderInvoicePdf } from './renderInvoicePdf.js';

const supplier = loadSupplier(devEnvironment.SUPPLIER_DIRECTORY);

const DEPOSIT_DRAFT = {
  kind: 'deposit',
  lines: [
    createInvoiceLine({ type: 'deposit', month: '2025-01-01', amountEur: 80 }),
  ],
};

/** 3,650 kWh up to an estimated closing reading, less twelve deposits of 80 €. */
function draftSettlement(options) {
  return settleContract({
    today: '2026-01-15',
    valuesByDate: { '2025-01-01': 1000, '2025-04-11': 2000 },
    depositsEur: Array(12).fill(80),
    rates: supplier.disclosures,
    ...options,
  }).draft;
}

async function renderText(
  { kind, ...draft },
  { name = 'Mara Lindner', language = 'en', totalEur = 255 } = {},
) {
  const invoice = {
    kind,
    number: 'RE-000000042',
    periodStart: '2025-01-01',
    periodEnd: '2025-12-31',
    issuedOn: '2026-01-15',
    dueOn: '2026-01-29',
    totalEur,
    creditAppliedEur: 0,
    content: {
      ...draft,
      language,
      recipient: { name, street: 'Weg 1', postcode: '10435', city: 'Berlin' },
      contractNumber: 10000001,
      paymentMethod: { type: 'card', last4: '4242' },
      vatRatePct: 19,
    },
  };
  return readPdfText(await renderInvoicePdf(invoice, supplier));
}

const annualText = await renderText(
  draftSettlement({ contract: { marketLocationId: '41373559241' } }),
);

for (const [field, expectedText] of Object.entries({
  'the supplier': 'Arnika Energie GmbH · Musterstraße 12 · 10115 Berlin',
  'the recipient': 'Mara Lindner Weg 1 10435 Berlin',
  'the tax id': 'VAT ID DE123456789',
  'number and date': 'Invoice number RE-000000042 Invoice date 15 Jan 2026',
  'the period': 'Supply period 1 Jan 2025 – 31 Dec 2025',
  'amount and due date': 'Amount due €255.00 Due on 29 January 2026',
  'the VAT rate': 'Net VAT 19% Gross',
  'quantity, net and VAT': '3,650 kWh × 30 ct/kWh €920.17 €174.83 €1,095.00',
  'the deposits with their VAT': '12 × €80.00 −€806.76 −€153.24 −€960.00',
  'the readings and their origin': '1,000 kWh read by you 4,650 kWh estimated',
  'the meter number': 'FIRST 1 Jan 2025 – 31 Dec 2025',
  'comparable households': 'Household of 2 2,500 kWh',
  'the term': 'Since 1 January 2025, with no minimum term',
  'the notice period': 'end of the month; earliest end 31 January 2026',
  'the grid operator': 'Musternetz GmbH, code 9900000000004',
  'the market location ID': 'Market location ID 41373559241',
  'the contained taxes': 'Electricity tax €74.83',
  'the fuel mix': 'Coal 0% 25.5%',
  'the arbitration board': 'Schlichtungsstelle Energie e. V.',
  'the consumer service': 'Bundesnetzagentur, Verbraucherservice Energie',
  'the page count': 'Page 3 of 3',
})) {
  test(`an annual invoice shows ${field}`, () => {
    assert.ok(annualText.includes(expectedText), annualText);
  });
}

test('shows a negative total as a refund', async () => {
  const text = await renderText(draftSettlement(), { totalEur: -60 });

  assert.match(text, /Your refund €60\.00 Refund by 29 January 2026/);
});

const DRAFTS = {
  deposit: DEPOSIT_DRAFT,
  annual: draftSettlement(),
  'dynamic final': draftSettlement({
    contract: {
      meterType: 'smart',
      tariff: 'dynamic',
      dynamicComponentCt: 20,
      endDate: '2025-02-28',
    },
    valuesByDate: {},
    hourlyPrices: createHourlyPrices(
      { start: '2025-01-01', end: '2025-03-01' },
      () => 200,
    ),
    priceCaps: [
      {
        priceCapCt: 35,
        monthlyFeeEur: 2.9,
        startsAt: new Date(0),
        endsAt: null,
      },
    ],
  }),
  'zero-consumption': draftSettlement({
    valuesByDate: { '2025-01-01': 1000, '2026-01-01': 1000 },
  }),
  'credit note': { kind: 'credit_note', lines: [] },
};

for (const language of LANGUAGES) {
  for (const [title, draft] of Object.entries(DRAFTS)) {
    test(`the ${title} PDF in ${language} has no raw key or missing value`, async () => {
      assert.doesNotMatch(
        await renderText(draft, { language }),
        /invoice(Pdf)?\.\w|\{\{|undefined|null|NaN|Invalid date/,
      );
    });
  }
}

for (const name of [
  'Łukasz Öztürk & Söhne',
  'Ελένη Παπαδοπούλου',
  'Ирина Жукова',
  '李明',
  '김민준',
  'محمد علي حسن',
  'שרה כהן',
  '$t(invoice) {{name}} (\\',
]) {
  test(`keeps the name ${name}`, async () => {
    const text = await renderText(DEPOSIT_DRAFT, { name });

    // NFKC turns Arabic letters' joined forms back into the letters.
    assert.ok(text.normalize('NFKC').includes(name), text);
  });
}

test('transliterates a character that no font has', async () => {
  const text = await renderText(DEPOSIT_DRAFT, { name: '𠮷田' });

  assert.match(text, /Kichi田/);
});

test('keeps a letter searchable that an earlier PDF used only with an accent', async () => {
  await renderText(DEPOSIT_DRAFT, { name: 'Їда' });

  assert.match(await renderText(DEPOSIT_DRAFT, { name: 'Іда' }), /Іда/);
});

test('continues a long list of lines on further pages', async () => {
  const lines = Array.from({ length: 40 }, (_, index) =>
    createInvoiceLine({
      type: 'product',
      description: `Product ${index + 1}`,
      quantity: 1,
      unitPriceEur: 10,
      amountEur: 10,
    }),
  );

  const text = await renderText({ kind: 'store', orderNumber: 'A-1', lines });

  assert.match(text, /Product 40 .* Page 3 of 3/);
});
