import { createDevSchema, readDevState, writeDevState } from './devState.js';

/** A clock that can be set, and keeps running from there. */
export async function loadDevClock(pool) {
  await createDevSchema(pool);
  let offsetMs = (await readDevState(pool, 'clockOffsetMs')) ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    async set(instant) {
      offsetMs = new Date(instant) - Date.now();
      await writeDevState(pool, 'clockOffsetMs', offsetMs);
    },
  };
}
