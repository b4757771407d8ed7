import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { OperatorError } from '../errors.js';

/** Reads an operator's JSON file and validates it against a zod schema. */
export function readJsonFile(path, schema) {
  try {
    const text = new TextDecoder().decode(readFileSync(path));
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const cause =
      error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new OperatorError(`Cannot use ${path}:\n${cause}`);
  }
}
