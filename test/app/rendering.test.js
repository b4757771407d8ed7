import { act, fireEvent, screen } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import * as appTextModule from '../../src/components/AppText';
import * as screenModule from '../../src/components/Screen';
import * as sectionCardModule from '../../src/components/SectionCard';
import { invalidateResources } from '../../src/stores/resourceCache';
import {
  DYNAMIC_ORDER,
  importPrices,
  postWatts,
} from '../helpers/meteringFlows';
import { pressTab, renderApp, setUpServer } from './helpers';

const server = setUpServer();
let customer;

// Each call of a function component is one render.
const textSpy = jest.spyOn(appTextModule, 'default');
const screenSpy = jest.spyOn(screenModule, 'default');
const sectionCardSpy = jest.spyOn(sectionCardModule, 'default');
const connectSpy = jest.spyOn(Socket.prototype, 'connect');

beforeAll(async () => {
  customer = await server.signUp(DYNAMIC_ORDER);
  // 30 ct, except 40 ct at 23:00.
  const pricesEurMwh = [...new Array(23).fill(100), 200];
  await importPrices(server, '2024-01-01T00:00:00+01:00', pricesEurMwh);
  await server.setClock('2024-01-01T10:05:00+01:00');
});

/** Waits for every mounted resource, then resets the render counts. */
async function resetRenderCounts() {
  await act(() => invalidateResources());
  [textSpy, screenSpy, sectionCardSpy].forEach(spy => spy.mockClear());
}

function listRenderedTexts() {
  return [...new Set(textSpy.mock.calls.map(([props]) => props.children))];
}

function countScreenAndCardRenders() {
  return screenSpy.mock.calls.length + sectionCardSpy.mock.calls.length;
}

// The server's own push would arrive up to ten seconds later.
function receiveLiveWatts(liveWatts) {
  const socket = connectSpy.mock.contexts.at(-1);
  act(() =>
    socket.listeners('live:watts').forEach(listener => listener(liveWatts)),
  );
}

async function renderHome() {
  const app = await renderApp(server, { customer });
  await screen.findByText('30.0');
  return app;
}

test('a cold start shows cached Home while no request is answered', async () => {
  const app = await renderHome();
  app.stallNetwork();

  await app.restart();

  expect(screen.getByText('30.0')).toBeVisible();
});

test('a refetch with unchanged responses renders no text', async () => {
  await renderHome();
  await resetRenderCounts();

  await act(() => invalidateResources());

  expect(listRenderedTexts()).toEqual([]);
});

test('a live-watt update renders only the live card', async () => {
  await postWatts(server, customer, 486);
  const { body: liveWatts } = await customer.get('/live-watts');
  await renderHome();
  await pressTab('Usage');
  await screen.findByText('486');
  await resetRenderCounts();

  receiveLiveWatts({ ...liveWatts, watts: 500 });

  expect(listRenderedTexts()).toEqual(['Live', '500', 'W', '15.0 ct an hour']);
});

test('dragging over a chart renders neither its card nor the screen', async () => {
  const app = await renderHome();
  await app.openScreen('Prices');
  const chart = await screen.findByLabelText('Price chart');
  await resetRenderCounts();

  fireEvent(chart, 'responderGrant', {
    nativeEvent: { pageX: 40, locationX: 40 },
  });
  for (const pageX of [100, 200, 300]) {
    fireEvent(chart, 'responderMove', { nativeEvent: { pageX } });
  }

  expect(screen.getByText('40.00')).toBeVisible();
  expect(countScreenAndCardRenders()).toBe(0);
});

test('dragging the deposit slider renders neither its card nor the screen', async () => {
  await renderHome();
  await pressTab('Billing');
  const slider = await screen.findByLabelText('Deposit amount');
  await resetRenderCounts();

  for (const amountEur of [100, 150, 200]) {
    fireEvent(slider, 'valueChange', amountEur);
  }

  expect(screen.getByText('€200')).toBeVisible();
  expect(countScreenAndCardRenders()).toBe(0);
});

test("switching a screen's tab does render the screen and its card", async () => {
  const app = await renderHome();
  await app.openScreen('Prices');
  await resetRenderCounts();

  await pressTab('Tomorrow');

  expect(countScreenAndCardRenders()).toBe(2);
});
