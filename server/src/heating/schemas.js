import { HVAC_MODES, MAX_DAILY_SCHEDULE_ENTRY_COUNT } from '@arnika/domain';
import { z } from 'zod';

export const climateSchema = z.object({
  mode: z.enum(HVAC_MODES),
  targetC: z.number(),
});

export const scheduleEntriesSchema = z
  .array(
    z.object({
      weekday: z.int().min(0).max(6),
      time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
      ...climateSchema.shape,
    }),
  )
  .max(7 * MAX_DAILY_SCHEDULE_ENTRY_COUNT);

export const scheduleSchema = z.object({
  entries: scheduleEntriesSchema,
  nextChange: climateSchema.extend({ startsAt: z.date() }).nullable(),
});
