import { INTERVAL_MS, validateReadingValue } from '@arnika/domain';
import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';
import {
  BATCH_ROUTE_OPTIONS,
  MAX_INTERVAL_WH,
  meterNumberSchema,
} from './batches.js';
import { saveIntervals } from './saveIntervals.js';

const itemSchema = z.object({
  meterNumber: meterNumberSchema,
  start: instantSchema.refine(
    start => start % INTERVAL_MS === 0,
    'INTERVAL_MISALIGNED',
  ),
  valuesWh: z
    .array(z.int().min(0, 'INTERVAL_NEGATIVE').max(MAX_INTERVAL_WH).nullable())
    .min(1),
  registerKwh: z
    .number()
    .refine(
      valueKwh => validateReadingValue(valueKwh) === null,
      'READING_VALUE_INVALID',
    )
    .nullish(),
});

const resultSchema = z.object({
  newCount: z.number(),
  correctedCount: z.number(),
  unchangedCount: z.number(),
  settledCount: z.number(),
  outsideSupplyCount: z.number(),
  conflictingRegisterCount: z.number(),
});

export default async function registerMeteringRoutes(app, { context }) {
  app.post('/metering/intervals', {
    ...BATCH_ROUTE_OPTIONS,
    schema: {
      body: z.object({ items: z.array(itemSchema) }),
      response: { 200: resultSchema },
    },
    handler: ({ body }) => saveIntervals(context, body.items),
  });
}
