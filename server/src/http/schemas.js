import { LANGUAGES, normalizeEmail, validateEmail } from '@arnika/domain';
import { z } from 'zod';

const SUPPORTED_YEARS = /^2[01]\d\d/;

export const languageSchema = z.enum(LANGUAGES);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(email => validateEmail(email) === null, 'EMAIL_INVALID');

export const dateSchema = z.iso
  .date('DATE_INVALID')
  .regex(SUPPORTED_YEARS, 'DATE_INVALID');

/** Reads an ISO 8601 timestamp of a request as a Date. Responses use z.date(). */
export const instantSchema = z
  .string('DATE_INVALID')
  // ISO 8601 allows leaving out the seconds, which zod requires.
  .overwrite(text => text.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ offset: true, error: 'DATE_INVALID' }))
  .regex(SUPPORTED_YEARS, 'DATE_INVALID')
  .transform(text => new Date(text));

/** One line of a user's text. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(text => text.toWellFormed().replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .regex(/^\P{Cc}*$/u);
}

export const idParamsSchema = z.object({ id: z.guid() });

export const idempotencyKeySchema = z.string().regex(/^[ -~]{1,128}$/);

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema.optional(),
});

/** The query of a list that is paged by descending number. An empty cursor is none. */
export const numericCursorQuerySchema = z.object({
  cursor: z.coerce
    .number()
    .int()
    .nonnegative()
    .optional()
    .transform(cursor => cursor || null),
});

export const noContentSchema = z.undefined();

export function createListSchema(itemSchema) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
