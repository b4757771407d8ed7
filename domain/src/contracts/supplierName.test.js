import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeSupplierName } from './supplierName.js';

for (const name of [
  'Stadtwerke München',
  'STADTWERKE MUENCHEN',
  'Stadtwerke-München GmbH & Co. KG',
  ' stadtwerke  mu\u0308nchen ',
]) {
  test(`normalizes "${name}"`, () => {
    assert.equal(normalizeSupplierName(name), 'stadtwerkemuenchen');
  });
}

test('keeps the letters of a legal form inside a word', () => {
  assert.equal(normalizeSupplierName('Seestrom Hagen AG'), 'seestromhagen');
});
