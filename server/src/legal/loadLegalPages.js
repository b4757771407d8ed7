import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, LEGAL_PAGE_NAMES } from '@arnika/domain';
import { OperatorError } from '../errors.js';

function readHtmlFile(path) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    throw new OperatorError(`Cannot use ${path}:\n${error.message}`);
  }
}

function readPages(directory) {
  return Object.fromEntries(
    LEGAL_PAGE_NAMES.map(name => [
      name,
      readHtmlFile(join(directory, `${name}.html`)),
    ]),
  );
}

/** Reads the operator's HTML fragments legal/<language>/<name>.html, by language and name. */
export function loadLegalPages(supplierDirectory) {
  return Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      readPages(join(supplierDirectory, 'legal', language)),
    ]),
  );
}
