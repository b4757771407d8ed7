import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeMessageBody, validateMessage } from './message.js';

test('keeps inner line breaks and drops surrounding white space', () => {
  assert.equal(normalizeMessageBody(' Hello,\r\n\r\nMara\n'), 'Hello,\n\nMara');
});

test('rejects white space without an image', () => {
  assert.equal(
    validateMessage({ body: ' \n', hasImage: false }).code,
    'MESSAGE_EMPTY',
  );
});

test('accepts an image without text', () => {
  assert.equal(validateMessage({ body: '', hasImage: true }), null);
});

test('does not count surrounding white space against the limit', () => {
  assert.equal(validateMessage({ body: `${'a'.repeat(4000)}\n` }), null);
});

test('rejects 4,001 characters', () => {
  assert.equal(
    validateMessage({ body: 'a'.repeat(4001) }).code,
    'MESSAGE_TOO_LONG',
  );
});
