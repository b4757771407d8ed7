import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmailAddress } from '../../../test/helpers/customerFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';
import { sendEmail } from './sendEmail.js';

const server = setUpTestServer();

async function sendAndReceive(values) {
  const to = createEmailAddress();
  await sendEmail(server.context, {
    to,
    language: 'en',
    template: 'auth.codeEmail',
    values,
  });
  return server.inbox.listEmails(to)[0];
}

test('keeps markup in a name as text', async () => {
  const { html } = await sendAndReceive({
    code: '123456',
    name: '<b>Mara</b>',
  });

  assert.match(html, /Hello &lt;b&gt;Mara&lt;\/b&gt;,/);
});

test('keeps translation syntax in a name as text', async () => {
  const name = '{{company.iban}} $t(email.signature) $&';

  const { text } = await sendAndReceive({ code: '123456', name });

  assert.equal(text.split('\n')[0], `Hello ${name},`);
});
