import concurrently from 'concurrently';
import { runProcess } from '../server/src/runProcess.js';
import { ensureDatabase } from './backend/databases.js';
import { devEnvironment } from './backend/devEnvironment.js';

await runProcess(async () => {
  await ensureDatabase(devEnvironment.DATABASE_URL);
  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev:server' },
      { name: 'console', command: 'npm run --silent dev:console' },
      { name: 'metro', command: 'npm run --silent dev:metro' },
      { name: 'preview', command: 'npm run --silent dev:preview' },
    ],
    {
      killOthersOn: ['failure'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  // The process that failed has printed the cause.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
