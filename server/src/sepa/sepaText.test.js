import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { toSepaName } from './sepaText.js';

for (const [name, expectedText] of [
  ['Łukasz Öztürk & Söhne', 'Lukasz Oeztuerk + Soehne'],
  ['Jo\u0308rg Weiß', 'Joerg Weiss'],
  ['Siobhán O’Neill', "Siobhan O'Neill"],
  ['Олена Шевченко', 'Olena Shevchenko'],
  ['</Nm><Nm>"Eve"', '/Nm Nm Eve'],
  ['<>', 'NOTPROVIDED'],
]) {
  test(`writes ${name} as ${expectedText}`, () => {
    assert.equal(toSepaName(name), expectedText);
  });
}

test('any name becomes 1 to 70 characters of the SEPA set', () => {
  assertProperty(
    fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' }),
    name => /^[A-Za-z0-9/?:().,'+ -]{1,70}$/.test(toSepaName(name)),
  );
});
