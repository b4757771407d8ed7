import anyAscii from 'any-ascii';

const MAX_NAME_LENGTH = 70;

const GERMAN_REPLACEMENTS = {
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  '&': '+',
};

/** Text of any script in the Latin character set that every SEPA bank accepts. */
export function toSepaText(text, maxLength) {
  const germanText = text
    .normalize('NFC')
    .replace(/[ÄÖÜäöü&]/g, character => GERMAN_REPLACEMENTS[character]);
  const sepaText = anyAscii(germanText)
    .replace(/[^A-Za-z0-9/?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
  // One empty element would make the bank reject the whole file.
  return sepaText || 'NOTPROVIDED';
}

export function toSepaName(name) {
  return toSepaText(name, MAX_NAME_LENGTH);
}

/** What the customer reads on their bank statement. */
export function getRemittanceText({ invoiceNumber, contractNumber }) {
  return `Arnika Rechnung ${invoiceNumber} Vertrag ${contractNumber}`;
}
