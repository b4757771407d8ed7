import { screen, waitFor } from '@testing-library/react-native';
import { createEmailAddress } from '../helpers/customerFlows';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';
import { requestCode } from './helpers/signUpSteps';

const server = setUpServer({ now: '2023-11-01T09:00:00Z' });
let activeCustomer;

beforeAll(async () => {
  activeCustomer = await server.signUp({ startDate: '2023-11-15' });
  await server.setClock('2023-12-01T09:00:00Z');
});

async function openProfile(customer) {
  const app = await renderApp(server, { customer });
  await pressTab('Profile');
  return app;
}

async function openNewCustomerProfile(order) {
  const customer = await server.signUp({ ...order, isConfirmed: false });
  return { customer, app: await openProfile(customer) };
}

async function getContract(customer) {
  const { body } = await customer.get('/home');
  return body.contract;
}

test('changes the e-mail address with the code that it receives', async () => {
  const email = createEmailAddress();
  const { customer } = await openNewCustomerProfile();
  await pressButton(/Personal data/);
  await pressButton(/Change e-mail/);

  await fillField('6-digit code', await requestCode(server, email));

  await screen.findByText('Your new e-mail address is saved.');
  expect((await customer.get('/me')).body.email).toBe(email);
});

test('shares the data export as UTF-8 JSON', async () => {
  const { app } = await openNewCustomerProfile({ name: 'Łukasz Öztürk' });

  await pressButton(/Export my data/);

  await waitFor(() => expect(app.platform.shareFile).toHaveBeenCalled());
  const [{ base64 }] = app.platform.shareFile.mock.lastCall;
  expect(JSON.parse(Buffer.from(base64, 'base64')).customer.name).toBe(
    'Łukasz Öztürk',
  );
});

test('shows the market location ID in the contract details', async () => {
  const customer = await server.signUp();
  await server.runCli(
    'contracts',
    'set-market-location',
    customer.contract.id,
    '41373559241',
  );
  await openProfile(customer);

  await pressButton(/Contract details/);

  expect(await screen.findByText('41373559241')).toBeOnTheScreen();
});

test('withdraws from a new contract', async () => {
  const { customer } = await openNewCustomerProfile();
  await pressButton(/Withdraw from contract/);
  await pressButton('Confirm withdrawal');

  await pressDialogButton('Confirm withdrawal');

  await screen.findByText('Withdrawal received');
  expect(await getContract(customer)).toMatchObject({
    status: 'ended',
    terminationReason: 'withdrawal',
  });
});

test('disables the reading reminder once the contract has ended', async () => {
  const customer = await server.signUp({ isConfirmed: false });
  await customer.post(`/contracts/${customer.contract.id}/cancellation`, {});
  await openProfile(customer);

  await pressButton(/Notifications/);

  expect(
    await screen.findByRole('switch', { name: /Meter reading reminder/ }),
  ).toBeDisabled();
});

test('deletes an account that never had a contract and returns to Welcome', async () => {
  const customer = await server.logIn();
  const app = await renderApp(server, { customer });
  await pressButton('Profile');
  await pressButton(/Delete account/);
  await pressButton('Delete my account');

  await pressDialogButton('Delete');

  await waitFor(() => expect(app.getScreenName()).toBe('Welcome'));
  expect((await customer.get('/me')).status).toBe(401);
});

test('cancels an active contract to the end of the month', async () => {
  await openProfile(activeCustomer);
  await pressButton(/Cancel contract/);
  await pressButton('Confirm cancellation');

  await pressDialogButton('Confirm cancellation');

  await screen.findByText('Cancellation received');
  expect(await getContract(activeCustomer)).toMatchObject({
    status: 'cancelled',
    endDate: '2023-12-31',
  });
});
