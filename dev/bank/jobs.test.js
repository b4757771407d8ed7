import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SEPA_DETAILS } from '../../test/helpers/customerFlows.js';
import { setUpPaymentServer } from '../../test/helpers/paymentFlows.js';
import { OVERDRAWN_IBAN } from './fakeBank.js';
import bankJobs from './jobs.js';

const server = setUpPaymentServer({ extraJobs: bankJobs });

for (const [description, options, expectedStatus] of [
  ['pays a debit', {}, 'paid'],
  ['pays out a refund', { totalEur: -20 }, 'paid'],
  [
    'returns a debit of the overdrawn account',
    { paymentMethod: { ...SEPA_DETAILS, iban: OVERDRAWN_IBAN } },
    'overdue',
  ],
]) {
  test(`the fake bank ${description}`, async () => {
    const { invoice } = await server.signUpWithInvoice(options);

    await server.setClock('2023-12-01T09:01:00Z');

    assert.equal(await server.getInvoiceStatus(invoice), expectedStatus);
  });
}
