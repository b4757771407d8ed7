import { METER_TYPES, normalizeMeterNumber, TARIFFS } from '@arnika/domain';
import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';
import { paymentDetailsSchema } from '../payments/schemas.js';

export const quoteRequestSchema = z.object({
  postcode: z.string().trim(),
  yearlyKwh: z.number(),
  meterType: z.enum(METER_TYPES),
  tariff: z.enum(TARIFFS),
});

export const quoteSchema = z.object({
  depositEur: z.number(),
  recommendedEur: z.number(),
  workPriceCt: z.number(),
  baseFeeEur: z.number(),
  dynamicComponentCt: z.number().nullable(),
});

export const orderSchema = quoteRequestSchema.extend({
  name: createTextSchema(100),
  street: createTextSchema(100),
  city: createTextSchema(100),
  meterNumber: z.string().overwrite(normalizeMeterNumber),
  previousSupplier: createTextSchema(100),
  startDate: z.iso.date('DATE_INVALID'),
  paymentMethod: paymentDetailsSchema,
});

export const contractSchema = z.object({
  id: z.string(),
  contractNumber: z.number(),
  customerId: z.string(),
  address: z.string(),
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  meterNumber: z.string(),
  meterType: z.enum(METER_TYPES),
  tariff: z.enum(TARIFFS),
  yearlyKwh: z.number(),
  workPriceCt: z.number(),
  baseFeeEur: z.number(),
  dynamicComponentCt: z.number().nullable(),
  status: z.enum(['pending_switch', 'active', 'cancelled', 'ended']),
  startDate: z.string(),
  endDate: z.string().nullable(),
  previousSupplier: z.string(),
  priceCapEnabled: z.boolean(),
  priceCapCt: z.number().nullable(),
  createdAt: z.date(),
  confirmedAt: z.date().nullable(),
  settledUntil: z.string().nullable(),
});
