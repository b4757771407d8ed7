import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { logInAgent } from '../../../test/helpers/chatFlows.js';
import { startTestServer } from '../../../test/helpers/testServer.js';
import { sendMessage } from '../chat/sendMessage.js';

const CONVERSATIONS = [
  {
    name: 'Łukasz Müller',
    email: 'l.mueller@example.org',
    meterNumber: '1ESY1160412877',
    body: 'Mein Zähler wurde getauscht.',
  },
  { name: 'Wen Li', email: 'wen@example.com', body: 'Can I pay by card?' },
  { name: 'Олена Шевченко', email: 'olena@example.com', body: 'Hello' },
];

let server;
let agent;

before(async () => {
  server = await startTestServer();
  agent = await logInAgent(server);
  for (const { body, ...order } of CONVERSATIONS) {
    const customer = await server.signUp(order);
    await sendMessage(server.context, { customerId: customer.id, body });
  }
  await server.signUp({ name: 'Silent Müller' });
});

after(() => server.stop());

for (const [description, search, expectedNames] of [
  ['part of a name', 'üll', ['Łukasz Müller']],
  ['a name without its accents or case', 'LUKASZ muller', ['Łukasz Müller']],
  ['a name with the surname first', 'Müller, Łukasz', ['Łukasz Müller']],
  ['a name of two letters', 'li', ['Wen Li']],
  ['a Cyrillic name', 'Шевченко', ['Олена Шевченко']],
  ['an e-mail address', ' L.Mueller@example.org ', ['Łukasz Müller']],
  ['a contract number', '10000002', ['Wen Li']],
  ['a meter number as printed', '1 esy11 6041 2877', ['Łukasz Müller']],
  ['words of a message', 'getauscht zahler', ['Łukasz Müller']],
  ['wildcards as plain text', '%_\\', []],
  ['query operators as plain text', "zz' | !:*", []],
  ['a NUL as a space', 'wen\0li', ['Wen Li']],
  ['a number beyond any contract number', '9'.repeat(30), []],
]) {
  test(`searches for ${description}`, async () => {
    const { body } = await agent.get(
      `/conversations?${new URLSearchParams({ search })}`,
    );

    assert.deepEqual(
      body.items.map(conversation => conversation.name),
      expectedNames,
    );
  });
}
