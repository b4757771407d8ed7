import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as configApi from '../../src/api/config';
import {
  EVENING,
  MORNING,
  NIGHT_PRICES_EUR_MWH,
  setUpChargePlan,
} from '../helpers/chargingFlows';
import { signUpWithDevices } from '../helpers/deviceFlows';
import { importPrices } from '../helpers/meteringFlows';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

// A Friday, 18:00 in Berlin.
const server = setUpServer({ now: EVENING });

const MONDAY_ENTRY = { weekday: 1, time: '06:00', mode: 'heat', targetC: 21 };

async function openDevice(customer, name) {
  const app = await renderApp(server, { customer });
  await pressTab('Devices');
  await pressButton(name);
  return app;
}

async function openMondaySchedule() {
  const { customer, heatPump } = await signUpWithDevices(server);
  await customer.put(`${heatPump.path}/schedule`, { entries: [MONDAY_ENTRY] });
  await openDevice(customer, /Voltara Therm/);
  await pressButton(/Weekly schedule/);
  return heatPump;
}

async function getSavedEntries(unit) {
  await screen.findByText('Schedule saved.');
  return (await unit.fetchDevice()).schedule.entries;
}

test('acceptance check 6: saving 80% by 07:00 plans the cheapest hours', async () => {
  await importPrices(server, EVENING, NIGHT_PRICES_EUR_MWH);
  const { customer } = await signUpWithDevices(server);
  await openDevice(customer, /Voltara Tourer/);

  await pressButton('Set up smart charging');
  await pressButton('Save');

  const slots = await screen.findAllByText(/^\d\d:\d\d–\d\d:\d\d$/);
  expect(slots.map(slot => slot.props.children)).toEqual([
    '02:00–03:00',
    '03:00–04:00',
    '04:00–04:11',
  ]);
  expect(screen.getByText('Total €5.79')).toBeVisible();
});

test('acceptance check 11: heat at 21.5 °C updates the unit and is saved in the schedule', async () => {
  const { customer, airConditioner } = await signUpWithDevices(server);
  await openDevice(customer, /Voltara Breeze/);

  await pressControl('radio', 'Heat');
  await pressButton('Decrease Target temperature');
  await pressButton('Apply');
  await screen.findByText('Voltara Breeze is set.');
  await pressButton(/Weekly schedule/);
  await pressButton('New entry on Sunday');
  await pressButton('From');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '06:30');
  await pressButton('Increase Target temperature');
  await pressButton('Save');

  const climate = { mode: 'heat', targetC: 21.5 };
  expect(await getSavedEntries(airConditioner)).toEqual([
    { weekday: 0, time: '06:30', ...climate },
  ]);
  expect((await airConditioner.fetchDevice()).state).toMatchObject(climate);
});

test('restores the shown value and says why when a unit refuses', async () => {
  const { customer, heatPump } = await signUpWithDevices(server);
  await heatPump.simulateChange({ isFailing: true });
  await openDevice(customer, /Voltara Therm/);

  await pressButton('Increase Target temperature');
  await pressButton('Apply');

  expect(await screen.findByText(/refused this change/)).toBeOnTheScreen();
  expect(screen.getByText('20 °C')).toBeVisible();
});

test('asks before going back with a temperature that is not applied', async () => {
  const { customer } = await signUpWithDevices(server);
  const app = await openDevice(customer, /Voltara Therm/);
  await pressButton('Increase Target temperature');

  await (Platform.OS === 'android'
    ? app.pressAndroidBack()
    : pressButton('Back'));

  expect(await screen.findByTestId('dialog')).toHaveTextContent(/Discard/);
  expect(app.getScreenName()).toBe('Hvac');
});

test("copies a day's entries to another day", async () => {
  const heatPump = await openMondaySchedule();

  await pressButton('Copy Monday');
  await pressControl('checkbox', 'Friday');
  await pressButton('Copy to these days');

  expect(await getSavedEntries(heatPump)).toEqual([
    MONDAY_ENTRY,
    { ...MONDAY_ENTRY, weekday: 5 },
  ]);
});

test('deletes a schedule entry', async () => {
  const heatPump = await openMondaySchedule();

  await pressButton(/^Monday 06:00/);
  await pressButton('Delete entry');

  expect(await getSavedEntries(heatPump)).toEqual([]);
});

test('disables an offline unit and shows the age of its state', async () => {
  const { customer, heatPump } = await signUpWithDevices(server);
  await heatPump.simulateChange({ online: false });

  await openDevice(customer, /Voltara Therm/);

  expect(await screen.findByText(/^Last seen a minute ago\./)).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Cool' })).toBeDisabled();
});

test('disables "Charge now" while the phone is offline', async () => {
  const { customer } = await setUpChargePlan(server);
  const app = await openDevice(customer, /Voltara Tourer/);
  await screen.findByRole('button', { name: 'Charge now', disabled: false });

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Charge now' })).toBeDisabled();
});

test('returns from "Charge now" to the cheapest hours', async () => {
  const { customer } = await setUpChargePlan(server);
  await openDevice(customer, /Voltara Tourer/);
  await pressButton('Charge now');

  await pressButton('Back to the plan');

  expect(await screen.findByText('02:00–03:00')).toBeVisible();
});

test('promises no charge on Home while the vendor link is revoked', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ isRevoked: true });

  await renderApp(server, { customer });

  expect(await screen.findByText(/^Reconnect Voltara Tourer/)).toBeVisible();
  expect(screen.queryByText(/^Will charge/)).toBeNull();
});

test('offers to connect again after the last device is removed', async () => {
  const { customer } = await setUpChargePlan(server);
  await openDevice(customer, /Voltara Tourer/);

  await pressButton('Settings');
  await pressButton('Remove device');
  await pressDialogButton('Remove');

  expect(await screen.findByText('No devices yet')).toBeVisible();
});

test('explains devices to a customer with a standard meter', async () => {
  await renderApp(server, { customer: await server.signUp() });

  await pressTab('Devices');

  expect(await screen.findByText('Devices need a smart meter')).toBeVisible();
});

test('offers no connection when the server has no device provider', async () => {
  const { body: config } = await server.api.get('/config');
  const configSpy = jest
    .spyOn(configApi, 'fetchConfig')
    .mockResolvedValue({ ...config, deviceVendors: [] });
  const customer = await server.signUp({ meterType: 'smart' });
  await renderApp(server, { customer });

  await pressTab('Devices');

  expect(await screen.findByText("Devices aren't available yet")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Connect device' })).toBeNull();
  configSpy.mockRestore();
});

// It moves the clock, so it comes last.
test('shows a failed charge on Home without a refresh', async () => {
  const { customer, car } = await setUpChargePlan(server);
  await car.simulateChange({ pluggedIn: false });
  await renderApp(server, { customer });
  await screen.findByText('Plug in to charge');

  await server.setClock(MORNING);

  expect(
    await screen.findByText("Voltara Tourer isn't plugged in"),
  ).toBeVisible();
});
