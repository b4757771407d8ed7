import { z } from 'zod';
import { createListSchema, idempotencyKeySchema } from '../http/schemas.js';

export const messageIdSchema = z.int().nonnegative();

/** A message id in a query string. An empty one reads as 0. */
const messageCursorSchema = z.coerce.number().int().nonnegative();

/** nextCursor continues as `after` or, like in every other list, as `cursor`. */
export const catchUpQuerySchema = z.object({
  after: messageCursorSchema.default(0),
  cursor: messageCursorSchema.optional(),
});

export const historyQuerySchema = z.object({
  cursor: messageCursorSchema.optional(),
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
