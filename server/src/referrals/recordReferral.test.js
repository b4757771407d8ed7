import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEmailAddress,
  createOrder,
} from '../../../test/helpers/customerFlows.js';
import { cancelContract } from '../../../test/helpers/invoiceFlows.js';
import {
  createSuccessfulReferrer,
  getNewestReferral,
  signUpReferrer,
} from '../../../test/helpers/rewardFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer();

async function createFormerReferredCustomer() {
  const { referralCode, referredCustomer } =
    await createSuccessfulReferrer(server);
  await cancelContract(referredCustomer);
  await server.setClock('2024-02-01T09:00:00Z');
  return {
    referredCustomer,
    nextOrder: createOrder({ referralCode, startDate: '2024-03-01' }),
  };
}

function changeEmail(customer) {
  return server.queryRows('update customers set email = $2 where id = $1', [
    customer.id,
    createEmailAddress(),
  ]);
}

test('shows a sign-up to the referrer with dates and status only', async () => {
  const referrer = await signUpReferrer(server);

  const { id, ...referral } = await getNewestReferral(referrer);

  assert.deepEqual(referral, {
    status: 'signed_up',
    reward: null,
    createdAt: '2023-12-01T09:00:00.000Z',
    successDate: '2024-01-31',
  });
});

test('accepts a code in lower case and with spaces', async () => {
  const referrer = await server.logIn();

  await server.signUp({
    referralCode: [...referrer.referralCode.toLowerCase()].join(' '),
  });

  assert.equal((await getNewestReferral(referrer)).status, 'signed_up');
});

for (const referralCode of ['AAAAAAAA', 'short', 'AAAA\0AAA']) {
  test(`rejects the unknown code ${JSON.stringify(referralCode)} at its field`, async () => {
    const customer = await server.logIn();

    const { status, body } = await customer.post(
      '/contracts',
      createOrder({ referralCode }),
    );

    assert.deepEqual(
      [status, body.code, body.field],
      [422, 'REFERRAL_CODE_UNKNOWN', 'referralCode'],
    );
  });
}

test("rejects the customer's own code at its field", async () => {
  const customer = await server.logIn();

  const { status, body } = await customer.post(
    '/contracts',
    createOrder({ referralCode: customer.referralCode }),
  );

  assert.deepEqual(
    [status, body.code, body.field],
    [422, 'REFERRAL_CODE_OWN', 'referralCode'],
  );
});

test('lets sign-up go on with an empty code after a rejected one', async () => {
  const customer = await server.logIn();
  await customer.post('/contracts', createOrder({ referralCode: 'AAAAAAAA' }));

  const { body } = await customer.post(
    '/contracts',
    createOrder({ referralCode: ' ' }),
  );

  assert.equal(body.status, 'pending_switch');
});

test('accepts a new referral straight after a cancelled one', async () => {
  const referrer = await signUpReferrer(server);
  const { referralCode, referredCustomer } = referrer;
  await cancelContract(referredCustomer);

  await referredCustomer.post('/contracts', createOrder({ referralCode }));

  const { body } = await referrer.get('/referrals');
  assert.deepEqual(
    body.items.map(referral => referral.status),
    ['signed_up', 'cancelled'],
  );
});

test('rejects a second referral of a customer with a new address', async () => {
  const { referredCustomer, nextOrder } = await createFormerReferredCustomer();
  await changeEmail(referredCustomer);

  const { body } = await referredCustomer.post('/contracts', nextOrder);

  assert.equal(body.code, 'ALREADY_REFERRED');
});

test('rejects a second referral of an address with a new account', async () => {
  const { referredCustomer, nextOrder } = await createFormerReferredCustomer();
  await changeEmail(referredCustomer);
  const newCustomer = await server.logIn({ email: referredCustomer.email });

  const { body } = await newCustomer.post('/contracts', nextOrder);

  assert.equal(body.code, 'ALREADY_REFERRED');
});

test('links to a public page that opens sign-up with the code', async () => {
  const referrer = await server.logIn();
  const { body } = await referrer.get('/referrals');

  const response = await fetch(body.referralUrl);

  const html = await response.text();
  assert.ok(
    html.includes(
      `href="arnika://sign-up?referralCode=${referrer.referralCode}"`,
    ),
  );
});

test('explains an invitation with an unknown code', async () => {
  const { status, body } = await server.api.get('/invite/AAAAAAAA', {
    accept: 'text/html',
    'accept-language': 'de',
  });

  assert.equal(status, 404);
  assert.match(String(body), /Diese Einladung ist nicht gültig/);
});
