import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  addMilliseconds,
  DAY_MS,
  getHourStart,
  toBerlinDate,
} from '@arnika/domain';
import { runAdminStatement } from '../../dev/backend/databases.js';
import { emitMessage, logInAgent } from '../helpers/chatFlows.js';
import { createEmailAddress, createOrder } from '../helpers/customerFlows.js';
import { DYNAMIC_ORDER, importPrices } from '../helpers/meteringFlows.js';
import {
  getProductionEnv,
  startApiProcess,
  startWorkerProcess,
} from '../helpers/productionProcesses.js';
import { connectSocket } from '../helpers/sockets.js';
import { startTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

// Two production API processes and two workers share one database. They run at
// the real time; the test server only arranges data.

let server;
let firstApi;
let secondApi;
let processes;

before(async () => {
  server = await startTestServer({
    now: new Date(),
    env: { DATABASE_POOL_SIZE: '3' },
  });
  const env = getProductionEnv(server);
  processes = await Promise.all([
    startApiProcess(env),
    startApiProcess(env),
    startWorkerProcess(env),
    startWorkerProcess(env),
  ]);
  [firstApi, secondApi] = processes;
});

after(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  await server.stop();
});

function waitForEvent(socket, name) {
  return waitUntil(() => socket.received[name]?.[0]);
}

async function signUpWithSupplyFromToday(order) {
  // The workers run on the real clock, and would not send a backdated code.
  const customer = await server.logIn();
  const now = new Date();
  server.context.clock.set(addMilliseconds(now, -20 * DAY_MS));
  const { body: contract } = await customer.post(
    '/contracts',
    createOrder({ ...order, startDate: toBerlinDate(now) }),
  );
  await server.runCli('switches', 'confirm', contract.id);
  await server.setClock(now);
  return { ...customer, contract };
}

async function sendMessageAcrossProcesses(t, body) {
  const customer = await server.logIn();
  const agent = await logInAgent(server);
  const agentSocket = await connectSocket(t, secondApi.url, agent.token);
  await emitMessage(await connectSocket(t, firstApi.url, customer.token), {
    body,
  });
  return waitForEvent(agentSocket, 'message:new');
}

describe('across processes', () => {
  test("a customer's message reaches an agent", async t => {
    const message = await sendMessageAcrossProcesses(t, 'Hello');

    assert.equal(message.body, 'Hello');
  });

  test('a price import reaches the sockets of each process', async t => {
    const { token } = await server.logIn();
    const sockets = await Promise.all(
      [firstApi, secondApi].map(({ url }) => connectSocket(t, url, token)),
    );

    await importPrices(server, getHourStart(new Date()).toISOString(), [80]);

    assert.ok(
      await waitUntil(() =>
        sockets.every(socket => socket.received['prices:update']),
      ),
    );
  });

  test('live watts reach the customer', async t => {
    const { token, contract } = await signUpWithSupplyFromToday(DYNAMIC_ORDER);
    const socket = await connectSocket(t, secondApi.url, token);

    await firstApi
      .createClient(server.env.METERING_API_KEY)
      .post('/metering/watts', [
        { meterNumber: contract.meterNumber, watts: 486 },
      ]);

    assert.equal((await waitForEvent(socket, 'live:watts')).watts, 486);
  });

  test('a log-out closes the socket and ends the session', async t => {
    const { token } = await server.logIn();
    const socket = await connectSocket(t, secondApi.url, token);

    await firstApi.createClient(token).post('/auth/logout');

    await waitUntil(() => socket.disconnected);
    assert.equal((await secondApi.createClient(token).get('/me')).status, 401);
  });

  test('log-in requests count against one limit', async () => {
    const email = createEmailAddress();
    const apis = [
      firstApi,
      secondApi,
      firstApi,
      secondApi,
      firstApi,
      secondApi,
    ];

    const responses = await Promise.all(
      apis.map(api => api.createClient().post('/auth/request', { email })),
    );

    assert.equal(responses.filter(({ status }) => status === 429).length, 1);
  });
});

describe('after PostgreSQL dropped every connection', () => {
  let customer;
  let responsesDuringOutage;

  async function countEventSubscriptions() {
    const rows = await server.queryRows(
      "select from pg_stat_activity where datname = current_database() and query = 'listen arnika_events'",
    );
    return rows.length;
  }

  before(async () => {
    customer = firstApi.createClient((await server.logIn()).token);
    const databaseUrl = server.env.DATABASE_URL;
    const name = new URL(databaseUrl).pathname.slice(1);
    await runAdminStatement(
      databaseUrl,
      `alter database ${name} allow_connections false`,
    );
    await runAdminStatement(
      databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
    );
    await waitUntil(() =>
      /Event subscription failed: database/.test(firstApi.getOutput()),
    );
    responsesDuringOutage = {
      home: await customer.get('/home'),
      ready: await customer.get('/ready'),
    };
    await runAdminStatement(
      databaseUrl,
      `alter database ${name} allow_connections true`,
    );
    await waitUntil(async () => (await countEventSubscriptions()) >= 3);
  });

  test('a request during the outage failed with a message for the customer', () => {
    assert.deepEqual(responsesDuringOutage.home.body, {
      code: 'SERVER_ERROR',
      message: 'Something went wrong on our side. Please try again shortly.',
    });
  });

  test('the process reported that it was not ready', () => {
    assert.equal(responsesDuringOutage.ready.status, 503);
  });

  test('more concurrent requests than the pool has connections succeed', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => customer.get('/home')),
    );

    assert.deepEqual(
      [...new Set(responses.map(({ status }) => status))],
      [200],
    );
  });

  test('each API process and the test server hold one event subscription', async () => {
    assert.equal(await countEventSubscriptions(), 3);
  });

  test('messages cross processes again', async t => {
    const message = await sendMessageAcrossProcesses(t, 'Still there?');

    assert.equal(message.body, 'Still there?');
  });

  test('the workers run jobs again', async () => {
    const email = createEmailAddress();

    await firstApi.createClient().post('/auth/request', { email });

    assert.ok(await waitUntil(() => server.inbox.listEmails(email)[0]));
  });
});
