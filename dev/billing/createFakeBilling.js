import { randomUUID } from 'node:crypto';
import { queryRow, queryRows } from '../../server/src/database/query.js';
import { readDevState, writeDevState } from '../backend/devState.js';

const STATUSES_BY_OUTCOME = {
  succeed: 'succeeded',
  fail: 'failed',
  cancel: 'cancelled',
};

/**
 * A Billing (see server/src/payments/cards.js) whose charges and verifications
 * end as setOutcome says. It stores no card details.
 */
export async function createFakeBilling({ pool }) {
  await pool.query(`
    create table if not exists dev.charges (
      id uuid primary key default gen_random_uuid(),
      idempotency_key text not null unique,
      customer_id text not null,
      amount_eur numeric(12, 2) not null,
      status text not null,
      card_token text
    );
    create index if not exists charges_by_customer on dev.charges (customer_id);
  `);

  async function getOutcome() {
    return (await readDevState(pool, 'billingOutcome')) ?? 'succeed';
  }

  async function purchase({ idempotencyKey, customerId, amountEur, card }) {
    const status = STATUSES_BY_OUTCOME[await getOutcome()];
    const cardToken =
      card && status === 'succeeded' ? `card_${randomUUID()}` : null;
    // The update changes nothing; it makes a repeated call return the first row.
    return queryRow(
      pool,
      `insert into dev.charges (idempotency_key, customer_id, amount_eur, status, card_token)
       values ($1, $2, $3, $4, $5)
       on conflict (idempotency_key) do update set idempotency_key = $1
       returning *`,
      [idempotencyKey, customerId, amountEur, status, cardToken],
    );
  }

  return {
    purchase,
    getStatus: chargeId =>
      queryRow(pool, 'select * from dev.charges where id = $1', [chargeId]),
    restore: customerId =>
      queryRows(pool, 'select * from dev.charges where customer_id = $1', [
        customerId,
      ]),
    getOutcome,
    setOutcome: outcome => writeDevState(pool, 'billingOutcome', outcome),
  };
}
