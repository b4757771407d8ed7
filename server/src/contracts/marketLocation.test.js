import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseMarketLocationId } from './marketLocation.js';

test('accepts an ID with its check digit', () => {
  // 4 + 3 + 3 + 5 + 2 + 2 × (1 + 7 + 5 + 9 + 4) = 69
  assert.equal(parseMarketLocationId('41373559241'), '41373559241');
});

test('expects the check digit 0 when the sum is a multiple of ten', () => {
  assert.equal(parseMarketLocationId('51373559240'), '51373559240');
});

test('ignores spaces', () => {
  assert.equal(parseMarketLocationId(' 4137 3559 241'), '41373559241');
});

test('refuses transposed digits', () => {
  assert.throws(
    () => parseMarketLocationId('41733559241'),
    /"41733559241" does not match its check digit/,
  );
});

for (const value of ['4137355924', '01373559245', '1EMH0012345', '']) {
  test(`refuses the malformed ID "${value}"`, () => {
    assert.throws(() => parseMarketLocationId(value), /is not 11 digits/);
  });
}
