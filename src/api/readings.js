import { client } from './client';
import { getIdempotencyOptions } from './idempotency';

export function fetchReadings(cursor) {
  return client.get('/readings', { params: { cursor } });
}

export function createReading(reading, idempotencyKey) {
  return client.post(
    '/readings',
    reading,
    getIdempotencyOptions(idempotencyKey),
  );
}

export function deleteReading(readingId) {
  return client.delete(`/readings/${readingId}`);
}
