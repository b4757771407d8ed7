import { screen, waitFor } from '@testing-library/react-native';
import { getResource } from '../../src/stores/resourceCache';
import { addReadings } from '../helpers/customerFlows';
import {
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer();
let customer;
let customerWithoutReading;

// 12 kWh a day, seen just after midnight on 11 March 2024.
beforeAll(async () => {
  const { email } = await server.signUp();
  const secondSignUp = await server.signUp();
  await server.setClock('2024-03-10T23:05:00Z');
  customer = await server.logIn({ email });
  customerWithoutReading = await server.logIn({ email: secondSignUp.email });
  customerWithoutReading.contract = secondSignUp.contract;
  await addReadings(customer, { '2024-01-01': 1000, '2024-02-01': 1372 });
  customer.contract = (await customer.get('/home')).body.contract;
});

describe('Home', () => {
  test('compares the month so far with the deposit', async () => {
    await renderApp(server, { customer });

    expect(await screen.findByText('€39.55')).toBeVisible();
    expect(screen.getByText('of €80 deposit · about 120 kWh')).toBeVisible();
  });

  test('shows the projected balance', async () => {
    await renderApp(server, { customer });

    expect(await screen.findByText('€478 to pay')).toBeVisible();
  });

  test('opens the form on today from the reminder for an outdated reading', async () => {
    await renderApp(server, { customer });

    await pressButton('Enter reading');

    expect(
      await screen.findByLabelText('Date of reading'),
    ).toHaveAccessibilityValue({ text: '11 March 2024' });
  });

  test('opens the form on the start of supply from the request for an opening reading', async () => {
    await renderApp(server, { customer: customerWithoutReading });

    await pressButton('Enter reading');

    expect(
      await screen.findByLabelText('Date of reading'),
    ).toHaveAccessibilityValue({ text: '1 January 2024' });
  });

  test('caches the readings before their list is opened', async () => {
    const app = await renderApp(server, { customer });
    await waitFor(() => expect(getResource('readings')).toBeDefined());
    await app.goOffline();

    await pressButton('Readings');

    expect(await screen.findByText('1,372 kWh')).toBeVisible();
  });

  test('starts offline from the cache, with the time of the last update', async () => {
    const app = await renderApp(server, { customer });
    await screen.findByText('€39.55');
    await app.goOffline();

    await app.restart();

    expect(screen.getByText('€39.55')).toBeVisible();
    expect(screen.getByText(/^Offline · last updated 00:\d\d$/)).toBeVisible();
  });
});

describe('Usage', () => {
  async function openUsage() {
    await renderApp(server, { customer });
    await pressTab('Usage');
  }

  test('pages back to the first month of supply', async () => {
    await openUsage();

    await pressButton('Previous month');
    await pressButton('Previous month');

    expect(await screen.findByText('€121.60')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Previous month' }),
    ).toBeDisabled();
  });

  test('offers a quote to an account without a contract', async () => {
    await renderApp(server, { customer: await server.logIn() });
    await pressButton('Profile');

    await pressTab('Usage');

    expect(await screen.findByText('No contract yet')).toBeVisible();
  });

  test('shows the year in kWh', async () => {
    await openUsage();
    await pressControl('radio', 'kWh');

    await pressTab('Year');

    await screen.findByText('March · estimated');
    expect(screen.getByText('120 kWh')).toBeVisible();
  });
});
