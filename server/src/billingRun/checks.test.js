import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addReadings } from '../../../test/helpers/customerFlows.js';
import {
  advanceToDate,
  cancelContract,
  findInvoice,
} from '../../../test/helpers/invoiceFlows.js';
import {
  DYNAMIC_ORDER,
  importPrices,
} from '../../../test/helpers/meteringFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import checkSettlements from './checks.js';

const server = setUpTestServer();

/** A customer who was supplied in January, on 20 February and without meter data. */
async function endSupply(order) {
  const customer = await server.signUp(order);
  await advanceToDate(server, customer, '2024-01-10');
  await cancelContract(customer);
  await advanceToDate(server, customer, '2024-02-20');
  return customer;
}

async function listFindings({ contract }) {
  const findings = await checkSettlements(server.context);
  return findings.filter(finding => finding.includes(contract.id));
}

test('reports a settlement that lacks its opening reading', async () => {
  const customer = await endSupply();

  assert.deepEqual(await listFindings(customer), [
    `Blocked settlement: contract ${customer.contract.id}, period ending 2024-01-31: ` +
      'no reading within 14 days of the start date 2024-01-01; use "readings add"',
  ]);
});

test('reports the first day of a settlement that lacks a price', async () => {
  await importPrices(server, '2023-12-31T23:00:00Z', Array(50).fill(80));

  const customer = await endSupply(DYNAMIC_ORDER);

  const [finding] = await listFindings(customer);
  assert.match(finding, /a price is missing on 2024-01-03/);
});

test('settles and stops reporting once the cause is gone', async () => {
  const customer = await endSupply();
  await addReadings(customer, { '2024-01-01': 1000, '2024-02-01': 1300 });

  await server.setClock('2024-02-20T11:00:00Z');

  assert.equal((await findInvoice(customer, 'final')).totalEur, 20);
  assert.deepEqual(await listFindings(customer), []);
});

test('goes on invoicing deposits while a settlement is blocked', async () => {
  const customer = await server.signUp();

  await advanceToDate(server, customer, '2025-02-01');

  assert.equal(await findInvoice(customer, 'annual'), null);
  assert.equal(
    (await findInvoice(customer, 'deposit')).periodStart,
    '2025-02-01',
  );
});
