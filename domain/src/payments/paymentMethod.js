import { isSEPACountry, isValidIBAN } from 'ibantools';

export const MAX_ACCOUNT_HOLDER_LENGTH = 100;

/** An IBAN in upper case, without separators or a pasted "IBAN" label. */
export function normalizeIban(text) {
  return text
    .replace(/[\s.:-]/g, '')
    .toUpperCase()
    .replace(/^IBAN/, '');
}

/** A violation unless text is the IBAN of an account in the SEPA area. */
export function validateIban(text) {
  const iban = normalizeIban(text);
  if (!isValidIBAN(iban)) {
    return { code: 'IBAN_INVALID', field: 'iban' };
  }
  return isSEPACountry(iban.slice(0, 2))
    ? null
    : { code: 'IBAN_OUTSIDE_SEPA', field: 'iban' };
}

/** A violation unless name is filled in and short enough. */
export function validateAccountHolder(name) {
  const field = 'accountHolder';
  const { length } = name.trim();
  if (length === 0) {
    return { code: 'ACCOUNT_HOLDER_REQUIRED', field };
  }
  const values = { maximum: MAX_ACCOUNT_HOLDER_LENGTH };
  return length > MAX_ACCOUNT_HOLDER_LENGTH
    ? { code: 'TEXT_TOO_LONG', field, values }
    : null;
}

/** A card number without spaces or hyphens. */
export function normalizeCardNumber(text) {
  return text.replace(/[\s-]/g, '');
}

function hasLuhnChecksum(digits) {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const weightedDigit = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (weightedDigit > 9 ? weightedDigit - 9 : weightedDigit);
  }, 0);
  return checksum % 10 === 0;
}

/** A violation unless text has the length and check digit of a card number. */
export function validateCardNumber(text) {
  const digits = normalizeCardNumber(text);
  return /^\d{12,19}$/.test(digits) && hasLuhnChecksum(digits)
    ? null
    : { code: 'CARD_NUMBER_INVALID', field: 'cardNumber' };
}

/** 'MM/YY' for "3/29", "0329" or "03.2029". Any other text is unchanged. */
export function normalizeCardExpiry(text) {
  const match =
    /^(\d\d?)[\s/.-]+(?:20)?(\d\d)$/.exec(text.trim()) ??
    /^(\d\d)(?:20)?(\d\d)$/.exec(text.trim());
  return match ? `${match[1].padStart(2, '0')}/${match[2]}` : text;
}

/** A violation unless text is a month and year, and not before today's month. */
export function validateCardExpiry(text, today) {
  const match = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(normalizeCardExpiry(text));
  if (!match) {
    return { code: 'CARD_EXPIRY_INVALID', field: 'expiry' };
  }
  const [, month, year] = match;
  return `20${year}-${month}` < today.slice(0, 7)
    ? { code: 'CARD_EXPIRED', field: 'expiry' }
    : null;
}

/** A violation unless cvc has three or four digits. */
export function validateCardCvc(cvc) {
  return /^\d{3,4}$/.test(cvc.trim())
    ? null
    : { code: 'CARD_CVC_INVALID', field: 'cvc' };
}

/** The first violation in the details of a SEPA account or a card. */
export function validatePaymentMethod(details, today) {
  if (details.type === 'sepa') {
    return (
      validateAccountHolder(details.accountHolder) ?? validateIban(details.iban)
    );
  }
  return (
    validateCardNumber(details.cardNumber) ??
    validateCardExpiry(details.expiry, today) ??
    validateCardCvc(details.cvc)
  );
}
