import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, getNextMonthStart } from '@arnika/domain';
import fc from 'fast-check';
import { requireSuccess } from '../../../test/helpers/apiClient.js';
import {
  addReadings,
  CARD_DETAILS,
  SIGN_UP_TIME,
} from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  grantCredit,
  listInvoices,
} from '../../../test/helpers/invoiceFlows.js';
import {
  DYNAMIC_ORDER,
  importPrices,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

const ACTIONS = {
  changeDeposit: (customer, amountEur) =>
    requireSuccess(customer.put('/deposit', { amountEur })),
  failPayments: () => server.context.billing.setOutcome('fail'),
  acceptPayments: () => server.context.billing.setOutcome('succeed'),
  grantCredit: customer => grantCredit(server, customer),
};

// Supply starts in January 2024. Each step waits monthCount months, during which
// no worker runs, and the customer cancels after the last one.
const historyArbitrary = fc.record({
  hasPriceCap: fc.boolean(),
  startDay: fc.constantFrom(1, 2, 15, 28),
  energyKwh: fc.integer({ min: 0, max: 500 }),
  steps: fc.array(
    fc.record({
      monthCount: fc.integer({ min: 0, max: 4 }),
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      amountEur: fc.integer({ min: 56, max: 300 }),
    }),
    { maxLength: 4 },
  ),
});

const HISTORY_WITH_ANNUAL_INVOICE = {
  hasPriceCap: true,
  startDay: 15,
  energyKwh: 3100,
  steps: [
    { monthCount: 0, action: 'grantCredit' },
    { monthCount: 7, action: 'changeDeposit', amountEur: 61 },
    { monthCount: 4, action: 'failPayments' },
    { monthCount: 2, action: 'grantCredit' },
  ],
};

async function replayHistory({ hasPriceCap, startDay, energyKwh, steps }) {
  server.context.clock.set(SIGN_UP_TIME);
  await ACTIONS.acceptPayments();
  let date = `2024-01-${String(startDay).padStart(2, '0')}`;
  const customer = await server.signUp({
    ...(hasPriceCap && DYNAMIC_ORDER),
    startDate: date,
    paymentMethod: CARD_DETAILS,
  });
  if (hasPriceCap) {
    await requireSuccess(customer.put('/price-cap', { priceCapCt: 35 }));
  }
  await advanceToDate(server, customer, date);
  await addReadings(customer, { [date]: 0 });
  for (const { monthCount, action, amountEur } of steps) {
    date = addMonths(date, monthCount);
    if (monthCount > 0) {
      await advanceToDate(server, customer, date);
    }
    await ACTIONS[action](customer, amountEur);
  }
  await cancelContract(customer);
  const closingDate = getNextMonthStart(date);
  await advanceToDate(server, customer, closingDate);
  await addReadings(customer, { [closingDate]: energyKwh });
  await server.setClock(`${closingDate}T11:00:00Z`);
  return listInvoices(customer);
}

function calculateExpectedTotalCt({ hasPriceCap, startDay, energyKwh, steps }) {
  const fullMonthCount = steps.reduce((sum, step) => sum + step.monthCount, 0);
  const credits = steps.filter(step => step.action === 'grantCredit');
  const energyCt = energyKwh * (hasPriceCap ? 35 : 30);
  const baseFeeCt = Math.round(1000 * (fullMonthCount + (32 - startDay) / 31));
  const capFeesCt = hasPriceCap ? 290 * (fullMonthCount + 1) : 0;
  return energyCt + baseFeeCt + capFeesCt - 3500 * credits.length;
}

test('the invoices of an ended contract add up to its cost and fees less credits', async () => {
  // Two years at 40 ct, so a cap always applies.
  await importPrices(server, '2023-12-31T23:00:00Z', Array(17_544).fill(200));

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async history => {
      const invoices = await replayHistory(history);

      const totalCt = invoices.reduce(
        (sum, invoice) => sum + Math.round(invoice.totalEur * 100),
        0,
      );
      // Each annual invoice rounds its own energy line.
      const toleranceCt = invoices.filter(
        ({ kind }) => kind === 'annual',
      ).length;
      const expectedTotalCt = calculateExpectedTotalCt(history);
      assert.ok(
        Math.abs(totalCt - expectedTotalCt) <= toleranceCt,
        `totalCt ${totalCt} differs from expectedTotalCt ${expectedTotalCt}`,
      );
    }),
    { seed: 20240101, numRuns: 10, examples: [[HISTORY_WITH_ANNUAL_INVOICE]] },
  );
});
