import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '../api/ApiError';
import { flushQueue } from './queueDelivery';
import {
  addItem,
  findItem,
  readItemPhoto,
  removeItem,
  updateItem,
  useQueue,
} from './queueItems';

// How long a form waits for the server before it reports the item as queued.
const SUBMIT_TIMEOUT_MS = 5000;

/** The unsent QueueItems of one type, oldest first. */
export function useQueueItems(type) {
  return useQueue(
    useShallow(({ items }) => items.filter(item => item.type === type)),
  );
}

/** A queued item's photo as a data URI, or null. */
export function useQueuedPhotoUri({ idempotencyKey, hasPhoto }) {
  const [photo, setPhoto] = useState(null);
  useEffect(() => {
    if (hasPhoto) {
      readItemPhoto(idempotencyKey).then(base64 =>
        setPhoto({ idempotencyKey, base64 }),
      );
    }
  }, [idempotencyKey, hasPhoto]);
  // A recycled list row still holds the previous item's photo.
  return photo?.base64 && photo.idempotencyKey === idempotencyKey
    ? `data:image/jpeg;base64,${photo.base64}`
    : null;
}

/** Saves { type, payload, photoBase64? } and sends it in the background. */
export async function enqueueItem(newItem) {
  const item = await addItem(newItem);
  flushQueue();
  return item;
}

/**
 * enqueueItem for a form: waits briefly for the server and resolves to 'sent' or
 * 'queued'. If the server refuses the item, it leaves the queue and the ApiError
 * is thrown, so that the form can show it.
 */
export async function submitItem(newItem) {
  const { idempotencyKey } = await addItem(newItem);
  let timer;
  await Promise.race([
    flushQueue(),
    new Promise(resolve => {
      timer = setTimeout(resolve, SUBMIT_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);

  const item = findItem(idempotencyKey);
  if (item?.rejection) {
    await removeItem(idempotencyKey);
    throw new ApiError(item.rejection);
  }
  return item ? 'queued' : 'sent';
}

/** Sends a rejected item again, with corrections such as { confirmed: true }. */
export function retryItem(idempotencyKey, payloadChanges = {}) {
  const payload = { ...findItem(idempotencyKey)?.payload, ...payloadChanges };
  updateItem(idempotencyKey, { payload, rejection: null });
  return flushQueue();
}

export function discardItem(idempotencyKey) {
  return removeItem(idempotencyKey);
}
