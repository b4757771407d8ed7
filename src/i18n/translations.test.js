import { TRANSLATION_FORMATS } from '@arnika/domain';
import i18n from '.';
import de from './de';
import en from './en';

const PLACEHOLDER = /{{\s*([\w.]+)\s*(?:,\s*(\w+)\s*)?}}/g;

function listTexts(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [
      key,
      new Set([...text.matchAll(PLACEHOLDER)].map(([, name]) => name)),
    ]),
  );
}

test('German and English have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

test('every placeholder names a known format', () => {
  const unknownFormats = listTexts({ en, de })
    .flatMap(([, text]) => [...text.matchAll(PLACEHOLDER)])
    .map(([, , format]) => format)
    .filter(format => format && !(format in TRANSLATION_FORMATS));

  expect(unknownFormats).toEqual([]);
});

test('formats placeholders in the language of the text', () => {
  const text = i18n.t('example', {
    defaultValue: '{{amountEur, wholeEur}} ab {{startDate, longDate}}',
    lng: 'de',
    amountEur: 1200,
    startDate: '2027-03-01',
  });

  expect(text).toBe('1.200\u00a0€ ab 1. März 2027');
});
