import { ImportError, removeDuplicates } from '../imports/importFile.js';
import {
  CellError,
  parseCsvTable,
  requireColumns,
} from '../imports/parseCsvTable.js';
import { parseNumberColumn } from '../imports/parseNumberColumn.js';
import { parseDateCell } from '../imports/parseTimeColumn.js';

const PRICE_LIMITS = { minimum: 1, maximum: 999, decimalCount: 3 };
const FEE_LIMITS = { minimum: 0, maximum: 999, decimalCount: 2 };

const TARIFF_NUMBERS = {
  workPriceCt: PRICE_LIMITS,
  baseFeeEur: FEE_LIMITS,
  dynamicComponentCt: PRICE_LIMITS,
  expectedDynamicPriceCt: PRICE_LIMITS,
};
const OFFER_NUMBERS = { priceCapCt: PRICE_LIMITS, monthlyFeeEur: FEE_LIMITS };

const COLUMNS = Object.fromEntries(
  [
    'postcodes',
    'validFrom',
    ...Object.keys({ ...TARIFF_NUMBERS, ...OFFER_NUMBERS }),
  ].map(name => [name, new RegExp(`^${name}$`, 'i')]),
);

function parseNumbers(table, limitsByColumn) {
  requireColumns(table, Object.keys(limitsByColumn));
  const entries = table.rows.map(({ line }) => ({ line }));
  for (const [name, limits] of Object.entries(limitsByColumn)) {
    parseNumberColumn(table.rows, name, limits).forEach((value, index) => {
      entries[index][name] = value;
    });
  }
  return entries;
}

// A prefix needs its asterisk, because a spreadsheet saves 01067 as 1067.
function parsePostcodePrefix(row) {
  if (!/^(\d{5}|\d{0,5}\*)$/.test(row.postcodes)) {
    throw new CellError(
      row,
      'postcodes',
      'is not five digits, a prefix like 01* or * for all',
    );
  }
  return row.postcodes.replace('*', '');
}

function parseTariffs(table) {
  requireColumns(table, ['postcodes', 'validFrom']);
  const tariffs = parseNumbers(table, TARIFF_NUMBERS).map((numbers, index) => ({
    ...numbers,
    postcodePrefix: parsePostcodePrefix(table.rows[index]),
    validFrom: parseDateCell(table.rows[index], 'validFrom'),
  }));
  return removeDuplicates(tariffs, {
    keyName: 'postcodes and validFrom',
    getKey: tariff => `${tariff.postcodePrefix} ${tariff.validFrom}`,
  });
}

function parseOffers(table) {
  return removeDuplicates(parseNumbers(table, OFFER_NUMBERS), {
    keyName: 'priceCapCt',
    getKey: offer => offer.priceCapCt,
  });
}

/** Reads CSV text as `{ tariffs }` or `{ offers }`, whichever its header names. */
export function parseTariffFile(text) {
  const table = parseCsvTable(text, COLUMNS);
  const { headers, headerLine } = table;
  if (headers.priceCapCt && headers.workPriceCt) {
    throw new ImportError(
      headerLine,
      'tariffs and cap offers need separate files',
    );
  }
  return headers.priceCapCt
    ? { offers: parseOffers(table) }
    : { tariffs: parseTariffs(table) };
}
