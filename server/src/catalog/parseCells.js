import { emailSchema } from '../http/schemas.js';
import { CellError } from '../imports/parseCsvTable.js';
import { catalogIdSchema } from './schemas.js';

const REPLACEMENT_CHARACTER = '\ufffd';

/** A cell's text with its line breaks, and without empty lines and repeated spaces. */
export function parseTextCell(row, columnName, maxLength) {
  const text = row[columnName]
    .normalize()
    .replace(/\s+/g, spaces => (spaces.includes('\n') ? '\n' : ' '));
  if (text === '') {
    throw new CellError(row, columnName, 'is empty');
  }
  if (text.length > maxLength) {
    throw new CellError(
      row,
      columnName,
      `is longer than ${maxLength} characters`,
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER) || /[^\P{Cc}\n]/u.test(text)) {
    throw new CellError(
      row,
      columnName,
      'has an unreadable character; save the file as CSV in UTF-8',
    );
  }
  return text;
}

/** The `{ en, de }` of the columns <fieldName>En and <fieldName>De. */
export function parseLocalizedCells(row, fieldName, maxLength) {
  return {
    en: parseTextCell(row, `${fieldName}En`, maxLength),
    de: parseTextCell(row, `${fieldName}De`, maxLength),
  };
}

function parseSchemaCell(row, columnName, schema, expectation) {
  const { success, data } = schema.safeParse(row[columnName]);
  if (!success) {
    throw new CellError(row, columnName, `is not ${expectation}`);
  }
  return data;
}

export function parseIdCell(row, columnName) {
  return parseSchemaCell(
    row,
    columnName,
    catalogIdSchema,
    '1 to 40 letters, digits, hyphens or underscores',
  );
}

export function parseEmailCell(row) {
  return parseSchemaCell(row, 'email', emailSchema, 'one e-mail address');
}

/** One of categories; "E-mobility" is read as e_mobility. */
export function parseCategoryCell(row, categories) {
  const category = row.category.toLowerCase().replace(/[\s-]+/g, '_');
  if (!categories.includes(category)) {
    throw new CellError(
      row,
      'category',
      `is not one of ${categories.join(', ')}`,
    );
  }
  return category;
}
