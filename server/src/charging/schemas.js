import { z } from 'zod';
import { createListSchema } from '../http/schemas.js';

const hourSchema = z.object({
  start: z.date(),
  priceCt: z.number().nullable(),
  co2gPerKwh: z.number().nullable(),
});

export const planSchema = z.object({
  deviceId: z.string(),
  readyBy: z.date(),
  readyTime: z.string(),
  targetPct: z.number(),
  status: z.enum(['planned', 'charging', 'done', 'failed']),
  failureReason: z
    .enum(['offline', 'unplugged', 'not_charging', 'too_slow'])
    .nullable(),
  slots: z.array(z.date()),
  slotDetails: z.array(hourSchema.extend({ end: z.date() })),
  hourlyPrices: z.array(hourSchema),
  isImmediate: z.boolean(),
  isProvisional: z.boolean(),
  hasEnoughTime: z.boolean(),
  energyKwh: z.number(),
  chargedKwh: z.number(),
  costEur: z.number().nullable(),
  immediateCostEur: z.number().nullable(),
  savingEur: z.number().nullable(),
});

const chargeSchema = z.object({
  id: z.string(),
  startedAt: z.date(),
  endedAt: z.date(),
  startPct: z.number(),
  endPct: z.number(),
  energyKwh: z.number(),
  costEur: z.number().nullable(),
  savingEur: z.number().nullable(),
});

export const chargePageSchema = createListSchema(chargeSchema).extend({
  totalKwh: z.number(),
  totalSavingEur: z.number().nullable(),
});
