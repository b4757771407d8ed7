import AsyncStorage from '@react-native-async-storage/async-storage';
import { createIdempotencyKey } from '../api/idempotency';
import { getNow } from './clock';
import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {object} QueueItem
 * @property {string} idempotencyKey Also identifies the item in the queue.
 * @property {'reading' | 'chatMessage'} type
 * @property {object} payload
 * @property {string} createdAt
 * @property {boolean} hasPhoto
 * @property {string | undefined} photoPath Set once the photo is uploaded.
 * @property {{ status, code, message, field } | null} rejection The server's
 *   refusal. A rejected item waits for the customer to retry or discard it.
 */

/** The offline queue's storage. Screens use offlineQueue.js. */
export const useQueue = createPersistedStore({
  storageKey: 'queue',
  version: 1,
  initialState: {
    customerId: null,
    items: [],
  },
});

// A photo has a key of its own, because Android limits a row to about 2 MB.
function getPhotoKey(idempotencyKey) {
  return `queuePhoto:${idempotencyKey}`;
}

export function readItemPhoto(idempotencyKey) {
  return AsyncStorage.getItem(getPhotoKey(idempotencyKey));
}

export function findItem(idempotencyKey) {
  const { items } = useQueue.getState();
  return items.find(item => item.idempotencyKey === idempotencyKey);
}

/** Resolves to the new item once it is saved, and rejects if it can't be. */
export async function addItem({ type, payload, photoBase64 }) {
  const item = {
    idempotencyKey: createIdempotencyKey(),
    type,
    payload,
    createdAt: getNow().toISOString(),
    hasPhoto: Boolean(photoBase64),
    rejection: null,
  };
  try {
    if (photoBase64) {
      await AsyncStorage.setItem(getPhotoKey(item.idempotencyKey), photoBase64);
    }
    await useQueue.setState(({ items }) => ({ items: [...items, item] }));
  } catch (error) {
    await removeItem(item.idempotencyKey);
    throw error;
  }
  return item;
}

export function updateItem(idempotencyKey, changes) {
  useQueue.setState(({ items }) => ({
    items: items.map(item =>
      item.idempotencyKey === idempotencyKey ? { ...item, ...changes } : item,
    ),
  }));
}

export async function removeItem(idempotencyKey) {
  await useQueue.setState(({ items }) => ({
    items: items.filter(item => item.idempotencyKey !== idempotencyKey),
  }));
  await AsyncStorage.removeItem(getPhotoKey(idempotencyKey));
}

/** The queue outlives a session, but only for the customer who filled it. */
export function assignQueueToCustomer(customerId) {
  const queue = useQueue.getState();
  if (queue.customerId !== customerId) {
    queue.items.forEach(item => removeItem(item.idempotencyKey));
    useQueue.setState({ customerId });
  }
}
