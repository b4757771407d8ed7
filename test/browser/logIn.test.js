import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowser } from './helpers/setUpBrowser.js';

const { server, openApp } = await setUpBrowser();

test('logs in with the e-mailed code and opens Home', async () => {
  const { email } = await server.signUp({ isConfirmed: false });
  const page = await openApp();
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your inbox').waitFor();

  await page.keyboard.type(await server.getLoginCode(email));

  const selectedTab = page.getByRole('tab', { selected: true });
  assert.equal(await selectedTab.getAttribute('aria-label'), 'Home');
});
