import { after } from 'node:test';
import { startDevServer } from '../../helpers/devServer.js';
import { startPreviewBrowser } from './previewBrowser.js';

/** One server, preview and Chromium for the file's tests. Await it at the top level. */
export async function setUpBrowser(serverOptions) {
  const server = await startDevServer(serverOptions);
  const { browser, openApp, stop } = await startPreviewBrowser(
    server.url,
  ).catch(async error => {
    await server.stop();
    throw error;
  });
  after(async () => {
    await stop();
    await server.stop();
  });
  return { server, browser, openApp };
}
