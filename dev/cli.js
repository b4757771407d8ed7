import { buildCli } from '../server/src/cli/buildCli.js';
import { runProcess } from '../server/src/runProcess.js';
import { devEnvironment } from './backend/devEnvironment.js';
import { loadDevClock } from './backend/loadDevClock.js';

await runProcess(async () => {
  const cli = buildCli({ env: devEnvironment, loadClock: loadDevClock });
  await cli.parseAsync();
});
