import { isReadingDeletable } from '@arnika/domain';
import {
  lockReadingContract,
  requireReadingContract,
} from '../contracts/readingContract.js';
import { runTransaction } from '../database/query.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { createPage } from '../http/paging.js';
import { getPhotoPath, resolvePhotoPath } from '../photos/photos.js';
import {
  findReading,
  findReadingByIdempotencyKey,
  listReadingPageRows,
  markReadingRemoved,
} from './queries.js';
import { recordReading } from './recordReading.js';

function describeReading(reading, contract) {
  return {
    ...reading,
    photoPath: getPhotoPath(reading.photoId),
    isDeletable: isReadingDeletable(reading, contract),
  };
}

export async function getReadingPage({ pool, clock }, { customerId, cursor }) {
  const contract = await requireReadingContract(pool, customerId, clock.now());
  const rows = await listReadingPageRows(pool, contract.id, cursor);
  return createPage(
    rows.map(row => describeReading(row, contract)),
    reading => reading.id,
  );
}

export function addCustomerReading(
  { pool, clock },
  { customerId, idempotencyKey, photoPath, ...values },
) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    const contract = await lockReadingContract(db, customerId, now);
    const storedReading = await findReadingByIdempotencyKey(
      db,
      customerId,
      idempotencyKey,
    );
    if (storedReading) {
      return describeReading(storedReading, contract);
    }
    const photoId = await resolvePhotoPath(db, {
      customerId,
      photoPath,
      field: 'photoPath',
    });
    const reading = { ...values, origin: 'customer', photoId, idempotencyKey };
    return describeReading(
      await recordReading(db, contract, reading, now),
      contract,
    );
  });
}

export function deleteCustomerReading(
  { pool, clock },
  { customerId, readingId },
) {
  const now = clock.now();
  return runTransaction(pool, async db => {
    const contract = await lockReadingContract(db, customerId, now);
    const reading = await findReading(db, contract.id, readingId);
    if (!reading) {
      throw new NotFoundError();
    }
    if (!isReadingDeletable(reading, contract)) {
      throw new ConflictError({ code: 'READING_NOT_DELETABLE' });
    }
    await markReadingRemoved(db, readingId, now);
  });
}
