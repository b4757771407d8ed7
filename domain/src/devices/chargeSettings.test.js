import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextReadyBy } from './chargeSettings.js';

const CASES = [
  ['later today', '2024-01-10T05:59:00Z', '2024-01-10T06:00:00Z'],
  ['tomorrow once it has come', '2024-01-10T06:00:00Z', '2024-01-11T06:00:00Z'],
  ['23 hours later in spring', '2024-03-30T06:00:00Z', '2024-03-31T05:00:00Z'],
  ['25 hours later in autumn', '2024-10-26T05:00:00Z', '2024-10-27T06:00:00Z'],
];

for (const [title, now, expected] of CASES) {
  test(`the next 07:00 is ${title}`, () => {
    assert.deepEqual(
      getNextReadyBy('07:00', new Date(now)),
      new Date(expected),
    );
  });
}
