import { client } from '../../api/client';
import { getIdempotencyOptions } from '../../api/idempotency';
import { invalidateResources } from '../resourceCache';

/** Sends a queued reading, whose payload is { valueKwh, readAt, confirmed? }. */
export async function sendReading({ payload, photoPath, idempotencyKey }) {
  await client.post(
    '/readings',
    { ...payload, photoPath },
    getIdempotencyOptions(idempotencyKey),
  );
  // Awaited, so that the list has the reading before its queued row disappears.
  await invalidateResources();
}
