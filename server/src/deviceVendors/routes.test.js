import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  authorizeVendor,
  signUpWithDevices,
} from '../../../test/helpers/deviceFlows.js';
import { setUpTestServer } from '../../../test/helpers/testServer.js';

const server = setUpTestServer({ now: '2023-12-01T09:00:00Z' });

const signUpWithSmartMeter = () => server.signUp({ meterType: 'smart' });

test("connects the devices of the vendor's account", async () => {
  const customer = await signUpWithSmartMeter();
  const grant = await authorizeVendor(server, customer);

  await customer.post('/device-links', grant);

  const { body } = await customer.get('/devices');
  assert.deepEqual(
    body.items.map(({ kind, name, online }) => [kind, name, online]),
    [
      ['ev', 'Voltara Tourer', true],
      ['hvac', 'Voltara Therm', true],
      ['hvac', 'Voltara Breeze', true],
    ],
  );
});

test('refuses a sign-in for a standard meter', async () => {
  const customer = await server.signUp();

  const { status, body } = await customer.post('/device-links/authorizations', {
    vendor: 'voltara',
  });

  assert.deepEqual([status, body.code], [409, 'DEVICES_NEED_SMART_METER']);
});

test('refuses a sign-in at an unknown vendor', async () => {
  const customer = await signUpWithSmartMeter();

  const { status, body } = await customer.post('/device-links/authorizations', {
    vendor: 'other',
  });

  assert.deepEqual([status, body.field], [422, 'vendor']);
});

test('accepts a state once', async () => {
  const customer = await signUpWithSmartMeter();
  const grant = await authorizeVendor(server, customer);
  await customer.post('/device-links', grant);

  const { status, body } = await customer.post('/device-links', grant);

  assert.deepEqual([status, body.field], [422, 'state']);
});

test("refuses another customer's state", async () => {
  const grant = await authorizeVendor(server, await signUpWithSmartMeter());
  const otherCustomer = await signUpWithSmartMeter();
  await authorizeVendor(server, otherCustomer);

  const { status, body } = await otherCustomer.post('/device-links', grant);

  assert.deepEqual([status, body.field], [422, 'state']);
});

test('refuses a code that was issued for another state', async () => {
  const { code } = await authorizeVendor(server, await signUpWithSmartMeter());
  const otherCustomer = await signUpWithSmartMeter();
  const { state } = await authorizeVendor(server, otherCustomer);

  const { status, body } = await otherCustomer.post('/device-links', {
    state,
    code,
  });

  assert.deepEqual([status, body.field], [422, 'code']);
});

test('refuses a state after 15 minutes', async () => {
  const customer = await signUpWithSmartMeter();
  const grant = await authorizeVendor(server, customer);
  server.context.clock.set('2023-12-01T09:15:00Z');

  const { status, body } = await customer.post('/device-links', grant);

  assert.deepEqual([status, body.field], [422, 'state']);
});

test('escapes the authorization response on the callback page', async () => {
  const { body } = await server.api.get(
    '/device-links/callback?state=1&code=%22%3E%3Cb%3E',
  );

  assert.match(String(body), /code&quot;:&quot;\\&quot;&gt;&lt;b&gt;/);
});

test('reconnecting keeps a device with its name', async () => {
  const { customer, car } = await signUpWithDevices(server);
  await customer.patch(car.path, { name: 'Family car' });
  await car.simulateChange({ isRevoked: true });

  await customer.post('/device-links', await authorizeVendor(server, customer));

  const { name, online, needsReconnect } = await car.fetchDevice();
  assert.deepEqual([name, online, needsReconnect], ['Family car', true, false]);
});

test('moves a device to the customer who connected it last', async () => {
  const { customer } = await signUpWithDevices(server);
  const nextOwner = await signUpWithSmartMeter();
  const grant = await authorizeVendor(server, nextOwner, customer.email);

  const { body } = await nextOwner.post('/device-links', grant);

  assert.equal(body.items.length, 3);
  assert.deepEqual((await customer.get('/devices')).body.items, []);
});
