import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmailAddress } from '../../../test/helpers/customerFlows.js';
import { connectSocket } from '../../../test/helpers/sockets.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({
  env: { REQUESTS_PER_MINUTE: '20', CODE_REQUESTS_PER_HOUR: '3' },
});

function postText(body) {
  return fetch(`${server.url}/quotes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

async function sendRepeatedly(requestCount, sendRequest) {
  let response;
  for (let index = 0; index < requestCount; index++) {
    response = await sendRequest(index);
  }
  return response;
}

function getHomeThroughProxy(forwardedFor) {
  return server.api.get('/home', { 'x-forwarded-for': forwardedFor });
}

function getSocketRefusal(testContext, forwardedFor) {
  return connectSocket(testContext, server.url, 'unknown-token', {
    extraHeaders: { 'x-forwarded-for': forwardedFor },
  }).catch(error => error.message);
}

test('refuses a body above 64 KiB', async () => {
  const { status, body } = await server.api.post('/quotes', {
    postcode: '1'.repeat(65_536),
  });

  assert.equal(status, 413);
  assert.equal(body.code, 'PAYLOAD_TOO_LARGE');
});

test('reads an empty JSON body as an empty object', async () => {
  const response = await postText('');

  assert.equal((await response.json()).field, 'postcode');
});

test('refuses malformed JSON', async () => {
  assert.equal((await postText('{"postcode":')).status, 422);
});

test('refuses deeply nested JSON', async () => {
  assert.equal(
    (await postText('['.repeat(30_000) + ']'.repeat(30_000))).status,
    422,
  );
});

test('refuses a client past its rate, before it checks the credential', async () => {
  const { status, headers } = await sendRepeatedly(21, () =>
    getHomeThroughProxy('203.0.113.1'),
  );

  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
});

test('counts the clients behind a proxy separately', async () => {
  const { status } = await sendRepeatedly(21, index =>
    getHomeThroughProxy(`198.51.100.${index}`),
  );

  assert.equal(status, 401);
});

test('ignores addresses that a client adds to X-Forwarded-For', async () => {
  const { status } = await sendRepeatedly(21, index =>
    getHomeThroughProxy(`192.0.2.${index}, 203.0.113.2`),
  );

  assert.equal(status, 429);
});

test("refuses a client's socket past its rate, before it checks the token", async t => {
  const refusal = await sendRepeatedly(21, () =>
    getSocketRefusal(t, '203.0.113.3'),
  );

  assert.equal(refusal, 'TOO_MANY_REQUESTS');
});

test('counts the sockets of clients behind a proxy separately', async t => {
  const refusal = await sendRepeatedly(21, index =>
    getSocketRefusal(t, `198.51.100.${index}`),
  );

  assert.equal(refusal, 'UNAUTHORIZED');
});

test("limits one client's code requests across addresses", async () => {
  const { status } = await sendRepeatedly(4, () =>
    server.api.post('/auth/request', { email: createEmailAddress() }),
  );

  assert.equal(status, 429);
});
