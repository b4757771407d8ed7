import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  chooseReward,
  createSuccessfulReferrer,
} from '../helpers/rewardFlows.js';
import { openStore } from '../helpers/storeClient.js';
import { listAccessibilityViolations } from './helpers/listAccessibilityViolations.js';
import { openScreen } from './helpers/previewBrowser.js';
import { setUpBrowser } from './helpers/setUpBrowser.js';

const { server, browser, openApp } = await setUpBrowser();
const referrer = await createSuccessfulReferrer(server);

/** A 320 dp page in the store, for a German customer with an order and a full cart. */
async function openGermanStore(pageOptions) {
  const customer = await server.signUp({
    language: 'de',
    isConfirmed: false,
    startDate: '2024-03-01',
  });
  const store = await openStore(server, customer);
  const { location: orderPath } = await store.orderProduct('SMART-PLUG');
  await store.setQuantity('WALLBOX', 10);

  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 320, height: 640 },
    ...pageOptions,
  });
  const { body: link } = await customer.post('/store-links', {});
  await page.goto(link.path);
  return { page, orderPath };
}

/** Collects listProblems(page) from every kind of page, as "path: problem". */
async function inspectPages(listProblems) {
  const { page, orderPath } = await openGermanStore();
  const problems = [];
  for (const path of [
    '/store',
    '/store/products/WALLBOX',
    '/store/cart',
    '/store/checkout',
    '/store/orders',
    orderPath,
    `/invite/${referrer.referralCode}`,
  ]) {
    const response = await page.goto(path);
    assert.equal(response.status(), 200, path);
    problems.push(
      ...(await listProblems(page)).map(problem => `${path}: ${problem}`),
    );
  }
  return problems;
}

test('orders with a voucher from the wallet and invoices the rest', async () => {
  await chooseReward(referrer, 'store');
  const page = await openApp({ customer: referrer });
  await openScreen(page, 'Wallet');
  await page.getByRole('button', { name: 'New voucher' }).click();
  await page.getByRole('button', { name: 'Create €50.00 voucher' }).click();
  await page.getByRole('button', { name: 'Use in store' }).click();
  const store = page.frameLocator('iframe');

  await store.getByRole('link', { name: 'Radiator thermostat' }).click();
  await store.getByRole('button', { name: 'Add to basket' }).click();
  await store.getByRole('link', { name: 'Go to checkout' }).click();
  await store
    .getByRole('button', { name: 'Order with obligation to pay' })
    .click();

  await store.getByText('Thank you for your order').waitFor();
  const { body } = await referrer.get('/invoices');
  assert.deepEqual(
    body.items.map(invoice => [invoice.kind, invoice.totalEur]),
    [['store', 9.9]],
  );
});

test('orders without scripts', async () => {
  const { page } = await openGermanStore({ javaScriptEnabled: false });
  await page.goto('/store/checkout');

  await page
    .getByRole('button', { name: 'Zahlungspflichtig bestellen' })
    .click();

  await page.waitForURL('/store/orders/*');
  assert.equal(
    await page.locator('h1').textContent(),
    'Danke für deine Bestellung',
  );
});

test('does not order when the return key is pressed in a field', async () => {
  const { page } = await openGermanStore();
  await page.goto('/store/checkout');
  await page.evaluate(() => {
    window.submitCount = 0;
    document.addEventListener('submit', () => window.submitCount++);
  });

  await page.getByLabel('PLZ').press('Enter');

  assert.equal(await page.evaluate(() => window.submitCount), 0);
});

test('passes axe-core on every page', async () => {
  assert.deepEqual(await inspectPages(listAccessibilityViolations), []);
});

test('fits every page into 320 dp in German', async () => {
  const overflows = await inspectPages(async page => {
    const width = await page.evaluate(
      () => document.documentElement.scrollWidth,
    );
    return width > 320 ? [`${width} dp wide`] : [];
  });

  assert.deepEqual(overflows, []);
});
