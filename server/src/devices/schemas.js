import { z } from 'zod';
import { planSchema } from '../charging/schemas.js';
import { STATE_SCHEMAS } from '../deviceVendors/deviceProvider.js';
import { scheduleSchema } from '../heating/schemas.js';
import { createListSchema } from '../http/schemas.js';

export const deviceSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  kind: z.enum(Object.keys(STATE_SCHEMAS)),
  vendor: z.string(),
  vendorName: z.string(),
  externalId: z.string(),
  name: z.string(),
  state: z.union(Object.values(STATE_SCHEMAS)),
  online: z.boolean(),
  lastSeenAt: z.date(),
  needsReconnect: z.boolean(),
  plan: planSchema.nullable(),
  schedule: scheduleSchema.nullable(),
});

export const deviceListSchema = createListSchema(deviceSchema);
