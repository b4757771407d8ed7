import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  copyWeekdayEntries,
  findLatestScheduleChange,
  findNextScheduleChange,
  validateSchedule,
} from './hvacSchedule.js';

function createEntry(weekday, time, targetC = 21) {
  return { weekday, time, mode: 'heat', targetC };
}

function getNextStart(entries, now) {
  return findNextScheduleChange(entries, new Date(now)).startsAt.toISOString();
}

test('takes weekday 0 as Sunday, in Berlin time', () => {
  assert.equal(
    getNextStart([createEntry(0, '00:30')], '2024-01-10T12:00:00Z'),
    '2024-01-13T23:30:00.000Z',
  );
});

test('runs an entry of the skipped hour at 03:00', () => {
  assert.equal(
    getNextStart([createEntry(0, '02:30')], '2024-03-30T12:00:00Z'),
    '2024-03-31T01:00:00.000Z',
  );
});

test('announces the last of the entries that the skipped hour puts at 03:00', () => {
  const entries = [createEntry(0, '03:00', 19), createEntry(0, '02:30', 17)];

  const change = findNextScheduleChange(
    entries,
    new Date('2024-03-30T12:00:00Z'),
  );

  assert.equal(change.targetC, 19);
});

test('runs an entry of the repeated hour once', () => {
  assert.equal(
    getNextStart([createEntry(0, '02:30')], '2024-10-27T00:30:00Z'),
    '2024-11-03T01:30:00.000Z',
  );
});

test("finds last week's entry as the latest change", () => {
  const change = findLatestScheduleChange(
    [createEntry(3, '18:00')],
    new Date('2024-01-10T12:00:00Z'),
  );

  assert.deepEqual(change.startsAt, new Date('2024-01-03T17:00:00Z'));
});

test('has no next change without entries', () => {
  assert.equal(findNextScheduleChange([], new Date('2024-01-10')), null);
});

test('names the second of two entries at the same time', () => {
  const entries = [
    createEntry(1, '06:00'),
    createEntry(2, '06:00'),
    createEntry(1, '06:00'),
  ];

  assert.deepEqual(validateSchedule(entries), {
    code: 'SCHEDULE_TIME_TAKEN',
    field: 'entries.2.time',
    values: { time: '06:00' },
  });
});

test('rejects a 25th entry on one day', () => {
  const entries = Array.from({ length: 25 }, (_, index) =>
    createEntry(1, `06:${10 + index}`),
  );

  assert.equal(validateSchedule(entries).field, 'entries.24.weekday');
});

test("copying a day replaces the target days' entries", () => {
  const entries = [
    createEntry(1, '06:00'),
    createEntry(2, '09:00'),
    createEntry(3, '10:00'),
  ];

  assert.deepEqual(copyWeekdayEntries(entries, 1, [2]), [
    createEntry(1, '06:00'),
    createEntry(3, '10:00'),
    createEntry(2, '06:00'),
  ]);
});
