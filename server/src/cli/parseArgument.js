import { OperatorError } from '../errors.js';
import { dateSchema } from '../http/schemas.js';

/** Validates a command-line value against a zod schema. */
export function parseArgument(schema, value, expectation) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new OperatorError(`"${value}" is not ${expectation}`);
  }
  return result.data;
}

/** Accepts 2027-03-01 and 1.3.2027. */
export function parseDateArgument(value) {
  const isoDate = value.replace(
    /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/,
    (_, day, month, year) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  return parseArgument(
    dateSchema,
    isoDate,
    'a date (YYYY-MM-DD or DD.MM.YYYY)',
  );
}
