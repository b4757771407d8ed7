import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { logOut } from '../../src/stores/authentication';
import {
  DYNAMIC_ORDER,
  importPrices,
  postIntervals,
  postWatts,
} from '../helpers/meteringFlows';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  pressTab,
  renderApp,
  setUpServer,
} from './helpers';

// Summer time ends on 27 October 2024, so that day has 25 hours.
const DAY_START = '2024-10-26T22:00:00Z';

// 30 ct, except −5 and 20 ct from 13:00, and 60 ct at 18:00.
const PRICES_EUR_MWH = Object.assign(new Array(25).fill(100), {
  14: -250,
  15: 0,
  19: 400,
});

const server = setUpServer({ now: '2024-10-01T09:00:00Z' });
let customer;
let orderingCustomer;
let cappedCustomer;

// The clock only moves forward, so the tests that move it come last.
beforeAll(async () => {
  const signUp = () =>
    server.signUp({ ...DYNAMIC_ORDER, startDate: '2024-10-20' });
  [customer, orderingCustomer, cappedCustomer] = await Promise.all([
    signUp(),
    signUp(),
    signUp(),
  ]);
  await cappedCustomer.put('/price-cap', { priceCapCt: 40 });
  await importPrices(server, DAY_START, PRICES_EUR_MWH, 212);
  await postIntervals(server, customer, { start: DAY_START, valuesWh: [2000] });
  await server.setClock('2024-10-27T10:05:00+01:00');
}, 120_000);

async function openScreen(name, options) {
  const app = await renderApp(server, { customer, ...options });
  await app.openScreen(name);
  return app;
}

describe('Prices', () => {
  test('shows 25 bars on the day on which summer time ends', async () => {
    await openScreen('Prices');

    expect(
      await screen.findByText('10:00–11:00 · 212 g CO₂/kWh'),
    ).toBeVisible();
    expect(screen.getAllByTestId('chart-bar')).toHaveLength(25);
  });

  test('names the cheapest coming two hours', async () => {
    await openScreen('Prices');

    expect(await screen.findByText('Today 13:00–15:00')).toBeVisible();
  });

  test("shows tomorrow's prices as soon as the command line imports them", async () => {
    await openScreen('Prices');
    await pressTab('Tomorrow');
    await screen.findByText('Not published yet');

    await importPrices(
      server,
      '2024-10-27T23:00:00Z',
      new Array(24).fill(82.2),
    );

    expect(await screen.findByText('28.22')).toBeVisible();
  });
});

describe('Price cap', () => {
  test('acceptance check 9: hours above a cap of 35 ct cost 35 ct', async () => {
    const app = await renderApp(server, { customer: orderingCustomer });
    await pressTab('Billing');
    await pressButton(/Add price cap/);
    await pressControl('radio', /^35/);

    await pressButton('Order with obligation to pay');

    await screen.findByText('Applies from 27 October, 11:00.');
    await app.openScreen('Prices');
    const chart = await screen.findByLabelText('Price chart');
    for (let hour = 10; hour < 18; hour++) {
      fireEvent(chart, 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      });
    }
    expect(await screen.findByText('35.00')).toBeVisible();

    await postIntervals(server, orderingCustomer, {
      start: '2024-10-27T18:00:00+01:00',
      valuesWh: [2000],
    });
    await app.openScreen('Tabs', { screen: 'Usage' });
    // 2 kWh × 35 ct
    expect((await screen.findAllByText('€0.70'))[0]).toBeVisible();
  });

  test('removes a cap at the end of the month', async () => {
    await openScreen('PriceCap', { customer: cappedCustomer });
    await pressButton('Remove price cap');

    await pressDialogButton('Remove');

    expect(await screen.findByText(/^Ends on 31 October 2024/)).toBeVisible();
  });
});

describe('Price alerts', () => {
  const CHEAP_RUN_START_MS = Date.parse('2024-10-27T13:00:00+01:00');

  async function enableLowAlert(options) {
    const app = await openScreen('PriceAlerts', options);
    await pressControl('switch', 'Alert me to cheap hours');
    return app;
  }

  function expectAlertTimes({ platform }, expectedTimes) {
    return waitFor(() =>
      expect(
        platform.scheduledNotifications.map(({ timestamp }) => timestamp),
      ).toEqual(expectedTimes),
    );
  }

  test('schedules one alert for a run of cheap hours, after a restart too', async () => {
    const app = await enableLowAlert();
    await expectAlertTimes(app, [CHEAP_RUN_START_MS]);
    app.platform.scheduledNotifications = [];

    await app.restart();

    await expectAlertTimes(app, [CHEAP_RUN_START_MS]);
  });

  test('cancels its alerts at log-out', async () => {
    const app = await enableLowAlert({
      customer: {
        ...customer,
        ...(await server.logIn({ email: customer.email })),
      },
    });
    await expectAlertTimes(app, [CHEAP_RUN_START_MS]);

    await act(async () => logOut());

    await expectAlertTimes(app, []);
  });

  test('schedules none when notifications are declined, and Profile says why', async () => {
    const app = await enableLowAlert({ notificationPromptResult: 'denied' });

    await app.openScreen('Notifications');

    expect(
      await screen.findByText('None, because notifications are turned off'),
    ).toBeVisible();
    await expectAlertTimes(app, []);
  });
});

describe('Smart meter', () => {
  async function openUsage() {
    const app = await renderApp(server, { customer });
    await pressTab('Usage');
    return app;
  }

  test("shares the month's intervals as a CSV file", async () => {
    const { platform } = await openUsage();

    await pressButton('Export month as CSV');

    await waitFor(() => expect(platform.shareFile).toHaveBeenCalled());
    const [{ fileName, base64 }] = platform.shareFile.mock.lastCall;
    expect(fileName).toBe('arnika-usage-2024-10.csv');
    expect(Buffer.from(base64, 'base64').toString()).toContain(
      '2024-10-27T00:00+02:00,2.000,30.000,0.60000000',
    );
  });

  test('shows live watts with their cost per hour', async () => {
    await postWatts(server, customer, 486);

    await openUsage();

    expect(await screen.findByText('14.6 ct an hour')).toBeVisible();
    expect(screen.getByText('486')).toBeVisible();
  });

  test("shows the value's age after 30 seconds of silence", async () => {
    await server.setClock('2024-10-27T12:00:00+01:00');
    await postWatts(server, customer, 486);
    await server.setClock('2024-10-27T12:00:28+01:00');

    await openUsage();

    expect(await screen.findByText(/^[3-5]\d s ago$/)).toBeVisible();
  });

  test("changes Home's price on the hour", async () => {
    await server.setClock('2024-10-27T12:59:56+01:00');

    await renderApp(server, { customer });

    expect(await screen.findByText('−5.0')).toBeVisible();
  });
});
