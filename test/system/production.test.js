import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before, describe, test } from 'node:test';
import { createThrowawayDatabase } from '../../dev/backend/databases.js';
import { devEnvironment } from '../../dev/backend/devEnvironment.js';
import { runScript } from '../helpers/processes.js';
import { startApiProcess } from '../helpers/productionProcesses.js';

for (const script of ['server/src/main.js', 'server/src/worker.js']) {
  test(`${script} names each missing setting`, async () => {
    await assert.rejects(runScript([script], { SECRET_KEY: 'short' }), {
      code: 1,
      stderr:
        /DATABASE_URL is not set\n {2}SECRET_KEY is invalid.*SMTP_URL is not set/s,
    });
  });
}

describe('the production API on a newly migrated database', () => {
  let database;
  let apiProcess;
  let api;

  before(async () => {
    database = await createThrowawayDatabase();
    const env = {
      ...devEnvironment,
      DATABASE_URL: database.databaseUrl,
      SMTP_URL: 'smtp://127.0.0.1:1',
      PUBLIC_URL: 'https://arnika.example',
      LOG_LEVEL: 'info',
      // Makes Node print the URL of each module that it loads.
      NODE_DEBUG: 'esm',
    };
    await runScript(['server/src/cli.js', 'migrate'], {
      DATABASE_URL: database.databaseUrl,
    });
    apiProcess = await startApiProcess(env);
    api = apiProcess.createClient();
  });

  after(async () => {
    await apiProcess.stop();
    await database.dropDatabase();
  });

  test('is ready', async () => {
    assert.equal((await api.get('/ready')).status, 200);
  });

  test('loads modules from server, domain and node_modules only', () => {
    const rootUrl = new URL('../../', import.meta.url).href;
    const paths = apiProcess.getOutput().split(rootUrl).slice(1);
    const directories = new Set(paths.map(path => path.split('/')[0]));

    assert.deepEqual([...directories].sort(), [
      'domain',
      'node_modules',
      'server',
    ]);
  });

  test('has no development route', async () => {
    const { body } = await api.get('/openapi.json');

    assert.deepEqual(
      Object.keys(body.paths).filter(path => /^\/dev\b/.test(path)),
      [],
    );
  });

  test('offers neither cards nor a device vendor', async () => {
    const { body } = await api.get('/config');

    assert.deepEqual([body.paymentTypes, body.deviceVendors], [['sepa'], []]);
  });

  test('has no test login', () => {
    const accountCount = execFileSync('psql', [
      '--no-align',
      '--tuples-only',
      database.databaseUrl,
      '--command=select (select count(*) from customers) + (select count(*) from agents)',
    ]);

    assert.equal(Number(accountCount), 0);
  });
});
