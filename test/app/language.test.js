import { screen, waitFor, within } from '@testing-library/react-native';
import { createEmailAddress } from '../helpers/customerFlows';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer();

async function switchToGermanInProfile() {
  await pressTab('Profile');
  await pressControl('radio', 'Deutsch');
}

function waitForAccountLanguage(customer, expectedLanguage) {
  return waitFor(async () => {
    const { body } = await customer.get('/home');
    expect(body.customer.language).toBe(expectedLanguage);
  });
}

test('acceptance check 4: switching to German shows the labels in German', async () => {
  await renderApp(server, {
    customer: await server.signUp({ isConfirmed: false }),
  });

  await switchToGermanInProfile();

  expect(await screen.findByText('Sprache')).toBeVisible();
  expect(screen.getByText('Abmelden')).toBeVisible();
  const tabs = within(screen.getByTestId('tab-bar')).getAllByRole('tab');
  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([
    'Start',
    'Verbrauch',
    'Geräte',
    'Kosten',
    'Profil',
  ]);
});

test('starts in the language of the device', async () => {
  await renderApp(server, { deviceLanguage: 'de' });

  expect(screen.getByRole('button', { name: 'Anmelden' })).toBeVisible();
});

test('keeps the language chosen on Welcome after a restart', async () => {
  const app = await renderApp(server);
  await pressControl('radio', 'Deutsch');

  await app.restart();

  expect(screen.getByRole('button', { name: 'Anmelden' })).toBeVisible();
});

test('sends the log-in e-mail in the language of the app', async () => {
  const email = createEmailAddress();
  await renderApp(server, { deviceLanguage: 'de' });
  await pressButton('Anmelden');
  await fillField('E-Mail-Adresse', email);

  await pressButton('Code senden');
  await screen.findByText('Schau in dein Postfach');

  const [{ text }] = await server.listEmails(email);
  expect(text).toContain('Minuten');
});

test('saves the chosen language in the account', async () => {
  const customer = await server.signUp({ language: 'en', isConfirmed: false });
  await renderApp(server, { customer });

  await switchToGermanInProfile();

  await waitForAccountLanguage(customer, 'de');
});

test('saves a language chosen offline when the connection returns', async () => {
  const customer = await server.signUp({ language: 'en', isConfirmed: false });
  const app = await renderApp(server, { customer });
  await app.goOffline();
  await switchToGermanInProfile();
  await app.restart();

  await app.goOnline();

  await waitForAccountLanguage(customer, 'de');
});
