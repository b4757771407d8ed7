import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

/** A language's translations, with each text replaced by its placeholders. */
function readPlaceholders(language) {
  return JSON.parse(
    readFileSync(`console/src/i18n/${language}.json`, 'utf8'),
    (key, value) =>
      typeof value === 'string' ? new Set(value.match(/{{.+?}}/g)) : value,
  );
}

test("the console's languages have the same keys and placeholders", () => {
  assert.deepEqual(readPlaceholders('de'), readPlaceholders('en'));
});
