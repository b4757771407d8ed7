import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach } from 'node:test';
import { toBerlinDate } from '@arnika/domain';
import { parseDebitFile, renderStatement } from '../../dev/bank/fakeBank.js';
import { enqueueCollection } from '../../server/src/payments/collection.js';
import { requireSuccess } from './apiClient.js';
import { CARD_DETAILS } from './customerFlows.js';
import { importText } from './meteringFlows.js';
import { setUpTestServer } from './testServer.js';

export const OTHER_SEPA_DETAILS = {
  type: 'sepa',
  iban: 'DE02100500000054540402',
  accountHolder: 'Jonas Weber',
};

export async function listPayments(customer) {
  return (await requireSuccess(customer.get('/payments'))).items;
}

/** Newest first, as in 'card failed'. */
export async function listPaymentStates(customer) {
  const payments = await listPayments(customer);
  return payments.map(({ method, status }) => `${method} ${status}`);
}

function createInvoiceFlows(server) {
  /** An invoice without lines, whose collection is queued but has not run. */
  async function insertInvoice(customer, totalEur = 80, dueOn) {
    const now = server.context.clock.now();
    const [invoice] = await server.queryRows(
      `insert into invoices (
         customer_id, contract_id, total_eur, due_on,
         issued_on, period_start, period_end, kind, status, content
       )
       values ($1, $2, $3, coalesce($4, $5::date), $5, $5, $5, 'store', 'open', '{}')
       returning *`,
      [customer.id, customer.contract.id, totalEur, dueOn, toBerlinDate(now)],
    );
    await enqueueCollection(server.context.pool, invoice, now);
    return invoice;
  }

  async function addInvoice(customer, totalEur, dueOn) {
    const invoice = await insertInvoice(customer, totalEur, dueOn);
    await server.runQueuedJobs();
    return invoice;
  }

  /** A new customer with an `invoice`. Other options go to server.signUp. */
  async function signUpWithInvoice({ totalEur, ...options } = {}) {
    const customer = await server.signUp({ isConfirmed: false, ...options });
    return { ...customer, invoice: await addInvoice(customer, totalEur) };
  }

  /** A new customer whose card charge for an `invoice` of 80 € ended with outcome. */
  async function signUpWithFailedCard({ outcome = 'fail', ...options } = {}) {
    const customer = await server.signUp({
      isConfirmed: false,
      paymentMethod: CARD_DETAILS,
      ...options,
    });
    await server.context.billing.setOutcome(outcome);
    const invoice = await addInvoice(customer);
    await server.context.billing.setOutcome('succeed');
    return { ...customer, invoice };
  }

  async function getInvoiceStatus({ id }) {
    const [{ status }] = await server.queryRows(
      'select status from invoices where id = $1',
      [id],
    );
    return status;
  }

  /** The amounts that the card processor has taken from a customer. */
  async function listChargedAmountsEur(customer) {
    const charges = await server.queryRows(
      `select amount_eur from dev.charges
       where customer_id = $1 and status = 'succeeded' and amount_eur > 0 order by amount_eur`,
      [customer.id],
    );
    return charges.map(charge => charge.amountEur);
  }

  return {
    insertInvoice,
    addInvoice,
    signUpWithInvoice,
    signUpWithFailedCard,
    getInvoiceStatus,
    listChargedAmountsEur,
  };
}

function createBankFlows(server, directory) {
  const createPath = () => join(directory, randomUUID());

  /** The text that `COMMAND export FILE` writes, or null if it writes no file. */
  async function exportText(command, ...options) {
    const path = createPath();
    await server.runCli(command, 'export', path, ...options);
    return existsSync(path) ? readFileSync(path, 'utf8') : null;
  }

  async function exportDebits() {
    const xml = await exportText('sepa');
    return xml && parseDebitFile(xml);
  }

  /** Imports a statement with the entries of renderStatement. */
  function importEntries(...entries) {
    const { iban } = server.context.config.supplier.company;
    return importText(
      server,
      'bank',
      renderStatement({ iban, date: '2023-12-04', entries }),
    );
  }

  return { createPath, exportText, exportDebits, importEntries };
}

/**
 * setUpTestServer with the steps of payment tests. Each test begins with cards
 * that succeed and with nothing left to export.
 */
export function setUpPaymentServer(options) {
  const server = setUpTestServer(options);
  const directory = mkdtempSync(join(tmpdir(), 'arnika-payments-'));
  afterEach(async () => {
    await server.context.billing.setOutcome('succeed');
    await server.exportText('sepa');
    await server.exportText('refunds');
  });
  after(() => rmSync(directory, { recursive: true }));
  return Object.assign(
    server,
    createInvoiceFlows(server),
    createBankFlows(server, directory),
  );
}
