import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { getToken } from '../../src/stores/session';
import { createEmailAddress } from '../helpers/customerFlows';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer();

function createCustomer(name = 'Mara Lindner') {
  return server.signUp({ name, isConfirmed: false });
}

async function requestCodeInApp(email) {
  await pressButton('Log in');
  await fillField('E-mail address', email);
  await pressButton('Send code');
}

async function enterEmailedCode(email) {
  await screen.findByText('Check your inbox');
  await fillField('6-digit code', await server.getLoginCode(email));
}

async function requestLink(email) {
  await server.api.post('/auth/request', { email });
  const code = await server.getLoginCode(email);
  return `arnika://login?${new URLSearchParams({ email, code })}`;
}

function findHomeTab() {
  return screen.findByRole('tab', { name: 'Home', selected: true });
}

describe('by code', () => {
  test('opens Home after the sixth digit', async () => {
    const { email } = await createCustomer();
    await renderApp(server);
    await requestCodeInApp(` ${email.toUpperCase()} `);

    await enterEmailedCode(email);

    expect(await findHomeTab()).toBeVisible();
  });

  test('opens sign-up for an address without a contract', async () => {
    const email = createEmailAddress();
    const app = await renderApp(server);
    await requestCodeInApp(email);

    await enterEmailedCode(email);

    await waitFor(() => expect(app.getScreenName()).toBe('SignUp'));
  });

  test('shows an invalid address at its field and keeps the text', async () => {
    await renderApp(server);

    await requestCodeInApp('mara@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /e-mail address/,
    );
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'mara@example',
    );
  });

  test("shows the server's message for a wrong code and empties the boxes", async () => {
    const email = createEmailAddress();
    await renderApp(server);
    await requestCodeInApp(email);
    await screen.findByText('Check your inbox');
    const code = await server.getLoginCode(email);

    await fillField('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('says so when the server cannot be reached', async () => {
    const app = await renderApp(server);
    await app.goOffline();

    await requestCodeInApp('mara@example.com');

    expect(await screen.findByText(/We can't reach Arnika/)).toBeOnTheScreen();
  });
});

describe('by link', () => {
  test('logs in when the link launches the app', async () => {
    const { email } = await createCustomer();

    await renderApp(server, { initialUrl: await requestLink(email) });

    expect(await findHomeTab()).toBeVisible();
  });

  test('offers a new code for a link that is no longer valid', async () => {
    const app = await renderApp(server);

    await app.openLink('arnika://login?email=mara%40example.com&code=123456');

    expect(await screen.findByText(/This link has expired/)).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
      'mara@example.com',
    );
  });

  test('keeps the current session if the customer declines to switch', async () => {
    const customer = await createCustomer();
    const app = await renderApp(server, { customer });
    await app.openLink(await requestLink(createEmailAddress()));

    await pressDialogButton('Cancel');

    expect(getToken()).toBe(customer.token);
  });

  test("switches to the link's account once the customer confirms", async () => {
    const { email } = await createCustomer('Jonas Weber');
    const app = await renderApp(server, { customer: await createCustomer() });
    await app.openLink(await requestLink(email));

    await pressDialogButton('Switch account');

    expect(await screen.findByText(/Jonas/)).toBeVisible();
  });

  test('keeps a begun sign-up mounted when the session begins', async () => {
    const app = await renderApp(server);
    await app.openLink('arnika://sign-up?referralCode=K7M4QX2P');
    const { key } = navigationRef.getCurrentRoute();

    await app.openLink(await requestLink(createEmailAddress()));

    await waitFor(() =>
      expect(navigationRef.getRootState().routes).toMatchObject([
        { key, name: 'SignUp', params: { referralCode: 'K7M4QX2P' } },
      ]),
    );
  });
});
