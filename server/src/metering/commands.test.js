import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DYNAMIC_ORDER,
  importText,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import checkMeters from './checks.js';

const FILE_TEXT =
  'start,kwh\n2023-12-31T22:45:00Z,9\n2024-01-01T10:00:00Z,0.25\n2024-01-02T10:00:00Z,1.5\n';

const server = setUpTestServer();

function importConsumption({ contract }, text = FILE_TEXT) {
  return importText(
    server,
    'consumption',
    text,
    '--meter',
    contract.meterNumber,
  );
}

async function getJanuaryKwh(customer) {
  return (await customer.get('/usage?range=month&date=2024-01-01')).body
    .totalKwh;
}

test('gives the same total when a file is imported twice', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await importConsumption(customer);

  const output = await importConsumption(customer);

  assert.match(output, /0 new, 0 corrected, 2 unchanged/);
  assert.equal(await getJanuaryKwh(customer), 1.75);
});

test('says how many intervals lie outside the supply period', async () => {
  assert.match(
    await importConsumption(await server.signUp(DYNAMIC_ORDER)),
    /outside the supply period: 1\./,
  );
});

test('says how many quarter hours a file leaves out', async () => {
  const text = 'start,kwh\n2024-01-01T10:00:00Z,1\n2024-01-01T11:00:00Z,1';

  const output = await importConsumption(
    await server.signUp(DYNAMIC_ORDER),
    text,
  );

  assert.match(output, /missing within the file: 3\./);
});

test('imports nothing from a file with one bad line', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);

  await assert.rejects(
    importConsumption(customer, `${FILE_TEXT}2024-01-03T10:00:00Z,-1`),
    /Line 5: kwh "-1" is negative/,
  );

  assert.equal(await getJanuaryKwh(customer), null);
});

test('refuses an unknown meter', async () => {
  await assert.rejects(
    importConsumption({ contract: { meterNumber: 'X1' } }),
    /Meter X1 is unknown/,
  );
});

async function countFindings({ contract }) {
  const findings = await checkMeters(server.context);
  return findings.filter(text => text.includes(contract.meterNumber)).length;
}

for (const [date, expectedCount] of [
  ['2024-01-04', 0],
  ['2024-01-05', 1],
]) {
  test(`has ${expectedCount} findings on ${date} for a meter that is silent after 2 January`, async () => {
    const customer = await server.signUp(DYNAMIC_ORDER);
    await importConsumption(customer);
    await server.setClock(`${date}T10:00:00Z`);

    assert.equal(await countFindings(customer), expectedCount);
  });
}

test('reports a silent meter that has a value with a future date', async () => {
  const customer = await server.signUp(DYNAMIC_ORDER);
  await importConsumption(customer, 'start,kwh\n2042-01-02T10:00:00Z,1');
  await server.setClock('2024-01-05T10:00:00Z');

  assert.equal(await countFindings(customer), 1);
});
