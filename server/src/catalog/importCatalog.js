import { dirname } from 'node:path';
import { runTransaction } from '../database/query.js';
import {
  ImportError,
  readImportFile,
  removeDuplicates,
} from '../imports/importFile.js';
import { parseCsvTable, requireColumns } from '../imports/parseCsvTable.js';
import {
  PERK_FORMAT,
  SOLAR_PARTNER_FORMAT,
  SUPPLIER_FORMAT,
} from './partnerFormats.js';
import { PRODUCT_FORMAT } from './productFormat.js';

/**
 * One kind of file for `catalog import`.
 * @typedef {object} CatalogFormat
 * @property {string} label
 * @property {string[]} columnNames The first one identifies a row.
 * @property {(rows: object[], options: { directory: string, printProgress?: Function }) => object[] | Promise<object[]>} parseRows
 * @property {(db: object, entries: object[]) => Promise<number>} saveEntries
 *   Resolves to the number of new or changed entries.
 * @property {(db: object, entries: object[]) => Promise<number>} [withdrawOthers]
 *   Removes what is stored but not among entries, and resolves to its count.
 */

/** @type {CatalogFormat[]} */
export const CATALOG_FORMATS = [
  SUPPLIER_FORMAT,
  PRODUCT_FORMAT,
  PERK_FORMAT,
  SOLAR_PARTNER_FORMAT,
];

const MAX_ROW_COUNT = 2000;

const COLUMNS = Object.fromEntries(
  CATALOG_FORMATS.flatMap(format => format.columnNames).map(name => [
    name,
    new RegExp(`^${name}$`, 'i'),
  ]),
);

// The first of equals wins, because solar partners have the suppliers' columns too.
function findFormat({ headers }) {
  const matchCounts = CATALOG_FORMATS.map(
    ({ columnNames }) => columnNames.filter(name => headers[name]).length,
  );
  return CATALOG_FORMATS[matchCounts.indexOf(Math.max(...matchCounts))];
}

function requireRowCount({ headerLine, rows }, { allowEmpty }) {
  if (rows.length === 0 && !allowEmpty) {
    throw new ImportError(
      headerLine,
      'no row follows the header; to withdraw the whole list, pass --allow-empty',
    );
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(
      headerLine,
      `the file has ${rows.length} rows, and the limit is ${MAX_ROW_COUNT}`,
    );
  }
}

/** Imports a file of one CatalogFormat, and returns a summary for the operator. */
export async function importCatalog(
  { pool, printProgress },
  path,
  options = {},
) {
  const table = parseCsvTable(await readImportFile(path), COLUMNS);
  const format = findFormat(table);
  requireColumns(table, format.columnNames);
  requireRowCount(table, options);

  const [keyName] = format.columnNames;
  const rows = removeDuplicates(table.rows, {
    keyName,
    getKey: row => row[keyName].toUpperCase(),
  });
  const entries = await format.parseRows(rows, {
    directory: dirname(path),
    printProgress,
  });

  return runTransaction(pool, async db => {
    const changedCount = await format.saveEntries(db, entries);
    const withdrawnCount = (await format.withdrawOthers?.(db, entries)) ?? 0;
    return `${format.label}: ${changedCount} new or changed, ${entries.length - changedCount} unchanged, ${withdrawnCount} withdrawn.`;
  });
}
