import { INVOICE_KINDS } from '@arnika/domain';
import { z } from 'zod';
import { createListSchema } from '../http/schemas.js';

const invoiceSchema = z.object({
  id: z.string(),
  contractId: z.string(),
  kind: z.enum(INVOICE_KINDS),
  number: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  totalEur: z.number(),
  creditAppliedEur: z.number(),
  status: z.enum(['open', 'paid', 'overdue']),
  issuedOn: z.string(),
  dueOn: z.string(),
  pdfPath: z.string(),
});

export const invoicePageSchema = createListSchema(invoiceSchema).extend({
  creditEur: z.number(),
});

export const invoiceDetailsSchema = invoiceSchema.extend({
  fileName: z.string(),
  lines: z.array(
    z.object({
      type: z.string(),
      description: z.string(),
      detail: z.string(),
      netEur: z.number(),
      vatEur: z.number(),
      amountEur: z.number(),
    }),
  ),
  vatRatePct: z.number(),
  vatEur: z.number(),
  energyKwh: z.number().nullable(),
  isEstimated: z.boolean(),
});
