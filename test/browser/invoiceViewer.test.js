import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { advanceToDate, findInvoice } from '../helpers/invoiceFlows.js';
import { setUpTestServer } from '../helpers/testServer.js';
import { launchChromium } from './helpers/launchChromium.js';
import { listAccessibilityViolations } from './helpers/listAccessibilityViolations.js';

const server = setUpTestServer();
const browser = await launchChromium();
after(() => browser.close());

async function createViewerUrl() {
  const customer = await server.signUp();
  await advanceToDate(server, customer, '2024-01-01');
  const { id } = await findInvoice(customer, 'deposit');
  const { body } = await customer.post(`/invoices/${id}/viewer-link`);
  return server.url + body.path;
}

async function createPage(testContext) {
  const page = await browser.newPage({ viewport: { width: 320, height: 640 } });
  testContext.after(() => page.close());
  return page;
}

async function openViewer(testContext) {
  const page = await createPage(testContext);
  await page.goto(await createViewerUrl());
  await page.getByText('Deposit invoice for January 2024').waitFor();
  return page;
}

test('draws the invoice', async testContext => {
  const page = await openViewer(testContext);

  const headerPixel = await page
    .locator('.page canvas')
    .evaluate(canvas => [
      ...canvas.getContext('2d').getImageData(10, 10, 1, 1).data,
    ]);

  assert.deepEqual(headerPixel, [0x1a, 0x1a, 0x2e, 0xff]);
});

test("fits the page to a phone's width", async testContext => {
  const page = await openViewer(testContext);

  const width = await page.evaluate(() => document.documentElement.scrollWidth);

  assert.equal(width, 320);
});

test('passes axe-core', async testContext => {
  const page = await openViewer(testContext);

  assert.deepEqual(await listAccessibilityViolations(page), []);
});

test('says so when the PDF cannot be loaded', async testContext => {
  const page = await createPage(testContext);
  await page.route(/\/pdf\?/, route => route.abort());

  await page.goto(await createViewerUrl());

  assert.match(await page.getByRole('alert').innerText(), /couldn't show/);
});
