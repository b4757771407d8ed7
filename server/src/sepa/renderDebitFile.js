import { renderTemplate } from '../i18n/renderTemplate.js';
import { decryptText } from '../security/secrets.js';
import { getRemittanceText, toSepaName, toSepaText } from './sepaText.js';

const EEA_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  );

const DEBITS_PER_CHUNK = 1000;

// The SEPA Core scheme needs the address only if the debtor's bank is outside the EEA.
function getDebtorAddress(iban, { street, postcode, city }) {
  return EEA_COUNTRIES.includes(iban.slice(0, 2))
    ? null
    : { street: toSepaText(street, 70), postcode, city: toSepaText(city, 35) };
}

function describeDebit(config, debit) {
  const iban = decryptText(config, debit.encryptedIban);
  return {
    ...debit,
    iban,
    name: toSepaName(debit.accountHolder),
    address: getDebtorAddress(iban, debit),
    remittance: getRemittanceText(debit),
  };
}

/** Yields a batch of direct debits as pain.008.001.08, in chunks of text. */
export function* renderDebitFile(config, batch, debits) {
  const { company } = config.supplier;
  const creditor = { ...company, name: toSepaName(company.name) };
  yield renderTemplate('sepa/header', 'de', { batch, creditor });
  for (let index = 0; index < debits.length; index += DEBITS_PER_CHUNK) {
    yield renderTemplate('sepa/debits', 'de', {
      debits: debits
        .slice(index, index + DEBITS_PER_CHUNK)
        .map(debit => describeDebit(config, debit)),
    });
  }
  yield renderTemplate('sepa/footer', 'de');
}
