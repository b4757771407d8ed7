import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { validateXML } from 'xmllint-wasm';
import { processDebitFile, OVERDRAWN_IBAN } from '../../dev/bank/fakeBank.js';
import { SEPA_DETAILS } from '../helpers/customerFlows.js';
import { importText } from '../helpers/meteringFlows.js';
import { listPayments, setUpPaymentServer } from '../helpers/paymentFlows.js';

const server = setUpPaymentServer();

function readReferenceFile(fileName) {
  return readFileSync(
    join(process.env.REFERENCE_DATA_DIRECTORY, 'iso20022', fileName),
    'utf8',
  );
}

async function assertValidXml(xml, schemaFileName) {
  const { valid, rawOutput } = await validateXML({
    xml,
    schema: readReferenceFile(schemaFileName),
  });
  assert.ok(valid, rawOutput);
}

function addDebit(account, order) {
  return server.signUpWithInvoice({
    paymentMethod: { ...SEPA_DETAILS, ...account },
    ...order,
  });
}

test('the debit file validates against the GBIC 5 schema', async () => {
  await addDebit({ accountHolder: 'Łukasz Öztürk & Söhne' });
  await addDebit({ accountHolder: `<b>"O'Brien"</b> ]]> 李娜` });
  await addDebit({ accountHolder: 'Ü'.repeat(100) });
  await addDebit(
    { iban: 'CH9300762011623852957' },
    { city: 'Hellschen-Heringsand-Unterschaar bei Büsum' },
  );

  await assertValidXml(
    await server.exportText('sepa'),
    'pain.008.001.08_GBIC_5.xsd',
  );
});

test("the fake bank's statement validates against camt.053", async () => {
  await addDebit({});
  await addDebit({ iban: OVERDRAWN_IBAN });

  await assertValidXml(
    processDebitFile(await server.exportText('sepa')),
    'camt.053.001.08.xsd',
  );
});

test('finds the one return in the returned-debit sample', async () => {
  const output = await importText(
    server,
    'bank',
    readReferenceFile('camt.053-returned-debit.xml'),
  );

  assert.match(
    output,
    /^Unmatched: 2022-01-21 \| -15.50 EUR \| MANDATE123-05.01.2022 \| return MD06 .*\n.* 1 unmatched\.$/,
  );
});

test("the sample's return of 15.50 € fails our debit of 10.00 €", async () => {
  const customer = await server.signUpWithInvoice({ totalEur: 10 });
  const { debits } = await server.exportDebits();
  const xml = readReferenceFile('camt.053-returned-debit.xml').replaceAll(
    'MANDATE123-05.01.2022',
    debits[0].endToEndId,
  );

  await importText(server, 'bank', xml);

  const [{ amountEur, status, failureCause }] = await listPayments(customer);
  assert.deepEqual(
    [amountEur, status, failureCause],
    [10, 'failed', 'objection'],
  );
});

for (const [fileName, expectedReferences] of [
  ['camt.053-batch-transfer.xml', ['Transfer-0001/09', 'Transfer-0002/09']],
  [
    'camt.054-notification.xml',
    [
      'UXC06170000006PI00001EE00001',
      'UXC06170000006PI00001EE00002',
      'UXC06170000006PI00001EE00002',
    ],
  ],
]) {
  test(`lists the transactions of ${fileName} as unmatched`, async () => {
    const output = await importText(
      server,
      'bank',
      readReferenceFile(fileName),
    );

    const references = output
      .match(/^Unmatched.*/gm)
      .map(line => line.split(' | ')[2]);
    assert.deepEqual(references, expectedReferences);
  });
}
