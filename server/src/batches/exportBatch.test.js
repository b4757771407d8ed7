import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { CARD_DETAILS } from '../../../test/helpers/customerFlows.js';
import {
  listPaymentStates,
  OTHER_SEPA_DETAILS,
  setUpPaymentServer,
} from '../../../test/helpers/paymentFlows.js';
import { exportBatch } from './exportBatch.js';

const server = setUpPaymentServer({ now: '2023-12-01T09:00:00Z' });

/** Exports the debits to path, and calls interrupt after the text is written but before the commit. */
function exportWithInterruption(path, interrupt) {
  async function* renderFile() {
    yield 'debits';
    await interrupt();
  }
  return exportBatch(server.context, { kind: 'debit', path, renderFile });
}

test('a second export has nothing to write', async () => {
  await server.signUpWithInvoice();
  await server.exportDebits();

  assert.equal(await server.exportDebits(), null);
});

test('concurrent exports write a debit once', async () => {
  await server.signUpWithInvoice();

  const files = await Promise.all([1, 2, 3].map(() => server.exportDebits()));

  assert.equal(files.flatMap(file => file?.debits ?? []).length, 1);
});

test('does not take a concurrent export for an interrupted one', async () => {
  await server.signUpWithInvoice();

  const outputs = await Promise.all(
    [1, 2, 3].map(() => server.runCli('sepa', 'export', server.createPath())),
  );

  assert.doesNotMatch(outputs.join(), /interrupted/);
});

test('refuses to overwrite a file, and keeps the debits pending', async () => {
  await server.signUpWithInvoice();
  const path = server.createPath();
  writeFileSync(path, 'an earlier export');

  await assert.rejects(
    server.runCli('sepa', 'export', path),
    /is not overwritten/,
  );

  assert.equal(readFileSync(path, 'utf8'), 'an earlier export');
  assert.equal((await server.exportDebits()).totalEur, 80);
});

test('fills an empty file, as mktemp creates one', async () => {
  await server.signUpWithInvoice();
  const path = server.createPath();
  writeFileSync(path, '');

  await server.runCli('sepa', 'export', path);

  assert.match(readFileSync(path, 'utf8'), /<\/Document>/);
});

test('only its owner can read the file', async () => {
  await server.signUpWithInvoice();
  const path = server.createPath();

  await server.runCli('sepa', 'export', path);

  assert.equal(statSync(path).mode.toString(8), '100600');
});

test('keeps the debits pending if the directory is missing', async () => {
  await server.signUpWithInvoice();
  const path = `${server.createPath()}/debits.xml`;

  await assert.rejects(server.runCli('sepa', 'export', path), {
    message: `Cannot write ${path}: ENOENT`,
  });

  assert.equal((await server.exportDebits()).totalEur, 80);
});

test('a lost commit leaves no file, and the debits pending', async () => {
  await server.signUpWithInvoice();
  const path = server.createPath();
  const dropConnection = () =>
    server.queryRows(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and state = 'idle in transaction'`,
    );

  await assert.rejects(exportWithInterruption(path, dropConnection));

  assert.equal(existsSync(path), false);
  assert.equal((await server.exportDebits()).totalEur, 80);
});

test('the next export names a committed batch whose file never reached its path', async () => {
  await server.signUpWithInvoice();
  const path = server.createPath();
  await assert.rejects(
    exportWithInterruption(path, () => writeFileSync(path, 'another file')),
  );

  const output = await server.runCli('sepa', 'export', server.createPath());

  assert.match(
    output,
    /was interrupted: run "sepa export FILE --batch ARNIKA-DD-20231201-\w{8}"/,
  );
});

test('a card added during an export is not charged for the exported debit', async () => {
  const customer = await server.signUpWithInvoice();

  await exportWithInterruption(server.createPath(), () =>
    customer.put('/payment-method', CARD_DETAILS),
  );

  assert.deepEqual(await listPaymentStates(customer), ['sepa pending']);
});

test('writes a lost file again unchanged, whatever has happened since', async () => {
  const customer = await server.signUpWithInvoice();
  const lostXml = await server.exportText('sepa');
  const [batchId] = /ARNIKA-DD-[\w-]+/.exec(lostXml);
  server.context.clock.set('2023-12-04T09:00:00Z');
  await customer.put('/payment-method', OTHER_SEPA_DETAILS);
  await server.addInvoice(customer);

  assert.equal(await server.exportText('sepa', '--batch', batchId), lostXml);
});

test('refuses to write a batch again that the bank has booked', async () => {
  await server.signUpWithInvoice();
  const { batchId } = await server.exportDebits();
  await server.importEntries({ batchId, amountEur: 80 });

  await assert.rejects(
    server.exportText('sepa', '--batch', batchId),
    /already processed/,
  );
});

test('refuses to write a batch of debits as refunds', async () => {
  await server.signUpWithInvoice();
  const { batchId } = await server.exportDebits();

  await assert.rejects(
    server.exportText('refunds', '--batch', batchId),
    /No refund batch has the id/,
  );
});
