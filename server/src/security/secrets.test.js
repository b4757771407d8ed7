import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReadableCode, decryptText, encryptText } from './secrets.js';

const config = { secretKey: 'a'.repeat(32) };

test('decrypts what it encrypted', () => {
  assert.equal(decryptText(config, encryptText(config, 'Łukasz')), 'Łukasz');
});

test('refuses to decrypt with another key', () => {
  const encryptedText = encryptText(config, 'Łukasz');

  assert.throws(
    () => decryptText({ secretKey: 'b'.repeat(32) }, encryptedText),
    /authenticate/,
  );
});

test('uses no look-alike characters in a readable code', () => {
  assert.doesNotMatch(createReadableCode(1000), /[01ILO]/);
});
