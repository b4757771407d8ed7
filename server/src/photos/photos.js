import { DAY_MS } from '@arnika/domain';
import { queryRow } from '../database/query.js';
import { ValidationError } from '../errors.js';
import { enforceRateLimit } from '../security/rateLimits.js';
import { decodeImage } from './decodeImage.js';

const MAX_EDGE_PIXEL_COUNT = 1600;
const MAX_DAILY_UPLOAD_COUNT = 100;
const PHOTO_PATH_PATTERN =
  /^\/photos\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

// sharp writes no metadata by default, which removes the EXIF position.
async function convertToJpeg(base64) {
  try {
    return await decodeImage(Buffer.from(base64, 'base64'))
      .autoOrient()
      .resize(MAX_EDGE_PIXEL_COUNT, MAX_EDGE_PIXEL_COUNT, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch {
    throw new ValidationError({ code: 'PHOTO_INVALID', field: 'photo' });
  }
}

export function getPhotoPath(photoId) {
  return photoId ? `/photos/${photoId}` : null;
}

/** Re-encodes an image and stores it as the customer's. Returns `{ photoPath }`. */
export async function storePhoto(context, customerId, base64) {
  await enforceRateLimit(context, {
    key: `photos:${customerId}`,
    maxCount: MAX_DAILY_UPLOAD_COUNT,
    windowMs: DAY_MS,
  });
  const jpeg = await convertToJpeg(base64);
  const { id } = await queryRow(
    context.pool,
    'insert into photos (customer_id, jpeg, created_at) values ($1, $2, $3) returning id',
    [customerId, jpeg, context.clock.now()],
  );
  return { photoPath: getPhotoPath(id) };
}

/** The JPEG of one of the customer's photos, or null. */
export async function findPhotoJpeg(db, customerId, photoId) {
  const photo = await queryRow(
    db,
    'select jpeg from photos where id = $1 and customer_id = $2',
    [photoId, customerId],
  );
  return photo?.jpeg ?? null;
}

/**
 * The id behind an optional photoPath. Throws a 422 for `field` unless the
 * photo is the customer's own.
 */
export async function resolvePhotoPath(db, { customerId, photoPath, field }) {
  if (!photoPath) {
    return null;
  }
  const photo = await queryRow(
    db,
    'select id from photos where id = $1 and customer_id = $2',
    [PHOTO_PATH_PATTERN.exec(photoPath)?.[1], customerId],
  );
  if (!photo) {
    throw new ValidationError({ code: 'PHOTO_NOT_FOUND', field });
  }
  return photo.id;
}
