import { randomBytes } from 'node:crypto';
import { Eta } from 'eta';
import { XMLParser } from 'fast-xml-parser';

/** The fake bank returns every debit of this account for insufficient funds. */
export const OVERDRAWN_IBAN = 'DE62370400440532013001';

const RETURN_FEE_EUR = 3;

const eta = new Eta({ views: import.meta.dirname });
const parser = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'DrctDbtTxInf',
});

/** What a bank reads from a pain.008 file. */
export function parseDebitFile(xml) {
  const { PmtInf } = parser.parse(xml).Document.CstmrDrctDbtInitn;
  return {
    batchId: PmtInf.PmtInfId,
    totalEur: Number(PmtInf.CtrlSum),
    collectionDate: PmtInf.ReqdColltnDt,
    creditorIban: PmtInf.CdtrAcct.Id.IBAN,
    debits: PmtInf.DrctDbtTxInf.map(debit => ({
      endToEndId: debit.PmtId.EndToEndId,
      amountEur: Number(debit.InstdAmt),
      iban: debit.DbtrAcct.Id.IBAN,
    })),
  };
}

/**
 * A camt.053 statement. An entry has amountEur, which is negative for money
 * going out, a batchId or an endToEndId, and optionally returnReason and status.
 */
export function renderStatement({ iban, date, entries }) {
  const id = randomBytes(12).toString('hex');
  return eta.render('statement', { id, iban, date, entries });
}

/** The statement that credits a debit file as one batch, and then books its returns. */
export function processDebitFile(xml) {
  const { batchId, totalEur, collectionDate, creditorIban, debits } =
    parseDebitFile(xml);
  const returns = debits
    .filter(({ iban }) => iban === OVERDRAWN_IBAN)
    .map(({ endToEndId, amountEur }) => ({
      endToEndId,
      amountEur: -(amountEur + RETURN_FEE_EUR),
      returnReason: 'AM04',
    }));
  return renderStatement({
    iban: creditorIban,
    date: collectionDate,
    entries: [{ batchId, amountEur: totalEur }, ...returns],
  });
}
