import { z } from 'zod';
import { languageSchema } from '../http/schemas.js';

export const customerSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  language: languageSchema,
  referralCode: z.string(),
  createdAt: z.date(),
});
