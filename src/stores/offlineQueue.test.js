import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '../api/ApiError';
import { uploadPhoto } from '../api/photos';
import { useConnectivity } from './connectivity';
import { discardItem, retryItem, submitItem } from './offlineQueue';
import { cancelQueueRetry, flushQueue } from './queueDelivery';
import { addItem, assignQueueToCustomer, useQueue } from './queueItems';
import { sendReading } from './queueSenders/sendReading';
import { beginSession, expireSession } from './session';

jest.mock('../api/photos');
jest.mock('./queueSenders/sendReading');

function logInAs(customerId) {
  assignQueueToCustomer(customerId);
  beginSession({ token: 'token', customer: { id: customerId } });
}

function createReading(valueKwh, photoBase64) {
  return { type: 'reading', payload: { valueKwh }, photoBase64 };
}

function failNextSend(status) {
  sendReading.mockRejectedValueOnce(
    new ApiError({
      status,
      code: 'REFUSED',
      message: 'No.',
      field: 'valueKwh',
    }),
  );
}

function getSentValues() {
  return sendReading.mock.calls.map(([item]) => item.payload.valueKwh);
}

function getQueuedValues() {
  return useQueue.getState().items.map(item => item.payload.valueKwh);
}

async function countStoredPhotos() {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter(key => key.startsWith('queuePhoto:')).length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendReading.mockReset();
  uploadPhoto.mockReset().mockResolvedValue({ photoPath: '/photos/1' });
  useConnectivity.setState({ isOnline: true });
  await AsyncStorage.clear();
  await useQueue.persist.rehydrate();
  logInAs('mara');
});

afterEach(cancelQueueRetry);

test('sends items in order', async () => {
  await addItem(createReading(1));
  await addItem(createReading(2));

  await flushQueue();

  expect(getSentValues()).toEqual([1, 2]);
});

test('sends an item once when flushes overlap', async () => {
  await addItem(createReading(1));

  await Promise.all([flushQueue(), flushQueue()]);

  expect(getSentValues()).toEqual([1]);
});

test('keeps an item and its idempotency key across a restart', async () => {
  const item = await addItem(createReading(1));

  await useQueue.persist.rehydrate();

  expect(useQueue.getState().items).toEqual([item]);
});

test.each([null, 429, 500, 503])(
  'retries after status %s before it sends later items',
  async status => {
    await addItem(createReading(1));
    await addItem(createReading(2));
    failNextSend(status);

    await flushQueue();
    await jest.runOnlyPendingTimersAsync();

    expect(getSentValues()).toEqual([1, 1, 2]);
  },
);

test.each([404, 409, 413, 422])(
  'marks an item refused with status %i and sends the rest',
  async status => {
    await addItem(createReading(1));
    await addItem(createReading(2));
    failNextSend(status);

    await flushQueue();

    expect(useQueue.getState().items).toMatchObject([
      { payload: { valueKwh: 1 }, rejection: { status, message: 'No.' } },
    ]);
  },
);

test('sends a rejected item again with its correction', async () => {
  const { idempotencyKey } = await addItem(createReading(900));
  failNextSend(422);
  await flushQueue();

  await retryItem(idempotencyKey, { valueKwh: 1900 });

  expect(getSentValues()).toEqual([900, 1900]);
});

test('sends the queue when the same customer logs in after a 401', async () => {
  await addItem(createReading(1));
  failNextSend(401);
  await flushQueue();
  expireSession();

  logInAs('mara');
  await flushQueue();

  expect(getSentValues()).toEqual([1, 1]);
});

test('empties the queue when another customer logs in', async () => {
  await addItem(createReading(1));
  expireSession();

  logInAs('jonas');

  expect(getQueuedValues()).toEqual([]);
});

test('does not send an item whose customer changed during its photo upload', async () => {
  await addItem(createReading(1, 'photo'));
  uploadPhoto.mockImplementation(async () => {
    logInAs('jonas');
    return { photoPath: '/photos/1' };
  });

  await flushQueue();

  expect(getSentValues()).toEqual([]);
});

test('uploads a photo once although its item is retried', async () => {
  await addItem(createReading(1, 'photo'));
  failNextSend(503);

  await flushQueue();
  await jest.runOnlyPendingTimersAsync();

  expect(uploadPhoto.mock.calls).toEqual([['photo']]);
  expect(sendReading.mock.calls[1][0].photoPath).toBe('/photos/1');
});

test('uploads the photo again when a rejected item is retried', async () => {
  const { idempotencyKey } = await addItem(createReading(1, 'photo'));
  failNextSend(422);
  await flushQueue();

  await retryItem(idempotencyKey);

  expect(uploadPhoto).toHaveBeenCalledTimes(2);
});

test('deletes the photo of a discarded item', async () => {
  const { idempotencyKey } = await addItem(createReading(1, 'photo'));
  expect(await countStoredPhotos()).toBe(1);

  await discardItem(idempotencyKey);

  expect(await countStoredPhotos()).toBe(0);
});

describe('submitItem', () => {
  test('reports an accepted item as sent', async () => {
    expect(await submitItem(createReading(1))).toBe('sent');
  });

  test('reports an item as queued while offline', async () => {
    useConnectivity.setState({ isOnline: false });

    expect(await submitItem(createReading(1))).toBe('queued');
  });

  test('throws a refusal instead of keeping the item', async () => {
    failNextSend(422);

    await expect(submitItem(createReading(900))).rejects.toMatchObject({
      status: 422,
      field: 'valueKwh',
    });
    expect(getQueuedValues()).toEqual([]);
  });
});
