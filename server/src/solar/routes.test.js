import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendConcurrently } from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

const LEAD = {
  partnerId: 'SPREESONNE',
  phonePreferred: true,
  phone: '030 23125-200',
  hasConsented: true,
};

async function listPartnerEmails(customer) {
  await server.runQueuedJobs();
  const emails = await server.listEmails('anfragen@spreesonne.example');
  return emails.filter(({ text }) => text.includes(customer.email));
}

test("lists the partners for the customer's postcode first", async () => {
  const customer = await server.signUp({ postcode: '80337' });

  const { body } = await customer.get('/solar-partners');

  assert.deepEqual(
    body.items.slice(0, 3).map(partner => [partner.id, partner.servesPostcode]),
    [
      ['ALPENWATT', true],
      ['DACHLICHT', true],
      ['SPREESONNE', false],
    ],
  );
});

test('e-mails the partner once for twenty concurrent requests', async () => {
  const customer = await server.signUp();

  await sendConcurrently(() => customer.post('/solar-leads', LEAD));

  assert.equal((await listPartnerEmails(customer)).length, 1);
});

test('gives the partner the number to call', async () => {
  const customer = await server.signUp();

  await customer.post('/solar-leads', LEAD);

  const [{ text }] = await listPartnerEmails(customer);
  assert.match(text, /Mara Lindner.*telefonisch: 03023125200/s);
});

test('withholds the phone number if e-mail is preferred', async () => {
  const customer = await server.signUp();

  await customer.post('/solar-leads', { ...LEAD, phonePreferred: false });

  const [{ text }] = await listPartnerEmails(customer);
  assert.doesNotMatch(text, /23125.?200/);
});

for (const [field, value] of [
  ['phone', null],
  ['hasConsented', false],
]) {
  test(`rejects a request for a call with ${field} ${value}`, async () => {
    const customer = await server.signUp();

    const { status, body } = await customer.post('/solar-leads', {
      ...LEAD,
      [field]: value,
    });

    assert.deepEqual([status, body.field], [422, field]);
  });
}

test('refuses a request to an unknown partner', async () => {
  const customer = await server.signUp();

  const { status } = await customer.post('/solar-leads', {
    ...LEAD,
    partnerId: 'UNKNOWN',
  });

  assert.equal(status, 404);
});
