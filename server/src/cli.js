import { buildCli } from './cli/buildCli.js';
import { runProcess } from './runProcess.js';
import { systemClock } from './systemClock.js';

await runProcess(async () => {
  const cli = buildCli({
    env: process.env,
    loadClock: () => systemClock,
  });
  await cli.parseAsync();
});
