import { z } from 'zod';

/** The operator's identifier of a product, perk or solar partner. It ignores letter case. */
export const catalogIdSchema = z
  .string()
  .regex(/^[\w-]{1,40}$/)
  .toUpperCase();
