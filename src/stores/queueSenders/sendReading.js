import { createReading } from '../../api/readings';
import { invalidateResources } from '../resourceCache';

/** Sends a queued reading, whose payload is { valueKwh, readAt, confirmed? }. */
export async function sendReading({ payload, photoPath, idempotencyKey }) {
  await createReading({ ...payload, photoPath }, idempotencyKey);
  // Awaited, so that the list has the reading before its queued row disappears.
  await invalidateResources();
}
