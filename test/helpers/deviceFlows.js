import { requireSuccess } from './apiClient.js';

// server is from startTestServer or startDevServer.

/** Submits the fake vendor's sign-in form, and returns the path that it redirects to. */
export async function submitVendorSignIn(server, authorizationUrl, fields) {
  const response = await fetch(new URL(authorizationUrl, server.url), {
    method: 'POST',
    redirect: 'manual',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ decision: 'allow', ...fields })),
  });
  return response.headers.get('location');
}

/** The query parameters of a callback path. */
export function parseCallbackQuery(callbackPath) {
  return Object.fromEntries(new URLSearchParams(callbackPath.split('?')[1]));
}

/** Signs in at the fake vendor, and returns the `{ state, code }` for POST /device-links. */
export async function authorizeVendor(server, customer, account) {
  const { authorizationUrl } = await requireSuccess(
    customer.post('/device-links/authorizations', { vendor: 'voltara' }),
  );
  return parseCallbackQuery(
    await submitVendorSignIn(server, authorizationUrl, {
      account: account ?? customer.email,
    }),
  );
}

/**
 * Signs up a dynamic customer with a connected `car` (60 kWh, 11 kW, plugged in
 * at 40%), `heatPump` (heating to 20 °C) and `airConditioner` (off).
 */
export async function signUpWithDevices(server, order) {
  const customer = await server.signUp({
    meterType: 'smart',
    tariff: 'dynamic',
    isConfirmed: false,
    ...order,
  });
  const { items } = await requireSuccess(
    customer.post('/device-links', await authorizeVendor(server, customer)),
  );
  const [car, heatPump, airConditioner] = items.map(({ id, externalId }) => ({
    id,
    externalId,
    path: `/devices/${id}`,
    fetchDevice: () => requireSuccess(customer.get(`/devices/${id}`)),
    simulateChange: changes =>
      requireSuccess(server.api.patch(`/dev/devices/${id}`, changes)),
  }));
  return { customer, car, heatPump, airConditioner };
}
