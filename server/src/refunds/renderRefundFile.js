import { stringify } from 'csv-stringify/sync';
import { decryptText } from '../security/secrets.js';
import { getRemittanceText, toSepaName } from '../sepa/sepaText.js';

/** A batch of refunds as CSV, one transfer a row. */
export function renderRefundFile(config, batch, refunds) {
  const rows = refunds.map(refund => ({
    name: toSepaName(refund.accountHolder),
    iban: decryptText(config, refund.encryptedIban),
    amountEur: (-refund.amountEur).toFixed(2),
    remittance: getRemittanceText(refund),
    endToEndId: refund.endToEndId,
  }));
  return stringify(rows, { header: true, escape_formulas: true });
}
