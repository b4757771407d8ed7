/* eslint-env jest */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../../App';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { createFakePlatform } from '../../helpers/createFakePlatform';
import { createSessionStorage } from './createSessionStorage';
import { createFakeDevice } from './fakeDevice';
import { startNetworkProxy } from './networkProxy';

const proxies = [];

afterEach(async () => {
  await Promise.all(proxies.splice(0).map(proxy => proxy.stop()));
});

async function launchApp(platform) {
  render(<App platform={platform} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/**
 * Starts a fresh install of the app against server.
 *
 * @param {object} server The result of setUpServer.
 * @param {object} [options] Further options go to createFakePlatform.
 * @param {object} [options.customer] Logs in a result of server.signUp or server.logIn.
 * @param {string} [options.initialUrl] The link that launches the app.
 */
export async function renderApp(
  server,
  { customer, initialUrl, ...platformOptions } = {},
) {
  const proxy = await startNetworkProxy(server.url);
  proxies.push(proxy);
  const platform = createFakePlatform({
    apiUrl: proxy.url,
    ...platformOptions,
  });
  const { setConnected, ...device } = createFakeDevice({ initialUrl });
  await AsyncStorage.clear();
  if (customer) {
    await AsyncStorage.setMany(createSessionStorage(customer));
  }
  await launchApp(platform);

  return {
    ...device,
    platform,
    openScreen: (name, params) =>
      act(async () => navigationRef.navigate(name, params)),
    getScreenName: () => navigationRef.getCurrentRoute().name,
    /** Airplane mode: cuts HTTP and the socket, and tells NetInfo. */
    goOffline() {
      proxy.disconnect();
      return setConnected(false);
    },
    /** NetInfo stays online, but no request gets an answer. */
    stallNetwork: proxy.stall,
    goOnline() {
      proxy.connect();
      return setConnected(true);
    },
    /** A cold start: only AsyncStorage survives. */
    async restart() {
      screen.unmount();
      await launchApp(platform);
    },
  };
}
