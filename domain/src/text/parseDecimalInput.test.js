import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/helpers/assertProperty.js';
import { formatNumber } from './format.js';
import { parseDecimalInput } from './parseDecimalInput.js';

const CASES = [
  ['12.345,6', 'de', 12345.6],
  ['12,345.6', 'en', 12345.6],
  ['12345,6', 'en', 12345.6],
  ['12345.6', 'de', 12345.6],
  ['12345.678', 'de', 12345.678],
  ['1.234', 'de', 1234],
  ['1.234', 'en', 1.234],
  ['0.123', 'de', 0.123],
  [' 012 345 ', 'de', 12345],
  ['', 'en', null],
  ['-5', 'en', null],
  ['1e3', 'en', null],
  ['1.2.3', 'de', null],
];

for (const [text, language, expected] of CASES) {
  test(`reads "${text}" in ${language} as ${expected}`, () => {
    assert.equal(parseDecimalInput(text, language), expected);
  });
}

test('reads back what formatNumber wrote', () => {
  assertProperty(fc.nat(), fc.constantFrom('en', 'de'), (valueWh, language) => {
    const text = formatNumber(valueWh / 1000, language, 0, 3);
    assert.equal(parseDecimalInput(text, language), valueWh / 1000);
  });
});
