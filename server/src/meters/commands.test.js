import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

/** A customer on 1 February 2024 whose meter showed 12,000 kWh on 1 January. */
async function createSuppliedCustomer(order) {
  const customer = await server.signUp(order);
  server.context.clock.set('2024-02-01T09:00:00Z');
  await addReadings(customer, { '2024-01-01': 12_000 });
  return customer;
}

function addReading({ contract }, ...options) {
  return server.runCli('readings', 'add', contract.id, ...options);
}

function exchangeMeter({ contract }, ...options) {
  return server.runCli(
    'meters',
    'exchange',
    contract.id,
    '--date=2024-01-20',
    '--old-value=12100',
    '--new-value=0',
    `--meter=NEW${contract.contractNumber}`,
    ...options,
  );
}

async function getLatestReading(customer) {
  const { body } = await customer.get('/readings');
  return body.items[0];
}

test("adds an operator's reading for today", async () => {
  const customer = await createSuppliedCustomer();

  await addReading(customer, '--value', '12250');

  const { valueKwh, readAt, origin } = await getLatestReading(customer);
  assert.deepEqual(
    [valueKwh, readAt, origin],
    [12_250, '2024-02-01', 'operator'],
  );
});

test('reads a value and a date in German notation', async () => {
  const customer = await createSuppliedCustomer();

  const output = await addReading(
    customer,
    '--value',
    '12.250,5',
    '--date',
    '30.01.2024',
  );

  assert.match(output, /Recorded 12250\.5 kWh on 2024-01-30/);
});

test('refuses a value that English and German read differently', async () => {
  const customer = await createSuppliedCustomer();

  await assert.rejects(addReading(customer, '--value', '12.250'), {
    message:
      '"12.250" is ambiguous: write 12250 for whole kWh, or 12.2500 for decimals',
  });
});

test('refuses a reading below the previous one', async () => {
  const customer = await createSuppliedCustomer();

  await assert.rejects(
    addReading(customer, '--value', '900'),
    /READING_BELOW_PREVIOUS/,
  );
});

test('accepts an implausible reading only with --confirmed', async () => {
  const customer = await createSuppliedCustomer();

  await assert.rejects(
    addReading(customer, '--value', '90000'),
    /READING_NEEDS_CONFIRMATION/,
  );
  await assert.doesNotReject(
    addReading(customer, '--value', '90000', '--confirmed'),
  );
});

test('counts 12,000 to 12,100 and then 0 to 50 as 150 kWh', async () => {
  const customer = await createSuppliedCustomer();

  await exchangeMeter(customer);
  await addReadings(customer, { '2024-02-01': 50 });

  const { body } = await customer.get('/usage?range=month&date=2024-01-01');
  assert.equal(body.totalKwh, 150);
});

test('assigns the new meter from the day of the exchange', async () => {
  const customer = await createSuppliedCustomer({ meterNumber: 'OLD1' });

  await exchangeMeter(customer, '--meter', 'new 1');

  const assignments = await server.queryRows(
    'select meter_number, period from meter_assignments where contract_id = $1 order by period',
    [customer.contract.id],
  );
  assert.deepEqual(assignments, [
    { meterNumber: 'OLD1', period: '[2024-01-01,2024-01-20)' },
    { meterNumber: 'NEW1', period: '[2024-01-20,)' },
  ]);
});

test('changes the meter type with an exchange', async () => {
  const customer = await createSuppliedCustomer();

  await exchangeMeter(customer, '--meter-type', 'smart');

  const { body } = await customer.get('/home');
  assert.equal(body.contract.meterType, 'smart');
});

test('sends the customer both readings of an exchange', async () => {
  const customer = await createSuppliedCustomer();

  await exchangeMeter(customer);

  const [email] = await findEmails(server, customer.email, /new meter/);
  assert.match(
    email.text,
    /Last reading: 12,100\skWh\n.*\nFirst reading: 0\skWh/,
  );
});

test('refuses a standard meter for a dynamic contract', async () => {
  const customer = await createSuppliedCustomer({
    meterType: 'smart',
    tariff: 'dynamic',
  });

  await assert.rejects(
    exchangeMeter(customer, '--meter-type', 'standard'),
    /cannot become standard/,
  );
});

test('refuses an exchange that is dated before a stored reading', async () => {
  const customer = await createSuppliedCustomer();
  await addReadings(customer, { '2024-01-25': 12_200 });

  await assert.rejects(
    exchangeMeter(customer),
    /before the old meter's reading of 2024-01-25/,
  );
});

test('refuses a repeated exchange', async () => {
  const customer = await createSuppliedCustomer();
  await exchangeMeter(customer);

  await assert.rejects(exchangeMeter(customer), /READING_ON_EXCHANGE_DATE/);
});

test("changes nothing if the new meter is another contract's", async () => {
  const { contract } = await server.signUp();
  const customer = await createSuppliedCustomer();

  await assert.rejects(
    exchangeMeter(customer, '--meter', contract.meterNumber),
    /is not free/,
  );

  assert.equal((await getLatestReading(customer)).valueKwh, 12_000);
});
