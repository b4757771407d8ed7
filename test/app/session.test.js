import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setDraftBody } from '../../src/stores/chatDraft';
import { getToday } from '../../src/stores/clock';
import { enqueueItem } from '../../src/stores/offlineQueue';
import { PHOTO_BASE64 } from '../helpers/createFakePlatform';
import {
  pressButton,
  pressDialogButton,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer({ now: '2023-12-01T09:00:00Z' });

async function renderHome() {
  const customer = await server.signUp({
    name: 'Mara Lindner',
    isConfirmed: false,
  });
  const app = await renderApp(server, { customer });
  await screen.findByText(/Mara/);
  return { app, customer };
}

async function logOutInProfile() {
  await pressTab('Profile');
  await pressButton('Log out');
  await pressDialogButton('Log out');
  await screen.findByRole('button', { name: 'Sign up' });
}

function waitForRevocation(customer) {
  return waitFor(async () =>
    expect((await customer.get('/home')).status).toBe(401),
  );
}

test('shows cached Home with its update time on a cold start offline', async () => {
  const { app } = await renderHome();
  await app.goOffline();

  await app.restart();

  expect(screen.getByText(/Mara/)).toBeVisible();
  expect(screen.getByText(/^Offline · last updated 10:\d\d$/)).toBeVisible();
});

test("follows the server's clock instead of the phone's", async () => {
  await renderHome();

  expect(getToday()).toBe('2023-12-01');
});

test('sends an item queued before a restart, with its photo, on reconnect', async () => {
  const { app, customer } = await renderHome();
  await app.goOffline();
  await enqueueItem({
    type: 'reading',
    payload: { valueKwh: 1000, readAt: '2023-12-01' },
    photoBase64: PHOTO_BASE64,
  });
  await app.restart();

  await app.goOnline();

  await waitFor(async () =>
    expect((await customer.get('/readings')).body.items).toMatchObject([
      { valueKwh: 1000, photoPath: expect.any(String) },
    ]),
  );
});

test('returns to Log in, with the address filled in, after a 401', async () => {
  const { app, customer } = await renderHome();
  await app.moveToBackground();
  await customer.post('/auth/logout', {});

  await app.moveToForeground();

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    customer.email,
  );
});

test('returns to Log in when the server closes the socket of a revoked session', async () => {
  const { customer } = await renderHome();

  await customer.post('/auth/logout', {});

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

test('revokes the token on log-out', async () => {
  const { customer } = await renderHome();

  await logOutInProfile();

  await waitForRevocation(customer);
});

test('revokes the token of an offline log-out when the connection returns', async () => {
  const { app, customer } = await renderHome();
  await app.goOffline();
  await logOutInProfile();

  await app.goOnline();

  await waitForRevocation(customer);
});

test("leaves none of the customer's data in storage after log-out", async () => {
  await renderHome();
  setDraftBody('This is Mara');

  await logOutInProfile();

  const storage = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storage)).not.toMatch(/Mara|example\.com/);
});
