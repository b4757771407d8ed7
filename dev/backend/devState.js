import { executeStatement, queryRow } from '../../server/src/database/query.js';

// The stand-ins keep their state in the schema "dev", so that it survives a
// restart and the dev CLI shares it.

export function createDevSchema(pool) {
  return pool.query(`
    create schema if not exists dev;
    create table if not exists dev.state (key text primary key, value jsonb not null);
  `);
}

export async function readDevState(db, key) {
  const row = await queryRow(db, 'select value from dev.state where key = $1', [
    key,
  ]);
  return row?.value ?? null;
}

export function writeDevState(db, key, value) {
  return executeStatement(
    db,
    `insert into dev.state (key, value) values ($1, $2)
     on conflict (key) do update set value = $2`,
    [key, JSON.stringify(value)],
  );
}
