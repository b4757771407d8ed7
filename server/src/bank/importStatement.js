import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { toBerlinDate } from '@arnika/domain';
import { lockBankFiles } from '../batches/queries.js';
import { runTransaction } from '../database/query.js';
import { OperatorError } from '../errors.js';
import {
  markPaymentsFailed,
  markPaymentsSucceeded,
} from '../payments/paymentResults.js';
import { listReferences, matchBookings } from './matchBookings.js';
import { parseStatement } from './parseStatement.js';
import {
  listBatchesWithPaymentIds,
  listExportedPayments,
  markBatchesOnStatement,
  saveBookedAmount,
} from './queries.js';

const MEGABYTE = 1_000_000;
const MAX_FILE_MEGABYTES = 500;
const PROGRESS_INTERVAL_MEGABYTES = 20;

async function* readChunks(path, printProgress) {
  const totalMegabytes = Math.ceil((await stat(path)).size / MEGABYTE);
  if (totalMegabytes > MAX_FILE_MEGABYTES) {
    throw new OperatorError(
      `${path} has ${totalMegabytes} MB; the limit is ${MAX_FILE_MEGABYTES} MB`,
    );
  }
  const stream = createReadStream(path, {
    encoding: 'utf8',
    highWaterMark: MEGABYTE,
  });
  let readMegabytes = 0;
  for await (const chunk of stream) {
    yield chunk;
    readMegabytes += 1;
    if (readMegabytes % PROGRESS_INTERVAL_MEGABYTES === 0) {
      printProgress?.(`Read ${readMegabytes} of ${totalMegabytes} MB`);
    }
  }
}

async function readBookings({ printProgress }, path) {
  try {
    return await parseStatement(readChunks(path, printProgress));
  } catch (error) {
    throw error.syscall
      ? new OperatorError(`Cannot read ${path}: ${error.code}`)
      : error;
  }
}

function listPaymentResults(matches) {
  return matches.flatMap(match => {
    const { batch, failureCode, unmatched } = match;
    if (batch) {
      return batch.paymentIds.map(paymentId => ({
        paymentId,
        batchId: batch.id,
        failureCode,
      }));
    }
    return unmatched ? [] : match;
  });
}

async function recordMatches(db, matches, today) {
  const results = listPaymentResults(matches);
  await markBatchesOnStatement(db, [
    ...new Set(results.map(({ batchId }) => batchId)),
  ]);
  const bookedBatches = matches.filter(
    ({ batch, failureCode }) => batch && !failureCode,
  );
  for (const { batch, bookedEur } of bookedBatches) {
    await saveBookedAmount(db, batch.id, bookedEur);
  }

  const successes = results.filter(({ failureCode }) => !failureCode);
  const failures = results.filter(({ failureCode }) => failureCode);
  const succeededCount = await markPaymentsSucceeded(
    db,
    successes.map(({ paymentId }) => paymentId),
  );
  const returnedCount = await markPaymentsFailed(db, failures, today);
  return {
    succeededCount,
    returnedCount,
    unchangedCount: results.length - succeededCount - returnedCount,
    differingBatches: bookedBatches.filter(
      ({ batch, bookedEur }) => bookedEur !== batch.totalEur,
    ),
    unmatched: matches.flatMap(({ unmatched }) => unmatched ?? []),
  };
}

/** Records the booked entries of the camt file at path, all or nothing, and reports on them. */
export async function importStatement(context, path) {
  const allBookings = await readBookings(context, path);
  const bookings = allBookings.filter(
    ({ status = 'BOOK' }) => status === 'BOOK',
  );
  const references = [
    ...new Set(
      bookings
        .flatMap(booking => [booking, ...booking.transactions])
        .flatMap(listReferences),
    ),
  ];
  const report = await runTransaction(context.pool, async db => {
    await lockBankFiles(db);
    const matches = matchBookings(bookings, {
      payments: await listExportedPayments(db, references),
      batches: await listBatchesWithPaymentIds(db, references),
    });
    return recordMatches(db, matches, toBerlinDate(context.clock.now()));
  });
  return { ...report, unbookedCount: allBookings.length - bookings.length };
}
