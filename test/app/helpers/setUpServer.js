/* eslint-env jest */
import { startDevServer } from '../../helpers/devServer';

const START_TIMEOUT_MS = 180_000;

/**
 * One server for the file's tests. The returned object gets the members of
 * startDevServer's result before the first test or later beforeAll runs.
 */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startDevServer(options));
  }, START_TIMEOUT_MS);
  afterAll(() => server.stop?.());
  return server;
}
