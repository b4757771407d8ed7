import { ValidationError } from '../errors.js';

/** Refuses a batch for its first item whose meterNumber is in none of assignments. */
export function requireKnownMeters(items, assignments) {
  const knownNumbers = new Set(
    assignments.map(({ meterNumber }) => meterNumber),
  );
  const index = items.findIndex(
    ({ meterNumber }) => !knownNumbers.has(meterNumber),
  );
  if (index !== -1) {
    throw new ValidationError({
      code: 'METER_UNKNOWN',
      field: `items.${index}.meterNumber`,
      values: { meterNumber: items[index].meterNumber },
    });
  }
}
