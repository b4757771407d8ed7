import {
  getMeterIndex,
  hasUnsettledSupply,
  toBerlinDate,
  validateReading,
} from '@arnika/domain';
import { ConflictError, throwIfInvalid } from '../errors.js';
import { listReadings, saveReading } from './queries.js';

/**
 * Validates and stores `{ valueKwh, readAt, origin, confirmed?, photoId?,
 * idempotencyKey? }` for a contract that the transaction of db has locked.
 */
export async function recordReading(db, contract, reading, now) {
  if (!hasUnsettledSupply(contract)) {
    throw new ConflictError({ code: 'READINGS_CLOSED' });
  }
  const readings = await listReadings(db, contract.id);
  throwIfInvalid(
    validateReading(reading, {
      readings,
      today: toBerlinDate(now),
      settledUntil: contract.settledUntil,
    }),
  );
  const meterIndex = getMeterIndex(readings, reading.readAt);
  return saveReading(
    db,
    { ...reading, contractId: contract.id, meterIndex },
    now,
  );
}
