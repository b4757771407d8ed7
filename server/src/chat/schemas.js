import { z } from 'zod';
import {
  createListSchema,
  idempotencyKeySchema,
  numericCursorQuerySchema,
} from '../http/schemas.js';

export const messageIdSchema = z.int().nonnegative();

/** nextCursor continues as `after` or, like in every other list, as `cursor`. */
export const catchUpQuerySchema = numericCursorQuerySchema.extend({
  after: z.coerce.number().int().nonnegative().default(0),
});

export const newMessageSchema = z.object({
  body: z.string().nullish(),
  imagePath: z.string().nullish(),
  idempotencyKey: idempotencyKeySchema.nullish(),
});

export const readRequestSchema = z.object({
  upToId: messageIdSchema.nullish(),
});

export const messageSchema = z.object({
  id: z.number(),
  customerId: z.string(),
  sender: z.enum(['customer', 'agent']),
  body: z.string(),
  imagePath: z.string().nullable(),
  sentAt: z.date(),
  readAt: z.date().nullable(),
  idempotencyKey: z.string().nullable(),
});

export const messageListSchema = createListSchema(messageSchema);
