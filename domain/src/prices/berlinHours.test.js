import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertProperty,
  dateArbitrary,
} from '../../../test/helpers/assertProperty.js';
import { listBerlinHours, listBerlinInstants } from './berlinHours.js';

function listFirstLabels(date) {
  return listBerlinHours(date)
    .slice(1, 4)
    .map(({ hour, offset }) => hour + offset);
}

test('finds no instant in the skipped hour', () => {
  assert.deepEqual(listBerlinInstants('2024-03-31', '02:30'), []);
});

test('finds two instants in the repeated hour', () => {
  assert.deepEqual(listBerlinInstants('2024-10-27', '02:30'), [
    Date.parse('2024-10-27T00:30Z'),
    Date.parse('2024-10-27T01:30Z'),
  ]);
});

test('leaves 02:00 out on the day on which summer time starts', () => {
  assert.deepEqual(listFirstLabels('2024-03-31'), [
    '01+01:00',
    '03+02:00',
    '04+02:00',
  ]);
});

test('lists 02:00 twice on the day on which summer time ends', () => {
  assert.deepEqual(listFirstLabels('2024-10-27'), [
    '01+02:00',
    '02+02:00',
    '02+01:00',
  ]);
});

test('labels each hour with a time that parses to its start', () => {
  assertProperty(dateArbitrary, date =>
    listBerlinHours(date).every(
      ({ startMs, hour, offset }) =>
        Date.parse(`${date}T${hour}:00${offset}`) === startMs,
    ),
  );
});
