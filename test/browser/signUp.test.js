import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmailAddress } from '../helpers/customerFlows.js';
import { setUpBrowser } from './helpers/setUpBrowser.js';

const { server, openApp } = await setUpBrowser();

async function submitStep(page, textsByLabel, buttonName = 'Continue') {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page.getByRole('button', { name: buttonName }).click();
}

test('signs up and shows the quoted deposit on Home', async () => {
  const email = createEmailAddress();
  const page = await openApp();
  await page.getByRole('button', { name: 'Sign up' }).click();
  await submitStep(page, { Postcode: '10115', 'Yearly usage': '2,800' });
  await submitStep(page, {
    'Full name': 'Mara Lindner',
    'Street and number': 'Kastanienallee 24',
    City: 'Berlin',
    'Meter number': '1ESY1160412877',
    'Previous supplier': 'Stadtwerke Berlin',
  });
  await submitStep(page, { IBAN: 'DE89 3704 0044 0532 0130 00' });
  await submitStep(page, { 'E-mail address': email }, 'Send code');
  await page.getByText('Check your inbox').waitFor();
  await page.keyboard.type(await server.getLoginCode(email));
  await page.getByRole('checkbox', { name: 'cancel my contract' }).click();
  await page.getByRole('checkbox', { name: 'mandate' }).click();

  await page
    .getByRole('button', { name: 'Order with obligation to pay' })
    .click();
  await page.getByRole('button', { name: 'Go to Home' }).click();

  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  assert.match(await page.getByText(/€\d/).first().textContent(), /€80\b/);
});
