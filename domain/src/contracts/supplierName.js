const LEGAL_FORMS = /\b(ag|co|eg|gmbh|kg|kgaa|mbh|se)\b/g;
const GERMAN_TRANSCRIPTIONS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/**
 * The key under which spellings of a supplier's name match. It ignores letter
 * case, spaces, punctuation, transcribed umlauts and the legal form.
 */
export function normalizeSupplierName(name) {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüß]/g, letter => GERMAN_TRANSCRIPTIONS[letter])
    .replace(LEGAL_FORMS, '')
    .replace(/[\s.,&+'()-]/g, '');
}
