import { requireSuccess } from './apiClient.js';

function readFormFields(html) {
  const inputs = html.matchAll(/<input [^>]*name="(\w+)" value="([^"]*)"/g);
  return Object.fromEntries(
    [...inputs].map(([, name, value]) => [name, value]),
  );
}

/**
 * Enters the store through the customer's link, as a web view does. Each call
 * resolves to `{ status, location, html }` and follows no redirect.
 */
export async function openStore(server, customer) {
  const link = await requireSuccess(customer.post('/store-links', {}));
  const { headers } = await server.api.get(link.path);
  const [cookie] = headers.get('set-cookie').split(';');

  async function requestPage(path, fields) {
    const response = await fetch(server.url + path, {
      method: fields ? 'POST' : 'GET',
      redirect: 'manual',
      headers: { cookie, accept: 'text/html' },
      body: fields && new URLSearchParams(fields),
    });
    return {
      status: response.status,
      location: response.headers.get('location'),
      html: await response.text(),
    };
  }

  async function getCheckoutForm(query = '') {
    const { html } = await requestPage(`/store/checkout${query}`);
    return readFormFields(html);
  }

  const setQuantity = (sku, quantity) =>
    requestPage('/store/cart', { sku, quantity });
  const submitOrder = form => requestPage('/store/orders', form);

  async function orderProduct(sku, quantity = 1) {
    await setQuantity(sku, quantity);
    return submitOrder(await getCheckoutForm());
  }

  return {
    requestPage,
    setQuantity,
    getCheckoutForm,
    submitOrder,
    orderProduct,
  };
}
