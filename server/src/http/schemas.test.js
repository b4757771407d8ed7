import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTextSchema, instantSchema } from './schemas.js';

for (const text of [
  '2024-06-01T10:00Z',
  '2024-06-01T12:00+02:00',
  '2024-06-01T10:00:00.000Z',
]) {
  test(`instantSchema reads ${text}`, () => {
    assert.deepEqual(
      instantSchema.parse(text),
      new Date('2024-06-01T10:00:00Z'),
    );
  });
}

test('instantSchema refuses a time without an offset', () => {
  assert.equal(instantSchema.safeParse('2024-06-01T10:00:00').success, false);
});

test('createTextSchema turns a line break into a space', () => {
  assert.equal(createTextSchema(20).parse(' Mara\r\nLindner '), 'Mara Lindner');
});
