import { parseDecimalInput } from '@arnika/domain';
import { CellError } from './parseCsvTable.js';

// "1.234" is a fraction in English and a whole number in German.
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}[.,]\d{3}$/;

const SCIENTIFIC_NUMBER = /^-?\d([.,]\d+)?e[+-]?\d+$/i;

// Spreadsheets write 0.07 as 0.07000000000000001.
const FLOAT_TOLERANCE = 1e-9;

function detectNumberLanguage(texts) {
  const separatedTexts = texts.filter(text => /[.,]/.test(text));
  const sample =
    separatedTexts.find(text => !AMBIGUOUS_NUMBER.test(text)) ??
    separatedTexts[0];
  return /,\d*$/.test(sample) ? 'de' : 'en';
}

function parseSignedNumber(text, language) {
  if (SCIENTIFIC_NUMBER.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const magnitude = parseDecimalInput(
    text.replace(/^[-−+]/, '').replace(/^[.,]\d/, '0$&'),
    language,
  );
  return magnitude && /^[-−]/.test(text) ? -magnitude : magnitude;
}

/**
 * The numbers in one column of rows, with null for an empty cell if the column
 * isOptional. The column as a whole decides between decimal point and comma.
 */
export function parseNumberColumn(
  rows,
  columnName,
  { minimum, maximum, decimalCount, isOptional = false },
) {
  const language = detectNumberLanguage(rows.map(row => row[columnName] ?? ''));
  return rows.map(row => {
    if (isOptional && !row[columnName]) {
      return null;
    }
    const value = parseSignedNumber(row[columnName], language);
    if (value === null) {
      throw new CellError(row, columnName, 'is not a number');
    }
    if (value < minimum) {
      throw new CellError(
        row,
        columnName,
        minimum === 0 ? 'is negative' : `is below ${minimum}`,
      );
    }
    if (value > maximum) {
      throw new CellError(row, columnName, `is above ${maximum}`);
    }
    const roundedValue = Number(value.toFixed(decimalCount));
    if (Math.abs(roundedValue - value) > FLOAT_TOLERANCE) {
      throw new CellError(
        row,
        columnName,
        `has more than ${decimalCount} decimals`,
      );
    }
    return roundedValue;
  });
}
