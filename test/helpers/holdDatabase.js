// Prints the URL of a throwaway database, and drops it when it is told to stop
// or its parent process is gone.
import { once } from 'node:events';
import { createThrowawayDatabase } from '../../dev/backend/databases.js';
import {
  runProcess,
  waitForShutdownSignal,
} from '../../server/src/runProcess.js';

await runProcess(async () => {
  const { databaseUrl, dropDatabase } = await createThrowawayDatabase();
  console.log(databaseUrl);
  await Promise.race([
    waitForShutdownSignal(),
    once(process.stdin.resume(), 'end'),
  ]);
  await dropDatabase();
  process.stdin.destroy();
});
