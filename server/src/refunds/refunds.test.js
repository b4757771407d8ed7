import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import {
  OTHER_SEPA_DETAILS,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';
import checkPayments from '../payments/checks.js';

const ACCOUNT = {
  iban: 'de02 1005 0000 0054 5404 02',
  accountHolder: 'Jonas Weber',
};

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

function signUpWithRefund(paymentMethod = SEPA_DETAILS) {
  return server.signUpWithInvoice({ totalEur: -42.5, paymentMethod });
}

/** A customer with an overdue `invoice`, a `refundInvoice` and an IBAN for it. */
async function signUpWithWithheldRefund() {
  const customer = await server.signUpWithFailedCard();
  const refundInvoice = await server.addInvoice(customer, -42.5);
  await customer.put('/refund-account', ACCOUNT);
  return { ...customer, refundInvoice };
}

async function exportRefunds() {
  return parse((await server.exportText('refunds')) ?? '', { columns: true });
}

async function exportIbans() {
  return (await exportRefunds()).map(refund => refund.iban);
}

async function returnRefund() {
  const customer = await signUpWithRefund();
  const [{ endToEndId }] = await exportRefunds();
  const entry = { endToEndId, amountEur: 42.5, returnReason: 'AC04' };
  await server.importEntries(entry);
  return { customer, entry };
}

test('refunds a negative invoice to the debited account', async () => {
  const { invoice, contract } = await signUpWithRefund();

  const [{ endToEndId, ...refund }] = await exportRefunds();

  assert.deepEqual(refund, {
    name: 'Mara Lindner',
    iban: 'DE89370400440532013000',
    amountEur: '42.50',
    remittance: `Arnika Rechnung ${invoice.number} Vertrag ${contract.contractNumber}`,
  });
});

test('the export settles the invoice', async () => {
  const { invoice } = await signUpWithRefund();

  await exportRefunds();

  assert.equal(await server.getInvoiceStatus(invoice), 'paid');
});

test('concurrent exports write a refund once', async () => {
  await signUpWithRefund();

  const files = await Promise.all([exportRefunds(), exportRefunds()]);

  assert.equal(files.flat().length, 1);
});

test('writes a lost file again unchanged', async () => {
  await signUpWithRefund();
  server.context.clock.set('2023-12-02T09:00:00Z');
  const lostCsv = await server.exportText('refunds');
  const [batchId] = (await server.runCli('refunds', 'list')).split(' ');

  assert.equal(await server.exportText('refunds', '--batch', batchId), lostCsv);
});

for (const [accountHolder, expectedName] of [
  ['=SUM(1,2)', 'SUM(1,2)'],
  ['+SUM(1,2)', "'+SUM(1,2)"],
  ['=-1', "'-1"],
]) {
  test(`the name ${accountHolder} is no formula in a spreadsheet`, async () => {
    await signUpWithRefund({ ...SEPA_DETAILS, accountHolder });

    const [{ name }] = await exportRefunds();

    assert.equal(name, expectedName);
  });
}

test('asks a card customer once for an IBAN', async () => {
  const { email } = await signUpWithRefund(CARD_DETAILS);

  await server.setClock('2023-12-03T09:00:00Z');

  assert.equal(
    (await findEmails(server, email, /your refund of €42.50/)).length,
    1,
  );
});

test('holds a refund back until it has an IBAN', async () => {
  const customer = await signUpWithRefund(CARD_DETAILS);

  assert.deepEqual(await exportRefunds(), []);
  assert.equal(
    (await customer.get('/payment-alerts')).body.refundWithoutAccountEur,
    42.5,
  );
});

test('reports a refund that has waited for its IBAN for over two weeks', async () => {
  const { invoice } = await signUpWithRefund(CARD_DETAILS);
  server.context.clock.set('2023-12-16T09:00:00Z');

  const [finding] = await checkPayments(server.context);

  assert.match(finding, new RegExp(`^Refunds that wait.*${invoice.number}`));
});

test('withholds a refund while an invoice is overdue', async () => {
  await signUpWithWithheldRefund();

  assert.deepEqual(await exportRefunds(), []);
});

test('withholds a refund until the bank has booked the retried debit', async () => {
  const customer = await signUpWithWithheldRefund();

  await customer.put('/payment-method', SEPA_DETAILS);

  assert.deepEqual(await exportRefunds(), []);
});

test('exports a withheld refund once the overdue invoice is paid', async () => {
  const customer = await signUpWithWithheldRefund();

  await customer.post(`/invoices/${customer.invoice.id}/payment`);

  assert.deepEqual(await exportIbans(), ['DE02100500000054540402']);
});

test('reports a refund that has been withheld for over a week', async () => {
  const { refundInvoice } = await signUpWithWithheldRefund();
  server.context.clock.set('2023-12-09T09:00:00Z');

  const [finding] = await checkPayments(server.context);

  assert.match(
    finding,
    new RegExp(`^Refunds withheld.*${refundInvoice.number}`),
  );
});

test('exports no refund that the operator has set off', async () => {
  const { invoice, refundInvoice } = await signUpWithWithheldRefund();

  await server.runCli('payments', 'mark-paid', refundInvoice.number);
  await server.runCli('payments', 'mark-paid', invoice.number);

  assert.deepEqual(await exportRefunds(), []);
});

test("refunds to a card customer's IBAN", async () => {
  const customer = await signUpWithRefund(CARD_DETAILS);

  await customer.put('/refund-account', ACCOUNT);

  assert.deepEqual(await exportIbans(), ['DE02100500000054540402']);
});

test('never debits a refund account', async () => {
  const customer = await signUpWithRefund(CARD_DETAILS);
  await customer.put('/refund-account', ACCOUNT);

  await server.addInvoice(customer, 80);

  assert.deepEqual(await server.listChargedAmountsEur(customer), [80]);
});

test('an unexported refund follows a new mandate', async () => {
  const customer = await signUpWithRefund();

  await customer.put('/payment-method', OTHER_SEPA_DETAILS);

  assert.deepEqual(await exportIbans(), ['DE02100500000054540402']);
});

test('rejects an invalid IBAN for a refund', async () => {
  const customer = await signUpWithRefund(CARD_DETAILS);

  const { status, body } = await customer.put('/refund-account', {
    ...ACCOUNT,
    iban: 'DE00',
  });

  assert.deepEqual([status, body.field], [422, 'iban']);
});

test('refuses another account for an exported refund', async () => {
  const customer = await signUpWithRefund();
  await exportRefunds();

  const { status } = await customer.put('/refund-account', ACCOUNT);

  assert.equal(status, 409);
});

test('recognises the booking of a refund on a statement', async () => {
  await signUpWithRefund();
  const [{ endToEndId }] = await exportRefunds();

  const output = await server.importEntries({ endToEndId, amountEur: -42.5 });

  assert.match(output, /0 returned, 1 already recorded/);
});

test('a returned refund is owed again, and the customer is told', async () => {
  const { customer } = await returnRefund();

  assert.equal(await server.getInvoiceStatus(customer.invoice), 'open');
  assert.equal(
    (await findEmails(server, customer.email, /came back/)).length,
    1,
  );
});

test('a return that is imported twice repeats the refund once', async () => {
  const { customer, entry } = await returnRefund();
  await customer.put('/refund-account', ACCOUNT);
  const ibans = await exportIbans();

  await server.importEntries(entry);

  assert.deepEqual(ibans, ['DE02100500000054540402']);
  assert.equal(await server.getInvoiceStatus(customer.invoice), 'paid');
});
