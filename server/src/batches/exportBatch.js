import { existsSync, statSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getNextBankingDay, toBerlinDate } from '@arnika/domain';
import { OperatorError } from '../errors.js';
import { markPaymentsSucceeded } from '../payments/paymentResults.js';
import { createReadableCode } from '../security/secrets.js';
import {
  findBatch,
  insertBatch,
  listBatchPayments,
  listUnwrittenBatches,
  lockBankFilesForSession,
  markBatchWritten,
} from './queries.js';

const ID_PREFIXES = { debit: 'ARNIKA-DD', refund: 'ARNIKA-CT' };

// The file at path may be an export that has not reached the bank yet.
function assertNoExistingFile(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats && (stats.size > 0 || !stats.isFile())) {
    throw new OperatorError(
      `${path} exists and is not overwritten: choose another file name`,
    );
  }
}

function createBatch(db, kind, now) {
  const today = toBerlinDate(now);
  const id = [
    ID_PREFIXES[kind],
    today.replaceAll('-', ''),
    createReadableCode(8),
  ].join('-');
  return insertBatch(
    db,
    { id, kind, executionDate: getNextBankingDay(today) },
    now,
  );
}

async function requireUnprocessedBatch(db, kind, batchId) {
  const batch = await findBatch(db, batchId.toUpperCase());
  if (batch?.kind !== kind) {
    throw new OperatorError(`No ${kind} batch has the id "${batchId}"`);
  }
  if (batch.isProcessed) {
    throw new OperatorError(
      `The bank has already processed batch ${batch.id}, so it is not written again`,
    );
  }
  return batch;
}

async function writeBatch(db, { clock, config }, options, temporaryPath) {
  const { kind, batchId, path, renderFile } = options;
  const batch = batchId
    ? await requireUnprocessedBatch(db, kind, batchId)
    : await createBatch(db, kind, clock.now());
  if (!batch) {
    return null;
  }
  assertNoExistingFile(path);
  const payments = await listBatchPayments(db, batch.id);
  if (kind === 'refund') {
    // A transfer made from a CSV file need not carry our EndToEndId, so no
    // statement can be relied on to confirm it.
    await markPaymentsSucceeded(
      db,
      payments.map(({ id }) => id),
    );
  }
  await writeFile(temporaryPath, renderFile(config, batch, payments), {
    mode: 0o600,
    flush: true,
  });
  return batch;
}

/**
 * Writes the pending payments of options.kind to options.path as a new batch, or
 * the batch options.batchId again. options.renderFile(config, batch, payments)
 * gives the file's text. Returns `batch`, which is null if nothing is pending,
 * and the `unwrittenBatches` that interrupted exports have left.
 *
 * The file reaches its path only after the commit, so a crash never leaves a
 * file there whose payments the next export would contain too.
 */
export async function exportBatch(context, options) {
  const { path } = options;
  const temporaryPath = join(
    dirname(path),
    `.${createReadableCode(8)}.partial`,
  );
  const db = await context.pool.connect();
  try {
    await lockBankFilesForSession(db);
    await db.query('begin');
    const batch = await writeBatch(db, context, options, temporaryPath);
    await db.query('commit');
    if (batch) {
      assertNoExistingFile(path);
      await rename(temporaryPath, path);
      await markBatchWritten(db, batch.id, context.clock.now());
    }
    return { batch, unwrittenBatches: await listUnwrittenBatches(db) };
  } catch (error) {
    if (existsSync(temporaryPath)) {
      await rm(temporaryPath);
    }
    throw error.path
      ? new OperatorError(`Cannot write ${path}: ${error.code}`)
      : error;
  } finally {
    // Closing the connection frees the lock and rolls back an open transaction.
    db.release(true);
  }
}
