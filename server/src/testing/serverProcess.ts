import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { TEST_ENVIRONMENT } from './testEnvironment';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const LISTENING_PATTERN = /"port":(\d+),"msg":"listening"/;

/**
 * Starts a server process on a free loopback port and resolves once it listens. Rejects with the
 * process's output when it exits first. `entryFile` is relative to `server/`. The caller stops it.
 */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
  { entryFile = 'src/main.ts' } = {},
) {
  const loaderArguments = entryFile.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryFile], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...TEST_ENVIRONMENT, ...environment },
  });
  const exit = once(child, 'close');

  let output = '';
  const port = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const match = output.match(LISTENING_PATTERN);
        if (match) resolve(match[1]);
      });
    }
    exit.then(([code]) => reject(new Error(`${entryFile} exited with ${code}: ${output}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    getOutput: () => output,
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
