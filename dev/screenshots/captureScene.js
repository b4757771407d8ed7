import { rm } from 'node:fs/promises';
import path from 'node:path';
import { openScreen } from '../../test/browser/helpers/previewBrowser.js';
import { waitUntil } from '../../test/helpers/waitUntil.js';
import { createTranslator } from './createTranslator.js';
import { logInTestCustomer } from './logInTestCustomer.js';

/**
 * @typedef {object} Scene
 * @property {string} name The file name, starting with the area: 'billing-invoices'.
 * @property {string} [login] A key of TEST_LOGINS; logged out without one.
 * @property {(tools: object) => Promise<void>} [run] Gets { page, t, language,
 *   server, customer } and the functions of createActions.
 */

const NETWORK_IDLE_MS = 400;
const MAX_FULL_HEIGHT = 2200;

function createActions(page, t) {
  const pressControl = (role, name) =>
    page.getByRole(role, { name }).last().click();
  return {
    pressControl,
    pressButton: name => pressControl('button', name),
    fillField: (name, text) => page.getByRole('textbox', { name }).fill(text),
    openTab: tabName => pressControl('tab', t(`common.tabs.${tabName}`)),
    openScreen: (name, params) => openScreen(page, name, params),
  };
}

function createNetworkMonitor() {
  const pendingRequests = new Set();
  let lastActivityMs;

  function finishRequest(request) {
    pendingRequests.delete(request);
    lastActivityMs = Date.now();
  }

  return {
    observePage(page) {
      page.on('request', request => pendingRequests.add(request));
      page.on('response', response => finishRequest(response.request()));
      page.on('requestfailed', finishRequest);
    },
    waitUntilIdle() {
      lastActivityMs = Date.now();
      return waitUntil(
        () =>
          pendingRequests.size === 0 &&
          Date.now() - lastActivityMs > NETWORK_IDLE_MS,
      );
    },
  };
}

// Runs in the page.
function measureScrollOverflow() {
  // An open sheet doesn't follow a resized window.
  if (document.querySelector('[data-testid=sheet], [data-testid=dialog]')) {
    return 0;
  }
  const overflows = [...document.querySelectorAll('div')]
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/**
 * Writes NAME-LANGUAGE.png and, if the screen scrolls, NAME-LANGUAGE-full.png.
 * Resolves to the path of the longer image.
 */
export async function captureScene(
  scene,
  { server, openApp, language, width, isOffline, outputDirectory },
) {
  const basePath = path.join(outputDirectory, `${scene.name}-${language}`);
  const height = width < 360 ? 640 : 844;
  const t = await createTranslator(language);
  const customer =
    scene.login && (await logInTestCustomer(server, scene.login, language));
  const network = createNetworkMonitor();
  const page = await openApp({
    customer,
    language,
    width,
    height,
    deviceScaleFactor: 2,
    onPage: network.observePage,
  });

  async function saveImage(imagePath) {
    await network.waitUntilIdle();
    await page.screenshot({ path: imagePath, animations: 'disabled' });
    return imagePath;
  }

  try {
    const actions = createActions(page, t);
    await scene.run?.({ page, t, language, server, customer, ...actions });
    if (isOffline) {
      await network.waitUntilIdle();
      await page.context().setOffline(true);
    }
    const imagePath = await saveImage(`${basePath}.png`);
    const overflow = await page.evaluate(measureScrollOverflow);
    const fullImagePath = `${basePath}-full.png`;
    if (overflow === 0) {
      await rm(fullImagePath, { force: true });
      return imagePath;
    }
    const fullHeight = Math.min(height + overflow, MAX_FULL_HEIGHT);
    await page.setViewportSize({ width, height: fullHeight });
    return await saveImage(fullImagePath);
  } catch (error) {
    await page.screenshot({ path: `${basePath}-failed.png` });
    throw error;
  } finally {
    await page.close();
  }
}
