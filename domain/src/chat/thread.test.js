import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import {
  addCatchUpPage,
  addHistoryPage,
  addMessages,
  applyReadReceipt,
  EMPTY_THREAD,
  fetchThreadUpdate,
  getCatchUpCursor,
  isFirstMessageOfDay,
  listUnreadIds,
  listUnsentItems,
} from './thread.js';

const READ_AT = '2024-01-01T10:00:00.000Z';

const createRead = id => ({ id, sender: 'agent', readAt: READ_AT });
const createUnread = id => ({ id, sender: 'agent', readAt: null });
const getId = message => message.id;

function createThread(items) {
  return addHistoryPage(EMPTY_THREAD, { items, nextCursor: null });
}

test('holds each message once and in order, however it arrives', () => {
  const arrivals = fc.shuffledSubarray([1, 1, 2, 2, 9, 9, 10, 10], {
    minLength: 8,
  });

  assertProperty(arrivals, ids => {
    const thread = ids.reduce(
      (current, id) => addMessages(current, [createUnread(id)]),
      EMPTY_THREAD,
    );

    assert.deepEqual(thread.messages.map(getId), [1, 2, 9, 10]);
  });
});

test('keeps a message read when an older copy arrives late', () => {
  const thread = addMessages(createThread([createRead(1)]), [createUnread(1)]);

  assert.equal(thread.messages[0].readAt, READ_AT);
});

test('marks only the messages that a receipt names', () => {
  const thread = applyReadReceipt(
    createThread([createUnread(2), createUnread(1)]),
    { messageIds: [2], readAt: READ_AT },
  );

  assert.deepEqual(listUnreadIds(thread, 'agent'), [1]);
});

test('catches up from the last fetched message, not from a later pushed one', () => {
  const thread = addMessages(createThread([createRead(5), createRead(3)]), [
    createUnread(9),
  ]);

  assert.equal(getCatchUpCursor(thread), 5);
});

test('catches up from before the first unread message', () => {
  const thread = createThread([
    createUnread(7),
    createUnread(5),
    createRead(3),
  ]);

  assert.equal(getCatchUpCursor(thread), 4);
});

test('catches up from the start when the history was empty', () => {
  assert.equal(getCatchUpCursor(createThread([])), 0);
});

test('advances the cursor with a catch-up page', () => {
  const thread = addCatchUpPage(createThread([createRead(3)]), {
    items: [createRead(5), createRead(8)],
  });

  assert.equal(getCatchUpCursor(thread), 8);
});

test('keeps the cursor when an older page is added', () => {
  const thread = addHistoryPage(createThread([createRead(8)]), {
    items: [createRead(3)],
    nextCursor: null,
  });

  assert.equal(getCatchUpCursor(thread), 8);
});

test('fetches every missed page', async () => {
  const thread = createThread([createRead(3)]);
  const pages = {
    3: { items: [createUnread(5)], nextCursor: '5' },
    5: { items: [createUnread(8)], nextCursor: null },
  };

  const applyUpdate = await fetchThreadUpdate(thread, {
    fetchPageAfter: async after => pages[after],
  });

  assert.deepEqual(applyUpdate(thread).messages.map(getId), [3, 5, 8]);
});

test('leaves out a queued item whose message has arrived', () => {
  const thread = createThread([{ id: 1, idempotencyKey: 'first' }]);
  const queuedItems = [
    { idempotencyKey: 'first' },
    { idempotencyKey: 'second' },
  ];

  assert.deepEqual(listUnsentItems(thread, queuedItems), [
    { idempotencyKey: 'second' },
  ]);
});

test('starts a day at midnight in Berlin', () => {
  assert.equal(
    isFirstMessageOfDay(
      { sentAt: '2024-07-01T22:00:00Z' },
      { sentAt: '2024-07-01T21:59:00Z' },
    ),
    true,
  );
});

test('starts no day at midnight in UTC', () => {
  assert.equal(
    isFirstMessageOfDay(
      { sentAt: '2024-07-02T00:00:00Z' },
      { sentAt: '2024-07-01T23:59:00Z' },
    ),
    false,
  );
});
