import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../errors.js';

const MAX_FILE_MB = 32;

/** Refuses a file for the content of one line. */
export class ImportError extends OperatorError {
  constructor(line, cause) {
    super(`Line ${line}: ${cause}. Nothing was imported.`);
  }
}

/** The text of an operator's UTF-8 file, with \n as its only line break. */
export async function readImportFile(path) {
  try {
    if ((await stat(path)).size > MAX_FILE_MB * 1024 * 1024) {
      throw new Error(`the file is larger than ${MAX_FILE_MB} MB`);
    }
    return new TextDecoder()
      .decode(await readFile(path))
      .replace(/\r\n?/g, '\n');
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`);
  }
}

/**
 * Drops entries that repeat an earlier one. Two entries with the same key and
 * different values refuse the file, since it does not say which one counts.
 */
export function removeDuplicates(entries, { keyName, getKey }) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const earlierEntry = entriesByKey.get(getKey(entry));
    if (!earlierEntry) {
      entriesByKey.set(getKey(entry), entry);
    } else if (
      Object.keys(entry).some(
        name => name !== 'line' && entry[name] !== earlierEntry[name],
      )
    ) {
      throw new ImportError(
        entry.line,
        `same ${keyName} as line ${earlierEntry.line}, with another value`,
      );
    }
  }
  return [...entriesByKey.values()];
}
