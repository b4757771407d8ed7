import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  findInvoice,
} from '../../../test/helpers/invoiceFlows.js';
import {
  DYNAMIC_ORDER,
  importPrices,
  postIntervals,
} from '../../../test/helpers/meteringFlows.js';
import { listLineAmounts } from '../../../test/helpers/settlements.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

// 30 ct/kWh, a base fee of 10 € and a deposit of 80 €.
const server = setUpTestServer();

/** A customer on their first day of supply, whose meter shows 1,000 kWh. */
async function startSupply(startDate = '2024-01-01') {
  const customer = await server.signUp({ startDate });
  await advanceToDate(server, customer, startDate);
  await addReadings(customer, { [startDate]: 1000 });
  return customer;
}

async function enterClosingReading(customer, date, valueKwh) {
  await advanceToDate(server, customer, date);
  await addReadings(customer, { [date]: valueKwh });
  await server.setClock(`${date}T11:00:00Z`);
}

/** 10 kWh a day until April, and no reading since. */
async function reachEstimatedSettlement() {
  const customer = await startSupply();
  await advanceToDate(server, customer, '2024-04-10');
  await addReadings(customer, { '2024-04-10': 2000 });
  await advanceToDate(server, customer, '2025-01-15');
  return customer;
}

test('settles a dynamic contract with a cap', async () => {
  const customer = await server.signUp({ ...DYNAMIC_ORDER, yearlyKwh: 3000 });
  await customer.put('/price-cap', { priceCapCt: 35 });
  await advanceToDate(server, customer, '2024-01-10');
  await cancelContract(customer);
  await advanceToDate(server, customer, '2024-02-01');
  const start = '2023-12-31T23:00:00Z';
  const pricesEurMwh = Array(372).fill([50, 350]).flat();
  await importPrices(server, start, pricesEurMwh);
  await postIntervals(server, customer, {
    start,
    valuesWh: Array(744 * 4).fill(100),
  });

  await server.setClock('2024-02-01T11:00:00Z');

  // 148.8 kWh × 25 ct + 148.8 kWh × 35 ct in place of 55 ct.
  const invoice = await findInvoice(customer, 'final');
  assert.deepEqual(listLineAmounts(invoice), [
    ['energy', 89.28],
    ['base_fee', 10],
    ['price_cap', 2.9],
    ['deducted_deposits', -80],
  ]);
  assert.equal(invoice.totalEur, 22.18);
});

test('refunds what the deposits of a cancelled contract exceeded', async () => {
  const customer = await startSupply();
  await advanceToDate(server, customer, '2024-03-10');
  await cancelContract(customer);

  await enterClosingReading(customer, '2024-04-01', 1500);

  // 500 kWh × 30 ct + 3 × 10 € − 3 × 80 €.
  assert.equal((await findInvoice(customer, 'final')).totalEur, -60);
});

test('bills a mid-month start by the day, with no deposit for it', async () => {
  const customer = await startSupply('2024-01-15');
  await advanceToDate(server, customer, '2024-02-10');
  await cancelContract(customer);

  await enterClosingReading(customer, '2024-03-01', 1400);

  // 17/31 of January's fee, and February's.
  assert.deepEqual(listLineAmounts(await findInvoice(customer, 'final')), [
    ['energy', 120],
    ['base_fee', 15.48],
    ['deducted_deposits', -80],
  ]);
});

test('makes a settlement due 14 days after it is issued', async () => {
  const customer = await startSupply();
  await cancelContract(customer);

  await enterClosingReading(customer, '2024-02-05', 1350);

  const { issuedOn, dueOn } = await findInvoice(customer, 'final');
  assert.deepEqual([issuedOn, dueOn], ['2024-02-05', '2024-02-19']);
});

test('settles a year on the fixed tariff', async () => {
  const customer = await startSupply();

  await enterClosingReading(customer, '2025-01-01', 4000);

  // 3,000 kWh × 30 ct + 12 × 10 € − 12 × 80 €.
  const { periodStart, periodEnd, totalEur } = await findInvoice(
    customer,
    'annual',
  );
  assert.deepEqual(
    [periodStart, periodEnd, totalEur],
    ['2024-01-01', '2024-12-31', 60],
  );
});

test('deducts a changed deposit at each of its amounts', async () => {
  const customer = await startSupply();
  await advanceToDate(server, customer, '2024-07-20');
  await customer.put('/deposit', { amountEur: 96 });

  await enterClosingReading(customer, '2025-01-01', 4000);

  // 7 × 80 € and 5 × 96 €.
  assert.deepEqual(listLineAmounts(await findInvoice(customer, 'annual')), [
    ['energy', 900],
    ['base_fee', 120],
    ['deducted_deposits', -560],
    ['deducted_deposits', -480],
  ]);
});

test('settles with a marked estimate after 14 days without a closing reading', async () => {
  const customer = await reachEstimatedSettlement();

  // 366 × 10 kWh × 30 ct + 120 € − 960 €.
  const { totalEur, isEstimated } = await findInvoice(customer, 'annual');
  assert.deepEqual([totalEur, isEstimated], [258, true]);
});

test('opens the next period from the estimate', async () => {
  const customer = await reachEstimatedSettlement();
  await cancelContract(customer);

  await enterClosingReading(customer, '2025-02-01', 4500);

  // (4,500 − 4,660) kWh × 30 ct + 10 € − 80 €.
  assert.equal((await findInvoice(customer, 'final')).totalEur, -118);
});
