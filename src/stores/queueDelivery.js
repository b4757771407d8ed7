import { logUnexpectedError } from '../api/ApiError';
import { uploadPhoto } from '../api/photos';
import { translateError } from '../i18n/errorMessages';
import { getBackoffDelayMs } from '../utils/getBackoffDelayMs';
import { useConnectivity } from './connectivity';
import { readItemPhoto, removeItem, updateItem, useQueue } from './queueItems';
import { sendChatMessage } from './queueSenders/sendChatMessage';
import { sendReading } from './queueSenders/sendReading';
import { useSession } from './session';

let runningFlush = null;
let retryTimer;
let failureCount = 0;

function sendItem(item) {
  const senders = { reading: sendReading, chatMessage: sendChatMessage };
  return senders[item.type](item);
}

function isRejection({ status }) {
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}

function findSendableItem() {
  const { customerId, items } = useQueue.getState();
  const canSend =
    useConnectivity.getState().isOnline &&
    useSession.getState().customer?.id === customerId;
  return canSend ? items.find(item => !item.rejection) : undefined;
}

/** Makes the item's next request: first the photo's upload, then the item itself. */
async function advanceItem(item) {
  const { idempotencyKey } = item;
  try {
    if (item.hasPhoto && !item.photoPath) {
      const photoBase64 = await readItemPhoto(idempotencyKey);
      const { photoPath } = await uploadPhoto(photoBase64);
      updateItem(idempotencyKey, { photoPath });
    } else {
      await sendItem(item);
      await removeItem(idempotencyKey);
    }
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    const { status, code, field } = error;
    const rejection = { status, code, field, message: translateError(error) };
    // The server deletes unattached photos, so a later retry uploads it again.
    updateItem(idempotencyKey, { rejection, photoPath: undefined });
  }
}

async function sendItemsInOrder() {
  cancelQueueRetry();
  try {
    for (let item = findSendableItem(); item; item = findSendableItem()) {
      await advanceItem(item);
      failureCount = 0;
    }
  } catch (error) {
    logUnexpectedError(error);
    // After a 401 the next log-in flushes the queue.
    if (error.status !== 401) {
      failureCount += 1;
      retryTimer = setTimeout(flushQueue, getBackoffDelayMs(failureCount));
    }
  } finally {
    runningFlush = null;
  }
}

/** Sends what can be sent, or joins the running attempt. Never rejects. */
export function flushQueue() {
  // Deferred, so that runningFlush is assigned before the attempt resets it.
  runningFlush ??= Promise.resolve().then(sendItemsInOrder);
  return runningFlush;
}

export function cancelQueueRetry() {
  clearTimeout(retryTimer);
}
