/**
 * A random UUID. Hermes has no crypto module; Math.random suffices because the
 * key must be unique among one customer's requests, not secret.
 */
export function createIdempotencyKey() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** The axios options that make a POST safe to repeat. */
export function getIdempotencyOptions(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
