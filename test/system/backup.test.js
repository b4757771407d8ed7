import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { createThrowawayDatabase } from '../../dev/backend/databases.js';
import { IMAGE_BASE64 } from '../helpers/chatFlows.js';
import { listInvoices } from '../helpers/invoiceFlows.js';
import {
  getProductionEnv,
  startApiProcess,
} from '../helpers/productionProcesses.js';
import { startTestServer } from '../helpers/testServer.js';

let server;
let restoredDatabase;
let restoredApi;
let customer;
let photoPath;

before(async () => {
  server = await startTestServer();
  const { email } = await server.signUp();
  await server.setClock('2024-01-02T09:00:00Z');
  server.context.clock.set(new Date());
  customer = await server.logIn({ email });
  ({ photoPath } = (
    await customer.post('/photos', { base64: IMAGE_BASE64 })
  ).body);

  restoredDatabase = await createThrowawayDatabase();
  const { databaseUrl } = restoredDatabase;
  const dump = execFileSync('pg_dump', [
    '--format=custom',
    server.env.DATABASE_URL,
  ]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`],
    { input: dump },
  );
  restoredApi = await startApiProcess({
    ...getProductionEnv(server),
    DATABASE_URL: databaseUrl,
  });
});

after(async () => {
  await restoredApi?.stop();
  await restoredDatabase?.dropDatabase();
  await server.stop();
});

async function assertSameFile(path) {
  const restoredResponse = await restoredApi
    .createClient(customer.token)
    .get(path);

  assert.equal(restoredResponse.status, 200);
  assert.deepEqual(restoredResponse.body, (await customer.get(path)).body);
}

test('a restored dump serves the same invoice PDF', async () => {
  const [invoice] = await listInvoices(customer);

  await assertSameFile(invoice.pdfPath);
});

test('a restored dump serves the same photo', async () => {
  await assertSameFile(photoPath);
});
