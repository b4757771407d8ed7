import { DAY_MS, HOUR_MS, MINUTE_MS } from '@arnika/domain';

const UNITS = [
  { unit: 'days', unitMs: DAY_MS },
  { unit: 'hours', unitMs: HOUR_MS },
  { unit: 'minutes', unitMs: MINUTE_MS },
  { unit: 'seconds', unitMs: 1000 },
];

/** `{ unit: 'hours', count: 2 }` for 150 minutes. durationMs is at least 1000. */
export function toLargestTimeUnit(durationMs) {
  const { unit, unitMs } = UNITS.find(entry => durationMs >= entry.unitMs);
  return { unit, count: Math.floor(durationMs / unitMs) };
}
