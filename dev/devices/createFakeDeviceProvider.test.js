import {
  parseCallbackQuery,
  submitVendorSignIn,
} from '../../test/helpers/deviceFlows.js';
import { testDeviceProvider } from '../../test/helpers/testDeviceProvider.js';
import { setUpTestServer } from '../../test/helpers/testServer.js';

const server = setUpTestServer();

testDeviceProvider({
  getProvider: () => server.context.deviceProviders[0],
  signIn: async authorizationUrl =>
    parseCallbackQuery(
      await submitVendorSignIn(server, authorizationUrl, { account: 'home' }),
    ),
  kinds: ['hvac', 'ev'],
});
