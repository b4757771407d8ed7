import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowser } from './helpers/setUpBrowser.js';

const { server, openApp } = await setUpBrowser();

async function answerVendorSignIn(buttonName) {
  const customer = await server.signUp({
    meterType: 'smart',
    isConfirmed: false,
  });
  const page = await openApp({ customer });
  await page.getByRole('tab', { name: 'Devices' }).click();
  await page.getByRole('button', { name: 'Connect device' }).click();
  await page.getByRole('button', { name: /Voltara/ }).click();
  await page
    .frameLocator('iframe')
    .getByRole('button', { name: buttonName })
    .click();
  return { customer, page };
}

test("connects devices through the vendor's sign-in page", async () => {
  const { customer, page } = await answerVendorSignIn('Sign in and allow');

  await page.getByRole('button', { name: /Voltara Tourer/ }).waitFor();

  assert.equal((await customer.get('/devices')).body.items.length, 3);
});

test("connects nothing when the vendor's sign-in is cancelled", async () => {
  const { customer, page } = await answerVendorSignIn('Cancel');

  await page.getByText('Nothing was connected').waitFor();

  assert.deepEqual((await customer.get('/devices')).body.items, []);
});
