const ENGLISH_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.(\d*))?$/;
const GERMAN_NUMBER = /^([1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,(\d*))?$/;

/**
 * Reads a non-negative number as a customer types it, or returns null.
 * Both notations are accepted; language decides where both fit, as in "1.234".
 */
export function parseDecimalInput(text, language) {
  const compactText = text.replace(/\s/g, '').replace(/^0+(?=\d)/, '');
  const englishMatch = ENGLISH_NUMBER.exec(compactText);
  const germanMatch = GERMAN_NUMBER.exec(compactText);
  const match =
    language === 'de'
      ? (germanMatch ?? englishMatch)
      : (englishMatch ?? germanMatch);
  if (!match) {
    return null;
  }
  const [, integerPart, fractionPart = ''] = match;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}
