import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { loadLegalPages } from './loadLegalPages.js';

const server = setUpTestServer();

test("serves the operator's page to anyone, in the requested language", async () => {
  const { body } = await server.api.get('/legal/imprint?language=de');

  assert.match(String(body), /<h1>Impressum<\/h1>\s*<h2>Anbieter<\/h2>/);
});

test('answers 404 for an unknown page', async () => {
  const { status } = await server.api.get('/legal/company.json');

  assert.equal(status, 404);
});

test('names a page that is missing from the supplier directory', () => {
  assert.throws(
    () => loadLegalPages(import.meta.dirname),
    /Cannot use .*legal\/en\/terms\.html/,
  );
});
