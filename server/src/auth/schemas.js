import { z } from 'zod';
import { emailSchema, languageSchema } from '../http/schemas.js';

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string('CODE_INVALID')
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'CODE_INVALID'),
});
