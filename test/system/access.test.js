import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createLinkToken } from '../../server/src/auth/signedLinks.js';
import { createApiClient } from '../helpers/apiClient.js';
import { signUpWithDevices } from '../helpers/deviceFlows.js';
import { collectRoutes, createRouteFixtures } from '../helpers/routeTable.js';
import { startTestServer } from '../helpers/testServer.js';

const PUBLIC_ROUTES = [
  'GET /assets/*',
  'GET /assets/pdfjs/*',
  'GET /auth/link',
  'GET /config',
  'GET /console',
  'GET /console/*',
  'GET /device-links/callback',
  'GET /health',
  'GET /invite/:referralCode',
  'GET /legal/:name',
  'GET /openapi.json',
  'GET /ready',
  'GET /store/artwork/:hash',
  'GET /suppliers',
  'POST /auth/request',
  'POST /auth/verify',
  'POST /console/api/auth/request',
  'POST /console/api/auth/verify',
  'POST /quotes',
];

const routes = collectRoutes();
let server;
let fixtures;
let otherCustomer;

before(async () => {
  server = await startTestServer();
  ({ customer: otherCustomer } = await signUpWithDevices(server, {
    isConfirmed: true,
  }));
  fixtures = await createRouteFixtures(server);
});

after(() => server.stop());

function getExpectedCredential({ url }) {
  if (url.startsWith('/console/')) {
    return 'agent';
  }
  return url.startsWith('/metering/') ? 'metering' : 'customer';
}

function listPrivateRoutes() {
  return routes.filter(route => !PUBLIC_ROUTES.includes(route.name));
}

function requestRoute(route, token, query = '') {
  return createApiClient(server.url, token).sendRequest(
    route.method,
    fixtures.getPath(route) + query,
    fixtures.getBody(route),
  );
}

/** The routes that do not answer with expectedStatus, each with its status. */
async function listDeviations(
  checkedRoutes,
  expectedStatus,
  { token, query } = {},
) {
  const deviations = [];
  for (const route of checkedRoutes) {
    const { status } = await requestRoute(route, token, query);
    if (status !== expectedStatus) {
      deviations.push(`${route.name}: ${status}`);
    }
  }
  return deviations;
}

test('exactly the listed routes are public', () => {
  const publicRoutes = routes.filter(route => route.auth === 'public');

  assert.deepEqual(publicRoutes.map(route => route.name).sort(), PUBLIC_ROUTES);
});

test('every other route refuses a request without a credential', async () => {
  assert.deepEqual(await listDeviations(listPrivateRoutes(), 401), []);
});

for (const kind of ['customer', 'agent', 'metering']) {
  test(`the ${kind} credential opens no route of another kind`, async () => {
    const otherRoutes = listPrivateRoutes().filter(
      route => getExpectedCredential(route) !== kind,
    );

    assert.deepEqual(
      await listDeviations(otherRoutes, 401, { token: fixtures.tokens[kind] }),
      [],
    );
  });
}

test("every customer route with an id refuses another customer's", async () => {
  const idRoutes = routes.filter(
    route => route.auth === 'customer' && route.url.includes(':id'),
  );

  assert.deepEqual(
    await listDeviations(idRoutes, 404, { token: otherCustomer.token }),
    [],
  );
});

test("an invoice's signed link opens only its viewer and its PDF", async () => {
  const [session] = await server.queryRows(
    'select id from sessions where customer_id = $1',
    [fixtures.customer.id],
  );
  const path = fixtures.getPath({ url: '/invoices/:id' });
  const query = `?access=${createLinkToken(server.context, { sessionId: session.id, path })}`;

  assert.deepEqual(await listDeviations(listPrivateRoutes(), 401, { query }), [
    'GET /invoices/:id/pdf: 200',
    'GET /invoices/:id/viewer: 200',
  ]);
});

test('every GET response has the security headers', async () => {
  for (const route of routes.filter(({ method }) => method === 'GET')) {
    const { headers } = await requestRoute(route, fixtures.tokens[route.auth]);

    assert.match(
      headers.get('content-security-policy'),
      /default-src '(self|none)'/,
      route.name,
    );
    assert.equal(headers.get('x-content-type-options'), 'nosniff', route.name);
    assert.equal(headers.get('referrer-policy'), 'no-referrer', route.name);
  }
});
