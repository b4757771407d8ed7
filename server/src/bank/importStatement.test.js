import assert from 'node:assert/strict';
import { truncateSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { renderStatement } from '../../../dev/bank/fakeBank.js';
import { CARD_DETAILS } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { importText } from '../../../test/helpers/meteringFlows.js';
import {
  listPayments,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';

const server = setUpPaymentServer();

/** A customer with one exported debit of 80 €, and the entries that can answer it. */
async function exportOneDebit() {
  const customer = await server.signUpWithInvoice();
  const {
    batchId,
    debits: [{ endToEndId }],
  } = await server.exportDebits();
  return {
    customer,
    endToEndId,
    getStatus: () => server.getInvoiceStatus(customer.invoice),
    credit: { endToEndId, amountEur: 80 },
    batchCredit: { batchId, amountEur: 80 },
    pendingCredit: { batchId, amountEur: 80, status: 'PDNG' },
    debitReturn: { endToEndId, amountEur: -85.5, returnReason: 'AM04' },
    pendingReturn: {
      endToEndId,
      amountEur: -85.5,
      returnReason: 'AM04',
      status: 'PDNG',
    },
    returnWithoutReason: { endToEndId, amountEur: -80 },
    batchReturn: { batchId, amountEur: -80 },
    foreignCredit: { endToEndId: 'SOMEONE-ELSE', amountEur: 80 },
  };
}

function importNotification(entryXml, transactionXml) {
  return importText(
    server,
    'bank',
    `<Document><BkToCstmrDbtCdtNtfctn><Ntfctn><Ntry>
       <Amt Ccy="EUR">80.00</Amt><Sts>BOOK</Sts>${entryXml}
       <NtryDtls><TxDtls>${transactionXml}</TxDtls></NtryDtls>
     </Ntry></Ntfctn></BkToCstmrDbtCdtNtfctn></Document>`,
  );
}

for (const [entryNames, expectedStatus] of [
  [['credit'], 'paid'],
  [['batchCredit'], 'paid'],
  [['pendingCredit'], 'open'],
  [['pendingCredit', 'batchCredit'], 'paid'],
  [['foreignCredit'], 'open'],
  [['batchCredit', 'debitReturn'], 'overdue'],
  [['debitReturn', 'batchCredit'], 'overdue'],
  [['credit', 'debitReturn', 'credit'], 'overdue'],
  [['batchCredit', 'pendingReturn'], 'paid'],
  [['batchCredit', 'returnWithoutReason'], 'overdue'],
  [['batchCredit', 'batchReturn'], 'overdue'],
]) {
  test(`${entryNames.join(', then ')} leaves the invoice ${expectedStatus}`, async () => {
    const debit = await exportOneDebit();

    for (const entryName of entryNames) {
      await server.importEntries(debit[entryName]);
    }

    assert.equal(await debit.getStatus(), expectedStatus);
  });
}

test('a return within a booked batch fails only its own debit', async () => {
  const firstCustomer = await server.signUpWithInvoice();
  const { customer, batchCredit, debitReturn } = await exportOneDebit();

  await server.importEntries(debitReturn, { ...batchCredit, amountEur: 160 });

  assert.equal(await server.getInvoiceStatus(firstCustomer.invoice), 'overdue');
  assert.equal(await server.getInvoiceStatus(customer.invoice), 'paid');
});

test('does not guess which debit a partial return of a batch is for', async () => {
  await server.signUpWithInvoice();
  const { batchReturn } = await exportOneDebit();

  assert.match(
    await server.importEntries(batchReturn),
    /0 returned.* 1 unmatched/,
  );
});

test('tells the customer why a debit came back', async () => {
  const { customer, debitReturn } = await exportOneDebit();

  await server.importEntries(debitReturn);

  const [payment] = await listPayments(customer);
  assert.equal(payment.failureCause, 'insufficient_funds');
});

test('a repeated statement changes nothing', async () => {
  const { batchCredit, debitReturn } = await exportOneDebit();
  await server.importEntries(batchCredit, debitReturn);

  const output = await server.importEntries(batchCredit, debitReturn);

  assert.match(output, /0 paid, 0 returned, 2 already recorded/);
});

test('a return in both camt.054 and camt.053 sends one e-mail', async () => {
  const { customer, endToEndId, debitReturn } = await exportOneDebit();

  const output = await importNotification(
    '<CdtDbtInd>DBIT</CdtDbtInd>',
    `<Refs><EndToEndId>${endToEndId}</EndToEndId></Refs>`,
  );
  await server.importEntries(debitReturn);

  assert.match(output, /1 returned/);
  assert.equal((await findEmails(server, customer.email, /overdue/)).length, 1);
});

test('an old return leaves an invoice alone that has been paid since', async () => {
  const { customer, debitReturn, getStatus } = await exportOneDebit();
  await server.importEntries(debitReturn);
  await customer.put('/payment-method', CARD_DETAILS);

  await server.importEntries(debitReturn);

  assert.equal(await getStatus(), 'paid');
});

test("an old batch booking does not pay a returned debit's retry", async () => {
  const { customer, batchCredit, debitReturn, getStatus } =
    await exportOneDebit();
  await server.importEntries(debitReturn);
  await customer.post(`/invoices/${customer.invoice.id}/payment`);
  await server.exportDebits();

  await server.importEntries(batchCredit);

  assert.equal(await getStatus(), 'open');
});

for (const [description, entryXml] of [
  [
    "a bank's fee that quotes a debit",
    '<CdtDbtInd>DBIT</CdtDbtInd><BkTxCd><Domn><Fmly><SubFmlyCd>CHRG</SubFmlyCd></Fmly></Domn></BkTxCd>',
  ],
  [
    'the reversal of a return',
    '<CdtDbtInd>CRDT</CdtDbtInd><RvslInd>true</RvslInd>',
  ],
]) {
  test(`leaves ${description} to the operator`, async () => {
    const { endToEndId } = await exportOneDebit();

    const output = await importNotification(
      entryXml,
      `<Refs><EndToEndId>${endToEndId}</EndToEndId></Refs>`,
    );

    assert.match(output, /0 paid, 0 returned.* 1 unmatched/);
  });
}

test('lists the credit of a debit that the operator marked as failed', async () => {
  const { customer, credit } = await exportOneDebit();
  await server.runCli('payments', 'mark-failed', customer.invoice.number);

  assert.match(await server.importEntries(credit), /1 unmatched/);
});

test('lists an unmatched transfer on one line, with its sender and purpose', async () => {
  const output = await importNotification(
    '<CdtDbtInd>CRDT</CdtDbtInd><BookgDt><Dt>2023-12-04</Dt></BookgDt>',
    '<RltdPties><Dbtr><Nm>Öztürk &amp; Söhne</Nm></Dbtr></RltdPties><RmtInf><Ustrd>Strom\nRE-7</Ustrd></RmtInf>',
  );

  assert.equal(
    output.split('\n')[0],
    'Unmatched: 2023-12-04 | +80.00 EUR | debtor Öztürk & Söhne | Strom RE-7',
  );
});

for (const [description, damageXml, expectedMessage] of [
  [
    'a truncated file',
    xml => xml.replace('</Document>', ''),
    /line \d+: unclosed tag/,
  ],
  [
    'a DOCTYPE',
    xml =>
      xml.replace(
        '<Document',
        '<!DOCTYPE Document [<!ENTITY a "b">]><Document',
      ),
    /line 2: a DOCTYPE is not allowed/,
  ],
]) {
  test(`refuses ${description} and changes nothing`, async () => {
    const { credit, getStatus } = await exportOneDebit();
    const xml = damageXml(
      renderStatement({ date: '2023-12-04', entries: [credit] }),
    );

    await assert.rejects(importText(server, 'bank', xml), expectedMessage);

    assert.equal(await getStatus(), 'open');
  });
}

test('refuses a file over 500 MB', async () => {
  const path = server.createPath();
  writeFileSync(path, '');
  truncateSync(path, 500_000_001);

  await assert.rejects(
    server.runCli('bank', 'import', path),
    /has 501 MB; the limit is 500 MB/,
  );
});

test('names a file that does not exist', async () => {
  const path = server.createPath();

  await assert.rejects(server.runCli('bank', 'import', path), {
    message: `Cannot read ${path}: ENOENT`,
  });
});
