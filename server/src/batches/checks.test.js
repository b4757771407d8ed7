import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPaymentServer } from '../../../test/helpers/paymentFlows.js';
import checkBatches from './checks.js';

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

async function findFinding(text) {
  const findings = await checkBatches(server.context);
  return findings.find(finding => finding.includes(text));
}

async function importPartialBooking() {
  await server.signUpWithInvoice({ totalEur: 80 });
  const { invoice } = await server.signUpWithInvoice({ totalEur: 45 });
  const { batchId } = await server.exportDebits();
  await server.importEntries({ batchId, amountEur: 80 });
  return { batchId, rejectedInvoice: invoice };
}

for (const [totalEur, expectedFinding] of [
  [
    80,
    'Unexported debits since 2023-12-01 (1 debit, €80.00): run "sepa export FILE"',
  ],
  [
    -12.5,
    'Unexported refunds since 2023-12-01 (1 refund, €12.50): run "refunds export FILE"',
  ],
]) {
  test(`reports an unexported payment of ${totalEur} €`, async () => {
    await server.signUpWithInvoice({ totalEur });

    assert.equal(await findFinding('Unexported'), expectedFinding);
  });
}

test('gives a statement five days after the collection date', async () => {
  await server.signUpWithInvoice();
  const { batchId } = await server.exportDebits();
  server.context.clock.set('2023-12-09T09:00:00Z');

  assert.equal(await findFinding(batchId), undefined);
});

test('reports the debits that no statement contains after that', async () => {
  await server.signUpWithInvoice();
  await server.signUpWithInvoice();
  const { batchId, debits } = await server.exportDebits();
  await server.importEntries(debits[0]);
  server.context.clock.set('2023-12-10T09:00:00Z');

  assert.match(await findFinding(batchId), /^No statement contains 1 of/);
});

test('reports a batch for which the bank booked too little', async () => {
  const { batchId } = await importPartialBooking();

  assert.match(
    await findFinding(batchId),
    /^The bank booked €45.00 too little/,
  );
});

test('a rejected debit, once marked as failed, explains a short booking', async () => {
  const { batchId, rejectedInvoice } = await importPartialBooking();

  await server.runCli('payments', 'mark-failed', rejectedInvoice.number);

  assert.equal(await findFinding(batchId), undefined);
});
