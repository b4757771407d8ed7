import {
  MAX_DETAIL_LENGTH,
  MAX_PRODUCT_QUANTITY,
  normalizePostcode,
  validatePostcode,
} from '@arnika/domain';
import { z } from 'zod';
import { catalogIdSchema } from '../catalog/schemas.js';
import { createTextSchema, idempotencyKeySchema } from '../http/schemas.js';

export const voucherChoiceSchema = z.object({
  voucherCode: z.string().max(40).optional(),
});

export const cartItemSchema = z.object({
  sku: catalogIdSchema,
  quantity: z.coerce.number().int().min(0).max(MAX_PRODUCT_QUANTITY),
});

export const addressSchema = z.object({
  name: createTextSchema(MAX_DETAIL_LENGTH),
  street: createTextSchema(MAX_DETAIL_LENGTH),
  postcode: z
    .string()
    .overwrite(normalizePostcode)
    .refine(
      postcode => validatePostcode(postcode) === null,
      'POSTCODE_INVALID',
    ),
  city: createTextSchema(MAX_DETAIL_LENGTH),
});

/** Takes the address as typed, so that the page can show it again with addressSchema's errors. */
export const orderFormSchema = voucherChoiceSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
  cartFingerprint: z.string(),
  name: z.string(),
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
});
