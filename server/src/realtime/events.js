import { EventEmitter } from 'node:events';
import pg from 'pg';
import { executeStatement } from '../database/query.js';

const CHANNEL = 'arnika_events';
const RECONNECT_DELAY_MS = 1000;

/**
 * Tells every API process about a change once the transaction of db commits.
 * Events arrive in commit order. PostgreSQL limits one to 8,000 bytes, so
 * payload carries ids, not content.
 */
export function publishEvent(db, name, payload = {}) {
  return executeStatement(db, 'select pg_notify($1, $2)', [
    CHANNEL,
    JSON.stringify({ name, payload }),
  ]);
}

/**
 * Receives published events on its own connection. `events` emits each under
 * its name, and 'resubscribed' after an outage in which some may have been lost.
 */
export async function subscribeToEvents({ pool, logger }) {
  const events = new EventEmitter({ captureRejections: true });
  events.on('error', error => logger.error(error, 'Event handler failed'));
  let client;
  let reconnectTimer;

  const logFailure = error =>
    logger.warn(`Event subscription failed: ${error.message}`);

  function scheduleReconnect() {
    reconnectTimer = setTimeout(() => {
      openConnection().then(() => events.emit('resubscribed'), logFailure);
    }, RECONNECT_DELAY_MS).unref();
  }

  async function openConnection() {
    client = new pg.Client(pool.options);
    client.on('error', logFailure);
    client.once('end', scheduleReconnect);
    client.on('notification', notification => {
      const { name, payload } = JSON.parse(notification.payload);
      events.emit(name, payload);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function closeSubscription() {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  }

  await openConnection();
  return { events, closeSubscription };
}
