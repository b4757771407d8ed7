import { parse } from 'csv-parse/sync';
import { ImportError } from './importFile.js';

const DELIMITERS = [';', '\t', ',', '|'];
const MAX_HEADER_LINE = 20;

/**
 * @typedef {object} CsvTable
 * @property {number} headerLine
 * @property {Record<string, string>} headers The header text of each column found.
 * @property {Array<{ line: number } & Record<string, string>>} rows
 */

function findColumnName(columns, headerText) {
  const normalizedText = headerText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
  return Object.keys(columns).find(name => columns[name].test(normalizedText));
}

// A title can begin with a column's name too, so the line that names most wins.
function findHeader(text, columns) {
  let header = { columnCount: 0 };
  text.split('\n', MAX_HEADER_LINE).forEach((lineText, index) => {
    for (const delimiter of DELIMITERS.filter(mark =>
      lineText.includes(mark),
    )) {
      const columnCount = lineText
        .split(delimiter)
        .filter(cell => findColumnName(columns, cell)).length;
      if (columnCount > header.columnCount) {
        header = { columnCount, line: index + 1, delimiter };
      }
    }
  });
  if (header.columnCount === 0) {
    throw new ImportError(
      1,
      `no header with the columns ${Object.keys(columns).join(', ')} in this UTF-8 text`,
    );
  }
  return header;
}

function parseRecords(text, { line, delimiter }) {
  try {
    return parse(text, {
      delimiter,
      from_line: line,
      record_delimiter: '\n',
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines }) => ({ line: lines, cells }),
    });
  } catch (error) {
    throw new ImportError(error.lines, error.message);
  }
}

function getColumnIndexes(columns, { line, cells }) {
  const columnIndexes = new Map();
  cells.forEach((cell, index) => {
    const name = findColumnName(columns, cell);
    if (columnIndexes.has(name)) {
      throw new ImportError(line, `more than one column for ${name}`);
    }
    if (name) {
      columnIndexes.set(name, index);
    }
  });
  return columnIndexes;
}

/**
 * Reads CSV text as spreadsheets save it. columns maps each column's name to a
 * pattern for its header, which is tested in lower case and without
 * punctuation. Title rows, empty rows and other columns are ignored.
 * @returns {CsvTable}
 */
export function parseCsvTable(text, columns) {
  const [header, ...records] = parseRecords(text, findHeader(text, columns));
  const columnIndexes = getColumnIndexes(columns, header);
  const columnCount = header.cells.findLastIndex(Boolean) + 1;

  function createRow({ line, cells }) {
    if (cells.findLastIndex(Boolean) >= columnCount) {
      throw new ImportError(
        line,
        `more cells than the header's ${columnCount}; decimal commas need quotes or semicolons`,
      );
    }
    const row = { line };
    for (const [name, index] of columnIndexes) {
      row[name] = cells[index]?.trim() ?? '';
    }
    return row;
  }

  // Files that were joined repeat their header.
  const rows = records
    .filter(({ cells }) =>
      cells.some((cell, index) => cell !== header.cells[index]),
    )
    .map(createRow);
  return { headerLine: header.line, headers: createRow(header), rows };
}

/** Refuses a CsvTable that lacks one of columnNames. */
export function requireColumns({ headerLine, headers }, columnNames) {
  const missingName = columnNames.find(name => !headers[name]);
  if (missingName) {
    throw new ImportError(headerLine, `the column ${missingName} is missing`);
  }
}

/** Refuses a file for the cell of one row and column. */
export class CellError extends ImportError {
  constructor(row, columnName, cause) {
    super(
      row.line,
      `${columnName} ${JSON.stringify(row[columnName].slice(0, 60))} ${cause}`,
    );
  }
}
