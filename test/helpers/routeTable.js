import { subscribe } from 'node:diagnostics_channel';
import { requireSuccess } from './apiClient.js';
import { IMAGE_BASE64, logInAgent } from './chatFlows.js';
import { signUpWithDevices } from './deviceFlows.js';
import { listInvoices } from './invoiceFlows.js';
import { createRequestBodies } from './requestBodies.js';
import {
  createVoucher,
  creditWallet,
  getNewestReferral,
} from './rewardFlows.js';
import { openStore } from './storeClient.js';

/**
 * A list that fills with the production routes of the server that starts next,
 * as `{ name, method, url, auth, schema, bodyLimit }`.
 */
export function collectRoutes() {
  const routes = [];
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', route => {
      const [method] = [route.method].flat().filter(name => name !== 'HEAD');
      if (method && !/^\/dev(\/|$)/.test(route.url)) {
        routes.push({
          ...route,
          method,
          name: `${method} ${route.url}`,
          // A later onRoute hook can replace the config.
          get auth() {
            return route.config?.auth ?? 'customer';
          },
        });
      }
    });
  });
  return routes;
}

/**
 * A customer with one of each resource, and the token of each kind of
 * credential. getPath(route) fills a route's parameters with those resources,
 * and getBody(route) gives a well-formed body.
 */
export async function createRouteFixtures(server) {
  const { customer, car, heatPump } = await signUpWithDevices(server, {
    isConfirmed: true,
  });
  await server.signUp({ referralCode: customer.referralCode });
  await server.setClock('2024-02-01T09:00:00Z');
  await creditWallet(server, customer, 50);
  const [{ sku, artworkHash }] = await server.queryRows(
    'select sku, artwork_hash from products',
  );
  const store = await openStore(server, customer);
  const order = await store.orderProduct(sku);
  await store.setQuantity(sku, 1);
  const [partner] = await server.queryRows('select id from solar_partners');
  const reading = await requireSuccess(
    customer.post('/readings', { valueKwh: 1, readAt: '2024-01-01' }),
  );
  const { photoPath } = await requireSuccess(
    customer.post('/photos', { base64: IMAGE_BASE64 }),
  );
  const [invoice] = await listInvoices(customer);

  const pathsByPrefix = {
    '/console/api/conversations/:id': `/console/api/conversations/${customer.id}`,
    '/console/api/photos/:id': `/console/api${photoPath}`,
    '/contracts/:id': `/contracts/${customer.contract.id}`,
    '/devices/:id/schedule': `${heatPump.path}/schedule`,
    '/devices/:id/state': `${heatPump.path}/state`,
    '/devices/:id': car.path,
    '/invite/:referralCode': `/invite/${customer.referralCode}`,
    '/invoices/:id': `/invoices/${invoice.id}`,
    '/legal/:name': '/legal/privacy',
    '/photos/:id': photoPath,
    '/readings/:id': `/readings/${reading.id}`,
    '/referrals/:id': `/referrals/${(await getNewestReferral(customer)).id}`,
    '/store/artwork/:hash': `/store/artwork/${artworkHash}`,
    '/store/orders/:id': order.location.split('?')[0],
    '/store/products/:sku': `/store/products/${sku}`,
    '/wallet/vouchers/:id': `/wallet/vouchers/${(await createVoucher(customer, 5)).id}`,
  };

  function getPath({ url }) {
    const prefix = Object.keys(pathsByPrefix).find(key => url.startsWith(key));
    if (!prefix && url.includes(':')) {
      throw new Error(`pathsByPrefix has no resource for the route ${url}`);
    }
    return prefix ? url.replace(prefix, pathsByPrefix[prefix]) : url;
  }

  const bodiesByRoute = createRequestBodies({
    meterNumber: customer.contract.meterNumber,
    sku,
    partnerId: partner.id,
    checkoutForm: await store.getCheckoutForm(),
  });

  function getBody({ name, schema }) {
    if (schema?.body && !bodiesByRoute[name]) {
      throw new Error(`createRequestBodies has no body for the route ${name}`);
    }
    return bodiesByRoute[name];
  }

  return {
    customer,
    getBody,
    getPath,
    tokens: {
      customer: customer.token,
      agent: (await logInAgent(server)).token,
      metering: server.env.METERING_API_KEY,
    },
  };
}
