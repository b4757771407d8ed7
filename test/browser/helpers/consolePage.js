import { after } from 'node:test';
import { build } from 'vite';
import { addAgent } from '../../helpers/chatFlows.js';
import { startTestServer } from '../../helpers/testServer.js';
import { launchChromium } from './launchChromium.js';

/** Builds the console, and starts a server and Chromium for the file's tests. */
export async function setUpConsole() {
  await build({ root: 'console', logLevel: 'warn' });
  const browser = await launchChromium();
  const server = await startTestServer();
  after(async () => {
    await browser.close();
    await server.stop();
  });

  async function openLogInPage(testContext) {
    const page = await browser.newPage({
      locale: 'en',
      reducedMotion: 'reduce',
    });
    testContext.after(() => page.close());
    await page.goto(`${server.url}/console`);
    await page.getByLabel('E-mail address').waitFor();
    return page;
  }

  /** Logs a new agent in through the form, and opens customer's conversation if given. */
  async function openConsole(testContext, customer) {
    const email = await addAgent(server);
    const page = await openLogInPage(testContext);
    await page.getByLabel('E-mail address').fill(email);
    await page.keyboard.press('Enter');
    await page.getByLabel('Six-digit code').waitFor();
    await page.keyboard.insertText(await server.getLoginCode(email));
    await page.getByText('Live', { exact: true }).waitFor();
    if (customer) {
      await page.locator(`a[href$="${customer.id}"]`).click();
      await page.getByRole('article').first().waitFor();
    }
    return { page, email };
  }

  return { server, openLogInPage, openConsole };
}

export async function sendReply(page, body) {
  await page.getByRole('textbox', { name: 'Reply' }).fill(body);
  await page.keyboard.press('Enter');
}
