import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addReadings } from '../helpers/customerFlows';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  setUpServer,
} from './helpers';

const server = setUpServer({ now: '2023-12-01T09:00:00Z' });

/** The Readings screen of a customer whose last reading is 1,000 kWh. */
async function openReadings() {
  const customer = await server.signUp({ isConfirmed: false });
  await addReadings(customer, { '2023-11-01': 1000 });
  const app = await renderApp(server, { customer });
  await pressButton('Readings');
  await screen.findByText('1,000 kWh');
  return { app, customer };
}

async function enterValue(text) {
  await pressButton('Add reading');
  await fillField('Meter reading', text);
}

async function saveValue(text) {
  await enterValue(text);
  await pressButton('Save reading');
}

async function getLastReading(customer) {
  return (await customer.get('/readings')).body.items[0];
}

function waitForLastValue(customer, expectedKwh) {
  return waitFor(async () =>
    expect((await getLastReading(customer)).valueKwh).toBe(expectedKwh),
  );
}

test('acceptance check 2: 900 after 1,000 is rejected at its field', async () => {
  await openReadings();

  await saveValue('900');

  expect(
    await screen.findByText(
      'This is lower than your reading of 1,000 kWh on 1 November 2023.',
    ),
  ).toBeVisible();
  expect(screen.getByLabelText('Meter reading')).toHaveDisplayValue('900');
});

test('acceptance check 5: a reading added in airplane mode is queued, then synced', async () => {
  const { app, customer } = await openReadings();
  await app.goOffline();

  await saveValue('1200');
  expect(await screen.findByText('Queued')).toBeVisible();
  await app.goOnline();

  await waitFor(() =>
    expect(screen.queryByText('Queued')).not.toBeOnTheScreen(),
  );
  expect((await getLastReading(customer)).valueKwh).toBe(1200);
});

test('lists a reading typed with a decimal comma', async () => {
  await openReadings();

  await saveValue('1234,5');

  expect(await screen.findByText('1,234.5 kWh')).toBeVisible();
});

test('shows the usage since the previous reading', async () => {
  await openReadings();

  await saveValue('1200');

  expect(await screen.findByText('+200 kWh')).toBeVisible();
});

test('shows a future date as an error', async () => {
  await openReadings();
  await enterValue('1200');
  await pressButton('Date of reading');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2023-12-02');

  await pressButton('Save reading');

  expect(
    await screen.findByText("The date can't be in the future."),
  ).toBeVisible();
});

test('saves an unusually high value after confirmation', async () => {
  const { customer } = await openReadings();
  await saveValue('9000');

  await pressDialogButton('Confirm');

  await waitForLastValue(customer, 9000);
});

test('saves a reading without a photo when the camera is denied', async () => {
  const { app, customer } = await openReadings();
  app.platform.takePhoto.mockResolvedValue({ status: 'denied' });
  await enterValue('1200');
  await pressButton('Take photo');
  await screen.findByText(/no access to your camera/);

  await pressButton('Save reading');

  await waitForLastValue(customer, 1200);
});

test('shows a file that is no image as an error at the photo', async () => {
  const { app } = await openReadings();
  app.platform.choosePhoto.mockResolvedValue({
    status: 'picked',
    base64: 'dGV4dA==',
  });
  await enterValue('1200');
  await pressButton('Choose photo');

  await pressButton('Save reading');

  expect(
    await screen.findByText(/couldn't read this file as a photo/),
  ).toBeVisible();
});

test('catches a low value offline', async () => {
  const { app } = await openReadings();
  await app.goOffline();

  await saveValue('900');

  expect(
    await screen.findByText(/lower than your reading of 1,000 kWh/),
  ).toBeVisible();
});

test('keeps a queued photo across a restart', async () => {
  const { app, customer } = await openReadings();
  await app.goOffline();
  await enterValue('1200');
  await pressButton('Take photo');
  await pressButton('Save reading');
  await screen.findByText('Queued');

  await app.restart();
  await app.goOnline();

  await waitForLastValue(customer, 1200);
  expect((await getLastReading(customer)).photoPath).toMatch(/^\/photos\//);
});

test('lets the customer correct a queued reading that the server refused', async () => {
  const { app, customer } = await openReadings();
  await app.goOffline();
  await saveValue('1200');
  await screen.findByText('Queued');
  await addReadings(customer, { '2023-11-30': 1250 });
  await app.goOnline();

  await pressButton('Edit value');
  await fillField('Meter reading', '1260');
  await pressButton('Save reading');

  expect(await screen.findByText('1,260 kWh')).toBeVisible();
  expect(screen.queryByText('Not accepted')).toBeNull();
});

test('deletes a reading after confirmation', async () => {
  await openReadings();
  await pressButton(/1,000 kWh/);

  await pressButton('Delete reading');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No readings yet')).toBeVisible();
});
