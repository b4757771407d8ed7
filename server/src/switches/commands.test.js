import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import checkSwitches from './checks.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

function signUpUnconfirmed(order) {
  return server.signUp({ ...order, isConfirmed: false });
}

function runSwitchCommand(command, { contract }, ...options) {
  return server.runCli('switches', command, contract.id, ...options);
}

async function getContract(customer) {
  const { body } = await customer.get('/home');
  return body.contract;
}

async function listColumns({ contract }, ...options) {
  const lines = (await server.runCli('switches', 'list', ...options)).split(
    '\n',
  );
  return lines.find(line => line.startsWith(contract.id))?.split('\t');
}

async function isReportedAt({ contract }, instant) {
  server.context.clock.set(instant);
  const findings = await checkSwitches(server.context);
  return findings.some(finding => finding.includes(contract.id));
}

test('lists a pending switch with what the grid operator needs', async () => {
  const customer = await signUpUnconfirmed({ meterNumber: 'LISTED1' });

  const columns = await listColumns(customer);

  assert.deepEqual(columns.slice(2), [
    'unconfirmed',
    '2024-01-01',
    'LISTED1',
    'standard',
    'Stadtwerke Berlin',
    'Mara Lindner',
    'Kastanienallee 24, 10115 Berlin',
  ]);
});

test('lists a confirmed switch only with --all', async () => {
  const customer = await server.signUp();

  assert.equal(await listColumns(customer), undefined);
  assert.equal((await listColumns(customer, '--all'))[2], 'confirmed');
});

test('lists a name so that no spreadsheet reads it as a formula', async () => {
  const customer = await signUpUnconfirmed({ name: '=1+1' });

  const columns = await listColumns(customer);

  assert.equal(columns[7], "'=1+1");
});

test('tells the customer once about a confirmation that is repeated', async () => {
  const customer = await signUpUnconfirmed();

  await runSwitchCommand('confirm', customer);
  await runSwitchCommand('confirm', customer);

  const emails = await findEmails(
    server,
    customer.email,
    /confirmed for 1 January 2024/,
  );
  assert.equal(emails.length, 1);
});

test('confirms a switch for a later date', async () => {
  const customer = await signUpUnconfirmed();

  await runSwitchCommand('confirm', customer, '--start-date', '1.2.2024');

  assert.equal((await getContract(customer)).startDate, '2024-02-01');
});

test("stores a confirmation's market location ID", async () => {
  const customer = await signUpUnconfirmed();

  await runSwitchCommand(
    'confirm',
    customer,
    '--market-location-id',
    '41373559241',
  );

  assert.equal((await getContract(customer)).marketLocationId, '41373559241');
});

test('keeps the market location ID when it postpones a switch', async () => {
  const customer = await signUpUnconfirmed();
  await runSwitchCommand(
    'confirm',
    customer,
    '--market-location-id',
    '41373559241',
  );

  await runSwitchCommand('confirm', customer, '--start-date', '2024-02-01');

  assert.equal((await getContract(customer)).marketLocationId, '41373559241');
});

test('moves the meter assignment when it postpones a confirmed switch', async () => {
  const customer = await server.signUp();

  await runSwitchCommand('confirm', customer, '--start-date', '2024-02-01');

  const assignments = await server.queryRows(
    'select period from meter_assignments where contract_id = $1',
    [customer.contract.id],
  );
  assert.deepEqual(assignments, [{ period: '[2024-02-01,)' }]);
});

test('refuses to confirm for an earlier date', async () => {
  const customer = await signUpUnconfirmed();

  await assert.rejects(
    runSwitchCommand('confirm', customer, '--start-date', '2023-12-20'),
    /Start date 2023-12-20 is not between the contract's 2024-01-01 and/,
  );
});

test('refuses to confirm a meter that another contract has', async () => {
  const { contract } = await server.signUp();
  const customer = await signUpUnconfirmed({
    meterNumber: contract.meterNumber,
  });

  await assert.rejects(runSwitchCommand('confirm', customer), {
    message: `Meter ${contract.meterNumber} is not free from 2024-01-01: it is assigned to contract ${contract.id} with no end date`,
  });
  assert.equal((await getContract(customer)).confirmedAt, null);
});

test('confirms a meter from the day after its previous contract ends', async () => {
  const previousTenant = await server.signUp();
  const { id, meterNumber } = previousTenant.contract;
  await server.setClock('2024-01-10T09:00:00Z');
  await previousTenant.post(`/contracts/${id}/cancellation`, {});
  const customer = await signUpUnconfirmed({
    meterNumber,
    startDate: '2024-01-31',
  });

  await assert.rejects(
    runSwitchCommand('confirm', customer),
    /until 2024-01-31/,
  );
  await assert.doesNotReject(
    runSwitchCommand('confirm', customer, '--start-date', '2024-02-01'),
  );
});

test('refuses an unknown contract id', async () => {
  await assert.rejects(
    server.runCli('switches', 'confirm', randomUUID()),
    /No contract has the id/,
  );
});

test('refuses to confirm a rejected switch', async () => {
  const customer = await signUpUnconfirmed();
  await runSwitchCommand('reject', customer);

  await assert.rejects(
    runSwitchCommand('confirm', customer),
    /ended by rejection/,
  );
});

test('ends the contract of a rejected switch', async () => {
  const customer = await signUpUnconfirmed();

  await runSwitchCommand('reject', customer);

  assert.equal((await getContract(customer)).status, 'ended');
});

test('tells the customer the reason of a rejection', async () => {
  const customer = await signUpUnconfirmed();

  await runSwitchCommand('reject', customer, '--reason', 'Unknown meter');

  const [email] = await findEmails(server, customer.email, /rejected/);
  assert.match(email.text, /Reason: Unknown meter/);
});

test('frees the meter of a confirmed switch that is rejected', async () => {
  const customer = await server.signUp();

  await runSwitchCommand('reject', customer);

  await assert.doesNotReject(
    server.signUp({ meterNumber: customer.contract.meterNumber }),
  );
});

test('refuses to reject a switch once supply has begun', async () => {
  const customer = await server.signUp();
  server.context.clock.set('2024-01-01T09:00:00Z');

  await assert.rejects(
    runSwitchCommand('reject', customer),
    /supply began on 2024-01-01/,
  );
});

test('reports an unconfirmed switch from three days before its start', async () => {
  const customer = await signUpUnconfirmed();

  assert.equal(await isReportedAt(customer, '2023-12-28T09:00:00Z'), false);
  assert.equal(await isReportedAt(customer, '2023-12-29T09:00:00Z'), true);
});

test('does not report a confirmed switch', async () => {
  const customer = await server.signUp();

  assert.equal(await isReportedAt(customer, '2023-12-31T09:00:00Z'), false);
});
