import { z } from 'zod';
import { messageSchema } from '../chat/schemas.js';
import { contractSchema } from '../contracts/schemas.js';
import { createListSchema, languageSchema } from '../http/schemas.js';

export const conversationQuerySchema = z.object({
  search: z
    .string()
    .overwrite(text => text.replace(/\p{Cc}/gu, ' ').trim())
    .max(254)
    .optional(),
  cursor: z.coerce.number().int().default(0),
});

export const conversationSchema = z.object({
  customerId: z.string(),
  name: z.string().nullable(),
  email: z.string(),
  language: languageSchema,
  waitingSince: z.date().nullable(),
  unreadCount: z.number(),
  lastMessageId: z.number(),
  lastSender: messageSchema.shape.sender,
  lastBody: z.string(),
  lastSentAt: z.date(),
  sortKey: z.number(),
  revision: z.number(),
});

export const conversationDetailsSchema = z.object({
  conversation: conversationSchema,
  contract: contractSchema.nullable(),
  nextDeposit: z
    .object({ amountEur: z.number(), debitDate: z.string() })
    .nullable(),
  lastReading: z
    .object({ valueKwh: z.number(), readAt: z.string() })
    .nullable(),
  overdueInvoices: z.array(
    z.object({ number: z.string(), totalEur: z.number(), dueOn: z.string() }),
  ),
});

export const agentMessageListSchema = createListSchema(
  messageSchema.extend({ agentEmail: z.string().nullable() }),
);
