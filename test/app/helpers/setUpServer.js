/* eslint-env jest */
import { createCustomerFlows } from '../../helpers/customerFlows';
import { startDevServer } from '../../helpers/devServer';
import { createCliRunner } from './createCliRunner';

const START_TIMEOUT_MS = 180_000;

/**
 * One server for the file's tests. The returned object gets the members of
 * startDevServer's result before the first test or later beforeAll runs.
 */
export function setUpServer(options) {
  const server = {};
  let cliRunner;
  beforeAll(async () => {
    const devServer = await startDevServer(options);
    cliRunner = createCliRunner(devServer.env);
    const { runCli } = cliRunner;
    const flows = createCustomerFlows({ url: devServer.url, runCli });
    Object.assign(server, devServer, flows, { runCli });
  }, START_TIMEOUT_MS);
  afterAll(async () => {
    await cliRunner?.stop();
    await server.stop?.();
  });
  return server;
}
