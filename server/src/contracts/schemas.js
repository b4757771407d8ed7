import {
  MAX_DETAIL_LENGTH,
  METER_TYPES,
  normalizeMeterNumber,
  normalizePostcode,
  TARIFFS,
} from '@arnika/domain';
import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';
import { paymentDetailsSchema } from '../payments/schemas.js';

export const quoteRequestSchema = z.object({
  postcode: z.string().overwrite(normalizePostcode),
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
  name: createTextSchema(MAX_DETAIL_LENGTH),
  street: createTextSchema(MAX_DETAIL_LENGTH),
  city: createTextSchema(MAX_DETAIL_LENGTH),
  meterNumber: z.string().overwrite(normalizeMeterNumber),
  previousSupplier: createTextSchema(MAX_DETAIL_LENGTH),
  startDate: z.iso.date('DATE_INVALID'),
  paymentMethod: paymentDetailsSchema,
  quotedPrices: quoteSchema
    .pick({ workPriceCt: true, baseFeeEur: true, dynamicComponentCt: true })
    .optional(),
  referralCode: z.string().max(MAX_DETAIL_LENGTH).nullish(),
});

export const contractSchema = z.object({
  id: z.string(),
  contractNumber: z.number(),
  customerId: z.string(),
  address: z.string(),
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
  marketLocationId: z.string().nullable(),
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
  terminatedAt: z.date().nullable(),
  terminationReason: z
    .enum(['cancellation', 'withdrawal', 'rejection'])
    .nullable(),
  rejectionNote: z.string().nullable(),
  settledUntil: z.string().nullable(),
});
