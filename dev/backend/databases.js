import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../../server/src/database/createPool.js';
import { OperatorError } from '../../server/src/errors.js';
import { devEnvironment } from './devEnvironment.js';

const UNKNOWN_DATABASE = '3D000';

async function runStatement(databaseUrl, sql) {
  const pool = createPool({ databaseUrl }, console);
  try {
    await pool.query(sql);
  } finally {
    await pool.end();
  }
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs sql in the database "postgres" of the same server. */
export function runAdminStatement(databaseUrl, sql) {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await runAdminStatement(
      databaseUrl,
      `create database ${getQuotedName(databaseUrl)} encoding 'UTF8' template template0`,
    );
  }
}

/** Creates the database if it is missing, or says what to set. */
export async function ensureDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new OperatorError(
      `Cannot use PostgreSQL (${error.message || error.code}).\n` +
        'Start a PostgreSQL server and set DATABASE_URL to a user who may create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/arnika_dev',
    );
  }
}

/** An empty database on the server of DATABASE_URL. */
export async function createThrowawayDatabase() {
  const name = `arnika_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, name);
  await ensureDatabase(databaseUrl);
  return {
    databaseUrl,
    dropDatabase: () =>
      runAdminStatement(databaseUrl, `drop database ${name} with (force)`),
  };
}
