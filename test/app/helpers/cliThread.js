// A worker thread that runs operator commands. Jest cannot load the server's
// modules, and a process per command would load all of them each time.
import { parentPort, workerData } from 'node:worker_threads';
import { devEnvironment } from '../../../dev/backend/devEnvironment.js';
import { loadDevClock } from '../../../dev/backend/loadDevClock.js';
import { buildCli } from '../../../server/src/cli/buildCli.js';

parentPort.on('message', async ({ commandArguments, resultPort }) => {
  const lines = [];
  const cli = buildCli({
    env: { ...devEnvironment, ...workerData.env },
    loadClock: loadDevClock,
    print: line => lines.push(line),
    printProgress: () => {},
  });
  try {
    await cli.parseAsync(commandArguments, { from: 'user' });
    resultPort.postMessage({ output: lines.join('\n') });
  } catch (error) {
    resultPort.postMessage({ error });
  }
});
