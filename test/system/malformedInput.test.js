import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createApiClient } from '../helpers/apiClient.js';
import { collectRoutes, createRouteFixtures } from '../helpers/routeTable.js';
import { startTestServer } from '../helpers/testServer.js';

const MALFORMED_VALUES = [
  'a\u0000b',
  '\ud800',
  '',
  'x'.repeat(5000),
  '0000-01-01',
  '9999-12-31',
  '9999-12-31T23:45:00Z',
  '__proto__',
  1e308,
  2 ** 53,
  2 ** 31,
  -1,
  1e-9,
  null,
  true,
  [],
  { toString: 1 },
];

const routes = collectRoutes();
let server;
let fixtures;

before(async () => {
  server = await startTestServer();
  fixtures = await createRouteFixtures(server);
});

after(() => server.stop());

/** Copies of value in which it, or one value nested in it, is malformed. */
function listMutations(value) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  const nestedMutations = entries.flatMap(([key, child]) =>
    listMutations(child).map(mutation =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [...MALFORMED_VALUES, ...nestedMutations];
}

async function assertNoServerError(route, { query = '', body }) {
  // A 429 would keep the input from the code under test.
  await server.queryRows('delete from rate_limits');
  const client = createApiClient(server.url, fixtures.tokens[route.auth]);

  const { status } = await client.sendRequest(
    route.method,
    fixtures.getPath(route) + query,
    body,
  );

  assert.ok(status < 500, `${route.name}${query} ${JSON.stringify(body)}`);
}

test('no malformed value in a body gives a server error', async () => {
  for (const route of routes.filter(({ schema }) => schema?.body)) {
    for (const body of listMutations(fixtures.getBody(route))) {
      await assertNoServerError(route, { body });
    }
  }
});

test('no malformed query parameter gives a server error', async () => {
  for (const route of routes.filter(({ schema }) => schema?.querystring)) {
    for (const name of Object.keys(route.schema.querystring.shape)) {
      for (const value of MALFORMED_VALUES.filter(
        item => typeof item !== 'object',
      )) {
        await assertNoServerError(route, {
          query: `?${new URLSearchParams({ [name]: value })}`,
        });
      }
    }
  }
});

test('no NUL byte in a path gives a server error', async () => {
  for (const route of routes.filter(({ url }) => /[:*]/.test(url))) {
    const url = route.url.replace(/:\w+|\*/, 'a%00b');
    await assertNoServerError(
      { ...route, url },
      { body: fixtures.getBody(route) },
    );
  }
});
