import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  CARD_DETAILS,
  SEPA_DETAILS,
} from '../../../test/helpers/customerFlows.js';
import { setUpPaymentServer } from '../../../test/helpers/paymentFlows.js';

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

test('writes each debit, with their count and exact sum', async () => {
  await server.signUpWithInvoice({ totalEur: 0.1 });
  await server.signUpWithInvoice({ totalEur: 0.2 });

  const xml = await server.exportText('sepa');

  assert.match(xml, /<NbOfTxs>2<\/NbOfTxs>\s*<CtrlSum>0\.30<\/CtrlSum>/);
  assert.deepEqual(xml.match(/(?<=<InstdAmt Ccy="EUR">)[^<]+/g), [
    '0.10',
    '0.20',
  ]);
});

test("names the customer's mandate and its date", async () => {
  const customer = await server.signUpWithInvoice();
  const { body } = await customer.get('/payment-method');

  const xml = await server.exportText('sepa');

  assert.ok(
    xml.includes(
      `<MndtId>${body.mandateReference}</MndtId><DtOfSgntr>2023-12-01<`,
    ),
  );
});

test("collects on the first banking day after Berlin's date", async () => {
  await server.signUpWithInvoice();
  server.context.clock.set('2023-12-21T23:30:00Z');

  const { collectionDate } = await server.exportDebits();

  assert.equal(collectionDate, '2023-12-27');
});

test("gives the debtor's address for a bank outside the EEA", async () => {
  await server.signUpWithInvoice({
    city: 'Köln',
    paymentMethod: { ...SEPA_DETAILS, iban: 'CH9300762011623852957' },
  });

  assert.match(
    await server.exportText('sepa'),
    /<StrtNm>Kastanienallee 24<\/StrtNm><PstCd>10115<\/PstCd><TwnNm>Koeln</,
  );
});

test("withholds the debtor's address within the EEA", async () => {
  await server.signUpWithInvoice();

  assert.doesNotMatch(await server.exportText('sepa'), /Kastanienallee/);
});

test('exports neither card payments nor refunds', async () => {
  await server.signUpWithInvoice({ paymentMethod: CARD_DETAILS });
  await server.signUpWithInvoice({ totalEur: -20 });

  assert.equal(await server.exportText('sepa'), null);
});

test('lists the latest batch first', async () => {
  await server.signUpWithInvoice();
  server.context.clock.set('2024-01-02T09:00:00Z');
  const { batchId } = await server.exportDebits();

  const [firstLine] = (await server.runCli('sepa', 'list')).split('\n');

  assert.equal(firstLine, `${batchId} (1 debit, €80.00, for 2024-01-03)`);
});
