import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 180_000;

// Script paths are relative to the project root, where npm runs the tests.

/** Runs a Node script to its end. Resolves to its output, or rejects with `code` and `stderr`. */
export async function runScript(scriptArguments, env) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    scriptArguments,
    { env },
  );
  return stdout;
}

/** Starts a Node script and resolves once its output contains readyText. */
export async function startScript(scriptArguments, { env, readyText }) {
  const child = spawn(process.execPath, scriptArguments, { env });
  const exitPromise = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(
        `${scriptArguments[0]} exited with ${child.exitCode}:\n${output}`,
      );
    }
    return output.includes(readyText);
  }, START_TIMEOUT_MS);

  return {
    pid: child.pid,
    getOutput: () => output,
    /** Sends a signal and resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
