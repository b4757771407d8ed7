import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateEmail } from './email.js';

for (const email of [' Mara.Lindner+strom@Example.com ', "o'neill@müller.de"]) {
  test(`accepts ${email}`, () => {
    assert.equal(validateEmail(email), null);
  });
}

for (const email of [
  'mara',
  'mara@example',
  'a@example.com,b@example.com',
  '<a@example.com>',
]) {
  test(`rejects ${email}`, () => {
    assert.equal(validateEmail(email).code, 'EMAIL_INVALID');
  });
}
