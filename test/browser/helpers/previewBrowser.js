import { servePreviewBuild } from '../../../dev/preview/servePreviewBuild.js';
import { createSessionStorage } from '../../app/helpers/createSessionStorage.js';
import { launchChromium } from './launchChromium.js';

const ACTION_TIMEOUT_MS = 20_000;

function createStorageState(url, customer) {
  const entries = Object.entries(
    customer ? createSessionStorage(customer) : {},
  );
  const localStorage = entries.map(([name, value]) => ({ name, value }));
  return { origins: [{ origin: new URL(url).origin, localStorage }] };
}

/** Chromium and a build of the preview in front of apiUrl. */
export async function startPreviewBrowser(apiUrl) {
  const preview = await servePreviewBuild(apiUrl);
  const browser = await launchChromium();

  /** A page with a fresh install of the app, logged in if customer is given. */
  async function openApp({
    customer,
    language = 'en',
    width = 390,
    height = 844,
    deviceScaleFactor = 1,
    onPage,
  } = {}) {
    const page = await browser.newPage({
      locale: language,
      viewport: { width, height },
      deviceScaleFactor,
      reducedMotion: 'reduce',
      storageState: createStorageState(preview.url, customer),
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error => console.error(error));
    onPage?.(page);
    await page.goto(preview.url);
    await page.waitForFunction(() => window.navigationRef?.isReady());
    return page;
  }

  return {
    browser,
    openApp,
    async stop() {
      await browser.close();
      await preview.stop();
    },
  };
}

/** Opens a stack screen without tapping through to it. */
export function openScreen(page, name, params) {
  return page.evaluate(
    route => window.navigationRef.navigate(route.name, route.params),
    { name, params },
  );
}
