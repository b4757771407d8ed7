import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { OperatorError } from '../errors.js';
import { parseStatement } from './parseStatement.js';

const STATEMENT_XML = `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08">
  <BkToCstmrStmt><Stmt><Ntry>
    <Amt Ccy="EUR">83.00</Amt>
    <CdtDbtInd>DBIT</CdtDbtInd>
    <Sts><Cd>BOOK</Cd></Sts>
    <NtryDtls>
      <Btch><PmtInfId>BATCH-1</PmtInfId></Btch>
      <TxDtls>
        <Refs><EndToEndId>00123E45</EndToEndId></Refs>
        <Chrgs><Rcrd><Amt Ccy="EUR">3.00</Amt></Rcrd></Chrgs>
        <RltdPties><Dbtr><Pty><Nm>Weber &amp; Söhne</Nm></Pty></Dbtr></RltdPties>
        <RtrInf><Rsn><Cd>AC04</Cd></Rsn></RtrInf>
      </TxDtls>
    </NtryDtls>
  </Ntry></Stmt></BkToCstmrStmt>
</Document>`;

const EXPECTED_BOOKING = {
  amount: '83.00',
  currency: 'EUR',
  direction: 'DBIT',
  status: 'BOOK',
  paymentInformationId: 'BATCH-1',
  transactions: [
    {
      endToEndId: '00123E45',
      debtorName: 'Weber & Söhne',
      returnReason: 'AC04',
    },
  ],
};

for (const [description, xml] of [
  ['camt.053.001.08', STATEMENT_XML],
  [
    'camt.053.001.02',
    STATEMENT_XML.replace('<Cd>BOOK</Cd>', 'BOOK').replace(/<\/?Pty>/g, ''),
  ],
  [
    'camt.054',
    STATEMENT_XML.replaceAll('CstmrStmt', 'CstmrDbtCdtNtfctn').replaceAll(
      'Stmt',
      'Ntfctn',
    ),
  ],
  [
    'namespace prefixes',
    STATEMENT_XML.replace(/<(\/?)(?=[A-Z])/g, '<$1ns2:').replace(
      'xmlns',
      'xmlns:ns2',
    ),
  ],
  [
    'a byte order mark and CRLF',
    `\ufeff${STATEMENT_XML.replaceAll('\n', '\r\n')}`,
  ],
  [
    'CDATA and padded values',
    STATEMENT_XML.replace('00123E45', '\n <![CDATA[00123E45]]> '),
  ],
]) {
  test(`reads ${description}`, async () => {
    assert.deepEqual(await parseStatement([xml]), [EXPECTED_BOOKING]);
  });
}

for (const name of ['Stmt', 'Ntry', 'NtryDtls']) {
  test(`reads a second ${name}`, async () => {
    const xml = STATEMENT_XML.replace(
      new RegExp(`<${name}>[^]*</${name}>`),
      '$&$&',
    );

    assert.deepEqual(await parseStatement([xml]), [
      EXPECTED_BOOKING,
      EXPECTED_BOOKING,
    ]);
  });
}

test('reads a file that arrives one character at a time', async () => {
  assert.deepEqual(await parseStatement([...STATEMENT_XML]), [
    EXPECTED_BOOKING,
  ]);
});

for (const [description, xml, expectedMessage] of [
  ['an empty file', '', /line 1: document must contain a root element/],
  [
    'a debit file',
    '<Document><CstmrDrctDbtInitn/></Document>',
    /neither a camt.053 nor a camt.054/,
  ],
  [
    'a decimal comma',
    STATEMENT_XML.replace('83.00', '83,00'),
    /line 16: Amt "83,00"/,
  ],
  [
    'an entry without a direction',
    STATEMENT_XML.replace('DBIT', ''),
    /line 16: CdtDbtInd ""/,
  ],
  [
    'an undefined entity',
    STATEMENT_XML.replace('&amp;', '&name;'),
    /line 12: undefined entity/,
  ],
  ['deep nesting', '<a>'.repeat(100), /nested deeper than 40/],
]) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(parseStatement([xml]), expectedMessage);
  });
}

test('refuses a statement that is cut off anywhere', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(STATEMENT_XML.length - 1), length =>
      assert.rejects(
        parseStatement([STATEMENT_XML.slice(0, length)]),
        OperatorError,
      ),
    ),
    { seed: 20240101 },
  );
});
