import { normalizeMeterNumber, validateMeterNumber } from '@arnika/domain';
import { z } from 'zod';
import { PayloadTooLargeError } from '../errors.js';

const MAX_BATCH_BYTES = 4 * 1024 * 1024;
const MAX_ITEM_COUNT = 10_000;
const MAX_VALUE_COUNT = 250_000;

/** A quarter hour at 1 MW, far above any low-voltage connection. */
export const MAX_INTERVAL_WH = 250_000;

export const meterNumberSchema = z
  .string()
  .overwrite(normalizeMeterNumber)
  .refine(text => validateMeterNumber(text) === null, 'METER_NUMBER_INVALID');

function countValues(items) {
  return items.reduce(
    (sum, item) =>
      sum + (Array.isArray(item?.valuesWh) ? item.valuesWh.length : 0),
    0,
  );
}

async function prepareBatch(request) {
  if (Array.isArray(request.body)) {
    request.body = { items: request.body };
  }
  const items = request.body?.items;
  if (
    Array.isArray(items) &&
    (items.length > MAX_ITEM_COUNT || countValues(items) > MAX_VALUE_COUNT)
  ) {
    throw new PayloadTooLargeError({
      code: 'BATCH_TOO_LARGE',
      values: { itemCount: MAX_ITEM_COUNT, valueCount: MAX_VALUE_COUNT },
    });
  }
}

/** Options of a route on which the metering operator posts `{ items }` or a bare array. */
export const BATCH_ROUTE_OPTIONS = {
  config: { auth: 'metering', rateLimit: false },
  bodyLimit: MAX_BATCH_BYTES,
  preValidation: prepareBatch,
};
