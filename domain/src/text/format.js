import { createBerlinMoment } from '../time/berlinMoment.js';

export const LANGUAGES = ['en', 'de'];

const NUMBER_LOCALES = { en: 'en-GB', de: 'de-DE' };

const DATE_PATTERNS = {
  date: { en: 'D MMM YYYY', de: 'D. MMM YYYY' },
  longDate: { en: 'D MMMM YYYY', de: 'D. MMMM YYYY' },
  dayMonth: { en: 'D MMMM', de: 'D. MMMM' },
  weekdayDate: { en: 'ddd, D MMM YYYY', de: 'ddd, D. MMM YYYY' },
  weekday: { en: 'dddd', de: 'dddd' },
  month: { en: 'MMMM', de: 'MMMM' },
  shortMonth: { en: 'MMM', de: 'MMM' },
  monthYear: { en: 'MMMM YYYY', de: 'MMMM YYYY' },
  year: { en: 'YYYY', de: 'YYYY' },
  day: { en: 'D', de: 'D' },
  hour: { en: 'HH', de: 'HH' },
  time: { en: 'HH:mm', de: 'HH:mm' },
  dateTime: { en: 'D MMM YYYY, HH:mm', de: 'D. MMM YYYY, HH:mm' },
};

const NO_BREAK_SPACE = '\u00a0';

// Constructing an Intl.NumberFormat is slow, on Hermes above all.
const numberFormats = new Map();

/** A number with separators and between minimum and maximum decimals. */
export function formatNumber(
  value,
  language,
  minimumFractionDigits = 0,
  maximumFractionDigits = minimumFractionDigits,
) {
  const key = `${language}:${minimumFractionDigits}:${maximumFractionDigits}`;
  if (!numberFormats.has(key)) {
    const numberFormat = new Intl.NumberFormat(NUMBER_LOCALES[language], {
      minimumFractionDigits,
      maximumFractionDigits,
    });
    numberFormats.set(key, numberFormat);
  }
  const digits = numberFormats.get(key).format(Math.abs(value));
  const isNegative = value < 0 && /[1-9]/.test(digits);
  return isNegative ? `−${digits}` : digits;
}

function addEuroSign(numberText, language) {
  return language === 'de'
    ? `${numberText}${NO_BREAK_SPACE}€`
    : numberText.replace(/\d/, '€$&');
}

/** "€52.40" or "52,40 €". */
export function formatEur(amountEur, language) {
  return addEuroSign(formatNumber(amountEur, language, 2), language);
}

/** "€80" or "80 €", rounded to whole euros. */
export function formatWholeEur(amountEur, language) {
  return addEuroSign(formatNumber(amountEur, language), language);
}

/** "1,234.5 kWh", with up to maximumFractionDigits decimals. */
export function formatKwh(valueKwh, language, maximumFractionDigits = 3) {
  const numberText = formatNumber(valueKwh, language, 0, maximumFractionDigits);
  return `${numberText}${NO_BREAK_SPACE}kWh`;
}

/** "24.15 ct", with up to maximumFractionDigits decimals. */
export function formatCt(priceCt, language, maximumFractionDigits = 2) {
  const numberText = formatNumber(priceCt, language, 0, maximumFractionDigits);
  return `${numberText}${NO_BREAK_SPACE}ct`;
}

/** A date, or an instant in Berlin time. style is a key of DATE_PATTERNS. */
export function formatDate(dateOrInstant, language, style = 'date') {
  return createBerlinMoment(dateOrInstant)
    .locale(language)
    .format(DATE_PATTERNS[style][language]);
}

/**
 * The formats that translations name, as in "{{amountEur, eur}}" or
 * "{{startDate, longDate}}". Each takes (value, language).
 */
export const TRANSLATION_FORMATS = {
  eur: (value, language) => formatEur(value, language),
  wholeEur: (value, language) => formatWholeEur(value, language),
  kwh: (value, language) => formatKwh(value, language),
  wholeKwh: (value, language) => formatKwh(value, language, 0),
  ct: (value, language) => formatCt(value, language),
  number: (value, language) => formatNumber(value, language, 0, 3),
  ...Object.fromEntries(
    Object.keys(DATE_PATTERNS).map(style => [
      style,
      (value, language) => formatDate(value, language, style),
    ]),
  ),
};
