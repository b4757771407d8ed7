import { once } from 'node:events';
import path from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';

const THREAD_PATH = path.resolve('test/app/helpers/cliThread.js');

/** Runs operator commands with env in one thread, which the first command starts. */
export function createCliRunner(env) {
  let thread;
  return {
    /** Resolves to the command's output, or rejects with its error. */
    async runCli(...commandArguments) {
      thread ??= new Worker(THREAD_PATH, { workerData: { env } });
      const { port1, port2 } = new MessageChannel();
      thread.postMessage({ commandArguments, resultPort: port2 }, [port2]);
      const [{ output, error }] = await once(port1, 'message');
      port1.close();
      if (error) {
        throw error;
      }
      return output;
    },
    stop: () => thread?.terminate(),
  };
}
