import { screen } from '@testing-library/react-native';
import {
  chooseReward,
  createVoucher,
  REFERRAL_SUCCESS_TIME,
  signUpReferrer,
} from '../helpers/rewardFlows';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  setUpServer,
} from './helpers';

const SET_UP_TIMEOUT_MS = 120_000;

const server = setUpServer();

// The server's clock moves only forwards, so the referrers are created first.
let unusedReferrers;

beforeAll(async () => {
  unusedReferrers = await Promise.all(
    Array.from({ length: 4 }, () => signUpReferrer(server)),
  );
  await server.setClock(REFERRAL_SUCCESS_TIME);
}, SET_UP_TIMEOUT_MS);

async function takeCustomerWithCredit() {
  const customer = unusedReferrers.pop();
  await chooseReward(customer, 'store');
  return customer;
}

function signUpCustomer() {
  return server.signUp({ isConfirmed: false, startDate: '2024-03-01' });
}

async function renderScreen(name, customer) {
  const app = await renderApp(server, { customer });
  await app.openScreen(name);
  return app;
}

test('acceptance check 7: store credit adds 50 € to the wallet and locks the choice', async () => {
  await renderScreen('Referrals', unusedReferrers.pop());

  await pressButton('Choose reward');
  await pressControl('radio', /Store credit/);
  await pressButton('Choose store credit');

  expect(await screen.findByText('Store credit received')).toBeVisible();
  expect(screen.queryByText('Choose reward')).toBeNull();
  await pressButton('Wallet');
  expect(await screen.findByText('€50.00')).toBeVisible();
});

test('shares the invitation link through the system share sheet', async () => {
  const customer = await signUpCustomer();
  const { platform } = await renderScreen('Referrals', customer);

  await pressButton('Share code');
  await pressButton('Send invitation');

  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/invite/${customer.referralCode}`),
  );
});

test('takes a new voucher off the balance', async () => {
  await renderScreen('Wallet', await takeCustomerWithCredit());
  await pressButton('New voucher');

  await fillField('Amount', '12,5');
  await pressButton('Create €12.50 voucher');

  expect(await screen.findByText('€37.50')).toBeVisible();
});

test('explains a voucher above the balance at its field', async () => {
  await renderScreen('Wallet', await takeCustomerWithCredit());
  await pressButton('New voucher');

  await fillField('Amount', '50.01');
  await pressButton('Create voucher');

  expect(
    await screen.findByText(/more than the €50.00 in your wallet/),
  ).toBeOnTheScreen();
});

test('shows a cancelled voucher back in the wallet', async () => {
  const customer = await takeCustomerWithCredit();
  await createVoucher(customer, 20);
  await renderScreen('Wallet', customer);

  await pressButton('Cancel voucher');
  await pressDialogButton('Cancel voucher');

  expect(await screen.findByText('€50.00')).toBeVisible();
});

test('copies the code of a perk once it is revealed', async () => {
  const { platform } = await renderScreen('Perks', await signUpCustomer());

  await pressButton('Reveal code: Ackerkiste');
  await pressButton('Copy code ARNIKA20');

  expect(platform.copyText).toHaveBeenCalledWith('ARNIKA20');
});

test('marks a solar partner as asked after a request for a call', async () => {
  await renderScreen('Solar', await signUpCustomer());
  await pressButton('Request contact: Spreesonne');

  await pressControl('radio', 'By phone');
  await fillField('Phone number', '030 23125 200');
  await pressControl('checkbox', /phone number/);
  await pressButton('Send request');

  expect(await screen.findByText(/Requested on 31 Jan 2024/)).toBeVisible();
});

test('opens the store on a retry after being offline', async () => {
  const app = await renderApp(server, { customer: await signUpCustomer() });
  await app.goOffline();
  await app.openScreen('Store');
  await screen.findByText("You're offline");

  await app.goOnline();
  await pressButton('Try again');

  const webView = await screen.findByTestId('web-view');
  expect(webView.props.uri).toContain('/store-entry?access=');
});
