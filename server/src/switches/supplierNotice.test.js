import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { findEmails } from '../../../test/helpers/emails.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { saveOtherSuppliers } from './otherSuppliers.js';

const SUPPLIER = {
  name: 'Grünwerk Süd GmbH',
  email: 'wechsel@gruenwerk.example',
};

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

beforeEach(() => saveOtherSuppliers(server.context.pool, [SUPPLIER]));

function findNotices(to, subject, { meterNumber }) {
  return findEmails(server, to, new RegExp(`${subject}.*${meterNumber}`));
}

test('sends the cancellation to a supplier that is spelled differently', async () => {
  const { contract } = await server.signUp({
    previousSupplier: 'gruenwerk-sued',
  });

  const [notice] = await findNotices(SUPPLIER.email, 'Kündigung', contract);

  assert.match(
    notice.text,
    /Mara Lindner\nLieferstelle: Kastanienallee 24, 10115 Berlin/,
  );
});

test('sends the cancellation to the operator if the supplier is unknown', async () => {
  const { contract } = await server.signUp({ previousSupplier: 'Dorfstrom' });

  const [notice] = await findNotices(
    'betrieb@arnika.example',
    'Kündigung',
    contract,
  );

  assert.match(
    notice.text,
    /Für „Dorfstrom“ ist keine E-Mail-Adresse hinterlegt/,
  );
});

test('tells the supplier a postponed start', async () => {
  const { contract } = await server.signUp({ previousSupplier: SUPPLIER.name });

  await server.runCli(
    'switches',
    'confirm',
    contract.id,
    '--start-date',
    '2024-02-01',
  );

  const [notice] = await findNotices(SUPPLIER.email, 'Neuer Termin', contract);
  assert.match(notice.text, /auf den 1\. Februar 2024/);
});

test('tells the supplier that a withdrawn switch does not take place', async () => {
  const customer = await server.signUp({ previousSupplier: SUPPLIER.name });

  await customer.post(`/contracts/${customer.contract.id}/withdrawal`, {});

  const notices = await findNotices(
    SUPPLIER.email,
    'storniert',
    customer.contract,
  );
  assert.equal(notices.length, 1);
});

test('counts only the suppliers that a save changes', async () => {
  const changedCount = await saveOtherSuppliers(server.context.pool, [
    SUPPLIER,
    { name: 'Nordlicht AG', email: 'wechsel@nordlicht.example' },
  ]);

  assert.equal(changedCount, 1);
});

test("lists suppliers' names to anyone, without their addresses", async () => {
  const { body } = await server.api.get('/suppliers');

  assert.deepEqual(
    body.items.find(({ name }) => name === SUPPLIER.name),
    { name: 'Grünwerk Süd GmbH' },
  );
});
